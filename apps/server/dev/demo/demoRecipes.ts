import { randomUUID } from 'node:crypto';
import { createEntryFields } from '@platesift/domain/diary';
import {
  createRecipeFields,
  getCookedMealFields,
  parsePantryText,
  suggestRecipes,
} from '@platesift/domain/recipes';
import type { DietSettings, RecipeFields } from '@platesift/domain/records';
import { addShoppingLine } from '@platesift/domain/shopping';
import { addHours, startOfDay, subDays } from 'date-fns';
import { invariant } from 'es-toolkit';
import { toEntryTime } from './demoEntries';
import type { DemoRecord } from './types';

/** One fewer than the free tier saves, so that a developer can save another. */
const PANTRY_TEXTS = [
  'eggs, potatoes, spinach',
  'salmon, potatoes, lemon, broccoli',
  'chicken, rice, bell pepper, ginger',
  'chickpeas, tomatoes, spinach, rice',
];
const SHOPPING_LINES = ['6 eggs', '200 g spinach', '2 lemons', 'Gluten-free bread', 'Tamari'];
const DAYS_BETWEEN_RECIPES = 11;

function createRecipe(pantryText: string, settings: DietSettings, createdAt: number): RecipeFields {
  const [suggestion] = suggestRecipes({
    pantryItems: parsePantryText(pantryText),
    settings,
  }).suggestions;
  invariant(suggestion, `pantryText "${pantryText}" matches no recipe`);
  return createRecipeFields(suggestion.recipe, { settings, nowMs: createdAt });
}

/** Returns each saved recipe with the diary entry of the day on which it was cooked. */
export function createRecipeRecords(nowMs: number, settings: DietSettings): DemoRecord[] {
  return PANTRY_TEXTS.flatMap((pantryText, index): DemoRecord[] => {
    const cookedAt = addHours(subDays(startOfDay(nowMs), (index + 1) * DAYS_BETWEEN_RECIPES), 17);
    const recipeId = randomUUID();
    const recipe = createRecipe(pantryText, settings, cookedAt.getTime());
    const meal = createEntryFields({
      type: 'meal',
      ...toEntryTime(cookedAt),
      ...getCookedMealFields(recipe, settings),
      recipeId,
    });
    return [
      { collection: 'recipes', id: recipeId, fields: recipe },
      { collection: 'entries', id: randomUUID(), fields: meal },
    ];
  });
}

export function createShoppingRecords(nowMs: number): DemoRecord[] {
  return SHOPPING_LINES.flatMap((line) => addShoppingLine([], line, nowMs).created).map(
    (item, index) => ({
      collection: 'shoppingItems',
      id: randomUUID(),
      fields: { ...item, isChecked: index === 0, createdAt: nowMs - SHOPPING_LINES.length + index },
    }),
  );
}
