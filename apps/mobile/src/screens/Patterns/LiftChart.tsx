import { formatInlineSymptom } from '@platesift/domain/diary';
import type { PatternResult } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { formatPercent } from '@/format/numbers';
import { BarRow } from './BarRow';

/** Compares the two probabilities whose ratio is the lift. */
export function LiftChart({ result }: { result: PatternResult }): ReactNode {
  const { symptom, coCount, reactions, baselineProbability } = result;
  const reactionShare = coCount / reactions.length;

  return (
    <Column gap="sm">
      <BarRow
        label={`Before ${formatInlineSymptom(symptom)}`}
        ratio={reactionShare}
        valueLabel={formatPercent(reactionShare)}
      />
      <BarRow
        label="Any 48 hours"
        ratio={baselineProbability}
        valueLabel={formatPercent(baselineProbability)}
        color="mutedText"
      />
    </Column>
  );
}
