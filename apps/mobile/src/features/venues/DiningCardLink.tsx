import type { ReactNode } from 'react';
import { ItemCard } from '@/components/lists/ItemCard';
import { useAppNavigation } from '@/navigation/routes';

export function DiningCardLink(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <ItemCard
      icon="card-account-details-outline"
      title="Show your dining card"
      subtitle="Your needs in six languages"
      accessibilityLabel="Show your dining card"
      hasChevron
      onPress={() => navigation.navigate('DiningCard')}
    />
  );
}
