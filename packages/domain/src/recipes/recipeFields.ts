import type { DietSettings, RecipeFields } from '../records';
import { assessRecipe } from './assessment/assessRecipe';
import type { RecipeContent } from './content';

interface RecipeFieldsOptions {
  settings: DietSettings;
  nowMs: number;
  sourcePhotoKey?: string | null;
}

export function createRecipeFields(
  content: RecipeContent,
  { settings, nowMs, sourcePhotoKey = null }: RecipeFieldsOptions,
): RecipeFields {
  return {
    ...content,
    glutenNote: assessRecipe(content, settings).note,
    sourcePhotoKey,
    photoKey: null,
    saved: true,
    createdAt: nowMs,
  };
}
