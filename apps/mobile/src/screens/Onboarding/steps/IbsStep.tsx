import type { ReactNode } from 'react';
import { IbsFields } from '@/features/profile/fields/IbsFields';
import { StepLayout } from './StepLayout';

export function IbsStep(): ReactNode {
  return (
    <StepLayout
      title="Do you have IBS?"
      description="For irritable bowel syndrome, we add notes to labels, meals and recipes."
      banner={{ names: ['apple', 'onion', 'peas'], tone: 'neutral' }}
    >
      <IbsFields />
    </StepLayout>
  );
}
