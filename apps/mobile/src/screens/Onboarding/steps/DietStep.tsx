import type { ReactNode } from 'react';
import { DietFields } from '@/features/profile/fields/DietFields';
import { StepLayout, type StepProps } from './StepLayout';

export function DietStep({ onExpand }: StepProps): ReactNode {
  return (
    <StepLayout
      title="How do you handle gluten?"
      description="This sets how we warn you. Change it any time in Profile."
      onExpand={onExpand}
    >
      <DietFields />
    </StepLayout>
  );
}
