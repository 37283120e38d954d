import type { CityVenuesResponse } from '@platesift/domain/contracts/venues';
import { range } from 'es-toolkit';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { useTestServer } from '../../../test/testServer';
import { venues as venuesTable } from '../../database/schema/venues';
import type { OsmTags } from './import/tags';
import { mapElementToVenue } from './import/venueMapper';
import { MAX_OTHER_VENUE_COUNT } from './nearbyVenues';
import { saveVenues, type StoredVenue } from './venueRepository';

const server = useTestServer();
let user: Awaited<ReturnType<typeof server.signIn>>;

beforeAll(async () => {
  user = await server.signIn();
});
beforeEach(() => server.database.delete(venuesTable).execute());

function insertVenues(samples: ({ lat: number; lon?: number } & OsmTags)[]) {
  const venues = samples.map(({ lat, lon = 0, ...tags }, id) =>
    mapElementToVenue({ type: 'node', id, lat, lon, tags: { amenity: 'cafe', ...tags } }, 0),
  );
  return saveVenues(server.database, 'test', venues as StoredVenue[]);
}

async function getBody(url: string) {
  return (await user.get(url)).json<CityVenuesResponse>();
}

async function getNames(url: string) {
  return (await getBody(url)).venues.map(({ name }) => name);
}

describe('GET /venues', () => {
  it('returns the venues within 2 km by default, with their distances', async () => {
    await insertVenues([
      { name: 'Inside', lat: 0.0179 },
      { name: 'Outside', lat: 0.0181 },
      { name: 'In the corner of the box', lat: 0.017, lon: 0.017 },
    ]);

    expect(await getBody('/venues?lat=0&lon=0')).toMatchObject({
      venues: [{ name: 'Inside', distanceMeters: 1990 }],
      isTruncated: false,
    });
  });

  it.each([
    ['the antimeridian', 'lat=-16.8&lon=179.999', { lat: -16.8, lon: -179.999 }],
    ['the pole', 'lat=-89.995&lon=10', { lat: -89.995, lon: -170 }],
  ])('finds a venue across %s', async (_, query, location) => {
    await insertVenues([{ name: 'Across', ...location }]);

    expect(await getNames(`/venues?${query}`)).toEqual(['Across']);
  });

  it('evaluates openNow in the time zone of the venue', async () => {
    await insertVenues([
      { name: 'Morning', lat: 35.68, lon: 139.76, opening_hours: '08:00-12:00' },
      { name: 'Evening', lat: 35.68, lon: 139.76, opening_hours: '18:00-22:00' },
    ]);
    vi.setSystemTime(new Date().setUTCHours(10));

    expect(await getNames('/venues?lat=35.68&lon=139.76&openNow=true')).toEqual(['Evening']);
  });

  it.each([
    ['lon=0', 'lat'],
    ['lat=&lon=0', 'lat'],
    ['lat=91&lon=0', 'lat'],
    ['lat=0&lon=west', 'lon'],
    ['lat=0&lon=0&radius=10001', 'radius'],
    ['lat=0&lon=0&categories=zoo', 'categories'],
  ])('rejects %s and names %s', async (query, parameter) => {
    const response = await user.get(`/venues?${query}`);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(`querystring.${parameter}`);
  });

  describe('with more venues than the limit', () => {
    const url = '/venues?lat=0&lon=0&radius=10000';

    beforeEach(() =>
      insertVenues([
        ...range(250).map((index) => ({ name: `${index}`, lat: index / 50_000 })),
        { name: 'Far signal', lat: 0.08, 'diet:gluten_free': 'yes' },
        { name: 'Far bakery', lat: 0.07, shop: 'bakery', opening_hours: '24/7' },
      ]),
    );

    it('returns the gluten-free venues and then the nearest others', async () => {
      const { venues, isTruncated } = await getBody(url);

      const nearestNames = range(MAX_OTHER_VENUE_COUNT).map(String);
      expect(venues.map(({ name }) => name)).toEqual(['Far signal', ...nearestNames]);
      expect(isTruncated).toBe(true);
    });

    it.each(['categories=bakery,other', 'openNow=true', 'name=BAKERY'])(
      'applies %s before the limit',
      async (filter) => {
        expect(await getNames(`${url}&${filter}`)).toEqual(['Far bakery']);
      },
    );
  });
});

describe('GET /venues/search', () => {
  const searchCity = (query: string) => getBody(`/venues/search?city=${encodeURIComponent(query)}`);

  it('lists the venues of the city, gluten-free first', async () => {
    await insertVenues([
      { name: 'Near', lat: 51.509, lon: -0.126, 'diet:gluten_free': 'no' },
      { name: 'Far', lat: 51.52, lon: -0.126, 'diet:gluten_free': 'yes' },
    ]);

    expect(await getNames('/venues/search?city=London')).toEqual(['Far', 'Near']);
  });

  it.each([
    ['munchen', { name: 'Munich' }],
    ['München', { name: 'Munich' }],
    [' MUENCHEN ', { name: 'Munich' }],
    ['東京', { name: 'Tokyo' }],
    ['st etienne', { name: 'Saint-Étienne' }],
    ['Venice', { country: 'Italy' }],
    ['Roma', { country: 'Italy' }],
    ['Paris, France', { countryCode: 'FR' }],
    ['Paris, US', { subdivision: 'Texas' }],
    ['Portland, OR', { subdivision: 'Oregon' }],
    ['portland maine usa', { subdivision: 'Maine' }],
    ['London,U.K.', { countryCode: 'GB' }],
    ['London, ON', { countryCode: 'CA' }],
  ])('resolves "%s" to %o', async (query, expected) => {
    expect((await searchCity(query)).city).toMatchObject(expected);
  });

  it('returns the other cities of an ambiguous name as alternatives', async () => {
    const { city, alternatives } = await searchCity('Portland');

    expect([city?.subdivision, alternatives[0]?.subdivision]).toEqual(['Oregon', 'Maine']);
  });

  it.each([
    ['Lodnon', 'London'],
    ['Manches', 'Manchester'],
    ['Munich, Bavaria', 'Munich'],
  ])('selects no city for "%s", and suggests %s', async (query, expected) => {
    const { city, alternatives } = await searchCity(query);

    expect([city, alternatives[0]?.name]).toEqual([null, expected]);
  });

  it.each(['Qzxwvqzxwv', '|', ','])('returns an empty result for "%s"', async (query) => {
    expect(await searchCity(query)).toMatchObject({ city: null, alternatives: [], venues: [] });
  });
});
