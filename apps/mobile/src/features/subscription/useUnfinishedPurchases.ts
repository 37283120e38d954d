import { useEffect } from 'react';
import { useIsConnected } from '@/features/session/runtimeContext';
import { useSession } from '@/features/session/sessionContext';
import { useServices } from '@/services/servicesContext';
import { useForegroundListener } from '@/services/useForegroundListener';
import { completeUnfinishedPurchases } from '@/stores/subscription/purchaseActions';

/** Records interrupted, approved and renewed purchases at launch, on reconnect and on foreground. */
export function useUnfinishedPurchases(): void {
  const session = useSession();
  const isConnected = useIsConnected();
  const { purchases, reportError } = useServices();

  useEffect(() => {
    if (isConnected) completeUnfinishedPurchases(session, purchases).catch(reportError);
  }, [isConnected, session, purchases, reportError]);

  useForegroundListener((isForeground) => {
    if (isForeground) completeUnfinishedPurchases(session, purchases).catch(reportError);
  });
}
