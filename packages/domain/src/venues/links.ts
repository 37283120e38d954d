import type { Venue } from '../records';

export function createPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/[^+\d]/g, '')}`;
}

/** Returns an Apple Maps link on iOS, and elsewhere a geo URI for the user's default maps app. */
export function createDirectionsUrl(
  { name, lat, lon }: Pick<Venue, 'name' | 'lat' | 'lon'>,
  platformName: string,
): string {
  // `toFixed` prevents exponent notation near the equator and the prime meridian.
  const position = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  // Apple Maps reads `q` as a label only beside `ll` or `address`, and otherwise as a search.
  if (platformName === 'ios') return `https://maps.apple.com/?daddr=${position}`;

  // Parentheses delimit the label of a geo URI, and `encodeURIComponent` does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return `geo:0,0?q=${position}(${label})`;
}
