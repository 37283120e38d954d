import type { CityVenuesResponse } from '@platesift/domain/contracts/venues';
import { orderBy, uniqBy } from 'es-toolkit';
import { closest, distance } from 'fastest-levenshtein';
import { type CityIndex, type CityRecord, loadCityIndex } from './cityIndex';
import { describeCity, matchesQualifier } from './qualifiers';
import { getSearchKey } from './searchKey';

const MAX_ALTERNATIVE_COUNT = 8;
const MAX_NAME_WORD_COUNT = 8;
const MIN_CORRECTABLE_LENGTH = 4;
const MAX_CORRECTION_COUNT = 5;

/** "Venice" is an alternate name of Dayton, Ohio, which is larger than Venice in Italy. */
const PRIMARY_NAME_WEIGHT = 5;

type CityMatches = Pick<CityVenuesResponse, 'city' | 'alternatives'>;

let cityIndexPromise: Promise<CityIndex> | undefined;

/** Loads the index on first use. A failed load is not cached. */
function getCityIndex(): Promise<CityIndex> {
  cityIndexPromise ??= loadCityIndex().catch((error: unknown) => {
    cityIndexPromise = undefined;
    throw error;
  });
  return cityIndexPromise;
}

function findRankedCities(index: CityIndex, nameKeys: string[]): CityRecord[] {
  const getScore = ({ name, population }: CityRecord): number =>
    population * (nameKeys.includes(getSearchKey(name)) ? PRIMARY_NAME_WEIGHT : 1);
  const cities = uniqBy(nameKeys.flatMap(index.findCities), ({ id }) => id);
  return orderBy(cities, [getScore], ['desc']);
}

/** Tries each division into name and qualifier, longest name first, so the comma is optional. */
function findExactMatches(index: CityIndex, query: string): CityRecord[] {
  const words = getSearchKey(query).split(' ');
  for (let count = Math.min(words.length, MAX_NAME_WORD_COUNT); count > 0; count -= 1) {
    const qualifier = words.slice(count).join(' ');
    const cities = findRankedCities(index, [words.slice(0, count).join(' ')]);
    const matches = cities.filter((city) => matchesQualifier(city, qualifier));
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the keys that complete `nameKey` or, failing that, are one or two edits from it. */
function correctNameKey({ largeCityKeys }: CityIndex, nameKey: string): string[] {
  if (nameKey.length < MIN_CORRECTABLE_LENGTH) return [];
  const completions = largeCityKeys.filter((key) => key.startsWith(nameKey));
  if (completions.length > 0) return completions;

  const editCount = distance(nameKey, closest(nameKey, largeCityKeys));
  if (editCount > (nameKey.length < 6 ? 1 : 2)) return [];
  return largeCityKeys.filter((key) => distance(nameKey, key) === editCount);
}

/** Ignores the qualifier after a comma, and corrects the name only if no city has it. */
function findSuggestions(index: CityIndex, query: string): CityRecord[] {
  const [nameKey = ''] = query.split(',').map(getSearchKey);
  const cities = findRankedCities(index, [nameKey]);
  if (cities.length > 0) return cities;
  return findRankedCities(index, correctNameKey(index, nameKey).slice(0, MAX_CORRECTION_COUNT));
}

/**
 * Returns the most likely city and the others of the same name. When no city matches exactly,
 * `city` is null and `alternatives` holds suggestions: the query may be the name of a venue.
 */
export async function searchCities(query: string): Promise<CityMatches> {
  const index = await getCityIndex();
  const [city, ...otherMatches] = findExactMatches(index, query);
  const alternatives = city ? otherMatches : findSuggestions(index, query);
  return {
    city: city ? describeCity(city) : null,
    alternatives: alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map(describeCity),
  };
}
