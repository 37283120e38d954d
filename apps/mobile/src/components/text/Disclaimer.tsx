import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from './Text';

export function Disclaimer({ children }: { children: string }): ReactNode {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name="information-outline" size={16} color="mutedText" />
      <Text variant="caption" color="mutedText">
        {children}
      </Text>
    </Row>
  );
}
