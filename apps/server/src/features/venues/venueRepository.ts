import type { GlutenFreeStatus } from '@platesift/domain/records';
import type { BoundingBox } from '@platesift/domain/venues';
import { and, between, eq, getTableColumns, gte, inArray, lte, ne, or } from 'drizzle-orm';
import { omit, range } from 'es-toolkit';
import type { Executor } from '../../database/connection';
import { venues } from '../../database/schema/venues';
import { upsertRows } from '../../database/upsertRows';

const BANDS_PER_DEGREE = 100;

export type StoredVenue = Omit<typeof venues.$inferSelect, 'region' | 'latBand'>;

const storedVenueColumns = omit(getTableColumns(venues), ['region', 'latBand']);

function getLatBand(lat: number): number {
  return Math.floor(lat * BANDS_PER_DEGREE);
}

export function findVenuesInBox(
  executor: Executor,
  { south, north, west, east }: BoundingBox,
  statuses: GlutenFreeStatus[],
): Promise<StoredVenue[]> {
  const isWithinLongitudes =
    west <= east
      ? between(venues.lon, west, east)
      : or(gte(venues.lon, west), lte(venues.lon, east));
  return executor
    .select(storedVenueColumns)
    .from(venues)
    .where(
      and(
        inArray(venues.latBand, range(getLatBand(south), getLatBand(north) + 1)),
        isWithinLongitudes,
        inArray(venues.glutenFreeStatus, statuses),
      ),
    );
}

/** Maps each of `providerIds` that exists to its `importedAt`. */
export async function findImportTimes(
  executor: Executor,
  providerIds: string[],
): Promise<Map<string, number>> {
  const rows = await executor
    .select({ providerId: venues.providerId, importedAt: venues.importedAt })
    .from(venues)
    .where(inArray(venues.providerId, providerIds));
  return new Map(rows.map(({ providerId, importedAt }) => [providerId, importedAt]));
}

export function saveVenues(
  executor: Executor,
  region: string,
  storedVenues: StoredVenue[],
): Promise<void> {
  const rows = storedVenues.map((venue) => ({ ...venue, region, latBand: getLatBand(venue.lat) }));
  return upsertRows(executor, venues, rows);
}

/** Deletes the venues of `region` that the import of `importedAt` did not write. */
export async function deleteStaleVenues(
  executor: Executor,
  region: string,
  importedAt: number,
): Promise<number> {
  const [{ affectedRows }] = await executor
    .delete(venues)
    .where(and(eq(venues.region, region), ne(venues.importedAt, importedAt)));
  return affectedRows;
}
