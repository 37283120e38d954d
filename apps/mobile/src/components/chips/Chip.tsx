import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import type { SelectionRole } from '@/components/forms/SelectionMark';
import { Icon, type IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { ColorName, Tone } from '@/theme/colors';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { ChipFrame } from './ChipFrame';

interface ChipProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  /** When defined, the chip is a selection control with `role` instead of a button. */
  isSelected?: boolean;
  role?: SelectionRole;
  onRemove?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  icon,
  tone,
  onPress,
  isSelected,
  role = 'checkbox',
  onRemove,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const { backgroundColor, color } = useChipColors(tone, isSelected);
  const bodyStyle = [styles.body, onRemove && styles.removableBody];
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </>
  );

  return (
    <ChipFrame backgroundColor={backgroundColor}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : role}
          aria-checked={isSelected}
          aria-label={accessibilityLabel ?? label}
          onPress={onPress}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible aria-label={accessibilityLabel} style={bodyStyle}>
          {content}
        </View>
      )}
      {onRemove && (
        <Touchable
          aria-label={`Remove ${label}`}
          onPress={onRemove}
          hitSlop={{ left: spacing.sm }}
          style={styles.removeButton}
        >
          <Icon name="close" size={16} color={color} />
        </Touchable>
      )}
    </ChipFrame>
  );
}

function useChipColors(
  tone: Tone | undefined,
  isSelected = false,
): { backgroundColor: string; color: ColorName } {
  const { colors, tints } = useTheme();
  const fillColor = useFillColor();

  if (isSelected) return { backgroundColor: colors[tone ?? 'primary'], color: 'onTone' };
  if (tone) return { backgroundColor: tints[tone], color: tone };
  return { backgroundColor: fillColor, color: 'text' };
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  removableBody: { paddingRight: 0 },
  removeButton: {
    width: MIN_TOUCH_SIZE - spacing.sm,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
