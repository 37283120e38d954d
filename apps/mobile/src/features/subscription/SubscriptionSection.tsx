import type { Entitlement } from '@platesift/domain/tiers';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { RowContent } from '@/components/lists/RowContent';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { ProfileSwitchRow } from '@/features/profile/ProfileSwitchRow';
import { useSession } from '@/features/session/sessionContext';
import { formatDate } from '@/format/dates';
import { QuotaMeter } from './QuotaMeter';
import { openSubscriptionManagement } from './storeLinks';
import { useEntitlement } from './useEntitlement';
import { usePurchaseFlow } from './usePurchaseFlow';

export function SubscriptionSection(): ReactNode {
  const entitlement = useEntitlement();

  return (
    <>
      <SectionHeading title="Your plan" />
      {entitlement.tier === 'premium' && entitlement.premiumUntil !== null ? (
        <PremiumTierDetails premiumUntil={entitlement.premiumUntil} />
      ) : (
        <FreeTierDetails entitlement={entitlement} />
      )}
    </>
  );
}

function useFormatExpiry(): (timeMs: number) => string {
  const { clock } = useSession();
  return (timeMs) => formatDate(timeMs, clock.getUtcOffsetMinutes(timeMs), 'dayMonthYear');
}

function AutoAnalysisRow({ subtitle }: { subtitle: string }): ReactNode {
  return (
    <ProfileSwitchRow
      fieldName="autoAnalyzeMeals"
      icon="creation"
      title="Automatic analysis"
      subtitle={subtitle}
    />
  );
}

function PremiumTierDetails({ premiumUntil }: { premiumUntil: number }): ReactNode {
  const formatExpiry = useFormatExpiry();
  const [manageSubscription] = useAsyncAction(openSubscriptionManagement);

  return (
    <ListGroup>
      <ListRow
        icon="crown-outline"
        title="Premium is active"
        subtitle={`Paid until ${formatExpiry(premiumUntil)}`}
      />
      <ListRow
        icon="open-in-new"
        role="link"
        title="Manage subscription"
        subtitle="Change or cancel in the App Store"
        onPress={manageSubscription}
      />
      <AutoAnalysisRow subtitle="For meals and drinks" />
    </ListGroup>
  );
}

function FreeTierDetails({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const formatExpiry = useFormatExpiry();
  const requestPremium = useRequestPremium();
  const { runOperation, pendingOperation, notice } = usePurchaseFlow();
  const { premiumUntil } = entitlement;

  return (
    <>
      <Card gap="lg">
        <RowContent
          icon="sprout-outline"
          title="Free plan"
          subtitle={
            premiumUntil === null
              ? 'A meal, a label photo or a pantry photo uses one analysis.'
              : `Premium ended on ${formatExpiry(premiumUntil)}. Nothing was deleted.`
          }
        />
        <QuotaMeter entitlement={entitlement} />
        {notice && <Notice {...notice} isAlert />}
        <ButtonRow>
          <Button label="Get Premium" isCompact onPress={() => requestPremium('upgrade')} />
          <Button
            label="Restore"
            accessibilityLabel="Restore Premium"
            variant="secondary"
            isCompact
            isLoading={pendingOperation === 'restore'}
            onPress={() => runOperation('restore')}
          />
        </ButtonRow>
      </Card>
      <ListGroup>
        <AutoAnalysisRow subtitle="For meals and drinks. Turn off to keep analyses for labels." />
      </ListGroup>
    </>
  );
}
