import {
  getSummaryStatements,
  type SummaryStatement,
  toProfileFields,
} from '@platesift/domain/profile';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import type { IconName } from '@/components/media/Icon';
import { IconText } from '@/components/text/IconText';
import { useAnswers } from '@/features/profile/answersForm';
import { SampleLabel } from './SampleLabel';
import { StepLayout } from './StepLayout';

const TOPIC_ICONS: Record<SummaryStatement['topic'], IconName> = {
  gluten: 'barley',
  oats: 'bowl-mix-outline',
  fodmaps: 'stomach',
  excluded_ingredients: 'cancel',
  symptoms: 'chart-timeline-variant',
};

export function SummaryStep(): ReactNode {
  const profile = toProfileFields(useAnswers());

  return (
    <StepLayout title="You’re all set" description="From now on, Platesift will:">
      <Card>
        {getSummaryStatements(profile).map(({ topic, ...texts }) => (
          <IconText key={topic} icon={TOPIC_ICONS[topic]} color="primary" {...texts} />
        ))}
      </Card>
      <SampleLabel settings={profile} />
    </StepLayout>
  );
}
