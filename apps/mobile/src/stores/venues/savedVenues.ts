import { type SavedVenue, type Venue, venueSchema } from '@platesift/domain/records';
import { deduplicateSavedVenues } from '@platesift/domain/venues';
import memoizeOne from 'memoize-one';
import type { Session } from '../../runtime/session';

/** Ordered newest first. */
export const selectSavedVenuesByProviderId = memoizeOne(
  (records: ReadonlyMap<string, SavedVenue>): ReadonlyMap<string, SavedVenue> =>
    new Map(
      deduplicateSavedVenues([...records.values()]).map((venue) => [venue.providerId, venue]),
    ),
);

function getSavedRecords({ records }: Session): SavedVenue[] {
  return [...records.state.getState().savedVenues.records.values()];
}

export async function saveVenue({ records, clock }: Session, venue: Venue): Promise<void> {
  await records.createRecord('savedVenues', {
    ...venueSchema.parse(venue),
    savedAt: clock.getNowMs(),
  });
}

/** Deletes every record of `providerId`, since each device saves under its own record id. */
export async function unsaveVenue(session: Session, providerId: string): Promise<void> {
  const ids = getSavedRecords(session)
    .filter((record) => record.providerId === providerId)
    .map(({ id }) => id);
  await session.records.deleteRecords('savedVenues', ids);
}

/** Overwrites each saved copy that is from an earlier import than its match in `venues`. */
export async function refreshSavedVenues(session: Session, venues: Venue[]): Promise<void> {
  const venueByProviderId = new Map(venues.map((venue) => [venue.providerId, venue]));
  for (const { id, providerId, importedAt } of getSavedRecords(session)) {
    const venue = venueByProviderId.get(providerId);
    if (venue && venue.importedAt > importedAt) {
      await session.records.updateRecord('savedVenues', id, () => venueSchema.parse(venue));
    }
  }
}
