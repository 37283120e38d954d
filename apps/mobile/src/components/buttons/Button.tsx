import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { ColorName } from '@/theme/colors';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  accessibilityLabel?: string;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onTone',
  secondary: 'text',
  danger: 'danger',
  text: 'primary',
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  accessibilityLabel,
}: ButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const fillColor = useFillColor();
  const color = CONTENT_COLORS[variant];
  const backgroundColor = {
    primary: colors.primary,
    secondary: fillColor,
    danger: tints.danger,
    text: 'transparent',
  }[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isLoading && styles.loading,
        { backgroundColor },
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text variant={isCompact ? 'labelStrong' : 'bodyStrong'} color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderCurve: 'continuous',
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  loading: { opacity: 1 },
});
