import type { ErrorCode } from '@platesift/domain/contracts/errors';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';

export function SyncErrorNotice({ code }: { code: ErrorCode }): ReactNode {
  const requestPremium = useRequestPremium();
  const upgradeAction = {
    label: 'Back it up with Premium',
    onPress: () => void requestPremium('saved_recipes'),
  };

  return (
    <Notice
      icon="cloud-off-outline"
      message={getErrorCodeMessage(code)}
      action={code === 'recipe_limit_reached' ? upgradeAction : undefined}
    />
  );
}
