import { randomUUID } from 'node:crypto';
import type { AxiosStatic } from 'axios';

// The platform presets resolve "axios" to its browser build, which has no Node HTTP adapter.
const nodeAxios: AxiosStatic = require('axios/dist/node/axios.cjs');

export const testServerUrl = process.env.TEST_SERVER_URL!;
export const nodeHttpAdapter = nodeAxios.getAdapter('http');

const httpClient = nodeAxios.create({ baseURL: testServerUrl, adapter: nodeHttpAdapter });

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export async function fetchSignInCode(email: string): Promise<string> {
  const { data } = await httpClient.get('/dev/last-code', { params: { email } });
  return data.code;
}

export async function setUsedCallCount(email: string, usedCallCount: number) {
  await httpClient.post('/test/ai-calls', { email, usedCallCount });
}

/** A `premiumUntil` in the past gives a lapsed subscription. */
export async function grantPremium(email: string, premiumUntil?: number) {
  await httpClient.post('/test/premium', { email, premiumUntil });
}

export async function expireTokens(email: string) {
  await httpClient.post('/test/expire-tokens', { email });
}

export async function backUpAccount(email: string) {
  await httpClient.post('/test/backup', { email });
}

/** Discards the server's writes since the last `backUpAccount`. */
export async function restoreAccount(email: string) {
  await httpClient.post('/test/restore', { email });
}

/** Resolves to a JPEG of a label that shows `text`. */
export async function fetchLabelJpeg(text: string) {
  const response = await httpClient.post(
    '/test/label-photo',
    { text },
    { responseType: 'arraybuffer' },
  );
  return new Uint8Array(response.data);
}
