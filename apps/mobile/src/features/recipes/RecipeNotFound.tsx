import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { useAppNavigation } from '@/navigation/routes';

export function RecipeNotFound(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Screen onBack={navigation.goBack}>
      <EmptyState
        icon="chef-hat"
        tone="neutral"
        title="This recipe is no longer here"
        message="It was deleted on another device, or replaced by newer suggestions."
        action={{
          label: 'Go to Recipes',
          onPress: () => navigation.popTo('Tabs', { screen: 'Recipes' }),
        }}
      />
    </Screen>
  );
}
