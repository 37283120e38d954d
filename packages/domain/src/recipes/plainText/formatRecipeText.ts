import { compact } from 'es-toolkit';
import { formatRecipeSummary, type RecipeContent } from '../content';
import { formatIngredientLine } from './ingredientLine';

function formatSection(heading: string, lines: string[]): string {
  return lines.length === 0 ? '' : [heading, ...lines].join('\n');
}

/** Returns the text to share. `parseRecipeText` reads it back as the same recipe. */
export function formatRecipeText(recipe: RecipeContent): string {
  const ingredientLines = recipe.ingredients.map((item) => `- ${formatIngredientLine(item)}`);
  const stepLines = recipe.steps.map((step, index) => `${index + 1}. ${step}`);
  return compact([
    formatSection(recipe.title, [formatRecipeSummary(recipe)]),
    formatSection('Ingredients', ingredientLines),
    formatSection('Method', stepLines),
    formatSection('Notes', compact([recipe.notes])),
  ]).join('\n\n');
}
