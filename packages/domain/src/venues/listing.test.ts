import { describe, expect, it } from 'vitest';
import type { SavedVenue } from '../records';
import {
  deduplicateSavedVenues,
  filterVenues,
  omitOverlappingVenues,
  rankVenues,
  type VenueFilters,
} from './listing';

const NOW = Date.parse('2027-01-04T12:00Z');

function createVenue(fields: Partial<SavedVenue>): SavedVenue {
  return {
    id: 'id',
    mutationId: 'mutation',
    updatedAt: NOW,
    savedAt: NOW,
    providerId: 'node/1',
    name: 'Green Loaf',
    category: 'cafe',
    lat: 0,
    lon: 0,
    address: null,
    phone: null,
    website: null,
    openingHours: null,
    weeklyHours: null,
    utcOffsets: [{ offsetMinutes: 0, endsAt: NOW + 1 }],
    glutenFreeStatus: 'unknown',
    glutenFreeCheckedAt: null,
    importedAt: NOW,
    ...fields,
  };
}

function getMatchingNames(venues: Partial<SavedVenue>[], filters: Partial<VenueFilters>) {
  const allFilters = { categories: [], openNow: false, name: '', ...filters };
  return filterVenues(venues.map(createVenue), allFilters, NOW).map(({ name }) => name);
}

describe('rankVenues', () => {
  it('orders by signal and then by distance, and treats "no" as no signal', () => {
    const venues = [
      createVenue({ glutenFreeStatus: 'unknown', lat: 0.001 }),
      createVenue({ glutenFreeStatus: 'no', lat: 0.002 }),
      createVenue({ glutenFreeStatus: 'only', lat: 0.005 }),
      createVenue({ glutenFreeStatus: 'yes', lat: 0.004 }),
      createVenue({ glutenFreeStatus: 'limited', lat: 0.003 }),
    ];

    const statuses = rankVenues(venues, { lat: 0, lon: 0 }).map((venue) => venue.glutenFreeStatus);

    expect(statuses).toEqual(['limited', 'yes', 'only', 'unknown', 'no']);
  });
});

describe('filterVenues', () => {
  it.each([
    ['  CREPERIE ', 'Crêperie Anne'],
    ['mollys', 'Molly’s'],
    ["molly's", 'Mollys'],
    ['salt and sage', 'Salt & Sage'],
    ['loaf gre', 'Green Loaf'],
    ['すし', 'すし処'],
  ])('matches the query "%s" to "%s"', (query, name) => {
    expect(getMatchingNames([{ name }, { name: 'Other' }], { name: query })).toEqual([name]);
  });

  it.each([
    ['Bakeries', ['Catberry', 'Paul']],
    ['gluten-free', ['Catberry', 'Nöje']],
    ['GF café', ['Nöje']],
  ])('matches the keywords "%s" to the category and signal', (name, expected) => {
    const venues: Partial<SavedVenue>[] = [
      { name: 'Catberry', category: 'bakery', glutenFreeStatus: 'yes' },
      { name: 'Paul', category: 'bakery', glutenFreeStatus: 'no' },
      { name: 'Nöje', category: 'cafe', glutenFreeStatus: 'limited' },
      { name: 'Spun', category: 'cafe', glutenFreeStatus: 'unknown' },
    ];

    expect(getMatchingNames(venues, { name })).toEqual(expected);
  });

  it('keeps the selected categories', () => {
    const venues = (['cafe', 'bakery', 'other'] as const).map((category) => ({
      name: category,
      category,
    }));

    expect(getMatchingNames(venues, { categories: ['cafe', 'other'] })).toEqual(['cafe', 'other']);
  });

  it('does not count unknown hours as open', () => {
    const venues = [
      { name: 'Open', weeklyHours: [{ start: 600, end: 900 }] },
      { name: 'Closed', weeklyHours: [] },
      { name: 'Unknown', weeklyHours: null },
    ];

    expect(getMatchingNames(venues, { openNow: true })).toEqual(['Open']);
  });
});

describe('deduplicateSavedVenues', () => {
  it('keeps the latest record of each providerId, newest first', () => {
    const savedVenues = [
      createVenue({ id: 'a', providerId: 'node/1', savedAt: 1 }),
      createVenue({ id: 'b', providerId: 'node/2', savedAt: 2 }),
      createVenue({ id: 'c', providerId: 'node/1', savedAt: 3 }),
    ];

    expect(deduplicateSavedVenues(savedVenues).map(({ id }) => id)).toEqual(['c', 'b']);
  });
});

describe('omitOverlappingVenues', () => {
  it('keeps the first venue with a gluten-free signal among overlapping ones', () => {
    const venues = [
      createVenue({ name: 'Overlapping', glutenFreeStatus: 'unknown', lat: 0.0001 }),
      createVenue({ name: 'First signal', glutenFreeStatus: 'yes' }),
      createVenue({ name: 'Second signal', glutenFreeStatus: 'limited' }),
      createVenue({ name: 'Distant', glutenFreeStatus: 'unknown', lat: 0.01 }),
    ];

    const names = omitOverlappingVenues(venues, 100).map(({ name }) => name);

    expect(names).toEqual(['First signal', 'Distant']);
  });
});
