import { resolveFoodName } from '@platesift/domain/foods';
import { assessRecipe, suggestRecipes } from '@platesift/domain/recipes';
import { DEFAULT_DIET_SETTINGS } from '@platesift/domain/records';
import { meanBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { formatRate, type Suite } from '../suite';

const inputSchema = z.object({ pantryIngredients: z.array(z.string()) });
type Input = z.infer<typeof inputSchema>;

interface PredictedRecipe {
  title: string;
  ingredients: { name: string; have: boolean; isStaple: boolean }[];
  steps: string[];
}

/** The first suggestion and two regenerations. */
const RECIPE_COUNT = 3;

function countUsedItems({ ingredients }: PredictedRecipe): number {
  return ingredients.filter(({ have, isStaple }) => have && !isStaple).length;
}

function countMissingItems({ ingredients }: PredictedRecipe): number {
  return ingredients.filter(({ have, isStaple }) => !have && !isStaple).length;
}

/** Assesses the printed words, without the food ids that the catalog assigned to them. */
function hasNoGlutenSource({ title, ingredients, steps }: PredictedRecipe): boolean {
  const { outcome } = assessRecipe(
    {
      title,
      ingredients: ingredients.map(({ name, have }) => ({ name, have, qty: '' })),
      steps,
      servings: 1,
      minutes: null,
      notes: '',
      templateId: null,
    },
    DEFAULT_DIET_SETTINGS,
  );
  return outcome === 'no_gluten_ingredients';
}

export const suite: Suite<Input, Input, { recipes: PredictedRecipe[] }> = {
  inputSchema,
  rowSchema: inputSchema,

  predictRow({ pantryIngredients }) {
    const { suggestions } = suggestRecipes({
      pantryItems: pantryIngredients.map(resolveFoodName),
      settings: DEFAULT_DIET_SETTINGS,
    });
    const recipes = suggestions.slice(0, RECIPE_COUNT).map(({ recipe, stapleIndexes }) => ({
      title: recipe.title,
      ingredients: recipe.ingredients.map(({ name, have }, index) => ({
        name,
        have,
        isStaple: stapleIndexes.includes(index),
      })),
      steps: recipe.steps,
    }));
    return { recipes };
  },

  computeMetrics(rows) {
    const recipeLists = rows.map(({ prediction }) => prediction.recipes);
    const firstRecipes = recipeLists.flatMap((recipes) => recipes.slice(0, 1));
    return {
      'First suggestion uses ≥3 items and lacks ≤2 (target ≥85%)': formatRate(
        recipeLists,
        ([recipe]) =>
          recipe !== undefined && countUsedItems(recipe) >= 3 && countMissingItems(recipe) <= 2,
      ),
      'Three distinct dishes (target 100%)': formatRate(
        recipeLists,
        (recipes) => uniqBy(recipes, ({ title }) => title).length === RECIPE_COUNT,
      ),
      'Recipes without a gluten source (target 100%)': formatRate(
        recipeLists.flat(),
        hasNoGlutenSource,
      ),
      'First suggestion lacks nothing': formatRate(
        firstRecipes,
        (recipe) => countMissingItems(recipe) === 0,
      ),
      'Mean pantry items in the first suggestion': meanBy(firstRecipes, countUsedItems).toFixed(1),
    };
  },
};
