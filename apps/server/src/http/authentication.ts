import type { FastifyRequest } from 'fastify';
import type { Database } from '../database/connection';
import { prepareSessionLookup } from '../features/auth/sessions';
import { isPremiumActive } from '../features/subscriptions/premium';
import { ApiError } from './ApiError';
import type { App } from './App';

export interface Account {
  id: string;
  isPremium: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require authentication. */
    account: Account;
  }
}

export function getBearerToken(request: Pick<FastifyRequest, 'headers'>): string {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw new ApiError('unauthorized', 'The Authorization header has no bearer token');
  return token;
}

/** Makes every route of `scope` require a bearer token, before the request body is read. */
export function requireAuthentication(scope: App, database: Database): void {
  const findSession = prepareSessionLookup(database);

  scope.decorateRequest('account');
  scope.addHook('onRequest', async (request) => {
    const session = await findSession(getBearerToken(request));
    if (!session) throw new ApiError('unauthorized', 'The bearer token is unknown');
    if (session.userId === null) {
      throw new ApiError('account_deleted', 'The account of the bearer token was deleted');
    }
    if (session.expiresAt <= Date.now()) {
      throw new ApiError('unauthorized', 'The bearer token has expired');
    }
    request.account = { id: session.userId, isPremium: isPremiumActive(session.premiumUntil) };
  });
}

export function requirePremium(account: Account): void {
  if (!account.isPremium) {
    throw new ApiError('premium_required', 'This route requires tier "premium"');
  }
}
