import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function RecipesScreen(): ReactNode {
  return <Screen title="Recipes" />;
}
