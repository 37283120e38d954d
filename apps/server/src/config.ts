import { createPrivateKey, type KeyObject, type KeyType } from 'node:crypto';
import { attempt, compact, pickBy } from 'es-toolkit';
import { z } from 'zod';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimits';
import type { AppStoreOptions } from './services/receipts/appStoreVerifier';
import type { GooglePlayOptions } from './services/receipts/googlePlayVerifier';

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTERS = 8;

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  mediaDirectory: string;
  authSecret: string;
  host: string;
  port: number;
  logLevel: string;
  trustedProxies: string[];
  rateLimits: RateLimits;
  appStore: AppStoreOptions | null;
  googlePlay: GooglePlayOptions | null;
  visionModel: { baseUrl: string; modelName: string } | null;
}

const rateLimitSchema = z.coerce.number().int().positive();

/** Also accepts `\n` for line breaks, as in Google's key files and single-line variables. */
function createPrivateKeySchema(keyType: KeyType): z.ZodType<KeyObject, string> {
  return z.string().transform((pem, context) => {
    const [, key] = attempt(() => createPrivateKey(pem.replaceAll('\\n', '\n')));
    if (key?.asymmetricKeyType === keyType) return key;
    context.addIssue(`Expected a PEM private key of type "${keyType}"`);
    return z.NEVER;
  });
}

const serverSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/ })
    .regex(/\/\/[^/]+\/[^/?]+/, 'Expected mysql://user:password@host:port/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  MEDIA_DIRECTORY: z.string(),
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH)
    .refine(
      (secret) => new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTERS,
      `Expected at least ${MIN_DISTINCT_SECRET_CHARACTERS} different characters`,
    ),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => compact(list.split(/[\s,]+/)))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])))
    .default([]),
  REQUESTS_PER_MINUTE_PER_IP: rateLimitSchema.default(DEFAULT_RATE_LIMITS.requestsPerMinutePerIp),
  REQUESTS_PER_MINUTE_PER_ACCOUNT: rateLimitSchema.default(
    DEFAULT_RATE_LIMITS.requestsPerMinutePerAccount,
  ),
  CODES_PER_HOUR_PER_IP: rateLimitSchema.default(DEFAULT_RATE_LIMITS.codesPerHourPerIp),
  CODES_PER_HOUR_PER_EMAIL: rateLimitSchema.default(DEFAULT_RATE_LIMITS.codesPerHourPerEmail),
  ACCEPT_TEST_PURCHASES: z.stringbool().default(false),
});

const appStoreSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_PRIVATE_KEY: createPrivateKeySchema('ec'),
});

const googlePlaySchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema('rsa'),
});

const visionModelSchema = z.object({
  VISION_MODEL_URL: z.url({ protocol: /^https?$/ }),
  VISION_MODEL_NAME: z.string(),
});

function parseVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const { data, error } = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required, but not set' : undefined),
  });
  if (!error) return data;
  const lines = error.issues.map(({ path: [name], message }) => `  ${String(name)}: ${message}`);
  throw new Error(['Invalid configuration (see .env.example):', ...lines].join('\n'));
}

/** Returns null if no variable of `schema` is set. Once one is set, all are required. */
function parseOptionalVariables<Schema extends z.ZodObject>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> | null {
  const isConfigured = Object.keys(schema.shape).some((name) => name in variables);
  return isConfigured ? parseVariables(schema, variables) : null;
}

/** For commands that need no other variable. */
export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseVariables(serverSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Throws an error that names each invalid variable, without its value. Empty means unset. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = pickBy(environment, (value) => Boolean(value?.trim()));
  const server = parseVariables(serverSchema, variables);
  const appStore = parseOptionalVariables(appStoreSchema, variables);
  const googlePlay = parseOptionalVariables(googlePlaySchema, variables);
  const visionModel = parseOptionalVariables(visionModelSchema, variables);

  return {
    databaseUrl: server.DATABASE_URL,
    smtpUrl: server.SMTP_URL,
    mailFrom: server.MAIL_FROM,
    mediaDirectory: server.MEDIA_DIRECTORY,
    authSecret: server.AUTH_SECRET,
    host: server.HOST,
    port: server.PORT,
    logLevel: server.LOG_LEVEL,
    trustedProxies: server.TRUSTED_PROXIES,
    rateLimits: {
      requestsPerMinutePerIp: server.REQUESTS_PER_MINUTE_PER_IP,
      requestsPerMinutePerAccount: server.REQUESTS_PER_MINUTE_PER_ACCOUNT,
      codesPerHourPerIp: server.CODES_PER_HOUR_PER_IP,
      codesPerHourPerEmail: server.CODES_PER_HOUR_PER_EMAIL,
    },
    appStore: appStore && {
      bundleId: appStore.APP_STORE_BUNDLE_ID,
      issuerId: appStore.APP_STORE_ISSUER_ID,
      keyId: appStore.APP_STORE_KEY_ID,
      privateKey: appStore.APP_STORE_PRIVATE_KEY,
      acceptsTestPurchases: server.ACCEPT_TEST_PURCHASES,
    },
    googlePlay: googlePlay && {
      packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
      clientEmail: googlePlay.GOOGLE_PLAY_CLIENT_EMAIL,
      privateKey: googlePlay.GOOGLE_PLAY_PRIVATE_KEY,
      acceptsTestPurchases: server.ACCEPT_TEST_PURCHASES,
    },
    visionModel: visionModel && {
      baseUrl: visionModel.VISION_MODEL_URL,
      modelName: visionModel.VISION_MODEL_NAME,
    },
  };
}
