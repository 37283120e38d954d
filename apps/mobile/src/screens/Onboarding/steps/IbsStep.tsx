import type { ReactNode } from 'react';
import { useAnswers } from '@/features/profile/answersForm';
import { IbsFields } from '@/features/profile/fields/IbsFields';
import { GuidePreviewCard } from './GuidePreviewCard';
import { StepLayout } from './StepLayout';

const FODMAP_EXAMPLES = [
  { illustration: 'onion', label: 'Onion' },
  { illustration: 'milk', label: 'Milk' },
  { illustration: 'apple', label: 'Apples' },
  { illustration: 'peas', label: 'Pulses' },
] as const;

export function IbsStep(): ReactNode {
  const { hasIbs } = useAnswers();

  return (
    <StepLayout
      title="Do you have IBS?"
      description="For irritable bowel syndrome, we add notes to labels, meals and recipes."
    >
      <IbsFields />
      {!hasIbs && (
        <GuidePreviewCard
          guideId="fodmaps"
          subtitle="What those notes point out"
          examples={FODMAP_EXAMPLES}
        />
      )}
    </StepLayout>
  );
}
