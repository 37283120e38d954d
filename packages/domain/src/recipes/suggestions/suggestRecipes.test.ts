import { uniq } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  containsDairy,
  type Food,
  getAllFoods,
  getFood,
  isVegetarianFood,
  toFoodReference,
} from '../../foods';
import { DEFAULT_DIET_SETTINGS as settings } from '../../records';
import { assessRecipe } from '../assessment/assessRecipe';
import { getDefaultStaples, parsePantryText } from './pantryItems';
import { type SuggestionRequest, suggestRecipes } from './suggestRecipes';

function suggestFromText(text: string, request: Partial<SuggestionRequest> = {}) {
  return suggestRecipes({ pantryItems: parsePantryText(text), settings, ...request });
}

function getFirstSuggestion(text: string, request?: Partial<SuggestionRequest>) {
  return suggestFromText(text, request).suggestions[0]!;
}

function getSuggestedFoodIds(text: string, request?: Partial<SuggestionRequest>) {
  const { suggestions } = suggestFromText(text, request);
  return uniq(suggestions.flatMap(({ recipe }) => recipe.ingredients.map(({ foodId }) => foodId)));
}

describe('suggestRecipes', () => {
  it.each([
    ['spinach', 'Spinach and potato frittata', 'Add the spinach and cook for 2 minutes'],
    ['kale', 'Kale and potato frittata', 'Add the kale and cook for 4 minutes'],
  ])('adapts the title and steps to %s', (greens, title, sentence) => {
    const { recipe } = getFirstSuggestion(`eggs, potatoes, cheddar, ${greens}`);

    expect(recipe.title).toBe(title);
    expect(recipe.steps.join(' ')).toContain(sentence);
  });

  it.each([
    ['ground turkey, sweet potatoes, kale', 'turkey mince'],
    ['steak, cabbage', 'steak'],
  ])('prefers a meat dish to a vegetable side for "%s"', (text, expectedName) => {
    expect(getFirstSuggestion(text).usedNames).toContain(expectedName);
  });

  it('names the food that the user has, not the one that it replaces', () => {
    expect(getFirstSuggestion('eggs, cheese, ham').usedNames).toEqual(['eggs', 'cheese', 'ham']);
  });

  it('names the items that it leaves out because of gluten', () => {
    expect(suggestFromText('bread, soy sauce, oats, egg').omittedNote).toBe(
      'Left out because of gluten: bread, soy sauce and oats.',
    );
  });

  it.each([
    ['spaghetti', 'minced beef, tinned tomatoes', 'gluten-free pasta'],
    ['soy sauce', 'chicken, broccoli', 'gluten-free soy sauce'],
    ['bread', 'avocado, lemon', 'gluten-free bread'],
    ['flour', 'eggs, milk', 'gluten-free flour'],
  ])('uses %s that the user marked as gluten-free', (markedText, otherText, expectedName) => {
    const markedItems = parsePantryText(markedText).map((item) => ({
      ...item,
      isGlutenFree: true,
    }));

    const result = suggestRecipes({
      pantryItems: [...markedItems, ...parsePantryText(otherText)],
      settings,
    });

    expect(result.omittedNote).toBeNull();
    expect(result.suggestions[0]!.usedNames).toContain(expectedName);
  });

  it('uses regular pasta when the diet type is none', () => {
    const suggestion = getFirstSuggestion('spaghetti, minced beef, tinned tomatoes', {
      settings: { ...settings, dietType: 'none' },
    });

    expect(suggestion.usedNames).toContain('spaghetti');
  });

  it.each([true, false])(
    'suggests gluten-free oats only if eatsGlutenFreeOats: %s',
    (eatsGlutenFreeOats) => {
      const foodIds = getSuggestedFoodIds('gluten-free oats, milk, banana', {
        settings: { ...settings, eatsGlutenFreeOats },
      });

      expect(foodIds.includes('gluten-free-oats')).toBe(eatsGlutenFreeOats);
    },
  );

  it('never suggests an excluded ingredient', () => {
    const foodIds = getSuggestedFoodIds('eggs, red onion, potatoes', {
      settings: { ...settings, excludedIngredients: parsePantryText('egg, onion') },
    });

    expect(
      foodIds.filter((id) => /^(?:egg|mayonnaise|onion|red-onion|shallot)$/.test(id!)),
    ).toEqual([]);
  });

  it.each([
    ['vegetarian', (food: Food) => !isVegetarianFood(food)],
    ['dairy_free', containsDairy],
    ['lower_fodmap', (food: Food) => food.fodmapGroups.length > 0],
  ] as const)('respects the %s filter', (filter, isUnsuitable) => {
    const foodIds = getSuggestedFoodIds('chicken, milk, cheese, onion, potatoes', {
      filters: [filter],
    });

    expect(foodIds).toContain('potato');
    expect(foodIds.filter((id) => isUnsuitable(getFood(id)!))).toEqual([]);
  });

  it('respects the quick filter', () => {
    const { suggestions } = suggestFromText('beef, potatoes, carrots', { filters: ['quick'] });

    expect(Math.max(...suggestions.map(({ recipe }) => recipe.minutes!))).toBe(30);
  });

  it.each([false, true])('uses high-FODMAP items only without IBS (hasIbs: %s)', (hasIbs) => {
    const { recipe } = getFirstSuggestion('chickpeas, onion, garlic, tomatoes, eggs, rice', {
      settings: { ...settings, hasIbs, fodmapGroups: ['fructans', 'gos'] },
    });

    expect(recipe.ingredients.some(({ foodId }) => /chickpeas|onion|garlic/.test(foodId!))).toBe(
      !hasIbs,
    );
  });

  it('treats a remembered staple as available', () => {
    const staples = [...getDefaultStaples(), ...parsePantryText('gluten-free stock')];

    const { recipe, missingNames } = getFirstSuggestion('mushrooms, arborio rice, parmesan', {
      staples,
    });

    expect([recipe.templateId, missingNames]).toEqual(['mushroom-risotto', []]);
  });

  it('lists a removed staple as missing', () => {
    expect(getFirstSuggestion('eggs, cheese, ham', { staples: [] }).missingNames).toEqual([
      'vegetable oil',
      'salt',
    ]);
  });

  it('gives the nearest recipe and what to buy for too few items', () => {
    expect(getFirstSuggestion('prawns')).toMatchObject({
      isCloseMatch: false,
      summary: 'Uses 1 of your ingredients. To buy: garlic.',
    });
  });

  it.each(['', 'Zorblax', 'eggs, tomatoes, rice'])('gives 20 different dishes for "%s"', (text) => {
    const titles = suggestFromText(text).suggestions.map(({ recipe }) => recipe.title);

    expect(uniq(titles)).toHaveLength(20);
  });
});

describe('suggestRecipes with generated pantries', () => {
  const ingredients = getAllFoods()
    .filter((food) => food.isIngredient)
    .map(toFoodReference);
  const pantries = fc.sample(fc.shuffledSubarray(ingredients, { minLength: 20, maxLength: 80 }), {
    seed: 5,
    numRuns: 30,
  });
  const results = pantries.flatMap((pantryItems) =>
    suggestRecipes({ pantryItems, settings })
      .suggestions.slice(0, 3)
      .map((suggestion) => ({ ...suggestion, pantryItems })),
  );

  it('sets have only for pantry items and staples', () => {
    const unownedIngredients = results.flatMap(({ recipe, stapleIndexes, pantryItems }) =>
      recipe.ingredients.filter(
        ({ have, foodId }, index) =>
          have &&
          !stapleIndexes.includes(index) &&
          !pantryItems.some((item) => item.foodId === foodId),
      ),
    );

    expect(unownedIngredients).toEqual([]);
  });

  it('suggests no gluten', () => {
    expect(uniq(results.map(({ recipe }) => assessRecipe(recipe, settings).outcome))).toEqual([
      'no_gluten_ingredients',
    ]);
  });
});

describe('parsePantryText', () => {
  it('resolves each item once and keeps unknown ones', () => {
    expect(parsePantryText(' Eggs and 1,5 kg tomatoes;\n egg,, Zorblax')).toEqual([
      { foodId: 'egg', name: 'egg' },
      { foodId: 'tomato', name: 'tomato' },
      { name: 'Zorblax' },
    ]);
  });
});
