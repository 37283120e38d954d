import { expect, it } from 'vitest';
import { getUtcOffsets } from './utcOffsets';

const NOW = Date.parse('2027-12-01');

it('lists each remaining period until the end of the next year', () => {
  expect(getUtcOffsets('America/New_York', NOW)).toEqual([
    { offsetMinutes: -300, endsAt: Date.parse('2028-03-12T07:00Z') },
    { offsetMinutes: -240, endsAt: Date.parse('2028-11-05T06:00Z') },
    { offsetMinutes: -300, endsAt: Date.parse('2029-01-01T00:00Z') },
  ]);
});

it('returns one period for a zone without daylight saving', () => {
  expect(getUtcOffsets('Asia/Kolkata', NOW)).toMatchObject([{ offsetMinutes: 330 }]);
});
