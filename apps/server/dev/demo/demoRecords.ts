import { DEFAULT_DIET_SETTINGS, PROFILE_ID } from '@platesift/domain/records';
import type { DemoContext, DemoRecord } from './types';

/** Returns the records that the demo account starts with. */
export function createDemoRecords({ nowMs }: DemoContext): DemoRecord[] {
  return [
    {
      collection: 'profiles',
      id: PROFILE_ID,
      fields: {
        ...DEFAULT_DIET_SETTINGS,
        celiacStatus: 'diagnosed',
        hasIbs: true,
        ibsPattern: 'mixed',
        fodmapGroups: ['fructans', 'lactose'],
        trackedSymptoms: ['Bloating', 'Stomach pain', 'Tiredness', 'Headache'],
        hideCalories: false,
        autoAnalyzeMeals: true,
        disclaimerAcceptedAt: nowMs,
        healthDataConsentAt: nowMs,
      },
    },
  ];
}
