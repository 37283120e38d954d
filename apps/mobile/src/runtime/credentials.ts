import { z } from 'zod';
import type { TokenStore } from './services';

/** One secret holds both values, so a token is never used with another user's local data. */
const credentialsSchema = z.object({ userId: z.string(), token: z.string() });
type Credentials = z.infer<typeof credentialsSchema>;

export async function readCredentials(tokenStore: TokenStore): Promise<Credentials | null> {
  const secret = await tokenStore.readSecret();
  return secret === null ? null : credentialsSchema.parse(JSON.parse(secret));
}

export function writeCredentials(tokenStore: TokenStore, credentials: Credentials): Promise<void> {
  return tokenStore.writeSecret(JSON.stringify(credentials));
}
