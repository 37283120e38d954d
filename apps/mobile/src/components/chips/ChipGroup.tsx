import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '@/theme/tokens';
import { CHIP_TOUCH_MARGIN } from './ChipFrame';

interface ChipGroupProps {
  /** Keeps the chips on one line that scrolls under the parent's gutter. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({ isScrollable = false, children }: ChipGroupProps): ReactNode {
  if (!isScrollable) return <View style={styles.wrapping}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -CHIP_TOUCH_MARGIN,
  },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -GUTTER,
    marginVertical: -CHIP_TOUCH_MARGIN,
  },
  scrollContent: { columnGap: spacing.sm, paddingHorizontal: GUTTER },
});
