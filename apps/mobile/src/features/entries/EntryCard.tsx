import { isFoodEntry } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { ItemCard } from '@/components/lists/ItemCard';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import { formatTime } from '@/format/dates';
import { useAppNavigation } from '@/navigation/routes';
import type { LocalEntry } from '@/stores/diary/selectors';
import { ENTRY_TYPES, getEntryTitle } from './entryPresentation';
import { FoodBadges } from './FoodBadges';
import { SeverityMeter } from './SeverityMeter';

/** Opens Entry Detail on a press. A reaction shows the severity of its strongest symptom. */
export function EntryCard({ entry }: { entry: LocalEntry }): ReactNode {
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
      value={formatTime(entry.occurredAt, entry.utcOffsetMinutes)}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
    >
      {isFoodEntry(entry) ? <FoodBadges entry={entry} /> : severityMeter}
    </ItemCard>
  );
}
