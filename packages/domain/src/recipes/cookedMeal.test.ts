import { describe, expect, it } from 'vitest';
import { assessMealIngredients } from '../meals';
import { DEFAULT_DIET_SETTINGS as settings } from '../records';
import { getCookedMealFields, getCookedTimesByRecipeId } from './cookedMeal';
import { createRecipe } from './test/createRecipe';

describe('getCookedMealFields', () => {
  it('returns the title, each food once, and the macros of one serving', () => {
    const recipe = createRecipe(['100 g Rice, rinsed', '100 g rice', 'salt and pepper']);

    expect(getCookedMealFields(recipe, settings)).toEqual({
      text: 'Test dish',
      confirmedIngredients: [
        { foodId: 'rice', name: 'rice' },
        { foodId: 'salt', name: 'salt' },
        { foodId: 'black-pepper', name: 'black pepper' },
      ],
      copiedMacros: { kcal: 365, proteinG: 7.1, carbsG: 80, fatG: 0.7 },
    });
  });

  it.each([
    ['2 eggs', 'Dust with flour.', 'high'],
    ['1 sachet Zorblax', 'Stir.', 'unknown'],
    ['1 tbsp gluten-free soy sauce', 'Stir.', 'low'],
  ])('gives a meal of "%s" and "%s" the diary risk %s', (line, step, glutenRisk) => {
    const { confirmedIngredients } = getCookedMealFields(
      createRecipe([line], { steps: [step] }),
      settings,
    );

    expect(assessMealIngredients(confirmedIngredients!).glutenRisk).toBe(glutenRisk);
  });
});

describe('getCookedTimesByRecipeId', () => {
  it('lists the times of each recipe, newest first', () => {
    const entries = [
      { recipeId: 'a', occurredAt: 1 },
      { recipeId: null, occurredAt: 2 },
      { recipeId: 'a', occurredAt: 3 },
    ];

    expect(getCookedTimesByRecipeId(entries)).toEqual(new Map([['a', [3, 1]]]));
  });
});
