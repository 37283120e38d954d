import { formatInlineSymptom } from '@platesift/domain/diary';
import {
  type Evidence,
  getResultTriggers,
  isGlutenSource,
  type PatternResult,
} from '@platesift/domain/patterns';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Disclaimer } from '@/components/text/Disclaimer';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import {
  describeMergedTriggers,
  EVIDENCE_BADGES,
  formatCoCount,
  formatLift,
  formatMedianDelay,
  formatResultTitle,
  PATTERN_DISCLAIMER,
} from '@/features/patterns/patternText';
import { formatNumber } from '@/format/numbers';
import { LiftChart } from './LiftChart';
import { TestingAdviceNotice } from './TestingAdviceNotice';

const EVIDENCE_EXPLANATIONS: Record<Evidence, string> = {
  stronger: 'Stronger evidence: this is unlikely to be chance alone, but it isn’t proof.',
  weaker: 'Weaker evidence: this may well be coincidence. Keep logging to see if it holds.',
};
const FRUCTAN_NOTE =
  'Wheat, barley and rye also contain fructans, so this link doesn’t single out gluten.';

export function ResultOverview({ result }: { result: PatternResult }): ReactNode {
  const { trigger, evidence, lift } = result;
  const { tone } = EVIDENCE_BADGES[evidence];
  const symptom = formatInlineSymptom(result.symptom);
  const explanation = [
    `You had ${trigger.name} before ${symptom} ${formatNumber(lift, 1)} times as often as usual. That is the lift.`,
    describeMergedTriggers(result),
    getResultTriggers(result).some(isGlutenSource) && FRUCTAN_NOTE,
  ];

  return (
    <Column>
      <Card tone={tone} gap="xs">
        <Text variant="headline" color={tone} role="heading">
          {formatResultTitle(result)}
        </Text>
        <Text variant="bodyStrong" color={tone}>{`Often before ${symptom}`}</Text>
        <Text variant="detail" color={tone}>
          {EVIDENCE_EXPLANATIONS[evidence]}
        </Text>
      </Card>
      <Card gap="lg">
        <Row gap="sm" align="flex-start" justify="space-between" isWrapping>
          <Statistic value={formatCoCount(result)} label="Reactions" />
          <Statistic value={formatLift(lift)} label="Lift" />
          <Statistic value={formatMedianDelay(result)} label="Usual delay" />
        </Row>
        <LiftChart result={result} />
        <Text variant="detail">{compact(explanation).join(' ')}</Text>
      </Card>
      <TestingAdviceNotice results={[result]} />
      <Disclaimer>{PATTERN_DISCLAIMER}</Disclaimer>
      <SectionHeading title="The meals and reactions behind it" />
    </Column>
  );
}

function Statistic({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <Column gap="none" accessible aria-label={`${label}: ${value}`}>
      <Text variant="title">{value}</Text>
      <Text variant="caption" color="mutedText">
        {label}
      </Text>
    </Column>
  );
}
