import type { DietSettings } from '../records';
import {
  type ExclusionMatch,
  findExcludedIngredients,
  type FodmapNote,
  getFodmapNotes,
} from '../sensitivities';
import type { RecipeContent } from './content';
import { resolveRecipeFoods } from './ingredients';

interface RecipeSensitivities {
  fodmapNotes: FodmapNote[];
  excludedIngredients: ExclusionMatch[];
}

export function getRecipeSensitivities(
  recipe: RecipeContent,
  settings: DietSettings,
): RecipeSensitivities {
  const foods = resolveRecipeFoods(recipe);
  return {
    fodmapNotes: getFodmapNotes(foods, settings),
    excludedIngredients: findExcludedIngredients(foods, settings),
  };
}
