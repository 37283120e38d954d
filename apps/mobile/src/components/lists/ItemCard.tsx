import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { RowContent, type RowFields } from './RowContent';

interface ItemCardProps extends RowFields {
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ItemCard({ onPress, accessibilityLabel, ...fields }: ItemCardProps): ReactNode {
  return (
    <Card onPress={onPress} accessibilityLabel={accessibilityLabel}>
      <RowContent {...fields} />
    </Card>
  );
}
