import type { City } from '../contracts/venues';
import type { Venue } from '../records';
import { normalizeText } from '../text';

const MIN_MAJOR_CITY_POPULATION = 250_000;

/**
 * Returns whether `text`, which matches both `city` and `venues`, most likely means the city.
 * "London" does despite "Balthazar London". "Green" (a small town) and "Leon" (a chain) do not.
 */
export function isCityBestMatch(
  text: string,
  city: Pick<City, 'population'>,
  venues: Pick<Venue, 'name'>[],
): boolean {
  if (venues.length === 0) return true;
  return (
    city.population >= MIN_MAJOR_CITY_POPULATION &&
    venues.every(({ name }) => normalizeText(name) !== normalizeText(text))
  );
}

/** Returns whether `text` is the beginning of the name of `city`, rather than a misspelling. */
export function isCityNamePrefix(text: string, city: Pick<City, 'name'>): boolean {
  return normalizeText(city.name).startsWith(normalizeText(text));
}
