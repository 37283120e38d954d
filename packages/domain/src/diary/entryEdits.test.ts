import { describe, expect, it } from 'vitest';
import { resolveFoodName } from '../foods';
import { DEFAULT_DIET_SETTINGS, type DiaryEntryFields } from '../records';
import { applyEntryInput, confirmIngredients } from './entryEdits';
import { type EntryDraft, toEntryDraft, toEntryInput } from './entryForm';
import { resolveEntry } from './resolveEntry';
import { createMeal } from './test/records';

const RICE = resolveFoodName('rice');
const CORRECTED_MEAL = createMeal('pasta', {
  confirmedIngredients: [{ ...resolveFoodName('pasta'), isGlutenFree: true }],
  copiedMacros: { kcal: 300, proteinG: 8, carbsG: 60, fatG: 2 },
});

function editEntry(entry: DiaryEntryFields, changes: Partial<EntryDraft>) {
  return applyEntryInput(entry, toEntryInput({ ...toEntryDraft(entry), ...changes }, entry));
}

function getRisk(entry: DiaryEntryFields) {
  return resolveEntry(entry, undefined, DEFAULT_DIET_SETTINGS)?.glutenRisk;
}

describe('applyEntryInput', () => {
  it.each<Partial<EntryDraft>>([{ text: 'pasta and bread' }, { photoKey: 'new photo' }])(
    'discards corrections, macros and the analysis after the change %o',
    (changes) => {
      expect(editEntry({ ...CORRECTED_MEAL, photoKey: 'photo' }, changes)).toMatchObject({
        confirmedIngredients: null,
        copiedMacros: null,
        analysisRequestId: null,
      });
    },
  );

  it.each<Partial<EntryDraft>>([
    { time: { occurredAt: 0, utcOffsetMinutes: 0 } },
    { type: 'drink' },
    { photoKey: 'first photo' },
  ])('keeps corrections after the change %o', (changes) => {
    expect(editEntry(CORRECTED_MEAL, changes).confirmedIngredients).toEqual(
      CORRECTED_MEAL.confirmedIngredients,
    );
  });

  it.each([
    ['an added gluten source', 'rice', [RICE, resolveFoodName('barley')], 'high'],
    ['an added unrecognized food', 'rice', [RICE, { name: 'zorblax' }], 'unknown'],
    ['a food that the user unmarked', 'GF brownie', [resolveFoodName('brownie')], 'high'],
  ])('keeps %s after a text edit', (_name, text, confirmedIngredients, expectedRisk) => {
    const entry = createMeal(text, { confirmedIngredients });

    expect(getRisk(editEntry(entry, { text: `${text} and carrots` }))).toBe(expectedRisk);
  });

  it('replaces only the ingredients of the old text', () => {
    const entry = createMeal('rice', { confirmedIngredients: [RICE, resolveFoodName('onion')] });

    expect(editEntry(entry, { text: 'salmon' }).confirmedIngredients).toMatchObject([
      { name: 'salmon' },
      { name: 'onion' },
    ]);
  });

  it('is not low risk when the new text names no food', () => {
    const entry = createMeal('rice', { confirmedIngredients: [RICE, resolveFoodName('onion')] });

    expect(getRisk(editEntry(entry, { text: 'Dinner' }))).toBe('unknown');
  });

  it('keeps a recipe’s ingredient that its new title omits', () => {
    const confirmedIngredients = [resolveFoodName('barley'), resolveFoodName('lamb')];
    const entry = createMeal('Lamb with barley', { recipeId: 'recipe', confirmedIngredients });

    expect(getRisk(editEntry(entry, { text: 'Lamb' }))).toBe('high');
  });

  it('keeps a scan’s warning when the type is changed to a note and back', () => {
    const entry = createMeal('Rice', { copiedRisk: { glutenRisk: 'possible', riskReasons: [] } });

    expect(getRisk(editEntry(editEntry(entry, { type: 'note' }), { type: 'meal' }))).toBe(
      'possible',
    );
  });

  it('cancels the analysis of a meal that becomes a note', () => {
    expect(editEntry(createMeal('rice'), { type: 'note' }).analysisRequestId).toBeNull();
  });

  it.each([
    ['possible', 'rice', 'possible'],
    ['low', 'zorblax', 'unknown'],
  ] as const)(
    'turns the scan risk %s with the new text "%s" into %s',
    (glutenRisk, text, expected) => {
      const entry = createMeal('Snack', {
        confirmedIngredients: [RICE],
        copiedRisk: { glutenRisk, riskReasons: [] },
      });

      expect(getRisk(editEntry(entry, { text }))).toBe(expected);
    },
  );
});

describe('confirmIngredients', () => {
  it('drops the low risk of a scan when an unrecognized food is added', () => {
    const entry = createMeal('Snack', {
      confirmedIngredients: [RICE],
      copiedRisk: { glutenRisk: 'low', riskReasons: [] },
    });

    expect(getRisk({ ...entry, ...confirmIngredients(entry, [RICE, { name: 'zorblax' }]) })).toBe(
      'unknown',
    );
  });

  it('lists a food once', () => {
    expect(
      confirmIngredients(createMeal('rice'), [RICE, { ...RICE }]).confirmedIngredients,
    ).toEqual([RICE]);
  });
});
