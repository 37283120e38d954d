import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/servicesContext';

const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you have entered hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before a stack screen with unsaved input is removed. Returns `allowLeaving`, which the
 * screen calls between a successful save and its own navigation.
 */
export function useDiscardConfirmation(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
