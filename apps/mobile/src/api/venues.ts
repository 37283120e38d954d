import {
  type CityVenuesResponse,
  cityVenuesResponseSchema,
  type NearbyVenuesQuery,
  type NearbyVenuesResponse,
  nearbyVenuesResponseSchema,
} from '@platesift/domain/contracts/venues';
import type { ApiClient } from './client';

export function fetchNearbyVenues(
  api: ApiClient,
  query: NearbyVenuesQuery,
  signal: AbortSignal,
): Promise<NearbyVenuesResponse> {
  const params = { ...query, categories: query.categories.join(',') };
  return api.sendRequest({ url: '/venues', params, signal }, nearbyVenuesResponseSchema);
}

/** The 1 m radius omits the city's venues, which are fetched with the filters once it is selected. */
export function fetchCities(
  api: ApiClient,
  city: string,
  signal: AbortSignal,
): Promise<CityVenuesResponse> {
  return api.sendRequest(
    { url: '/venues/search', params: { city, radius: 1 }, signal },
    cityVenuesResponseSchema,
  );
}
