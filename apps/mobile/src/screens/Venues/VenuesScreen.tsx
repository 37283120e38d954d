import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function VenuesScreen(): ReactNode {
  return <Screen title="Places" />;
}
