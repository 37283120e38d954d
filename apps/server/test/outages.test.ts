import { uniq } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { connectDatabase } from '../src/database/connection';
import { createSmtpMailer } from '../src/services/mail/smtpMailer';
import { startDatabaseProxy } from './databaseProxy';
import { createChange } from './records';
import { getOutcome } from './responses';
import { startSmtpServer } from './smtpServer';
import { runSyncLoad } from './syncLoad';
import { createSecondInstance, useTestServer } from './testServer';
import { createClient, createEmail } from './testUser';

const server = useTestServer();

async function createProxiedInstance() {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  onTestFinished(proxy.close);
  const app = await createSecondInstance(server, { database: connectDatabase(proxy.url) });
  return { app, proxy, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

it.each([
  ['GET /health', (client) => client.get('/health')],
  ['POST /auth/email', (client) => client.post('/auth/email', { email: createEmail() })],
  ['POST /sync', (client) => client.post('/sync', { cursor: 0, changes: [createChange('scans')] })],
])('answers %s with 503 only while the database is unreachable', async (_route, sendRequest) => {
  const { app, proxy } = await createProxiedInstance();
  const client = createClient(app, (await server.signIn()).token);
  await sendRequest(client);

  proxy.setReachable(false);
  const response = await sendRequest(client);
  proxy.setReachable(true);

  expect(getOutcome(response)).toBe('503 database_unavailable');
  expect(response.headers['retry-after']).toBe('5');
  expect((await sendRequest(client)).statusCode).toBeLessThan(300);
});

it('reports an SMTP server that is down', async () => {
  const smtpServer = await startSmtpServer();
  await smtpServer.close();
  const mailer = createSmtpMailer(smtpServer.url, 'codes@platesift.test');
  const app = await createSecondInstance(server, { mailer });

  const payload = { email: createEmail() };
  const response = await app.inject({ method: 'POST', url: '/auth/email', payload });

  expect(getOutcome(response)).toBe('503 mail_unavailable');
});

it('keeps each acknowledged write once when connections drop and an instance fails', async () => {
  const [first, second] = [await createProxiedInstance(), await createProxiedInstance()];

  const audit = await runSyncLoad({
    database: server.database,
    instanceUrls: [first.url, second.url],
    userCount: 20,
    pushesPerUser: 5,
    onPush(pushCount) {
      if (pushCount % 10 === 0) first.proxy.dropConnections();
      if (pushCount === 50) {
        second.proxy.setReachable(false);
        second.app.server.closeAllConnections();
      }
    },
  });

  expect(audit).toMatchObject({ acknowledgedCount: 300, lostCount: 0, duplicateCount: 0 });
  expect(uniq(audit.errorCodes)).toEqual(['database_unavailable']);
});
