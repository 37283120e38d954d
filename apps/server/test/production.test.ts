import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { aiOperations } from '../src/database/schema/ai';
import { createJpeg } from './images';
import { renderLabelPhoto } from './labelImages';
import { startServerProcess } from './serverProcess';
import { startSmtpServer } from './smtpServer';
import { useTestServer } from './testServer';
import { createEmail } from './testUser';

const packageDirectory = join(import.meta.dirname, '..');
const outputDirectory = join(packageDirectory, 'dist');

// The built server shares the database and media directory of this one, which arranges the data.
const server = useTestServer();
const smtpServer = await startSmtpServer({ hasSelfSignedCertificate: true });

beforeAll(() => {
  execFileSync('npm', ['run', 'build'], { cwd: packageDirectory, stdio: 'pipe' });
});
afterAll(() => smtpServer.close());

function startBuiltServer(variables = {}) {
  return startServerProcess([join(outputDirectory, 'main.js')], {
    DATABASE_URL: server.databaseUrl,
    MEDIA_DIRECTORY: server.mediaDirectory,
    SMTP_URL: smtpServer.url,
    ...variables,
  });
}

function postJson(url, body, token = '') {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'application/json',
    'idempotency-key': randomUUID(),
  };
  return fetch(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

it('bundles only src/ and the domain package', async () => {
  const mapNames = (await readdir(outputDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(join(outputDirectory, name))));
  const sourcePaths = maps.flatMap((map) => JSON.parse(map).sources);

  expect(mapNames).toEqual(expect.arrayContaining(['main.js.map', 'importVenues.js.map']));
  expect(sourcePaths.filter((path) => !/^[./]+(packages\/domain\/)?src\//.test(path))).toEqual([]);
});

it.each([
  ['AUTH_SECRET', () => 'weak'],
  ['DATABASE_URL', () => `${server.databaseUrl}_missing`],
  ['MEDIA_DIRECTORY', () => join(import.meta.filename, 'media')],
])('exits with the name of an unusable %s', async (name, getValue) => {
  await expect(startBuiltServer({ [name]: getValue() })).rejects.toThrow(
    new RegExp(`^Exit code 1: .*${name}`, 's'),
  );
});

describe('while running', () => {
  let url;
  beforeAll(async () => {
    const instance = await startBuiltServer();
    url = instance.url;
    return () => instance.stop();
  });

  it('signs in with a code that arrives over SMTP', async () => {
    const email = createEmail();
    await postJson(`${url}/auth/email`, { email });
    const message = smtpServer.messages.find((source) => source.includes(`To: ${email}`));
    const [, code] = message.match(/^Subject: (\d{6}) /m);

    const response = await postJson(`${url}/auth/verify`, { email, code });

    expect((await response.json()).user.authSubject).toBe(email);
  });

  it('runs the bundled food photo model', async () => {
    const user = await server.signIn();
    const photoKey = await user.uploadPhoto(await createJpeg());

    const response = await postJson(`${url}/ai/pantry`, { photoKey }, user.token);

    expect(await response.json()).toEqual({ ingredients: [] });
  });

  it("refuses the development store's receipt", async () => {
    const { id, token } = await server.signIn();
    const receipt = { store: 'app_store', purchaseToken: `dev:${id}` };

    const response = await postJson(`${url}/receipts`, receipt, token);

    expect((await response.json()).code).toBe('store_unavailable');
  });
});

it('finishes reading a label after SIGTERM, and then exits with code 0', async () => {
  const { url, stop } = await startBuiltServer();
  onTestFinished(() => stop());
  const user = await server.signIn();
  const photoKeys = [await user.uploadPhoto(await renderLabelPhoto('Ingredients: barley malt.'))];
  await server.database.delete(aiOperations);
  const response = postJson(`${url}/ai/read-label`, { photoKeys }, user.token);
  await vi.waitUntil(() => server.database.$count(aiOperations), { timeout: 30_000, interval: 5 });

  expect(await stop()).toBe(0);

  expect((await (await response).json()).verdict).toBe('contains');
});
