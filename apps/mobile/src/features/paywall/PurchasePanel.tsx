import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/text/Text';
import { useIsConnected } from '@/features/session/runtimeContext';
import type { PurchaseFlow } from '@/features/subscription/usePurchaseFlow';
import { useServices } from '@/services/servicesContext';
import { CONTROL_HEIGHT, radii, spacing } from '@/theme/tokens';
import { formatOffer } from './formatOffer';

/** Shows the store's offer with the purchase button, or why there is none. */
export function PurchasePanel({ flow }: { flow: PurchaseFlow }): ReactNode {
  const { purchases } = useServices();
  const isConnected = useIsConnected();
  const {
    data: offer,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['premiumOffer'],
    queryFn: () => purchases.getOffer(),
  });

  if (offer === null) {
    return (
      <Notice
        icon="cellphone-off"
        title="Premium cannot be bought on this device"
        message="Premium bought on another device also applies here."
      />
    );
  }
  if (!isConnected) {
    return (
      <Notice
        icon="wifi-off"
        title="You’re offline"
        message="Connect to the internet to get Premium."
      />
    );
  }
  if (offer === undefined) {
    return isFetching ? (
      <Column accessible aria-label="Loading the price">
        <Skeleton height={CONTROL_HEIGHT} radius={radii.control} />
        <Skeleton height={spacing.xxl} />
      </Column>
    ) : (
      <Notice
        message="The store’s price couldn’t be loaded."
        action={{ label: 'Try again', onPress: () => refetch() }}
        isAlert
      />
    );
  }

  return (
    <>
      <Button
        label={`Subscribe for ${formatOffer(offer)}`}
        isLoading={flow.pendingOperation === 'buy'}
        isDisabled={flow.pendingOperation === 'restore'}
        onPress={() => flow.runOperation('buy')}
      />
      <Text variant="caption" color="mutedText" align="center">
        Renews automatically. Cancel in the App Store at least 24 hours before a renewal.
      </Text>
    </>
  );
}
