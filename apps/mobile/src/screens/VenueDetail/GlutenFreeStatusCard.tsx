import type { Venue } from '@platesift/domain/records';
import {
  describeGlutenFreeSource,
  GLUTEN_FREE_STATUS_DESCRIPTIONS,
} from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { STATUS_DISPLAYS } from '@/features/venues/venueDisplays';

export function GlutenFreeStatusCard({ venue }: { venue: Venue }): ReactNode {
  const { icon, tone } = STATUS_DISPLAYS[venue.glutenFreeStatus];
  const { label, explanation } = GLUTEN_FREE_STATUS_DESCRIPTIONS[venue.glutenFreeStatus];

  return (
    <Card tone={tone} gap="sm">
      <Row gap="sm">
        <Icon name={icon} color={tone} />
        <Text variant="bodyStrong" color={tone} role="heading">
          {label}
        </Text>
      </Row>
      <Text>{explanation}</Text>
      <Text variant="caption" color={tone}>
        {describeGlutenFreeSource(venue)}
      </Text>
    </Card>
  );
}
