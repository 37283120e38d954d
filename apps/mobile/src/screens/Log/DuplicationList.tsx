import {
  completesText,
  type DuplicationCandidate,
  FREQUENCY_WINDOW_DAYS,
  getDuplicationCandidates,
  getLocalDay,
} from '@platesift/domain/diary';
import type { EntryType } from '@platesift/domain/records';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ItemCard } from '@/components/lists/ItemCard';
import { Icon } from '@/components/media/Icon';
import { SectionHeading } from '@/components/text/SectionHeading';
import type { EntryFieldProps } from '@/features/entries/form/useEntryForm';
import { useRecords } from '@/features/session/useRecords';
import { useCurrentMinuteMs, useToday } from '@/features/time/useCurrentTime';
import { formatDayLabel } from '@/format/dates';
import { selectEntriesNewestFirst } from '@/stores/diary/selectors';

const MAX_ROW_COUNT = 6;

interface DuplicationListProps extends EntryFieldProps {
  type: EntryType;
  onSelect: (candidate: DuplicationCandidate) => void;
}

/** Earlier entries that complete the typed text come first. */
export function DuplicationList({ control, type, onSelect }: DuplicationListProps): ReactNode {
  const entries = selectEntriesNewestFirst(useRecords('entries'));
  const nowMs = useCurrentMinuteMs();
  const today = useToday();
  const candidates = getDuplicationCandidates(entries, type, nowMs);
  const text = useWatch({ control, name: 'text' });
  if (candidates.length === 0) return null;
  const [matches, otherCandidates] = partition(candidates, (candidate) =>
    completesText(candidate, text),
  );

  return (
    <>
      <SectionHeading title="Log again" />
      {[...matches, ...otherCandidates].slice(0, MAX_ROW_COUNT).map((candidate) => {
        const { entry } = candidate;
        const description = describeCandidate(candidate, today);
        return (
          <ItemCard
            key={entry.id}
            icon="history"
            tone="neutral"
            title={entry.text}
            titleLineCount={2}
            subtitle={description}
            trailing={<Icon name="plus" color="primary" />}
            accessibilityLabel={`Log again: ${entry.text}. ${description}`}
            onPress={() => onSelect(candidate)}
          />
        );
      })}
    </>
  );
}

/** The copy keeps a "Mine was gluten-free" correction, which the text alone does not reveal. */
function describeCandidate({ entry, recentCount }: DuplicationCandidate, today: string): string {
  const usage =
    recentCount > 1
      ? `${recentCount} times in ${FREQUENCY_WINDOW_DAYS} days`
      : formatDayLabel(getLocalDay(entry), today);
  const isMarked = entry.confirmedIngredients?.some(({ isGlutenFree }) => isGlutenFree);
  return isMarked ? `${usage} · with your gluten-free swaps` : usage;
}
