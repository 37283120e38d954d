import type { FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef } from 'react';
import type { LocalEntry } from '@/stores/diary/selectors';

/** Scrolls when `entryId` changes and not on mount, so that a revisited day opens at its top. */
export function useScrollToEntry(
  entries: LocalEntry[],
  entryId: string | undefined,
): Ref<FlashListRef<LocalEntry>> {
  const listRef = useRef<FlashListRef<LocalEntry>>(null);
  const previousEntryIdRef = useRef(entryId);
  const index = entries.findIndex(({ id }) => id === entryId);
  const isLast = index === entries.length - 1;

  useEffect(() => {
    if (previousEntryIdRef.current === entryId) return;
    previousEntryIdRef.current = entryId;
    if (index <= 0) return;
    // `scrollToIndex` ignores the bottom padding, which keeps the last card clear of the Log button.
    if (isLast) listRef.current?.scrollToEnd({ animated: false });
    else void listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }, [entryId, index, isLast]);

  return listRef;
}
