import { expect, it } from 'vitest';
import { nearbyVenuesQuerySchema } from './venues';

it('gives empty optional parameters their defaults', () => {
  const query = { lat: '51.5', lon: '0', radius: '', openNow: '', categories: '' };

  expect(nearbyVenuesQuerySchema.parse(query)).toMatchObject({
    radius: 2000,
    openNow: false,
    categories: [],
  });
});
