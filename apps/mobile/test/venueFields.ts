import type { SavedVenueFields } from '@platesift/domain/records';

/** By default: a café in Singapore that is open on Mondays from 09:00 to 17:00. */
export function createSavedVenueFields(
  overrides: Partial<SavedVenueFields> = {},
): SavedVenueFields {
  return {
    providerId: 'node/900',
    name: 'Pandan Corner',
    category: 'cafe',
    lat: 1.2839,
    lon: 103.8436,
    address: '12 Tapioca Lane, Singapore',
    phone: '+44 20 7946 0900',
    website: 'https://pandan-corner.example.com',
    openingHours: 'Mo 09:00-17:00',
    weeklyHours: [{ start: 9 * 60, end: 17 * 60 }],
    utcOffsets: [{ offsetMinutes: 480, endsAt: Date.parse('2099-01-01T00:00Z') }],
    glutenFreeStatus: 'yes',
    glutenFreeCheckedAt: Date.parse('2024-05-15T00:00Z'),
    importedAt: Date.parse('2024-06-15T00:00Z'),
    savedAt: Date.now(),
    ...overrides,
  };
}
