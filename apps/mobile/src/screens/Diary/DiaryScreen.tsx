import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function DiaryScreen(): ReactNode {
  return <Screen title="Today" />;
}
