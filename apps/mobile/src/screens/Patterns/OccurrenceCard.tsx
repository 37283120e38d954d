import { MAX_SEVERITY } from '@platesift/domain/diary';
import type { Occurrence } from '@platesift/domain/patterns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ENTRY_TYPES, getEntryTitle } from '@/features/entries/entryPresentation';
import { useRecord } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { formatDayAndTime } from '@/format/dates';
import { formatDuration } from '@/format/numbers';
import { useAppNavigation } from '@/navigation/routes';

export function OccurrenceCard({
  occurrence: { reaction, meals },
}: {
  occurrence: Occurrence;
}): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const { entryId, symptom, severity, occurredAt, utcOffsetMinutes } = reaction;

  return (
    <ListGroup>
      {meals.map((meal) => (
        <MealRow key={meal.entryId} entryId={meal.entryId} delayMs={occurredAt - meal.occurredAt} />
      ))}
      <ListRow
        icon={ENTRY_TYPES.reaction.icon}
        tone={ENTRY_TYPES.reaction.tone}
        title={`${symptom}, ${severity} of ${MAX_SEVERITY}`}
        subtitle={formatDayAndTime(occurredAt, utcOffsetMinutes, today)}
        onPress={() => navigation.navigate('EntryDetail', { entryId })}
      />
    </ListGroup>
  );
}

function MealRow({ entryId, delayMs }: { entryId: string; delayMs: number }): ReactNode {
  const navigation = useAppNavigation();
  const entry = useRecord('entries', entryId);
  if (!entry) return null;

  return (
    <ListRow
      icon={ENTRY_TYPES[entry.type].icon}
      tone={ENTRY_TYPES[entry.type].tone}
      title={getEntryTitle(entry)}
      titleLineCount={2}
      subtitle={`${formatDuration(delayMs / millisecondsInMinute)} before`}
      onPress={() => navigation.navigate('EntryDetail', { entryId })}
    />
  );
}
