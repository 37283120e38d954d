import type { PatternAnalysis } from '@platesift/domain/patterns';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { formatCount, formatNumber } from '@/format/numbers';
import { BarRow } from './BarRow';
import { ChartHeading } from './ChartHeading';

export function FrequencyCard({ analysis }: { analysis: PatternAnalysis }): ReactNode {
  const symptoms = sortBy(analysis.symptoms, [({ reactions }) => -reactions.length]);
  const maxCount = Math.max(...symptoms.map(({ reactions }) => reactions.length));

  return (
    <Card gap="sm">
      <ChartHeading title="How often" detail={formatCount(analysis.reactions.length, 'reaction')} />
      {symptoms.map(({ symptomKey, symptom, reactions }) => (
        <BarRow
          key={symptomKey}
          label={symptom}
          ratio={reactions.length / maxCount}
          valueLabel={formatNumber(reactions.length)}
        />
      ))}
    </Card>
  );
}
