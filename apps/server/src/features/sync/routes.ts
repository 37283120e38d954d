import {
  MAX_SYNC_BODY_BYTES,
  type SyncRequest,
  syncRequestSchema,
  type SyncResponse,
  syncResponseSchema,
} from '@platesift/domain/contracts/sync';
import type { Database } from '../../database/connection';
import type { App } from '../../http/App';
import type { Account } from '../../http/authentication';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

async function syncRecords(
  database: Database,
  account: Account,
  request: SyncRequest,
): Promise<SyncResponse> {
  const push = await pushChanges(database, account, request);
  // The device already has the revisions that its own push created.
  const { changes, nextCursor } = await pullChanges(database, account.id, {
    first: request.cursor + 1,
    last: push.previousRevision,
  });
  return {
    results: push.results,
    changes,
    cursor: nextCursor ?? push.revision,
    hasMore: nextCursor !== null,
    serverTime: Date.now(),
  };
}

export function registerSyncRoutes(app: App, { database }: { database: Database }): void {
  app.post(
    '/sync',
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      schema: {
        summary: 'Push changed records and pull those after a cursor',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    ({ account, body }) => syncRecords(database, account, body),
  );
}
