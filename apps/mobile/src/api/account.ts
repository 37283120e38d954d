import {
  type User,
  userSchema,
  type VerifyCodeResponse,
  verifyCodeResponseSchema,
} from '@platesift/domain/contracts/account';
import { z } from 'zod';
import type { ApiClient } from './client';

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.sendRequest({ method: 'POST', url: '/auth/email', data: { email } }, z.unknown());
}

export function verifySignInCode(
  api: ApiClient,
  email: string,
  code: string,
): Promise<VerifyCodeResponse> {
  return api.sendRequest(
    { method: 'POST', url: '/auth/verify', data: { email, code } },
    verifyCodeResponseSchema,
  );
}

export function fetchUser(api: ApiClient): Promise<User> {
  return api.sendRequest({ url: '/me' }, userSchema);
}

export async function deleteUser(api: ApiClient): Promise<void> {
  await api.sendRequest({ method: 'DELETE', url: '/me' }, z.unknown());
}

/** The request has its own signal, because sign-out aborts that of the session. */
export async function revokeToken(api: ApiClient): Promise<void> {
  const { signal } = new AbortController();
  await api.sendRequest({ method: 'DELETE', url: '/me/session', signal }, z.unknown());
}
