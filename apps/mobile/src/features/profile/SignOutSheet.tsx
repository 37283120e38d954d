import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRuntime } from '@/features/session/runtimeContext';
import { useSession } from '@/features/session/sessionContext';
import { formatCount } from '@/format/numbers';
import { useServices } from '@/services/servicesContext';
import { syncBeforeSignOut } from '@/stores/profile/signOut';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Says what happens to the user's data when everything is synced. */
  message: string;
}

/** Signs out after a sync. Changes that remain unsynced are kept unless the user discards them. */
export function SignOutSheet({ isOpen, onClose, message }: SignOutSheetProps): ReactNode {
  const { auth } = useRuntime();
  const { dialogs } = useServices();
  const session = useSession();
  const [unsyncedCount, setUnsyncedCount] = useState(0);
  const unsyncedChanges = formatCount(unsyncedCount, 'change');

  const [syncAndSignOut, isSyncing] = useAsyncAction(async () => {
    const remainingCount = await syncBeforeSignOut(session);
    setUnsyncedCount(remainingCount);
    if (remainingCount === 0) await auth.signOut({ keepLocalData: false });
  });
  const [keepAndSignOut] = useAsyncAction(() => auth.signOut({ keepLocalData: true }));
  const [discardAndSignOut] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Discard ${unsyncedChanges}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await auth.signOut({ keepLocalData: false });
  });

  function closeSheet(): void {
    setUnsyncedCount(0);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      isDismissible={!isSyncing}
      title={unsyncedCount > 0 ? `${unsyncedChanges} not synced` : 'Sign out?'}
    >
      {unsyncedCount > 0 ? (
        <>
          <Text color="mutedText">
            Your latest changes are only on this phone. We can keep them here and sync them when you
            next sign in.
          </Text>
          <Button label="Keep and sign out" onPress={keepAndSignOut} />
          <Button label="Discard and sign out" variant="danger" onPress={discardAndSignOut} />
        </>
      ) : (
        <>
          <Text color="mutedText">{message}</Text>
          <Button label="Yes, sign out" isLoading={isSyncing} onPress={syncAndSignOut} />
          <Button
            label="Stay signed in"
            variant="secondary"
            isDisabled={isSyncing}
            onPress={closeSheet}
          />
        </>
      )}
    </Sheet>
  );
}
