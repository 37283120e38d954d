import { getLocalDay, SEARCH_PAGE_SIZE, searchEntries } from '@platesift/domain/diary';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import { SectionHeading } from '@/components/text/SectionHeading';
import { EntryCard } from '@/features/entries/EntryCard';
import { useRecords } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { formatDayLabel } from '@/format/dates';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { StackScreenProps } from '@/navigation/routes';
import { selectEntriesNewestFirst } from '@/stores/diary/selectors';

export function DiarySearchScreen({ navigation }: StackScreenProps<'DiarySearch'>): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  return (
    <Screen
      layout="bleed"
      onBack={navigation.goBack}
      headerContent={
        <SearchField
          placeholder="Search your diary"
          value={text}
          onChangeText={setText}
          autoFocus
        />
      }
    >
      {query === '' ? (
        <EmptyState
          icon="magnify"
          title="Look back"
          message="Find a meal, an ingredient, a symptom or a note from any day."
        />
      ) : (
        <SearchResults key={query} query={query} />
      )}
    </Screen>
  );
}

function SearchResults({ query }: { query: string }): ReactNode {
  const entries = selectEntriesNewestFirst(useRecords('entries'));
  const analyses = useRecords('analyses');
  const today = useToday();
  const [maxCount, setMaxCount] = useState(SEARCH_PAGE_SIZE);
  const results = searchEntries(entries, analyses, query, maxCount);

  return (
    <CardList
      data={results}
      keyExtractor={(entry) => entry.id}
      onEndReached={() => setMaxCount(results.length + SEARCH_PAGE_SIZE)}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No entries found"
          message="Check the spelling, or try fewer words."
        />
      }
      renderItem={({ item: entry, index }) => {
        const day = getLocalDay(entry);
        const previousEntry = results[index - 1];
        const startsDay = !previousEntry || getLocalDay(previousEntry) !== day;
        return (
          <Column>
            {startsDay && <SectionHeading title={formatDayLabel(day, today)} />}
            <EntryCard entry={entry} />
          </Column>
        );
      }}
    />
  );
}
