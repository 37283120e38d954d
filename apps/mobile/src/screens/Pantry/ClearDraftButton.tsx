import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/servicesContext';
import { clearDraft } from '@/stores/pantry/pantryDraft';

const CLEAR_CONFIRMATION: Confirmation = {
  title: 'Start again?',
  message: 'The photo and ingredients will be cleared. Your staples stay.',
  confirmLabel: 'Clear',
  isDestructive: true,
};

export function ClearDraftButton(): ReactNode {
  const session = useSession();
  const { dialogs } = useServices();

  const [confirmClearing] = useAsyncAction(async () => {
    if (await dialogs.requestConfirmation(CLEAR_CONFIRMATION)) await clearDraft(session);
  });

  return <IconButton icon="restart" accessibilityLabel="Start again" onPress={confirmClearing} />;
}
