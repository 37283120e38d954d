import { describe, expect, it } from 'vitest';
import { isCityBestMatch } from './cityMatch';

describe('isCityBestMatch', () => {
  it.each([
    ['a town when no venue matches', true, 'Rye', 4000, []],
    ['a major city that is part of a venue name', true, 'london', 8_000_000, ['HUS London']],
    ['a town that is part of a venue name', false, 'green', 25_000, ['Green Loaf']],
    ['a major city that is a whole venue name', false, 'león', 1_500_000, ['LEON']],
  ])('for %s returns %s', (_, expected, text, population, names) => {
    const venues = names.map((name) => ({ name }));

    expect(isCityBestMatch(text, { population }, venues)).toBe(expected);
  });
});
