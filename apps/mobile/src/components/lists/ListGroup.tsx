import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

/** A card with a divider between each pair of children. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();

  return (
    <Card padding="none" gap="none">
      {/* toArray drops empty children, which would otherwise get dividers. */}
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: spacing.lg },
});
