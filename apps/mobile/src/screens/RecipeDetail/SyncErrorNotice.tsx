import type { ErrorCode } from '@platesift/domain/contracts/errors';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useSession } from '@/features/session/sessionContext';

export function SyncErrorNotice({ code }: { code: ErrorCode }): ReactNode {
  const { sync } = useSession();
  const requestPremium = useRequestPremium();

  const [syncWithPremium] = useAsyncAction(async () => {
    if (await requestPremium('saved_recipes')) await sync.requestRun();
  });

  return (
    <Notice
      icon="cloud-off-outline"
      message={getErrorCodeMessage(code)}
      action={
        code === 'recipe_limit_reached'
          ? { label: 'Back it up with Premium', onPress: syncWithPremium }
          : undefined
      }
    />
  );
}
