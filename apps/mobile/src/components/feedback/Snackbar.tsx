import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { playHaptic, type HapticEffect } from '@/hooks/haptics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';
import { Button, type Action } from '../buttons/Button';
import { Row } from '../layout/Row';
import { Icon, type IconName } from '../media/Icon';
import { Text } from '../text/Text';

type SnackbarStatus = 'success' | 'error' | 'info';

export interface SnackbarContent {
  message: string;
  status?: SnackbarStatus;
  action?: Action;
}

interface SnackbarProps extends SnackbarContent {
  /** Height of the controls at the bottom of the window, which must stay uncovered. */
  bottomInset: number;
  onDismiss: () => void;
}

const STATUS_FEEDBACK: Record<
  SnackbarStatus,
  { tone: Tone; icon: IconName; haptic: HapticEffect }
> = {
  success: { tone: 'primary', icon: 'check-circle', haptic: 'success' },
  error: { tone: 'danger', icon: 'alert-circle', haptic: 'error' },
  info: { tone: 'neutral', icon: 'information', haptic: 'impact' },
};

export function Snackbar({
  message,
  status = 'success',
  action,
  bottomInset,
  onDismiss,
}: SnackbarProps): ReactNode {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { tone, icon, haptic } = STATUS_FEEDBACK[status];

  useAnnouncement(message);
  useEffect(() => playHaptic(haptic), [haptic]);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[
        styles.snackbar,
        !action && styles.untouchable,
        { bottom: keyboardHeight + bottomInset + spacing.sm, backgroundColor: colors.surface },
      ]}
    >
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <Row isFlexible style={styles.message}>
        <Icon name={icon} size={20} color={tone} />
        <Text variant="label">{message}</Text>
      </Row>
      {action && (
        <Button
          label={action.label}
          variant="text"
          isCompact
          onPress={() => {
            onDismiss();
            action.onPress();
          }}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  untouchable: { pointerEvents: 'none' },
  stripe: { width: spacing.xs, alignSelf: 'stretch' },
  message: { paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
