import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function ScanScreen(): ReactNode {
  return <Screen title="Scan" />;
}
