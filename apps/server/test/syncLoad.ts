import type { SyncRequest, SyncResponse } from '@platesift/domain/contracts/sync';
import { difference, range, retry, sumBy, uniq } from 'es-toolkit';
import type { Database } from '../src/database/connection';
import { findOrCreateUser } from '../src/features/account/users';
import { createSession } from '../src/features/auth/sessions';
import { createChanges } from './records';
import { createEmail } from './testUser';

const ENTRIES_PER_PUSH = 3;
const RETRY_OPTIONS = { retries: 50, delay: 20 };

interface SyncLoad {
  database: Database;
  instanceUrls: string[];
  userCount: number;
  pushesPerUser: number;
  /** Called after each acknowledged push with the total so far, to inject faults. */
  onPush(pushCount: number): void;
}

/** Lets all users push entries at once, failing over between instances, and audits the result. */
export async function runSyncLoad({
  database,
  instanceUrls,
  userCount,
  pushesPerUser,
  onPush,
}: SyncLoad) {
  const errorCodes: string[] = [];
  let requestCount = 0;
  let pushCount = 0;

  async function sendSync(token: string, request: SyncRequest) {
    const response = await fetch(`${instanceUrls[requestCount++ % instanceUrls.length]}/sync`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    const body = (await response.json()) as SyncResponse & { code: string };
    if (response.ok) return body;
    errorCodes.push(body.code);
    throw new Error(`POST /sync returned status ${response.status} ${body.code}`);
  }

  async function runUser(token: string) {
    const acknowledgedIds: string[] = [];
    let cursor = 0;
    for (let index = 0; index < pushesPerUser; index += 1) {
      const changes = createChanges('entries', ENTRIES_PER_PUSH);
      ({ cursor } = await retry(() => sendSync(token, { cursor, changes }), RETRY_OPTIONS));
      acknowledgedIds.push(...changes.map(({ id }) => id));
      onPush(++pushCount);
    }

    const pull = await retry(() => sendSync(token, { cursor: 0, changes: [] }), RETRY_OPTIONS);
    const storedIds = pull.changes.map(({ id }) => id);
    return {
      lostCount: difference(acknowledgedIds, storedIds).length,
      duplicateCount: storedIds.length - uniq(storedIds).length,
    };
  }

  const tokens = await Promise.all(
    range(userCount).map(async () => {
      const user = await findOrCreateUser(database, createEmail());
      return createSession(database, user.id);
    }),
  );
  const audits = await Promise.all(tokens.map(runUser));
  return {
    acknowledgedCount: pushCount * ENTRIES_PER_PUSH,
    lostCount: sumBy(audits, (audit) => audit.lostCount),
    duplicateCount: sumBy(audits, (audit) => audit.duplicateCount),
    errorCodes,
  };
}
