import { type City, MAX_RADIUS_METERS } from '@platesift/domain/contracts/venues';
import { type Coordinates, filterVenues, isCityNamePrefix } from '@platesift/domain/venues';
import { compact, unionBy } from 'es-toolkit';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { useSavedVenues } from '@/features/venues/useSavedVenues';
import type { ListedVenue } from '@/features/venues/venueDisplays';
import { useCitySearch, useNearbyVenues } from '@/features/venues/venueQueries';
import { NO_FILTERS } from './useVenueSearch';

interface TextSearch {
  /** The best city whose name equals the text. */
  exactCity: City | null;
  /** The cities with that name, or else spelling suggestions. At most one beside `venues`. */
  cities: City[];
  venues: ListedVenue[];
  isLoading: boolean;
  error: Error | null;
  retrySearch: () => void;
}

/** Matches `text` against cities, venues around `center`, and saved venues. Empty text is loading. */
export function useTextSearch(text: string, center: Coordinates | null): TextSearch {
  const hasText = text !== '';
  const filters = { ...NO_FILTERS, name: text };
  const cityQuery = useCitySearch(text);
  const venueQuery = useNearbyVenues(
    center && hasText
      ? { lat: center.lat, lon: center.lon, radius: MAX_RADIUS_METERS, ...filters }
      : null,
  );
  const savedMatches = filterVenues(useSavedVenues(), filters, useCurrentMinuteMs());
  const venues = hasText
    ? unionBy<ListedVenue, string>(
        venueQuery.data?.venues ?? [],
        savedMatches,
        (venue) => venue.providerId,
      )
    : [];
  const { city = null, alternatives = [] } = cityQuery.data ?? {};
  const likelyCity =
    city ?? alternatives.find((alternative) => isCityNamePrefix(text, alternative));

  function retrySearch(): void {
    if (cityQuery.isError) void cityQuery.refetch();
    if (venueQuery.isError) void venueQuery.refetch();
  }

  return {
    exactCity: city,
    cities: compact(venues.length > 0 ? [likelyCity] : [city, ...alternatives]),
    venues,
    isLoading: cityQuery.isPending || venueQuery.isLoading,
    error: cityQuery.error ?? venueQuery.error,
    retrySearch,
  };
}
