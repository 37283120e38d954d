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
  // Parentheses delimit the label of a geo URI, and `encodeURIComponent` does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return platformName === 'ios'
    ? `https://maps.apple.com/?daddr=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}
