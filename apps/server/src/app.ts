import rateLimit from '@fastify/rate-limit';
import { millisecondsInMinute } from 'date-fns/constants';
import { fastify, LogController } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { Database } from './database/connection';
import { registerAccountRoutes } from './features/account/routes';
import { registerAuthRoutes } from './features/auth/routes';
import { registerHealthRoutes } from './features/health/routes';
import { registerLabelRoutes } from './features/labels/routes';
import { registerMealRoutes } from './features/meals/routes';
import { registerMediaRoutes } from './features/media/routes';
import { registerPatternRoutes } from './features/patterns/routes';
import { registerProductRoutes } from './features/products/routes';
import { registerNotificationRoutes, registerReceiptRoutes } from './features/subscriptions/routes';
import { registerSyncRoutes } from './features/sync/routes';
import { registerVenueRoutes } from './features/venues/routes';
import type { App } from './http/App';
import { requireAuthentication } from './http/authentication';
import { handleError, handleUnknownRoute } from './http/errorHandler';
import { createLoggerOptions, type LogOptions, logResponse } from './http/logging';
import { registerOpenApi } from './http/openApi';
import { limitRequestRate, type RateLimits } from './http/rateLimits';
import { setSecurityHeaders } from './http/securityHeaders';
import { compileValidator } from './http/validation';
import type { FoodPhotoRecognizer } from './services/foodPhoto/FoodPhotoRecognizer';
import type { Mailer } from './services/mail/Mailer';
import type { MediaStore } from './services/media/MediaStore';
import type { OcrPool } from './services/ocr/ocrPool';
import type { ReceiptVerifiers } from './services/receipts/ReceiptVerifier';

/** `/sync` and `/media` set their own limits. */
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 2 * millisecondsInMinute;
const SOCKET_IDLE_TIMEOUT_MS = 3 * millisecondsInMinute;

export interface AppDependencies {
  database: Database;
  mailer: Mailer;
  mediaStore: MediaStore;
  ocrPool: OcrPool;
  foodPhotoRecognizer: FoodPhotoRecognizer;
  receiptVerifiers: ReceiptVerifiers;
  authSecret: string;
  rateLimits: RateLimits;
  /** The IP addresses or CIDR ranges whose `X-Forwarded-For` header names the client. */
  trustedProxies: string[];
  logOptions: LogOptions;
}

function registerPublicRoutes(app: App, dependencies: AppDependencies): void {
  registerHealthRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerNotificationRoutes(app, dependencies);
}

function registerAuthenticatedRoutes(scope: App, dependencies: AppDependencies): void {
  requireAuthentication(scope, dependencies.database);
  limitRequestRate(scope, {
    max: dependencies.rateLimits.requestsPerMinutePerAccount,
    keyGenerator: (request) => request.account.id,
  });

  registerAccountRoutes(scope, dependencies);
  registerSyncRoutes(scope, dependencies);
  registerMediaRoutes(scope, dependencies);
  registerLabelRoutes(scope, dependencies);
  registerProductRoutes(scope, dependencies);
  registerMealRoutes(scope, dependencies);
  registerPatternRoutes(scope, dependencies);
  registerVenueRoutes(scope, dependencies);
  registerReceiptRoutes(scope, dependencies);
}

/**
 * The caller owns `dependencies`, and closes them after the app. Hooks that `registerPlugins` adds
 * run before those of the app.
 */
export async function createApp(
  dependencies: AppDependencies,
  registerPlugins?: (app: App) => PromiseLike<unknown>,
): Promise<App> {
  const app: App = fastify({
    logger: createLoggerOptions(dependencies.logOptions),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: dependencies.trustedProxies,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    frameworkErrors: handleError,
  });
  // Many clients send a JSON Content-Type with every request, and Fastify rejects an empty JSON body.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  app.removeContentTypeParser('text/plain');
  app.setValidatorCompiler(compileValidator);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  app.addHook('onResponse', logResponse);

  await registerPlugins?.(app);
  app.addHook('onRequest', setSecurityHeaders);
  await app.register(rateLimit, { global: false });
  limitRequestRate(app, { max: dependencies.rateLimits.requestsPerMinutePerIp });

  await registerOpenApi(app);
  registerPublicRoutes(app, dependencies);
  await app.register(async (scope: App) => registerAuthenticatedRoutes(scope, dependencies));
  return app;
}
