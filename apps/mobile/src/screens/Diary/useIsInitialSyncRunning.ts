import { useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';

/** True while a device without entries waits for its first sync, which may bring a whole diary. */
export function useIsInitialSyncRunning(): boolean {
  const isRunning = useStore(useSession().sync.state, (state) => state.isRunning);
  const hasEntries = useRecords('entries').size > 0;
  const [isFirstRun, setIsFirstRun] = useState(isRunning);
  if (isFirstRun && !isRunning) setIsFirstRun(false);
  return isFirstRun && !hasEntries;
}
