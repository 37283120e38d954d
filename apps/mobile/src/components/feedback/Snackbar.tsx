import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Button, type Action } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { playHaptic, type HapticEffect } from '@/hooks/haptics';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

type SnackbarStatus = 'success' | 'error' | 'info';

export interface SnackbarContent {
  message: string;
  status?: SnackbarStatus;
  action?: Action;
}

/** The space at the bottom of the window that a snackbar leaves uncovered. */
export interface SnackbarInsets {
  /** Height of the tab bar and safe area, which the keyboard covers. */
  bottomInset: number;
  /** Height of the pinned footer, which stays above the keyboard. */
  footerHeight: number;
}

interface SnackbarProps extends SnackbarContent, SnackbarInsets {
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
  footerHeight,
  onDismiss,
}: SnackbarProps): ReactNode {
  const { colors } = useTheme();
  const keyboardHeight = useKeyboardHeight();
  const { tone, icon, haptic } = STATUS_FEEDBACK[status];
  const bottom = Math.max(keyboardHeight, bottomInset) + footerHeight + spacing.sm;

  useAnnouncement(message);
  useEffect(() => playHaptic(haptic), [haptic]);

  return (
    <Animated.View
      entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={[
        styles.snackbar,
        !action && styles.untouchable,
        { bottom, backgroundColor: colors.surface },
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
