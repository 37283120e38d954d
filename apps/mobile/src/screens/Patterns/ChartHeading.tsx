import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';

export function ChartHeading({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <Row gap="xs" justify="space-between" isWrapping>
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      <Text variant="detail" color="mutedText">
        {detail}
      </Text>
    </Row>
  );
}
