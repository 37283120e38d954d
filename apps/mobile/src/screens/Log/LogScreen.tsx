import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function LogScreen(): ReactNode {
  return <Screen title="Log" />;
}
