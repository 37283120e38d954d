import type { ReactNode } from 'react';
import { OATS_QUESTION, OatsField } from '@/features/profile/fields/OatsField';
import { GuidePreviewCard } from './GuidePreviewCard';
import { StepLayout } from './StepLayout';

const GLUTEN_SOURCE_EXAMPLES = [
  { illustration: 'soySauce', label: 'Soy sauce' },
  { illustration: 'soup', label: 'Stock' },
  { illustration: 'toaster', label: 'Toasters' },
  { illustration: 'fries', label: 'Fryers' },
] as const;

export function GlutenDetailsStep(): ReactNode {
  return (
    <StepLayout
      title={OATS_QUESTION}
      description="Ordinary oats are often milled alongside wheat. Gluten-free ones are kept apart."
      banner={{ names: ['oats', 'porridge', 'packet'], tone: 'warning' }}
    >
      <OatsField />
      <GuidePreviewCard
        guideId="hidden_gluten"
        subtitle="Ingredients and cross-contamination"
        examples={GLUTEN_SOURCE_EXAMPLES}
      />
    </StepLayout>
  );
}
