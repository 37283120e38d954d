import type { ReactNode } from 'react';
import { ItemCard } from '@/components/lists/ItemCard';
import { useAppNavigation } from '@/navigation/routes';

export function DiningCardLink(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <ItemCard
      icon="card-account-details-outline"
      title="Your dining card"
      subtitle="Show it to staff"
      accessibilityLabel="Show your dining card"
      hasChevron
      onPress={() => navigation.navigate('DiningCard')}
    />
  );
}
