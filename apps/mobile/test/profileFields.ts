import { DEFAULT_DIET_SETTINGS, type ProfileFields } from '@platesift/domain/records';

/** By default: strictly gluten-free, without IBS. */
export function createProfileFields(overrides: Partial<ProfileFields> = {}): ProfileFields {
  return {
    ...DEFAULT_DIET_SETTINGS,
    trackedSymptoms: ['Bloating', 'Stomach pain', 'Diarrhoea', 'Tiredness'],
    hideCalories: false,
    autoAnalyzeMeals: true,
    disclaimerAcceptedAt: Date.now(),
    healthDataConsentAt: Date.now(),
    ...overrides,
  };
}
