import type { ReactNode } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SkeletonList } from '@/components/feedback/SkeletonList';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Column } from '@/components/layout/Column';
import { CardList } from '@/components/lists/CardList';
import { SwipeRow } from '@/components/lists/SwipeRow';
import { EntryCard } from '@/features/entries/EntryCard';
import { useDeleteEntry } from '@/features/entries/useDeleteEntry';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import { selectEntriesByDay } from '@/stores/diary/selectors';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';
import { DaySummaryCard } from './DaySummaryCard';
import { QuotaNotice } from './QuotaNotice';
import { useScrollToEntry } from './useScrollToEntry';

interface DayPageProps {
  dayIndex: number;
  isToday: boolean;
  /** Shows a skeleton in place of the empty state. */
  isLoading: boolean;
  /** The list scrolls to this entry when it is on this day. */
  targetEntryId: string | undefined;
  onAddEntry: () => void;
}

export function DayPage({
  dayIndex,
  isToday,
  isLoading,
  targetEntryId,
  onAddEntry,
}: DayPageProps): ReactNode {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { sync } = useSession();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const deleteEntry = useDeleteEntry();
  const entries = selectEntriesByDay(useRecords('entries')).get(dayIndex) ?? [];
  const listRef = useScrollToEntry(entries, targetEntryId);

  const [refreshDiary, isRefreshing] = useAsyncAction(async () => {
    await runtime.refreshSession();
    const { error } = sync.state.getState();
    if (error) showSnackbar({ status: 'error', message: getErrorMessage(error) });
  });

  const emptyState = (
    <EmptyState
      icon="notebook-outline"
      title={isToday ? 'Nothing logged today' : 'Nothing logged on this day'}
      message={
        isToday
          ? 'Add a meal, a drink or how you feel. It only takes a moment.'
          : 'You can still add what you remember.'
      }
      action={{ label: 'Log something', icon: 'plus', onPress: onAddEntry }}
    />
  );

  return (
    <CardList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.id}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshDiary}
          tintColor={colors.mutedText}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={entries.length > 0 ? <DaySummaryCard entries={entries} /> : null}
      ListFooterComponent={
        <Column style={styles.listFooter}>
          {entries.length > 0 && !isToday && (
            <Button variant="text" icon="plus" label="Add to this day" onPress={onAddEntry} />
          )}
          <QuotaNotice entries={entries} />
        </Column>
      }
      ListEmptyComponent={isLoading ? <SkeletonList /> : emptyState}
      renderItem={({ item: entry }) => (
        <SwipeRow
          itemId={entry.id}
          onEdit={() => navigation.navigate('EntryEditor', { entryId: entry.id })}
          onDelete={() => deleteEntry(entry.id)}
        >
          <EntryCard entry={entry} />
        </SwipeRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  listFooter: { paddingTop: spacing.md },
});
