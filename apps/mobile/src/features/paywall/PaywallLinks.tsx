import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Row } from '@/components/layout/Row';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { openSubscriptionTerms } from '@/features/subscription/storeLinks';
import type { PurchaseFlow } from '@/features/subscription/usePurchaseFlow';
import { useAppNavigation } from '@/navigation/routes';

interface PaywallLinksProps {
  flow: PurchaseFlow;
  /** Called before another screen opens. */
  onNavigate: () => void;
}

/** The App Store requires all three links beside a subscription's price. */
export function PaywallLinks({ flow, onNavigate }: PaywallLinksProps): ReactNode {
  const navigation = useAppNavigation();
  const [openTerms] = useAsyncAction(openSubscriptionTerms);
  const linkProps = {
    variant: 'text',
    isCompact: true,
    isDisabled: flow.pendingOperation !== null,
  } as const;

  function openPrivacy(): void {
    onNavigate();
    navigation.navigate('Privacy');
  }

  return (
    <Row justify="center" gap="none" isWrapping>
      <Button
        {...linkProps}
        label="Restore"
        isLoading={flow.pendingOperation === 'restore'}
        onPress={() => flow.runOperation('restore')}
      />
      <Button {...linkProps} label="Terms" onPress={openTerms} />
      <Button {...linkProps} label="Privacy" onPress={openPrivacy} />
    </Row>
  );
}
