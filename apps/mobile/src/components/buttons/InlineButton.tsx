import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import type { Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { Action } from './Button';
import { Touchable } from './Touchable';

/** A text action without padding, so that it aligns with the text around it. */
export function InlineButton({
  label,
  onPress,
  icon,
  tone = 'primary',
}: Action & { tone?: Tone }): ReactNode {
  return (
    <Touchable onPress={onPress} aria-label={label} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text variant="labelStrong" color={tone}>
        {label}
      </Text>
      {!icon && <Icon name="chevron-right" size={18} color={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
