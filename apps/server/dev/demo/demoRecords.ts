import { randomUUID } from 'node:crypto';
import { isFoodEntry } from '@platesift/domain/diary';
import { analyzeMealText } from '@platesift/domain/meals';
import {
  type DiaryEntryFields,
  type DietSettings,
  PROFILE_ID,
  type ProfileFields,
} from '@platesift/domain/records';
import { subDays } from 'date-fns';
import { invariant } from 'es-toolkit';
import { MODEL_NAME } from '../../src/features/meals/mealAnalysis';
import { createDemoEntries, HISTORY_DAY_COUNT } from './demoEntries';
import { createRecipeRecords, createShoppingRecords } from './demoRecipes';
import { createDemoScans } from './demoScans';
import { UNRELATED_SYMPTOMS } from './diaryContent';
import type { DemoContext, DemoRecord } from './types';

const SAVED_VENUE_COUNT = 3;

const DIET_SETTINGS: DietSettings = {
  dietType: 'strict',
  celiacStatus: 'diagnosed',
  eatsGlutenFreeOats: true,
  hasIbs: true,
  ibsPattern: 'mixed',
  fodmapGroups: ['fructans', 'lactose'],
  excludedIngredients: [],
};

function createProfile(nowMs: number): ProfileFields {
  const onboardedAt = subDays(nowMs, HISTORY_DAY_COUNT).getTime();
  return {
    ...DIET_SETTINGS,
    trackedSymptoms: ['Bloating', ...UNRELATED_SYMPTOMS],
    hideCalories: false,
    autoAnalyzeMeals: true,
    disclaimerAcceptedAt: onboardedAt,
    healthDataConsentAt: onboardedAt,
  };
}

/** Returns the record of `entry` and, for a meal or drink, that of its analysis. */
function createEntryRecords(entry: DiaryEntryFields): DemoRecord[] {
  const id = randomUUID();
  if (!isFoodEntry(entry)) return [{ collection: 'entries', id, fields: entry }];

  const analysisRequestId = randomUUID();
  const { macros, ...assessment } = analyzeMealText(entry.text, DIET_SETTINGS);
  invariant(macros, `Demo text "${entry.text}" contains no known food`);
  const analysis = {
    ...assessment,
    ...macros,
    suggestedIngredients: [],
    analysisRequestId,
    model: MODEL_NAME,
    createdAt: entry.occurredAt,
  };
  return [
    { collection: 'entries', id, fields: { ...entry, analysisRequestId } },
    { collection: 'analyses', id, fields: analysis },
  ];
}

/** Returns the records that the demo account starts with. */
export function createDemoRecords({ nowMs, venues }: DemoContext): DemoRecord[] {
  return [
    { collection: 'profiles', id: PROFILE_ID, fields: createProfile(nowMs) },
    ...createDemoEntries(nowMs).flatMap(createEntryRecords),
    ...createRecipeRecords(nowMs, DIET_SETTINGS),
    ...createShoppingRecords(nowMs),
    ...createDemoScans(nowMs).map((fields): DemoRecord => ({
      collection: 'scans',
      id: randomUUID(),
      fields,
    })),
    ...venues.slice(0, SAVED_VENUE_COUNT).map((venue, index): DemoRecord => ({
      collection: 'savedVenues',
      id: randomUUID(),
      fields: { ...venue, savedAt: subDays(nowMs, index + 1).getTime() },
    })),
  ];
}
