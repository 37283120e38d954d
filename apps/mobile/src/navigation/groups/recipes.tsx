import { CookModeScreen } from '@/screens/CookMode/CookModeScreen';
import { RecipeDetailScreen } from '@/screens/RecipeDetail/RecipeDetailScreen';
import { RecipeEditorScreen } from '@/screens/RecipeEditor/RecipeEditorScreen';
import { RecipePasteScreen } from '@/screens/RecipeEditor/RecipePasteScreen';
import { ShoppingListScreen } from '@/screens/ShoppingList/ShoppingListScreen';
import { UnsavedRecipesScreen } from '@/screens/UnsavedRecipes/UnsavedRecipesScreen';
import { Stack } from '../Stack';

export type RecipesTabParams = {
  Recipes: undefined;
};

export type RecipesStackParams = {
  RecipeDetail: { recipeId: string };
  RecipeEditor: { recipeId: string; isNotesOnly?: boolean } | undefined;
  RecipePaste: undefined;
  CookMode: { recipeId: string; servings: number; stepIndex: number };
  ShoppingList: undefined;
  UnsavedRecipes: undefined;
};

export const recipesGroup = (
  <Stack.Group>
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
    <Stack.Screen name="RecipePaste" component={RecipePasteScreen} />
    <Stack.Screen name="CookMode" component={CookModeScreen} />
    <Stack.Screen name="ShoppingList" component={ShoppingListScreen} />
    <Stack.Screen name="UnsavedRecipes" component={UnsavedRecipesScreen} />
  </Stack.Group>
);
