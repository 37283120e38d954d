import type {
  NearbyVenue,
  NearbyVenuesQuery,
  NearbyVenuesResponse,
} from '@platesift/domain/contracts/venues';
import { type GlutenFreeStatus, glutenFreeStatusSchema } from '@platesift/domain/records';
import {
  filterVenues,
  getBoundingBox,
  GLUTEN_FREE_SIGNAL_STATUSES,
  rankVenues,
} from '@platesift/domain/venues';
import { difference } from 'es-toolkit';
import type { Executor } from '../../database/connection';
import { getUtcOffsets } from './utcOffsets';
import { findVenuesInBox } from './venueRepository';

/** Applies only to venues without a gluten-free signal. */
export const MAX_OTHER_VENUE_COUNT = 200;

const OTHER_STATUSES = difference(glutenFreeStatusSchema.options, GLUTEN_FREE_SIGNAL_STATUSES);
const INNER_RADII_METERS = [1000, 3000];

async function findMatchingVenues(
  executor: Executor,
  query: NearbyVenuesQuery,
  statuses: GlutenFreeStatus[],
): Promise<NearbyVenue[]> {
  const nowMs = Date.now();
  const rows = await findVenuesInBox(executor, getBoundingBox(query, query.radius), statuses);
  const venues = rows.map(({ timeZone, ...venue }) => ({
    ...venue,
    utcOffsets: getUtcOffsets(timeZone, nowMs),
  }));
  return rankVenues(filterVenues(venues, query, nowMs), query).filter(
    ({ distanceMeters }) => distanceMeters <= query.radius,
  );
}

/** Searches outwards: in a city center, the full radius holds far more venues than the limit. */
async function findOtherVenues(
  executor: Executor,
  query: NearbyVenuesQuery,
): Promise<NearbyVenue[]> {
  for (const radius of INNER_RADII_METERS.filter((innerRadius) => innerRadius < query.radius)) {
    const venues = await findMatchingVenues(executor, { ...query, radius }, OTHER_STATUSES);
    if (venues.length > MAX_OTHER_VENUE_COUNT) return venues;
  }
  return findMatchingVenues(executor, query, OTHER_STATUSES);
}

/** Returns every matching venue with a gluten-free signal, followed by the nearest other ones. */
export async function findNearbyVenues(
  executor: Executor,
  query: NearbyVenuesQuery,
): Promise<NearbyVenuesResponse> {
  const [signalVenues, otherVenues] = await Promise.all([
    findMatchingVenues(executor, query, GLUTEN_FREE_SIGNAL_STATUSES),
    findOtherVenues(executor, query),
  ]);
  return {
    venues: [...signalVenues, ...otherVenues.slice(0, MAX_OTHER_VENUE_COUNT)],
    isTruncated: otherVenues.length > MAX_OTHER_VENUE_COUNT,
  };
}
