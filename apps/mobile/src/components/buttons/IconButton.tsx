import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/media/Icon';
import type { ColorName, Tone } from '@/theme/colors';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii } from '@/theme/tokens';
import { Touchable } from './Touchable';

type IconButtonVariant = 'filled' | 'tinted' | 'solid' | 'plain';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  tone?: Tone;
  size?: number;
  /** The state of a toggle, for screen readers. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'filled',
  tone,
  size = MIN_TOUCH_SIZE,
  isSelected,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors, tints } = useTheme();
  const fillColor = useFillColor();
  const variants: Record<IconButtonVariant, { backgroundColor: string; color: ColorName }> = {
    filled: { backgroundColor: fillColor, color: tone ?? 'text' },
    tinted: { backgroundColor: tints[tone ?? 'primary'], color: tone ?? 'primary' },
    solid: { backgroundColor: colors[tone ?? 'primary'], color: 'onTone' },
    plain: { backgroundColor: 'transparent', color: tone ?? 'mutedText' },
  };
  const { backgroundColor, color } = variants[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      style={[styles.button, { width: size, height: size, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
