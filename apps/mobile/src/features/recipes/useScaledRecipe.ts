import { scaleRecipe } from '@platesift/domain/recipes';
import { useStoredValue } from '@/features/session/useStoredValue';
import { RECIPE_UNIT_SYSTEM } from '@/stores/recipes/preferences';
import type { StoredRecipe } from './useRecipe';

/** Returns `recipe` for display, in the user's unit system. The result must not be stored. */
export function useScaledRecipe(recipe: StoredRecipe, servings: number): StoredRecipe {
  const unitSystem = useStoredValue(RECIPE_UNIT_SYSTEM);
  return scaleRecipe(recipe, { servings, unitSystem });
}
