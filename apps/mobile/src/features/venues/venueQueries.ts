import type {
  CityVenuesResponse,
  NearbyVenuesQuery,
  NearbyVenuesResponse,
} from '@platesift/domain/contracts/venues';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { fetchCities, fetchNearbyVenues } from '@/api/venues';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { refreshSavedVenues } from '@/stores/venues/savedVenues';

/** Disabled while `query` is null. Each response also refreshes the saved copies of its venues. */
export function useNearbyVenues(
  query: NearbyVenuesQuery | null,
): UseQueryResult<NearbyVenuesResponse> {
  const session = useSession();
  const isFocused = useIsFocused();
  const showError = useErrorSnackbar();
  const searchKey = query && [query.lat, query.lon, query.name].join();

  return useQuery({
    queryKey: ['nearbyVenues', searchKey, query],
    queryFn: query
      ? async ({ signal }) => {
          const response = await fetchNearbyVenues(session.api, query, signal);
          refreshSavedVenues(session, response.venues).catch(showError);
          return response;
        }
      : skipToken,
    enabled: isFocused && query !== null,
    staleTime: millisecondsInMinute,
    // Keeps the venues on screen while only the radius or a filter chip changes.
    placeholderData: (previousData, previousQuery) =>
      previousQuery?.queryKey[1] === searchKey ? previousData : undefined,
  });
}

export function useCitySearch(cityName: string): UseQueryResult<CityVenuesResponse> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['cities', cityName],
    queryFn: ({ signal }) => fetchCities(api, cityName, signal),
    enabled: cityName !== '',
    staleTime: Infinity,
  });
}
