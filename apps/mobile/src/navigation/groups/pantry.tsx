import { PantryScreen } from '@/screens/Pantry/PantryScreen';
import { RecipeSuggestionScreen } from '@/screens/RecipeDetail/RecipeSuggestionScreen';
import { Stack } from '../Stack';

export type PantryStackParams = {
  Pantry: undefined;
  RecipeSuggestion: { recipeId: string };
};

export const pantryGroup = (
  <Stack.Group>
    <Stack.Screen name="Pantry" component={PantryScreen} />
    <Stack.Screen name="RecipeSuggestion" component={RecipeSuggestionScreen} />
  </Stack.Group>
);
