import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing, type SpacingName } from '@/theme/tokens';

export interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Fills the parent's remaining space. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: ColumnProps): ReactNode {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
