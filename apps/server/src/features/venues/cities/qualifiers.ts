import type { City } from '@platesift/domain/contracts/venues';
import { compact, memoize } from 'es-toolkit';
import type { CityRecord } from './cityIndex';
import { getSearchKey } from './searchKey';
import { SUBDIVISIONS } from './subdivisions';

const COUNTRY_NAME_LANGUAGES = ['en', 'de', 'es', 'fr', 'it', 'nl'];
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Great Britain', 'Britain'],
  KR: ['Korea'],
  NL: ['The Netherlands', 'Holland'],
  TR: ['Turkey'],
  US: ['USA', 'United States of America', 'America'],
};

function getCountryName(countryCode: string, language: string): string {
  return new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ?? countryCode;
}

const getCountryKeys = memoize((countryCode: string): string[] =>
  [
    countryCode,
    ...COUNTRY_NAME_LANGUAGES.map((language) => getCountryName(countryCode, language)),
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ].map(getSearchKey),
);

/** A qualifier is the search key of a subdivision, a country, or both: "or", "usa", "or usa". */
export function matchesQualifier(
  { countryCode, subdivisionCode }: CityRecord,
  qualifier: string,
): boolean {
  if (qualifier === '') return true;
  const subdivision = SUBDIVISIONS[countryCode]?.[subdivisionCode];
  const subdivisionKeys = compact([
    subdivisionCode,
    subdivision?.name,
    subdivision?.abbreviation,
  ]).map(getSearchKey);
  return ['', ...subdivisionKeys].some((subdivisionKey) =>
    ['', ...getCountryKeys(countryCode)].some(
      (countryKey) => `${subdivisionKey} ${countryKey}`.trim() === qualifier,
    ),
  );
}

export function describeCity({ subdivisionCode, ...city }: CityRecord): City {
  return {
    ...city,
    subdivision: SUBDIVISIONS[city.countryCode]?.[subdivisionCode]?.name ?? null,
    country: getCountryName(city.countryCode, 'en'),
  };
}
