import { orderBy, partition, uniqBy } from 'es-toolkit';
import type { GlutenFreeStatus, SavedVenue, Venue, VenueCategory } from '../records';
import { normalizeText } from '../text';
import { type Coordinates, getDistanceMeters } from './distance';
import { getOpeningStatus } from './openingStatus';

export const GLUTEN_FREE_SIGNAL_STATUSES: GlutenFreeStatus[] = ['only', 'yes', 'limited'];

const CATEGORY_KEYWORDS: Record<VenueCategory, string[]> = {
  restaurant: ['restaurant', 'restaurants'],
  cafe: ['cafe', 'cafes', 'coffee'],
  bakery: ['bakery', 'bakeries', 'bread'],
  other: [],
};
const SIGNAL_KEYWORDS = ['gluten', 'free', 'glutenfree', 'gf'];

export interface VenueFilters {
  /** An empty array matches every category. */
  categories: VenueCategory[];
  /** Excludes venues whose hours are unknown, as well as closed ones. */
  openNow: boolean;
  /** Each word must occur in the venue's name, or be a keyword of its category or signal. */
  name: string;
}

export function hasGlutenFreeSignal(venue: Pick<Venue, 'glutenFreeStatus'>): boolean {
  return GLUTEN_FREE_SIGNAL_STATUSES.includes(venue.glutenFreeStatus);
}

function getNameWords(name: string): string[] {
  return normalizeText(name.replaceAll('&', ' and ')).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Ignores the name's spaces and punctuation, so that "nandos" matches "Nando's". */
function matchesWords(venue: Venue, words: string[]): boolean {
  if (words.length === 0) return true;
  const joinedName = getNameWords(venue.name).join('');
  return words.every(
    (word) =>
      joinedName.includes(word) ||
      CATEGORY_KEYWORDS[venue.category].includes(word) ||
      (hasGlutenFreeSignal(venue) && SIGNAL_KEYWORDS.includes(word)),
  );
}

export function filterVenues<Item extends Venue>(
  venues: Item[],
  { categories, openNow, name }: VenueFilters,
  nowMs: number,
): Item[] {
  const nameWords = getNameWords(name);
  return venues.filter(
    (venue) =>
      (categories.length === 0 || categories.includes(venue.category)) &&
      matchesWords(venue, nameWords) &&
      (!openNow || getOpeningStatus(venue, nowMs).state === 'open'),
  );
}

/** Adds the distance from `origin`, and orders by gluten-free signal and then by distance. */
export function rankVenues<Item extends Venue>(
  venues: Item[],
  origin: Coordinates,
): (Item & { distanceMeters: number })[] {
  return orderBy(
    venues.map((venue) => ({ ...venue, distanceMeters: getDistanceMeters(origin, venue) })),
    [hasGlutenFreeSignal, 'distanceMeters', 'providerId'],
    ['desc', 'asc', 'asc'],
  );
}

/**
 * Keeps each venue that is at least `spacingMeters` from all the venues kept before it. Venues with
 * a gluten-free signal are considered first.
 */
export function omitOverlappingVenues<Item extends Venue>(
  venues: Item[],
  spacingMeters: number,
): Item[] {
  const keptVenues: Item[] = [];
  for (const venue of partition(venues, hasGlutenFreeSignal).flat()) {
    if (keptVenues.every((kept) => getDistanceMeters(kept, venue) >= spacingMeters)) {
      keptVenues.push(venue);
    }
  }
  return keptVenues;
}

/** Each device saves a venue under its own record id. Keeps the latest save, newest first. */
export function deduplicateSavedVenues(savedVenues: SavedVenue[]): SavedVenue[] {
  return uniqBy(orderBy(savedVenues, ['savedAt', 'id'], ['desc']), (venue) => venue.providerId);
}
