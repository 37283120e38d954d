import type { RecipeFields } from '@platesift/domain/records';
import { screen } from '@testing-library/react-native';
import type { Session } from '@/runtime/session';
import { parseRecipeFields } from './recipeFields';
import { renderSignedInApp } from './renderApp';
import { openTab, pressButton, submitText } from './userSteps';

type AppOptions = Parameters<typeof renderSignedInApp>[0];

export const FRITTATA = parseRecipeFields(`Frittata
Serves 2
Total time: 25 min
Ingredients
4 eggs
300 g potatoes
Method
1. Simmer the potatoes for 8 minutes.
2. Add the eggs and cook for 5 minutes.`);

export const STIR_FRY = parseRecipeFields(`Chicken stir-fry
Serves 2
Total time: 40 min
Ingredients
300 g chicken
2 cloves garlic
1 tsp honey
2 tbsp soy sauce
Method
1. Fry the chicken and garlic, then add the honey and soy sauce.`);

export function listRecipes(session: Session) {
  return [...session.records.state.getState().recipes.records.values()];
}

export async function renderRecipesTab(recipes: RecipeFields[] = [], options: AppOptions = {}) {
  const app = await renderSignedInApp({
    ...options,
    seed: (session) =>
      Promise.all(recipes.map((fields) => session.records.createRecord('recipes', fields))),
  });
  await openTab('Recipes');
  return app;
}

export async function renderRecipeDetail(recipe: RecipeFields, options?: AppOptions) {
  const app = await renderRecipesTab([recipe], options);
  await pressButton(recipe.title);
  return app;
}

export async function renderPantry(options?: AppOptions) {
  const app = await renderRecipesTab([], options);
  await pressButton('Cook with what you have');
  return app;
}

/** Starts on the pantry screen, and resolves to the title of the first suggestion. */
export async function suggestMeal(ingredientList = 'eggs, potatoes, spinach, cheddar') {
  await submitText('Add an ingredient', ingredientList);
  await pressButton('Suggest a meal');
  await screen.findByText(/^Idea 1 of/);
  return getRecipeTitle();
}

export function getRecipeTitle(): string {
  return screen.getAllByRole('heading')[0]!.props.children;
}
