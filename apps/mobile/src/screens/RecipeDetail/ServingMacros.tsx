import { estimateServingMacros, type RecipeContent } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { MacroSummary } from '@/features/foods/MacroSummary';
import { joinWords } from '@/format/words';

export function ServingMacros({ recipe }: { recipe: RecipeContent }): ReactNode {
  const estimate = estimateServingMacros(recipe);
  if (!estimate) return null;

  const { macros, isPartial, omittedNames } = estimate;
  const note = isPartial ? `Per serving, not counting ${joinWords(omittedNames)}` : 'Per serving';
  return <MacroSummary macros={macros} note={note} />;
}
