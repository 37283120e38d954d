import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { COMMON_EXCLUDED_INGREDIENTS } from '../sensitivities';
import {
  addTypedIngredients,
  addTypedSymptoms,
  getCustomIngredients,
  getNameInputError,
  getSuggestedSymptoms,
  getTrackedSymptoms,
  INITIAL_ANSWERS,
  moveSymptom,
  toggleExcludedIngredient,
} from '.';

describe('symptoms', () => {
  it.each([
    ['constipation', 'Constipation'],
    ['diarrhea', 'Diarrhoea'],
    [null, 'Stomach pain'],
  ] as const)('starts the default list for IBS pattern %s with %s', (ibsPattern, expected) => {
    expect(getTrackedSymptoms({ ...INITIAL_ANSWERS, hasIbs: true, ibsPattern })[0]).toBe(expected);
  });

  it.each([
    ['none', ['Bloating', 'Stomach pain', 'Tiredness']],
    ['strict', ['Bloating', 'Stomach pain', 'Tiredness', 'Diarrhoea', 'Headache']],
  ] as const)('has a default list for dietType %s', (dietType, expected) => {
    expect(getTrackedSymptoms({ ...INITIAL_ANSWERS, dietType })).toEqual(expected);
  });

  it.each([
    [' Bloating', []],
    ['bloating', []],
    ['BRAIN   FOG.', ['Brain fog']],
    ['joint pain, , Joint  Pain; 頭痛', ['Joint pain', '頭痛']],
  ])('adds "%s" as %o', (text, expected) => {
    expect(addTypedSymptoms(['Bloating'], text)).toEqual(['Bloating', ...expected]);
  });

  it('does not suggest a tracked symptom', () => {
    expect(getSuggestedSymptoms(['nausea'])).not.toContain('Nausea');
  });

  it.each([
    [0, ['B', 'A', 'C']],
    [2, ['A', 'C', 'B']],
  ])('moves a symptom to index %i', (targetIndex, expected) => {
    expect(moveSymptom(['A', 'B', 'C'], 'B', targetIndex)).toEqual(expected);
  });
});

describe('excluded ingredients', () => {
  const milk = { foodId: 'milk', name: 'milk' };

  it.each([
    [' MILK ', []],
    ['dairy', []],
    ['Mushrooms, mushroom', ['mushrooms']],
    ['onion and garlic', ['onion', 'garlic']],
    ['fish and chips', ['fish and chips']],
    ['E415', ['e415']],
  ])('adds "%s" as %o', (text, expected) => {
    const names = addTypedIngredients([milk], text).map(({ name }) => name);

    expect(names).toEqual(['milk', ...expected]);
  });

  it('treats all common ingredients as distinct', () => {
    const text = COMMON_EXCLUDED_INGREDIENTS.map(({ name }) => name).join();

    expect(addTypedIngredients([], text)).toHaveLength(COMMON_EXCLUDED_INGREDIENTS.length);
  });

  it('toggles an entry off through its synonym', () => {
    expect(toggleExcludedIngredient([{ name: 'dairy' }], milk)).toEqual([]);
  });

  it('does not list a synonym of a common ingredient as custom', () => {
    expect(getCustomIngredients([{ name: 'eggs' }, { name: 'leek' }])).toEqual([{ name: 'leek' }]);
  });
});

describe('getNameInputError', () => {
  it.each([
    ['symptomInput', ' , ', 'Type the name of a symptom.'],
    ['symptomInput', ' bloating', 'That’s already on your list.'],
    ['symptomInput', 'a'.repeat(40), undefined],
    ['symptomInput', 'a'.repeat(41), 'Keep the name to 40 characters or fewer.'],
    ['ingredientInput', '', 'Type the name of a food.'],
    ['ingredientInput', 'a'.repeat(61), 'Keep the name to 60 characters or fewer.'],
  ] as const)('checks %s "%s"', (input, text, expected) => {
    expect(getNameInputError({ ...INITIAL_ANSWERS, [input]: text }, input)).toBe(expected);
  });

  it('refuses a 51st symptom', () => {
    const trackedSymptoms = range(50).map((index) => `Symptom ${index}`);
    const answers = { ...INITIAL_ANSWERS, trackedSymptoms, symptomInput: 'Cramp' };

    expect(getNameInputError(answers, 'symptomInput')).toContain('up to 50 symptoms');
  });
});
