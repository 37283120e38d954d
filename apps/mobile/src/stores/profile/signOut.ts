import { delay } from 'es-toolkit';
import type { Session } from '../../runtime/session';

/** A run can take minutes on a weak connection, and the user is waiting. */
const SYNC_TIMEOUT_MS = 10_000;

/** Resolves to the number of items that still exist only on this device. */
export async function syncBeforeSignOut(session: Session): Promise<number> {
  if (session.countUnsyncedItems() === 0) return 0;
  const timer = new AbortController();
  await Promise.race([session.sync.requestRun(), delay(SYNC_TIMEOUT_MS, { signal: timer.signal })]);
  timer.abort();
  return session.countUnsyncedItems();
}
