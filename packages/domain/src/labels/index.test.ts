import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { detectLanguage, getLabelLayout, isKnownWord } from '.';

describe('detectLanguage', () => {
  it.each([
    ['Sugar, cocoa butter, milk', 'en'],
    ['Sucre, beurre de cacao, lait ecreme', 'fr'],
    ['Zucker, Kakaobutter, Vollmilchpulver', 'de'],
    ['Azúcar, manteca de cacao, leche', 'es'],
    ['Zucchero, burro di cacao, latte', 'it'],
    ['Suiker, cacaoboter, melkpoeder', 'nl'],
    ['Cukier, mleko, kakao', null],
    ['', null],
  ])('detects %j as %s', (text, expectedLanguage) => {
    expect(detectLanguage(text)).toBe(expectedLanguage);
  });
});

describe('isKnownWord', () => {
  it.each(['SUGAR,', '(cherries)', 'séchées', 'Kirschsaftkonzentrat', 'E330', '100g', 'sun-dried'])(
    'knows %j',
    (word) => {
      expect(isKnownWord(word)).toBe(true);
    },
  );

  it.each(['whcat', 'Welzenmehl', 'lllI', '|||', '12', ''])('does not know %j', (word) => {
    expect(isKnownWord(word)).toBe(false);
  });
});

describe('getLabelLayout', () => {
  it('returns the range of each part of a label', () => {
    const text =
      'Rice bar\nINGREDIENTS\nRice, salt (0.5%). Contains milk. May contain nuts. Store cool.';

    const parts = mapValues(getLabelLayout(text), (ranges) =>
      ranges.map(({ start, end }) => text.slice(start, end)),
    );

    expect(parts).toEqual({
      headings: ['INGREDIENTS'],
      lists: ['Rice, salt (0.5%).'],
      declarations: ['Contains milk.'],
      advisories: ['May contain nuts.'],
    });
  });
});
