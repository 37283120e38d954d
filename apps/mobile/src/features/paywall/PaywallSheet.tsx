import type { Entitlement } from '@platesift/domain/tiers';
import { type ReactNode, use, useEffect, useEffectEvent } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { useSession } from '@/features/session/sessionContext';
import { QuotaMeter } from '@/features/subscription/QuotaMeter';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { usePurchaseFlow } from '@/features/subscription/usePurchaseFlow';
import { useUnfinishedPurchases } from '@/features/subscription/useUnfinishedPurchases';
import { subscribeToFirstQuotaError } from '@/stores/subscription/firstQuotaError';
import { BenefitsCard } from './BenefitsCard';
import { PaywallLinks } from './PaywallLinks';
import { type PaywallRequest, PaywallRequestContext, useRequestPremium } from './PaywallProvider';
import { PurchasePanel } from './PurchasePanel';
import { TEXT_BY_REASON } from './reasonTexts';

/** Stays mounted while signed in. Closes as soon as the tier is Premium, whatever the cause. */
export function PaywallSheet(): ReactNode {
  const request = use(PaywallRequestContext);
  const entitlement = useEntitlement();
  const showSnackbar = useSnackbar();
  const isPremium = entitlement.tier === 'premium';
  useUnfinishedPurchases();
  useQuotaErrorPaywall();

  useEffect(() => {
    if (!request || !isPremium) return;
    showSnackbar({ message: 'Welcome to Premium' });
    request.closePaywall(true);
  }, [request, isPremium, showSnackbar]);

  return request && !isPremium && <OpenPaywall request={request} entitlement={entitlement} />;
}

function useQuotaErrorPaywall(): void {
  const session = useSession();
  const requestPremium = useRequestPremium();
  const openPaywall = useEffectEvent(() => void requestPremium('entry_analysis'));

  useEffect(() => subscribeToFirstQuotaError(session, () => openPaywall()), [session]);
}

interface OpenPaywallProps {
  request: PaywallRequest;
  entitlement: Entitlement;
}

function OpenPaywall({ request, entitlement }: OpenPaywallProps): ReactNode {
  const { reason, onTypeLabel, closePaywall } = request;
  const { title, description } = TEXT_BY_REASON[reason];
  const flow = usePurchaseFlow();
  const isPending = flow.pendingOperation !== null;

  function dismissPaywall(): void {
    closePaywall(false);
  }

  function typeLabel(): void {
    dismissPaywall();
    onTypeLabel?.();
  }

  return (
    <Sheet isOpen title={title} isDismissible={!isPending} onClose={dismissPaywall}>
      <Text variant="detail" color="mutedText">
        {description}
      </Text>
      <QuotaMeter entitlement={entitlement} />
      {onTypeLabel && (
        <Button
          label="Type the label for free"
          icon="keyboard-outline"
          variant="secondary"
          isDisabled={isPending}
          onPress={typeLabel}
        />
      )}
      <BenefitsCard />
      {flow.notice && <Notice {...flow.notice} isAlert />}
      {!flow.hasUnfinishedPurchase && <PurchasePanel flow={flow} />}
      <PaywallLinks flow={flow} onNavigate={dismissPaywall} />
    </Sheet>
  );
}
