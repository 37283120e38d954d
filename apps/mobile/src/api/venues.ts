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

export function fetchCityVenues(
  api: ApiClient,
  city: string,
  signal: AbortSignal,
): Promise<CityVenuesResponse> {
  return api.sendRequest(
    { url: '/venues/search', params: { city }, signal },
    cityVenuesResponseSchema,
  );
}
