import type { FrequentTrigger } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { Badge } from '@/components/chips/Badge';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { groupFrequentTriggers } from '@/features/patterns/patternText';

export function FrequentTriggersCard({ triggers }: { triggers: FrequentTrigger[] }): ReactNode {
  if (triggers.length === 0) return null;

  return (
    <Card>
      <Column gap="none">
        <Text variant="bodyStrong" role="heading">
          Eaten too often to assess
        </Text>
        <Text variant="detail" color="mutedText">
          There are too few days without these to compare. A dietitian can plan a way to test them.
        </Text>
      </Column>
      {groupFrequentTriggers(triggers).map(({ frequency, names }) => (
        <Row
          key={frequency}
          align="flex-start"
          justify="space-between"
          accessible
          aria-label={`${names}: ${frequency}`}
        >
          <Column isFlexible>
            <Text>{names}</Text>
          </Column>
          <Badge label={frequency} />
        </Row>
      ))}
    </Card>
  );
}
