import { mapValues } from 'es-toolkit';
import type { AppDependencies } from '../src/app';
import { DEFAULT_RATE_LIMITS } from '../src/http/rateLimits';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';

/** The settings that the development server and the tests share. */
export const LOCAL_SETTINGS = {
  authSecret: 'local-development-only',
  // Scripts sign in and send requests far faster than a user does.
  rateLimits: mapValues(DEFAULT_RATE_LIMITS, () => 1_000_000_000),
  receiptVerifiers: { app_store: fakeReceiptVerifier },
  trustedProxies: [],
} satisfies Partial<AppDependencies>;
