import { describe, expect, it } from 'vitest';
import { createDirectionsUrl, createPhoneUrl } from './links';

describe('createPhoneUrl', () => {
  it('keeps only the plus sign and digits', () => {
    expect(createPhoneUrl('+1 (212) 555-0101')).toBe('tel:+12125550101');
  });
});

describe('createDirectionsUrl', () => {
  const venue = { name: 'Café #1 & Co (Soho)', lat: 51.5, lon: 6e-7 };
  const label = 'Caf%C3%A9%20%231%20%26%20Co%20Soho';

  it.each([
    ['ios', 'https://maps.apple.com/?daddr=51.500000,0.000001'],
    ['android', `geo:0,0?q=51.500000,0.000001(${label})`],
  ])('uses the documented URL format of %s', (platformName, expected) => {
    expect(createDirectionsUrl(venue, platformName)).toBe(expected);
  });
});
