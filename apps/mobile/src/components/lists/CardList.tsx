import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefAttributes } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, spacing } from '@/theme/tokens';

/** A virtualized list with the screen's gutter and card spacing. */
export function CardList<Item>(
  listProps: FlashListProps<Item> & RefAttributes<FlashListRef<Item>>,
): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList anchors the first visible row by default, which hides rows inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponentStyle={styles.header}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
      {...listProps}
    />
  );
}

function CardSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: spacing.sm },
  header: { paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
