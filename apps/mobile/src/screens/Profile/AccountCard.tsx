import { PROFILE_ID } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { ItemCard } from '@/components/lists/ItemCard';
import { BrandMark } from '@/components/media/BrandMark';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { useIsConnected } from '@/features/session/runtimeContext';
import { useAccount } from '@/features/session/sessionContext';
import { useRecord } from '@/features/session/useRecords';

export function AccountCard(): ReactNode {
  const { authSubject: email } = useAccount();
  const syncStatus = useProfileSyncStatus();

  return (
    <ItemCard
      leading={<BrandMark size={56} icon="account" />}
      title={email}
      titleLineCount={2}
      subtitle={syncStatus}
    />
  );
}

function useProfileSyncStatus(): string {
  const isConnected = useIsConnected();
  const profile = useRecord('profiles', PROFILE_ID);

  if (profile?.syncErrorCode) return getErrorCodeMessage(profile.syncErrorCode);
  if (!isConnected) return 'Offline. Changes will sync later.';
  return profile?.dirty ? 'Settings saved on this phone' : 'Settings saved to your account';
}
