import type { RecipeContent } from '../content';
import { createIngredient } from '../ingredients';
import { splitIngredientLine } from '../plainText/ingredientLine';

/** Creates a recipe for two from ingredient lines such as "300 g potatoes". */
export function createRecipe(lines: string[], fields: Partial<RecipeContent> = {}): RecipeContent {
  return {
    title: 'Test dish',
    servings: 2,
    minutes: 20,
    ingredients: lines.map((line) => createIngredient(splitIngredientLine(line))),
    steps: [],
    notes: '',
    templateId: null,
    ...fields,
  };
}
