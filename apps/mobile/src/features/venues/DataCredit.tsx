import { VENUE_DATA_CREDIT } from '@platesift/domain/venues';
import type { ReactNode } from 'react';
import { Text } from '@/components/text/Text';

export function DataCredit(): ReactNode {
  return (
    <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.3}>
      {VENUE_DATA_CREDIT}
    </Text>
  );
}
