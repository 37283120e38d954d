import type { RiskAssessment } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { GLUTEN_RISKS } from '@/features/entries/entryPresentation';

const LOW_RISK_REASON =
  'No gluten found in these ingredients. Cross-contamination can’t be ruled out.';

export function RiskCard({ glutenRisk, riskReasons }: RiskAssessment): ReactNode {
  const { label, icon, tone } = GLUTEN_RISKS[glutenRisk];
  const reasons =
    glutenRisk === 'low' && riskReasons.length === 0 ? [LOW_RISK_REASON] : riskReasons;

  return (
    <Card tone={tone} gap="xs">
      <Row gap="sm">
        <Icon name={icon} color={tone} />
        <Text variant="title" color={tone} role="heading" aria-live="polite">
          {label}
        </Text>
      </Row>
      {reasons.map((reason) => (
        <Text key={reason} variant="detail" color={tone}>
          {reason}
        </Text>
      ))}
    </Card>
  );
}
