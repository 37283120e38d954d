import { emailCodeRequestSchema } from '@platesift/domain/contracts/account';
import { z } from 'zod';
import type { Database } from '../src/database/connection';
import { findOrCreateUser } from '../src/features/account/users';
import type { App } from '../src/http/App';
import { backUpAccount } from './accountBackup';
import { expireTokens, grantPremium, setUsedCallCount } from './accountState';
import { renderLabelPhoto } from './labelImages';

/** Lets tests in another process arrange state that no production route can. */
export function registerControlRoutes(app: App, database: Database) {
  const getUserId = async (email: string) => (await findOrCreateUser(database, email)).id;
  const restoreByEmail = new Map<string, () => Promise<void>>();

  app.post(
    '/test/ai-calls',
    { schema: { hide: true, body: emailCodeRequestSchema.extend({ usedCallCount: z.int() }) } },
    async ({ body }) => setUsedCallCount(database, await getUserId(body.email), body.usedCallCount),
  );
  app.post(
    '/test/premium',
    {
      schema: {
        hide: true,
        body: emailCodeRequestSchema.extend({ premiumUntil: z.int().optional() }),
      },
    },
    async ({ body }) => grantPremium(database, await getUserId(body.email), body.premiumUntil),
  );
  app.post(
    '/test/expire-tokens',
    { schema: { hide: true, body: emailCodeRequestSchema } },
    async ({ body }) => expireTokens(database, await getUserId(body.email)),
  );
  app.post(
    '/test/backup',
    { schema: { hide: true, body: emailCodeRequestSchema } },
    async ({ body }) => {
      restoreByEmail.set(body.email, await backUpAccount(database, await getUserId(body.email)));
    },
  );
  app.post('/test/restore', { schema: { hide: true, body: emailCodeRequestSchema } }, ({ body }) =>
    restoreByEmail.get(body.email)!(),
  );
  app.post(
    '/test/label-photo',
    { schema: { hide: true, body: z.object({ text: z.string() }) } },
    async ({ body }, reply) => reply.type('image/jpeg').send(await renderLabelPhoto(body.text)),
  );
}
