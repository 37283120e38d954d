import type { GlutenFreeStatus, Venue, VenueCategory } from '@platesift/domain/records';
import {
  type Coordinates,
  getDistanceMeters,
  hasGlutenFreeSignal,
  VENUE_CATEGORY_LABELS,
} from '@platesift/domain/venues';
import { millisecondsInMinute } from 'date-fns/constants';
import { compact } from 'es-toolkit';
import type { IconName } from '@/components/media/Icon';
import type { PinAppearance } from '@/components/media/PinIcon';
import { formatTime } from '@/format/dates';
import { formatDistance } from '@/format/numbers';
import type { Tone } from '@/theme/colors';

/** Beyond this, the distance from the user is nearly equal for all results of one search. */
const MAX_LOCAL_DISTANCE_METERS = 30_000;

/** `distanceMeters` is from the search's center, and is absent from a saved venue. */
export type ListedVenue = Venue & { distanceMeters?: number };

export const CATEGORY_ICONS: Record<VenueCategory, IconName> = {
  restaurant: 'silverware-fork-knife',
  cafe: 'coffee-outline',
  bakery: 'bread-slice-outline',
  other: 'storefront-outline',
};

/** No status has a check mark, which would suggest that the venue was verified. */
export const STATUS_DISPLAYS: Record<GlutenFreeStatus, { tone: Tone; icon: IconName }> = {
  only: { tone: 'primary', icon: 'circle-slice-8' },
  yes: { tone: 'primary', icon: 'circle-slice-4' },
  limited: { tone: 'warning', icon: 'circle-slice-2' },
  no: { tone: 'danger', icon: 'close-circle-outline' },
  unknown: { tone: 'neutral', icon: 'help-circle-outline' },
};

export function getVenueAppearance(
  venue: Pick<Venue, 'category' | 'glutenFreeStatus'>,
): PinAppearance {
  return {
    icon: CATEGORY_ICONS[venue.category],
    tone: STATUS_DISPLAYS[venue.glutenFreeStatus].tone,
    isProminent: hasGlutenFreeSignal(venue),
  };
}

function describeDistance(venue: ListedVenue, userPosition: Coordinates | null): string | null {
  const centerText =
    venue.distanceMeters === undefined
      ? null
      : `${formatDistance(venue.distanceMeters)} from centre`;
  if (!userPosition) return centerText;

  const userDistanceMeters = getDistanceMeters(userPosition, venue);
  if (centerText && userDistanceMeters > MAX_LOCAL_DISTANCE_METERS) return centerText;
  return `${formatDistance(userDistanceMeters)} away`;
}

/** Returns text such as "Bakery · 280 m away". */
export function describeVenue(venue: ListedVenue, userPosition: Coordinates | null): string {
  return compact([
    VENUE_CATEGORY_LABELS[venue.category],
    describeDistance(venue, userPosition),
  ]).join(' · ');
}

/** Formats the minutes after a midnight at the venue with the device's 12- or 24-hour clock. */
export function formatVenueTime(minute: number): string {
  return formatTime(minute * millisecondsInMinute, 0);
}
