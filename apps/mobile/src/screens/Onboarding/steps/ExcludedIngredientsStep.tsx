import type { ReactNode } from 'react';
import { ExcludedIngredientFields } from '@/features/profile/fields/ExcludedIngredientFields';
import { StepLayout } from './StepLayout';

export function ExcludedIngredientsStep(): ReactNode {
  return (
    <StepLayout
      title="Any other foods you avoid?"
      description="We’ll highlight them in labels and meals, and leave them out of suggested recipes."
      banner={{ names: ['egg', 'milk', 'mushroom'], tone: 'primary' }}
    >
      <ExcludedIngredientFields />
    </StepLayout>
  );
}
