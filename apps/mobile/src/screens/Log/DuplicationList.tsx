import {
  type DuplicationCandidate,
  FREQUENCY_WINDOW_DAYS,
  getDuplicationCandidates,
  getLocalDay,
} from '@platesift/domain/diary';
import type { EntryType } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { ItemCard } from '@/components/lists/ItemCard';
import { Icon } from '@/components/media/Icon';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useRecords } from '@/features/session/useRecords';
import { useCurrentMinuteMs, useToday } from '@/features/time/useCurrentTime';
import { formatDayLabel } from '@/format/dates';
import { listEntriesNewestFirst, type LocalEntry } from '@/stores/diary/selectors';

interface DuplicationListProps {
  type: EntryType;
  onSelect: (entry: LocalEntry) => void;
}

export function DuplicationList({ type, onSelect }: DuplicationListProps): ReactNode {
  const entries = listEntriesNewestFirst(useRecords('entries'));
  const nowMs = useCurrentMinuteMs();
  const today = useToday();
  const candidates = getDuplicationCandidates(entries, type, nowMs);
  if (candidates.length === 0) return null;

  return (
    <>
      <SectionHeading title="Log again" />
      {candidates.map((candidate) => {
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
            onPress={() => onSelect(entry)}
          />
        );
      })}
    </>
  );
}

/** The copy keeps a "Mine was gluten-free" correction, which the text alone does not reveal. */
function describeCandidate(
  { entry, recentCount }: DuplicationCandidate<LocalEntry>,
  today: string,
): string {
  const usage =
    recentCount > 1
      ? `${recentCount} times in ${FREQUENCY_WINDOW_DAYS} days`
      : formatDayLabel(getLocalDay(entry), today);
  const isMarked = entry.confirmedIngredients?.some(({ isGlutenFree }) => isGlutenFree);
  return isMarked ? `${usage} · with your gluten-free swaps` : usage;
}
