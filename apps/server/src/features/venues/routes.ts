import {
  type CityVenuesQuery,
  cityVenuesQuerySchema,
  type CityVenuesResponse,
  cityVenuesResponseSchema,
  nearbyVenuesQuerySchema,
  nearbyVenuesResponseSchema,
} from '@platesift/domain/contracts/venues';
import type { Database } from '../../database/connection';
import type { App } from '../../http/App';
import { searchCities } from './cities/citySearch';
import { findNearbyVenues } from './nearbyVenues';

async function findCityVenues(
  database: Database,
  query: CityVenuesQuery,
): Promise<CityVenuesResponse> {
  const { city, alternatives } = await searchCities(query.city);
  const nearbyVenues = city
    ? await findNearbyVenues(database, { ...query, lat: city.lat, lon: city.lon })
    : { venues: [], isTruncated: false };
  return { ...nearbyVenues, city, alternatives };
}

export function registerVenueRoutes(app: App, { database }: { database: Database }): void {
  app.get(
    '/venues',
    {
      schema: {
        summary: 'List the venues near a point',
        querystring: nearbyVenuesQuerySchema,
        response: { 200: nearbyVenuesResponseSchema },
      },
    },
    (request) => findNearbyVenues(database, request.query),
  );

  app.get(
    '/venues/search',
    {
      schema: {
        summary: 'Find a city and list the venues near its center',
        querystring: cityVenuesQuerySchema,
        response: { 200: cityVenuesResponseSchema },
      },
    },
    (request) => findCityVenues(database, request.query),
  );
}
