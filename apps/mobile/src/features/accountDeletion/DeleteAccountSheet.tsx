import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Card } from '@/components/layout/Card';
import { Sheet } from '@/components/overlays/Sheet';
import { IconText } from '@/components/text/IconText';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useExportDiary } from '@/features/export/useExportDiary';
import { useRuntime } from '@/features/session/runtimeContext';
import { useAccount } from '@/features/session/sessionContext';
import { openSubscriptionManagement } from '@/features/subscription/storeLinks';
import { useServices } from '@/services/servicesContext';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { auth } = useRuntime();
  const { dialogs } = useServices();
  const { authSubject: email, premiumUntil } = useAccount();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [exportDiary, isExporting] = useExportDiary();
  const [manageSubscription] = useAsyncAction(openSubscriptionManagement);

  const [deleteAccount, isDeleting] = useAsyncAction(
    async () => {
      setErrorMessage(null);
      const isConfirmed = await dialogs.requestConfirmation({
        title: 'Delete everything?',
        message: `The account for ${email} will be deleted. This can’t be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) await auth.deleteAccount();
    },
    { onError: (error) => setErrorMessage(getErrorMessage(error)) },
  );

  return (
    <Sheet isOpen title="Delete your account?" isDismissible={!isDeleting} onClose={onClose}>
      <Card>
        <IconText
          icon="trash-can-outline"
          color="danger"
          title="Deleted for good"
          description="Your diary, photos, scans, recipes, places and settings, here and on our server."
        />
        <IconText
          icon="barcode"
          title="Kept, with no link to you"
          description="Product labels you added to a barcode."
        />
      </Card>
      {/* The store can still renew an expired subscription whose payment failed. */}
      {premiumUntil !== null && (
        <Notice
          icon="credit-card-outline"
          message="A Premium subscription continues until you cancel it in the App Store."
          action={{ label: 'Cancel subscription', onPress: manageSubscription }}
        />
      )}
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} isAlert />}
      <Button
        label="Export my diary first"
        icon="tray-arrow-up"
        variant="secondary"
        isLoading={isExporting}
        isDisabled={isDeleting}
        onPress={exportDiary}
      />
      <Button
        label="Delete my account"
        variant="danger"
        isDisabled={isExporting}
        isLoading={isDeleting}
        onPress={deleteAccount}
      />
    </Sheet>
  );
}
