import type {
  CityVenuesResponse,
  NearbyVenuesQuery,
  NearbyVenuesResponse,
} from '@platesift/domain/contracts/venues';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { fetchCityVenues, fetchNearbyVenues } from '@/api/venues';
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

  return useQuery({
    queryKey: ['nearbyVenues', query],
    queryFn: query
      ? async ({ signal }) => {
          const response = await fetchNearbyVenues(session.api, query, signal);
          refreshSavedVenues(session, response.venues).catch(showError);
          return response;
        }
      : skipToken,
    enabled: isFocused && query !== null,
    staleTime: millisecondsInMinute,
  });
}

export function useCitySearch(cityName: string): UseQueryResult<CityVenuesResponse> {
  const { api } = useSession();

  return useQuery({
    queryKey: ['cityVenues', cityName],
    queryFn: ({ signal }) => fetchCityVenues(api, cityName, signal),
    enabled: cityName !== '',
    staleTime: Infinity,
  });
}
