import { getLocalDay, isFoodEntry } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { ItemCard } from '@/components/lists/ItemCard';
import { Text } from '@/components/text/Text';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { useToday } from '@/features/time/useCurrentTime';
import { formatDayLabel, formatTime } from '@/format/dates';
import { useAppNavigation } from '@/navigation/routes';
import type { LocalEntry } from '@/stores/diary/selectors';
import { ENTRY_TYPES, getEntryTitle } from './entryPresentation';
import { FoodBadges } from './FoodBadges';
import { SeverityMeter } from './SeverityMeter';

interface EntryCardProps {
  entry: LocalEntry;
  /** Adds the day to the time, for a list that spans several days. */
  hasDate?: boolean;
}

/** Opens Entry Detail on a press. A reaction shows the severity of its strongest symptom. */
export function EntryCard({ entry, hasDate = false }: EntryCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { icon, tone } = ENTRY_TYPES[entry.type];
  const severities = entry.reactions.map(({ severity }) => severity);
  const severityMeter = severities.length > 0 && (
    <SeverityMeter severity={Math.max(...severities)} />
  );

  return (
    <ItemCard
      icon={icon}
      tone={tone}
      leading={entry.photoKey && <StoredPhoto photoKey={entry.photoKey} size={48} />}
      title={getEntryTitle(entry)}
      titleLineCount={2}
      trailing={
        <Column gap="none" align="flex-end">
          {hasDate && <DayLabel day={getLocalDay(entry)} />}
          <Text variant="detail" color="mutedText">
            {formatTime(entry.occurredAt, entry.utcOffsetMinutes)}
          </Text>
        </Column>
      }
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      {isFoodEntry(entry) ? <FoodBadges entry={entry} /> : severityMeter}
    </ItemCard>
  );
}

function DayLabel({ day }: { day: string }): ReactNode {
  const today = useToday();
  return (
    <Text variant="caption" color="mutedText">
      {formatDayLabel(day, today)}
    </Text>
  );
}
