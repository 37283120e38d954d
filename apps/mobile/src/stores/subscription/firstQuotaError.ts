import { timestampSchema } from '@platesift/domain/records';
import { noop } from 'es-toolkit';
import type { Session } from '../../runtime/session';
import type { StoredValueDefinition } from '../valueStore';
import { getEntitlement } from './entitlement';
import { hasNewOverQuotaAnalysis } from './overQuotaAnalyses';

/** The `quotaResetsAt` of the latest month in which the server refused to analyze an entry. */
const LAST_QUOTA_ERROR_RESET_TIME: StoredValueDefinition<number | null> = {
  key: 'lastQuotaErrorResetTime',
  schema: timestampSchema.nullable(),
  defaultValue: null,
};

/** Calls `listener` on each month's first 402 for an entry. Returns the unsubscribe function. */
export function subscribeToFirstQuotaError(session: Session, listener: () => void): () => void {
  return session.records.state.subscribe((state, previousState) => {
    const { quotaResetsAt } = getEntitlement(session);
    if (session.values.getValue(LAST_QUOTA_ERROR_RESET_TIME) === quotaResetsAt) return;
    if (!hasNewOverQuotaAnalysis(state.entries.records, previousState.entries.records)) return;

    // After a failed write, the value still applies until the app restarts.
    session.values.setValue(LAST_QUOTA_ERROR_RESET_TIME, quotaResetsAt).catch(noop);
    listener();
  });
}
