import { describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS as settings } from '../records';
import { queryRecipes } from './listing';
import { createRecipeFields } from './recipeFields';
import { createRecipe } from './test/createRecipe';

const recipes = [
  createRecipe(['2 tomatoes', '1 courgette', '50 g feta'], { title: 'Sauté', minutes: 30 }),
  createRecipe(['300 g beef', '1 onion'], { title: 'stew', minutes: 90 }),
  createRecipe(['1 sachet Zorblax'], { title: 'Mystery', minutes: null }),
].map((content, index) => ({
  ...createRecipeFields(content, { settings, nowMs: index }),
  id: content.title,
  updatedAt: 0,
  mutationId: '',
}));

function queryTitles(options: Partial<Parameters<typeof queryRecipes>[1]>) {
  const cookedTimesByRecipeId = new Map([['stew', [5]]]);
  return queryRecipes(recipes, {
    query: '',
    filters: [],
    sortOrder: 'newest',
    cookedTimesByRecipeId,
    settings,
    ...options,
  }).map(({ title }) => title);
}

describe('queryRecipes', () => {
  it.each([' SAUTE ', 'toma', 'courgettes', 'zucchini', 'cheese', 'feta tomato'])(
    'finds a recipe by "%s"',
    (query) => {
      expect(queryTitles({ query })).toEqual(['Sauté']);
    },
  );

  it.each([
    ['quick', ['Sauté']],
    ['vegetarian', ['Sauté']],
    ['dairy_free', ['stew']],
    ['lower_fodmap', ['Sauté']],
  ] as const)('filters by %s, leaving out what is unknown', (filter, expected) => {
    expect(queryTitles({ filters: [filter] })).toEqual(expected);
  });

  it('counts only the chosen FODMAP groups of a user with IBS', () => {
    const titles = queryTitles({
      filters: ['lower_fodmap'],
      settings: { ...settings, hasIbs: true, fodmapGroups: ['mannitol'] },
    });

    expect(titles).toEqual(['stew', 'Sauté']);
  });

  it.each([
    ['newest', ['Mystery', 'stew', 'Sauté']],
    ['title', ['Mystery', 'Sauté', 'stew']],
    ['quickest', ['Sauté', 'stew', 'Mystery']],
    ['last_cooked', ['stew', 'Mystery', 'Sauté']],
  ] as const)('sorts by %s', (sortOrder, expected) => {
    expect(queryTitles({ sortOrder })).toEqual(expected);
  });
});
