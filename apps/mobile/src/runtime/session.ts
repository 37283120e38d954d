import { inferEntitlementFields } from '@platesift/domain/tiers';
import { limitAsync } from 'es-toolkit';
import { fetchUser } from '../api/account';
import { ApiError } from '../api/ApiError';
import { type ApiClient, createApiClient } from '../api/client';
import { createRequestRetrier, type RetryRequest } from '../api/retry';
import { type Account, type AccountStore, createAccountStore } from '../stores/accountStore';
import { loadPhotoStore, type PhotoStore } from '../stores/photoStore';
import { createRecordEditor, type RecordEditor } from '../stores/recordEditor';
import type { RecordStore } from '../stores/recordStore';
import { submitPendingScans } from '../stores/scans/submissions';
import { StorageWriteError } from '../stores/storageNamespace';
import { resumeOverQuotaAnalyses } from '../stores/subscription/overQuotaAnalyses';
import type { ValueStore } from '../stores/valueStore';
import { listDirtyChanges } from '../sync/localChanges';
import {
  listReferencedPhotos,
  releaseUnreferencedPhotos,
  uploadPendingPhotos,
} from '../sync/pendingPhotos';
import { requestAnalyses } from '../sync/requestAnalyses';
import { createSyncLoop, type SyncLoop } from '../sync/syncLoop';
import { SYNC_CHECKPOINT, syncRecords } from '../sync/syncRecords';
import type { Clock, RuntimeServices } from './services';
import type { UserStorage } from './userStorage';

/** The stores, API client and sync loop of one sign-in. */
export interface Session {
  api: ApiClient;
  account: AccountStore;
  records: RecordEditor & Pick<RecordStore, 'state'>;
  /** This user's drafts and preferences, which stay on the device. */
  values: ValueStore;
  photos: PhotoStore;
  sync: SyncLoop;
  clock: Clock;
  createId(): string;
  /** For idempotent requests outside the sync loop, which has its own backoff. */
  retryRequest: RetryRequest;
  /** Fetches the tier and the quota. Never rejects: the last known values stay in use. */
  refreshAccount(): Promise<void>;
  /** Counts the edits, deletions and photos that exist only on this device. */
  countUnsyncedItems(): number;
}

interface SessionOptions {
  services: RuntimeServices;
  userStorage: UserStorage;
  token: string;
  initialAccount: Account;
  initialRetryDelayMs: number;
  /** Aborting stops the sync loop and discards all pending responses. */
  signal: AbortSignal;
  onUnauthorized: (error: ApiError) => void;
}

export async function createSession(options: SessionOptions): Promise<Session> {
  const { services, userStorage, token, signal, onUnauthorized } = options;
  const { clock, createId } = services;
  const { records, values, syncValues } = userStorage;

  const api = createApiClient(services.apiUrl, services.httpAdapter, {
    token,
    signal,
    onUnauthorized,
    onPaymentRequired: ({ code }) => account.state.setState(inferEntitlementFields(code)),
    onAiRequestSettled: () => void refreshAccount(),
  });
  const account = createAccountStore(values, options.initialAccount);
  // One request at a time, so that an older response never replaces a newer one.
  const refreshAccount = limitAsync(
    () => fetchUser(api).then(account.saveAccount).catch(reportUnexpectedError),
    1,
  );
  const photos = await loadPhotoStore(userStorage.photoFiles, api, createId);
  await releaseUnreferencedPhotos(photos, records, values).catch(reportUnexpectedError);

  const sync = createSyncLoop({
    runSteps: runSyncSteps,
    onError: reportUnexpectedError,
    initialRetryDelayMs: options.initialRetryDelayMs,
    signal,
  });
  const editor = createRecordEditor({
    store: records,
    createId,
    getServerTimeMs: () => clock.getNowMs() + syncValues.getValue(SYNC_CHECKPOINT).clockOffsetMs,
    onEdit: () => void sync.requestRun(),
  });
  const editableRecords = { ...editor, state: records.state };
  // Retries the analyses and recipes that the free tier's limits refused.
  account.state.subscribe(({ tier }, previous) => {
    if (tier === 'premium' && previous.tier === 'free') void sync.requestRun();
  });

  async function runSyncSteps(): Promise<void> {
    await syncRecords({ api, records, syncValues, clock });
    try {
      await uploadPendingPhotos(photos, records);
    } finally {
      // A failed upload fails the run, but does not block the other steps.
      if (account.state.getState().tier === 'premium') await resumeOverQuotaAnalyses(records);
      await requestAnalyses({ api, records, photos });
      await submitPendingScans({ api, values, clock, records: editableRecords });
    }
  }

  function reportUnexpectedError(error: unknown): void {
    if (error instanceof ApiError || error instanceof StorageWriteError) return;
    services.reportError(error);
  }

  return {
    api,
    account,
    records: editableRecords,
    values,
    photos,
    sync,
    clock,
    createId,
    retryRequest: createRequestRetrier(options.initialRetryDelayMs, signal),
    refreshAccount,
    countUnsyncedItems: () =>
      listDirtyChanges(records.state.getState()).length +
      listReferencedPhotos(photos, records).length,
  };
}
