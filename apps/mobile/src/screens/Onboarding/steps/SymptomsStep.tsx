import type { ReactNode } from 'react';
import { SymptomFields } from '@/features/profile/fields/SymptomFields';
import { StepLayout } from './StepLayout';

export function SymptomsStep(): ReactNode {
  return (
    <StepLayout
      title="Which symptoms matter?"
      description="We’ve started a list from your answers. You’ll pick from it when you log a reaction."
    >
      <SymptomFields />
    </StepLayout>
  );
}
