import type { KeyObject } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { parseStoreResponse, sendStoreRequest } from './storeApi';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const EXPIRY_MARGIN_MS = millisecondsInMinute;

export interface ServiceAccountOptions {
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl?: string;
}

interface AccessToken {
  value: string;
  expiresAt: number;
}

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

/** Uses the OAuth 2.0 JWT bearer grant (RFC 7523). */
async function requestAccessToken({
  clientEmail,
  privateKey,
  tokenUrl = TOKEN_URL,
}: ServiceAccountOptions): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(clientEmail)
    .setAudience(tokenUrl)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
  const response = await sendStoreRequest(tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  const token = tokenResponseSchema.parse(parseStoreResponse(response));
  return { value: token.access_token, expiresAt: Date.now() + token.expires_in * 1000 };
}

/** Returns a function that reuses an access token until shortly before it expires. */
export function createAccessTokenProvider(options: ServiceAccountOptions): () => Promise<string> {
  let token: AccessToken | undefined;
  return async () => {
    if (!token || token.expiresAt - EXPIRY_MARGIN_MS <= Date.now()) {
      token = await requestAccessToken(options);
    }
    return token.value;
  };
}
