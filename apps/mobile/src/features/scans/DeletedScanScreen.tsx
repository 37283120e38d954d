import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/navigation/routes';

export function DeletedScanScreen(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="barcode-off"
        tone="neutral"
        title="This scan was deleted"
        message="It is no longer in your scan history."
        action={{
          label: 'Scan a product',
          onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
        }}
      />
    </Screen>
  );
}
