import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme/ThemeProvider';

export interface ScanProgress {
  message: string;
  onCancel: () => void;
}

export function ProgressCard({ message, onCancel }: ScanProgress): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(message);

  return (
    <Card>
      <Row>
        <ActivityIndicator color={colors.primary} aria-hidden />
        <Column isFlexible>
          <Text variant="bodyStrong">{message}</Text>
        </Column>
        <Button label="Cancel" variant="secondary" isCompact onPress={onCancel} />
      </Row>
    </Card>
  );
}
