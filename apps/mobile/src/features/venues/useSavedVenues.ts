import type { SavedVenue } from '@platesift/domain/records';
import { useRecords } from '@/features/session/useRecords';
import { selectSavedVenuesByProviderId } from '@/stores/venues/savedVenues';

export function useSavedVenues(): SavedVenue[] {
  return [...selectSavedVenuesByProviderId(useRecords('savedVenues')).values()];
}

export function useIsVenueSaved(providerId: string): boolean {
  return selectSavedVenuesByProviderId(useRecords('savedVenues')).has(providerId);
}
