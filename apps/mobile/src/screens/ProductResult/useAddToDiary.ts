import { createEntryTime } from '@platesift/domain/diary';
import { createScanEntryFields } from '@platesift/domain/scans';
import { useState } from 'react';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import type { Scan } from '@/stores/scans/scanRecords';

export function useAddToDiary(scan: Scan): () => Promise<void> {
  const session = useSession();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  // A second tap during the transition to Diary writes the same entry.
  const [entryId] = useState(() => session.createId());

  const [addToDiary] = useAsyncAction(async () => {
    const { records, clock } = session;
    const entryTime = createEntryTime(clock.getNowMs(), clock);
    await records.createRecord('entries', createScanEntryFields(scan, profile, entryTime), entryId);
    showSnackbar({ message: 'Added to your diary' });
    navigation.popTo('Tabs', { screen: 'Diary', params: { entryId } });
  });
  return addToDiary;
}
