import { randomUUID } from 'node:crypto';
import type { VerifyCodeResponse } from '@platesift/domain/contracts/account';
import type { SyncResponse } from '@platesift/domain/contracts/sync';
import {
  type CollectionName,
  type DiaryEntryFields,
  PROFILE_ID,
  type ProfileFields,
  type RecordFields,
} from '@platesift/domain/records';
import axios, { type AxiosInstance } from 'axios';
import { createProfileFields } from '../../apps/mobile/test/profileFields';

export interface AccountOptions {
  /** Overrides of the default profile. Null leaves the account before onboarding. */
  profile?: Partial<ProfileFields> | null;
  seed?: (seeder: AccountSeeder) => Promise<unknown>;
  isPremium?: boolean;
  usedCallCount?: number;
}

/** Writes to one account through the API, within the limits of its tier. */
export interface AccountSeeder {
  /** Takes up to 500 records. A record without an `id` gets a random one. */
  createRecords<Name extends CollectionName>(
    collection: Name,
    records: (RecordFields<Name> & { id?: string })[],
  ): Promise<void>;
  createAnalyzedEntry(fields: DiaryEntryFields): Promise<void>;
  /** Resolves to the `photoKey`. */
  uploadPhoto(jpeg: Buffer): Promise<string>;
}

export const DEMO_EMAIL = 'demo@platesift.test';

let accountCount = 0;

export async function fetchSignInCode(apiUrl: string, email: string): Promise<string> {
  const { data } = await axios.get(`${apiUrl}/dev/last-code`, { params: { email }, proxy: false });
  return data.code;
}

export async function signIn(apiUrl: string, email: string): Promise<VerifyCodeResponse> {
  const api = axios.create({ baseURL: apiUrl, proxy: false });
  await api.post('/auth/email', { email });
  const code = await fetchSignInCode(apiUrl, email);
  return (await api.post('/auth/verify', { email, code })).data;
}

export async function createAccount(
  apiUrl: string,
  { profile, seed, isPremium = false, usedCallCount = 0 }: AccountOptions,
): Promise<VerifyCodeResponse> {
  accountCount += 1;
  const email = `sam${accountCount}@platesift.test`;
  const { token } = await signIn(apiUrl, email);
  const api = axios.create({
    baseURL: apiUrl,
    proxy: false,
    headers: { Authorization: `Bearer ${token}` },
  });
  const seeder = createSeeder(api);

  if (profile !== null) {
    await seeder.createRecords('profiles', [{ ...createProfileFields(profile), id: PROFILE_ID }]);
  }
  if (isPremium) await api.post('/test/premium', { email });
  await seed?.(seeder);
  await api.post('/test/ai-calls', { email, usedCallCount });
  return signIn(apiUrl, email);
}

function createSeeder(api: AxiosInstance): AccountSeeder {
  const createRecords: AccountSeeder['createRecords'] = async (collection, records) => {
    const changes = records.map(({ id = randomUUID(), ...fields }) => ({
      collection,
      id,
      updatedAt: Date.now(),
      mutationId: randomUUID(),
      deleted: false,
      fields,
    }));
    const { data } = await api.post<SyncResponse>('/sync', { cursor: 0, changes });
    const rejection = data.results.find((result) => result.status === 'rejected');
    if (rejection)
      throw new Error(`A record of "${collection}" was rejected: ${rejection.message}`);
  };

  return {
    createRecords,
    async createAnalyzedEntry(fields) {
      const entry = { ...fields, id: randomUUID(), analysisRequestId: randomUUID() };
      await createRecords('entries', [entry]);
      await api.post(
        '/ai/analyze-meal',
        { entryId: entry.id },
        { headers: { 'Idempotency-Key': entry.analysisRequestId } },
      );
    },
    async uploadPhoto(jpeg) {
      const { data } = await api.post('/media', jpeg, {
        headers: { 'Content-Type': 'image/jpeg' },
      });
      return data.photoKey;
    },
  };
}
