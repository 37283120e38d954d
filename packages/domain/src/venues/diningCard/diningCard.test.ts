import { expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, type DietSettings } from '../../records';
import { COMMON_EXCLUDED_INGREDIENTS } from '../../sensitivities';
import { createDiningCard, type DiningCardLanguage } from './diningCard';

function createCard(settings: Partial<DietSettings>, language: DiningCardLanguage = 'en') {
  return createDiningCard({ ...DEFAULT_DIET_SETTINGS, ...settings }, language);
}

function getCardText(settings: Partial<DietSettings>, language?: DiningCardLanguage) {
  return createCard(settings, language).paragraphs.join('\n');
}

it.each([
  ['en', 'coeliac disease'],
  ['fr', 'maladie cœliaque'],
  ['de', 'Zöliakie'],
  ['es', 'enfermedad celíaca'],
  ['it', 'celiachia'],
  ['nl', 'coeliakie'],
] as const)('states a diagnosis in %s', (language, expected) => {
  expect(getCardText({ celiacStatus: 'diagnosed' }, language)).toContain(expected);
});

it('states no diagnosis for a strict diet without one', () => {
  expect(getCardText({ celiacStatus: 'not_tested' })).not.toContain('coeliac');
});

it.each([
  [{ dietType: 'strict' }, true],
  [{ dietType: 'reducing', celiacStatus: 'diagnosed' }, true],
  [{ dietType: 'reducing' }, false],
] as const)('for %o, asks for clean utensils: %s', (settings, expected) => {
  expect(getCardText(settings).includes('clean utensils')).toBe(expected);
});

it.each([
  [false, 'I cannot eat oats either.'],
  [true, 'I can eat oats only if they are labelled gluten-free.'],
])('words the oats sentence for eatsGlutenFreeOats = %s', (eatsGlutenFreeOats, expected) => {
  expect(getCardText({ eatsGlutenFreeOats })).toContain(expected);
});

it.each([true, false])('lists FODMAP foods only when hasIbs is true (%s)', (hasIbs) => {
  expect(getCardText({ hasIbs, fodmapGroups: ['lactose'] }).includes('soft cheese')).toBe(hasIbs);
});

it('has a translation for every common excluded ingredient', () => {
  const card = createCard({ excludedIngredients: COMMON_EXCLUDED_INGREDIENTS }, 'it');

  expect(card.untranslatedNames).toEqual([]);
});

it('keeps an ingredient without a translation as typed, and reports it', () => {
  const excludedIngredients = [{ foodId: 'garlic', name: 'garlic' }, { name: 'Yuzu Kosho' }];

  const card = createCard({ dietType: 'none', excludedIngredients }, 'de');

  expect(card.paragraphs[0]).toMatch(/: Knoblauch, Yuzu Kosho\.$/);
  expect(card.untranslatedNames).toEqual(['Yuzu Kosho']);
});

it('is empty when the settings contain no dietary need', () => {
  expect(createCard({ dietType: 'none' }).paragraphs).toEqual([]);
});
