import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, vi } from 'vitest';
import { useTestServer } from '../../test/testServer';

const logLines = [];
const server = useTestServer({
  logOptions: { level: 'info', stream: { write: (line) => logLines.push(line) } },
});

beforeEach(() => {
  logLines.length = 0;
});

it('logs the route pattern, status and duration of a request', async () => {
  await server.app.inject('/media/1');

  expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
    {
      req: { method: 'GET', route: '/media/:photoKey' },
      statusCode: 401,
      durationMs: expect.any(Number),
    },
  ]);
});

it.each([
  ['/products/4006381333931', '4006381333931'],
  ['/venues?lat=51.5072&lon=-0.1276', '51.5072'],
  ['/venues/search?city=Llandudno&radius=0', 'Llandudno'],
  ['/unknown/bloating', 'bloating'],
  ['/media/bloating%zz', 'bloating'],
])('logs no email, token or parameter of GET %s', async (url, parameter) => {
  const user = await server.signIn();

  await user.get(url);

  const log = logLines.join('');
  expect([user.email, user.token, parameter].filter((text) => log.includes(text))).toEqual([]);
});

it('logs the code and stack of a failed query, but not its parameters', async () => {
  const failingQuery = sql`SELECT ${'bloating\n    at night'} FROM ${sql.identifier('bloating')}`;
  vi.spyOn(server.database, 'transaction').mockImplementation(() =>
    server.database.execute(failingQuery),
  );
  const user = await server.signIn();

  const response = await user.post('/sync', { cursor: 0, changes: [] });

  expect(logLines.join('')).toMatch(/DrizzleQueryError.* at .*ER_NO_SUCH_TABLE/);
  expect(logLines.join('') + response.body).not.toMatch(/bloating|at night/);
});

it('does not log the address in an SMTP error', async () => {
  const email = 'ada@platesift.test';
  const error = Object.assign(new Error(`550 ${email} rejected`), { code: 'EENVELOPE', email });
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(error);

  await server.app.inject({ method: 'POST', url: '/auth/email', payload: { email } });

  expect(logLines.join('')).toContain('EENVELOPE');
  expect(logLines.join('')).not.toContain(email);
});
