import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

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
