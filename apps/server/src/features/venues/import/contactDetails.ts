import { MAX_VENUE_TEXT_LENGTH } from '@platesift/domain/records';
import { compact } from 'es-toolkit';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { getTagText, getTagValues, type OsmTags } from './tags';

/** Most of Europe writes "Hauptstraße 5". These zones write "5 High Street". */
const STREET_FIRST_TIME_ZONE =
  /^Europe\/(?!London|Dublin|Paris|Monaco|Luxembourg|Malta|Gibraltar|Jersey|Guernsey|Isle_of_Man)/;

/** A slash separates numbers only before a country code, because "089/123456" is one number. */
const PHONE_SEPARATOR = /,| or |\/(?= ?\+)/;
const NATIONAL_PHONE_NUMBER = /^\(?\d[\d ()./-]{4,24}\d$/;

export function getAddress(tags: OsmTags, timeZone: string): string | undefined {
  const street = getTagText(tags, 'addr:street', 'contact:street', 'addr:place');
  const fullAddress = getTagText(tags, 'addr:full');
  if (!street && fullAddress) return fullAddress;

  const houseNumber = getTagText(tags, 'addr:housenumber', 'contact:housenumber');
  const streetParts = compact([houseNumber?.replaceAll(';', '/'), street]);
  if (STREET_FIRST_TIME_ZONE.test(timeZone)) streetParts.reverse();
  const lines = compact([
    !houseNumber && getTagText(tags, 'addr:housename'),
    street && streetParts.join(' '),
    getTagText(tags, 'addr:city', 'contact:city'),
    getTagText(tags, 'addr:postcode', 'contact:postcode'),
  ]);
  return lines.join(', ') || undefined;
}

function parsePhone(text: string, countryCode: string): string | undefined {
  const defaultCountry = isSupportedCountry(countryCode) ? countryCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text.replace(/^00/, '+'), defaultCountry);
  // Without a known country, a national number is still valid for a local call.
  if (!phoneNumber) return NATIONAL_PHONE_NUMBER.test(text) ? text : undefined;
  if (!phoneNumber.isPossible()) return undefined;
  return phoneNumber.formatInternational({ formatExtension: (number) => number });
}

/** Returns the first usable number, without its extension. */
export function getPhone(tags: OsmTags): string | undefined {
  const countryCode = getTagText(tags, 'addr:country')?.toUpperCase() ?? '';
  return getTagValues(tags, 'phone', 'contact:phone', 'mobile', 'contact:mobile')
    .flatMap((value) => value.split(PHONE_SEPARATOR))
    .map((text) => parsePhone(text.trim(), countryCode))
    .find(Boolean);
}

function parseWebsite(text: string): string | undefined {
  const url = URL.parse(text) ?? URL.parse(`https://${text}`);
  if (!url || !['http:', 'https:'].includes(url.protocol)) return undefined;
  // An email address parses as a URL with a username.
  const isWebsite = url.hostname.includes('.') && url.username === '';
  return isWebsite && url.href.length <= MAX_VENUE_TEXT_LENGTH ? url.href : undefined;
}

/** Returns the first http or https URL. A value without a scheme is read as https. */
export function getWebsite(tags: OsmTags): string | undefined {
  return getTagValues(tags, 'website', 'contact:website', 'url')
    .flatMap((value) => value.split(/(?:, ?| )(?=https?:|www\.)/))
    .map(parseWebsite)
    .find(Boolean);
}
