import type { ReactNode } from 'react';
import { Text } from '@/components/text/Text';

export function DataCredit(): ReactNode {
  return (
    <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.3}>
      © OpenStreetMap contributors · GeoNames
    </Text>
  );
}
