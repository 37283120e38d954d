import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { Row } from '@/components/layout/Row';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { formatCount } from '@/format/numbers';
import { useRequestPremium } from './PaywallProvider';

/** Renders nothing for Premium. A press opens the paywall. */
export function RemainingCallsNotice(): ReactNode {
  const { remainingCallCount } = useEntitlement();
  const requestPremium = useRequestPremium();
  if (remainingCallCount === null) return null;

  return (
    <Row justify="center">
      <Chip
        icon="creation"
        label={`${formatCount(remainingCallCount, 'free analysis', 'free analyses')} left this month`}
        onPress={() => requestPremium(remainingCallCount === 0 ? 'ai_calls' : 'upgrade')}
      />
    </Row>
  );
}
