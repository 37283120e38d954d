import { Alert } from 'react-native';
import { DEFAULT_CANCEL_LABEL, type DialogService } from '../dialogs';

export const dialogs: DialogService = {
  requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = DEFAULT_CANCEL_LABEL,
    isDestructive,
  }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
