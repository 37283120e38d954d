import { compact } from 'es-toolkit';
import type { RecipeFields, RecipeIngredient } from '../records';

/** The part of a recipe that a saved recipe, a suggestion and an editor draft have in common. */
export type RecipeContent = Pick<
  RecipeFields,
  'title' | 'servings' | 'minutes' | 'ingredients' | 'steps' | 'notes' | 'templateId'
>;

export const DEFAULT_SERVINGS = 2;

const GROUP_HEADING_PATTERN =
  /^(?:(?:for the(?: [a-z-]+){1,2}|to serve|to garnish|to finish):?|(?:sauce|dressing|toppings?|filling|marinade|base|garnish):)$/i;

/** True for a line such as "For the sauce", which is stored among the ingredients. */
export function isGroupHeading({ qty, name }: RecipeIngredient): boolean {
  return qty === '' && GROUP_HEADING_PATTERN.test(name);
}

/** Returns the ingredients of `recipe` without its group headings. */
export function getFoodIngredients(recipe: Pick<RecipeContent, 'ingredients'>): RecipeIngredient[] {
  return recipe.ingredients.filter((ingredient) => !isGroupHeading(ingredient));
}

/** False for a recipe that the catalog could generate again, so deleting it loses nothing. */
export function hasUserContent({ templateId, notes, photoKey }: RecipeFields): boolean {
  return templateId === null || notes !== '' || photoKey !== null;
}

export function countMissingIngredients(recipe: RecipeContent): number {
  return getFoodIngredients(recipe).filter(({ have }) => !have).length;
}

export function toggleIngredient(recipe: RecipeContent, toggledIndex: number): RecipeIngredient[] {
  return recipe.ingredients.map((ingredient, index) =>
    index === toggledIndex ? { ...ingredient, have: !ingredient.have } : ingredient,
  );
}

export function formatIngredientCount(recipe: RecipeContent): string {
  const ingredients = getFoodIngredients(recipe);
  return `you have ${ingredients.filter(({ have }) => have).length} of ${ingredients.length}`;
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return compact([hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`]).join(' ');
}

export function formatRecipeSummary({ minutes, servings }: RecipeContent): string {
  return minutes === null ? `Serves ${servings}` : `${formatMinutes(minutes)} · serves ${servings}`;
}
