import { Stack } from '../Stack';

export type RecipesTabParams = {
  Recipes: undefined;
};

export type RecipesStackParams = {
  RecipeDetail: { recipeId: string };
};

export const recipesGroup = <Stack.Group>{null}</Stack.Group>;
