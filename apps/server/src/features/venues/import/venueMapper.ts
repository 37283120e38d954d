import lookUpTimeZone from '@photostructure/tz-lookup';
import { MAX_VENUE_NAME_LENGTH, MAX_VENUE_TEXT_LENGTH } from '@platesift/domain/records';
import { addHours } from 'date-fns';
import type { StoredVenue } from '../venueRepository';
import { getAddress, getPhone, getWebsite } from './contactDetails';
import type { OsmElement } from './osmElement';
import { getCategory, getGlutenFreeStatus, getTagText, type OsmTags } from './tags';
import { parseWeeklyHours } from './weeklyHours';

export type MappingFailure =
  'not a food or drink venue' | 'no name' | 'name too long' | 'no valid coordinates';

function getStorableText(text: string | undefined): string | null {
  return text && text.length <= MAX_VENUE_TEXT_LENGTH ? text : null;
}

/** The general `check_date` is ignored: it confirms only that the venue exists. */
function getGlutenFreeCheckedAt(tags: OsmTags, importedAt: number): number | null {
  const text = getTagText(tags, 'check_date:diet:gluten_free') ?? '';
  const checkedAt = /^\d{4}-\d\d(-\d\d)?$/.test(text) ? Date.parse(text) : NaN;
  // Noon UTC is on the same date in nearly every time zone.
  return checkedAt >= 0 && checkedAt <= importedAt ? addHours(checkedAt, 12).getTime() : null;
}

/** Returns the venue that an element describes, or the reason why it describes none. */
export function mapElementToVenue(
  { type, id, tags = {}, lat = NaN, lon = NaN }: OsmElement,
  importedAt: number,
): StoredVenue | MappingFailure {
  const category = getCategory(tags);
  if (!category) return 'not a food or drink venue';
  const name = getTagText(tags, 'name', 'name:en');
  if (!name) return 'no name';
  if (name.length > MAX_VENUE_NAME_LENGTH) return 'name too long';
  const hasLocation = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  if (!hasLocation) return 'no valid coordinates';

  const timeZone = lookUpTimeZone(lat, lon);
  const openingHours = getStorableText(getTagText(tags, 'opening_hours'));
  return {
    providerId: `${type}/${id}`,
    name,
    category,
    lat,
    lon,
    address: getStorableText(getAddress(tags, timeZone)),
    phone: getPhone(tags) ?? null,
    website: getWebsite(tags) ?? null,
    openingHours,
    weeklyHours: openingHours === null ? null : parseWeeklyHours(openingHours),
    timeZone,
    glutenFreeStatus: getGlutenFreeStatus(tags),
    glutenFreeCheckedAt: getGlutenFreeCheckedAt(tags, importedAt),
    importedAt,
  };
}
