import type { SyncResponse } from '@platesift/domain/contracts/sync';
import type { CollectionName } from '@platesift/domain/records';
import axios from 'axios';
import { pick } from 'es-toolkit';
import type { Page } from 'playwright-core';
import { createTombstone } from '../../apps/server/test/records';

async function triggerSync(page: Page): Promise<void> {
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
}

/** Deletes every record of `collection` through the API, as a second device would, and syncs. */
export async function deleteRecordsRemotely(page: Page, collection: CollectionName): Promise<void> {
  const [request] = await Promise.all([page.waitForRequest('**/sync'), triggerSync(page)]);
  const api = axios.create({ headers: pick(request.headers(), ['authorization']), proxy: false });
  const { data } = await api.post<SyncResponse>(request.url(), { cursor: 0, changes: [] });
  const records = data.changes.filter((change) => change.collection === collection);
  await api.post(request.url(), { cursor: data.cursor, changes: records.map(createTombstone) });
  await triggerSync(page);
}
