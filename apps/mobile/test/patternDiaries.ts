import { createEntryFields, createEntryTime, type NewEntry } from '@platesift/domain/diary';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { Session } from '@/runtime/session';

const CONTROL_MEALS = [
  'two boiled eggs',
  'chicken with rice and carrots',
  'salmon with potatoes and peas',
  'a banana',
  'ham and tomato on gluten-free bread',
];
const TRIGGER_MEALS = [
  { hoursAgo: 50, delayHours: 2 },
  { hoursAgo: 200, delayHours: 6 },
  { hoursAgo: 370, delayHours: 12 },
  { hoursAgo: 560, delayHours: 20 },
];

function getPastTime({ clock }: Session, hoursAgo: number) {
  return createEntryTime(clock.getNowMs() - hoursAgo * millisecondsInHour, clock);
}

async function saveEntries(session: Session, entries: NewEntry[]) {
  for (const entry of entries)
    await session.records.createRecord('entries', createEntryFields(entry));
}

/** Saves four unanalyzed meals of `text`, each followed by bloating after 2 to 20 hours. */
export function seedTriggerMeals(session: Session, text = 'a glass of milk') {
  const entries = TRIGGER_MEALS.flatMap(({ hoursAgo, delayHours }): NewEntry[] => {
    const onset = getPastTime(session, hoursAgo - delayHours);
    return [
      { type: 'meal', ...getPastTime(session, hoursAgo), text },
      {
        type: 'reaction',
        ...onset,
        reactions: [{ symptom: 'bloating', severity: 3, onsetAt: onset.occurredAt }],
      },
    ];
  });
  return saveEntries(session, entries);
}

/** Saves the same entries among two ordinary meals a day. */
export async function seedFullDiary(session: Session, text?: string) {
  await seedTriggerMeals(session, text);
  await saveEntries(
    session,
    range(1, 58).map((index) => ({
      type: 'meal',
      ...getPastTime(session, 12 * index),
      text: CONTROL_MEALS[index % CONTROL_MEALS.length],
    })),
  );
}
