import { userSchema } from '@platesift/domain/contracts/account';
import { z } from 'zod';
import type { App } from '../../http/App';
import { getBearerToken } from '../../http/authentication';
import { deleteSession } from '../auth/sessions';
import type { MediaDependencies } from '../media/photos';
import { deleteAccount } from './deletion';
import { readUser } from './users';

export function registerAccountRoutes(app: App, dependencies: MediaDependencies): void {
  app.get(
    '/me',
    { schema: { summary: 'Get the user, tier and quota', response: { 200: userSchema } } },
    ({ account }) => readUser(dependencies.database, account.id),
  );

  app.delete(
    '/me',
    { schema: { summary: 'Delete the account and its data', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteAccount(dependencies, request.account.id, request.log);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/me/session',
    { schema: { summary: 'Revoke the bearer token', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteSession(dependencies.database, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}
