import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { spacing } from '@/theme/tokens';
import { RowContent, type RowFields } from './RowContent';

interface ListRowProps extends RowFields {
  onPress?: () => void;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  role = 'button',
  isChecked,
  isDestructive = false,
  isDisabled,
  accessibilityLabel,
  ...fields
}: ListRowProps): ReactNode {
  const content = (
    <RowContent
      titleVariant="body"
      titleColor={isDestructive ? 'danger' : 'text'}
      tone={isDestructive ? 'danger' : 'primary'}
      tileSize={36}
      hasChevron={onPress !== undefined && isChecked === undefined}
      {...fields}
    />
  );

  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={styles.row}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
