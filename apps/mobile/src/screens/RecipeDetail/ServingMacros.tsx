import { estimateServingMacros, type RecipeContent } from '@platesift/domain/recipes';
import { formatList } from '@platesift/domain/text';
import type { ReactNode } from 'react';
import { MacroSummary } from '@/features/foods/MacroSummary';

export function ServingMacros({ recipe }: { recipe: RecipeContent }): ReactNode {
  const estimate = estimateServingMacros(recipe);
  if (!estimate) return null;

  const { macros, isPartial, omittedNames } = estimate;
  const note = isPartial ? `Per serving, not counting ${formatList(omittedNames)}` : 'Per serving';
  return <MacroSummary macros={macros} note={note} />;
}
