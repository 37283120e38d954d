import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';

export function OnboardingScreen(): ReactNode {
  return <Screen title="How do you handle gluten?" />;
}
