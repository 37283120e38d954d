import { describe, expect, it } from 'vitest';
import { resolveFoodName } from '../foods';
import { DEFAULT_DIET_SETTINGS as SETTINGS } from '../records';
import { resolveEntry } from './resolveEntry';
import { createAnalysis, createMeal } from './test/records';

const RICE = resolveFoodName('rice');
const PASTA = resolveFoodName('pasta');

describe('ingredients', () => {
  it('prefers confirmed ingredients to the analysis', () => {
    const entry = createMeal('rice', { confirmedIngredients: [PASTA] });

    expect(resolveEntry(entry, createAnalysis('rice'), SETTINGS)).toMatchObject({
      ingredients: [PASTA],
      glutenRisk: 'high',
    });
  });

  it('parses the text when the analysis belongs to an earlier request', () => {
    const analysis = createAnalysis('rice', { analysisRequestId: 'earlier request' });

    expect(resolveEntry(createMeal('pasta'), analysis, SETTINGS)).toMatchObject({
      ingredients: [PASTA],
      isAssessed: false,
      macros: null,
    });
  });

  it('does not count a photo suggestion until it is confirmed', () => {
    const analysis = createAnalysis('', { suggestedIngredients: [RICE, PASTA] });
    const entry = createMeal('', { photoKey: 'photo', confirmedIngredients: [RICE] });

    expect(resolveEntry(entry, analysis, SETTINGS)).toMatchObject({
      ingredients: [RICE],
      suggestedIngredients: [PASTA],
    });
  });

  it('returns null for a note', () => {
    expect(resolveEntry(createMeal('pasta', { type: 'note' }), undefined, SETTINGS)).toBeNull();
  });
});

describe('risk', () => {
  it('assesses a cached entry again under new settings', () => {
    const entry = createMeal('gluten-free oats');
    const analysis = createAnalysis(entry.text);

    const risks = [true, false].map(
      (eatsGlutenFreeOats) =>
        resolveEntry(entry, analysis, { ...SETTINGS, eatsGlutenFreeOats })?.glutenRisk,
    );

    expect(risks).toEqual(['low', 'possible']);
  });

  it('names an unrecognized food and is not low', () => {
    expect(resolveEntry(createMeal('rice and zorblax'), undefined, SETTINGS)).toMatchObject({
      glutenRisk: 'unknown',
      riskReasons: ['“zorblax” was not recognised.'],
    });
  });

  it.each([
    ['', RICE, 'unknown'],
    ['Lunch', RICE, 'unknown'],
    ['', PASTA, 'high'],
  ])('assesses a photo with the text "%s" and the confirmed %o as %s', (text, food, expected) => {
    const entry = createMeal(text, { photoKey: 'photo', confirmedIngredients: [food] });

    expect(resolveEntry(entry, undefined, SETTINGS)?.glutenRisk).toBe(expected);
  });

  it.each([
    ['possible', RICE, 'possible'],
    ['unknown', RICE, 'unknown'],
    ['possible', PASTA, 'high'],
    ['low', PASTA, 'high'],
    ['low', { name: 'E471' }, 'low'],
  ] as const)('combines the scan risk %s and %o into %s', (glutenRisk, food, expected) => {
    const entry = createMeal('Snack', {
      confirmedIngredients: [food],
      copiedRisk: { glutenRisk, riskReasons: ['From the label.'] },
    });

    expect(resolveEntry(entry, undefined, SETTINGS)?.glutenRisk).toBe(expected);
  });
});

describe('macros', () => {
  it('is null when no food is recognized', () => {
    expect(
      resolveEntry(createMeal('zorblax'), createAnalysis('zorblax'), SETTINGS)?.macros,
    ).toBeNull();
  });

  it('stays partial after the unrecognized chip is removed', () => {
    const entry = createMeal('rice and zorblax', { confirmedIngredients: [RICE] });

    expect(resolveEntry(entry, createAnalysis(entry.text), SETTINGS)?.hasPartialMacros).toBe(true);
  });

  it('prefers copiedMacros to the analysis', () => {
    const copiedMacros = { kcal: 1, proteinG: 2, carbsG: 3, fatG: 4 };

    expect(
      resolveEntry(createMeal('rice', { copiedMacros }), createAnalysis('rice'), SETTINGS)?.macros,
    ).toEqual(copiedMacros);
  });
});
