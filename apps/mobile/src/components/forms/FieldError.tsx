import type { ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Row } from '../layout/Row';
import { Icon } from '../media/Icon';
import { Text } from '../text/Text';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row gap="xs" align="flex-start" role="alert" accessible>
      <Icon name="alert-circle-outline" size={19} color="danger" />
      <Text variant="detail" color="danger">
        {message}
      </Text>
    </Row>
  );
}
