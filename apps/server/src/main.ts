import { access, constants, mkdir } from 'node:fs/promises';
import { type AppDependencies, createApp } from './app';
import { type Config, parseConfig } from './config';
import { connectDatabase, type Database } from './database/connection';
import { migrateDatabase } from './database/migrations';
import { scheduleMaintenance } from './maintenance';
import { createSmtpMailer } from './services/mail/smtpMailer';
import { createFileMediaStore } from './services/media/fileMediaStore';
import type { MediaStore } from './services/media/MediaStore';
import { createAppStoreVerifier } from './services/receipts/appStoreVerifier';
import { createGooglePlayVerifier } from './services/receipts/googlePlayVerifier';
import type { ReceiptVerifiers } from './services/receipts/ReceiptVerifier';
import { startRecognition } from './services/recognition';
import { closeOnSignal } from './shutdown';

async function openDatabase(url: string): Promise<Database> {
  const database = connectDatabase(url);
  await migrateDatabase(database).catch((cause: unknown) => {
    throw new Error('DATABASE_URL: the database could not be reached or migrated', { cause });
  });
  return database;
}

async function openMediaStore(directory: string): Promise<MediaStore> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new Error(`MEDIA_DIRECTORY: "${directory}" is not a writable directory`, { cause });
  }
  return createFileMediaStore(directory);
}

function createReceiptVerifiers({ appStore, googlePlay }: Config): ReceiptVerifiers {
  return {
    app_store: appStore ? createAppStoreVerifier(appStore) : undefined,
    google_play: googlePlay ? createGooglePlayVerifier(googlePlay) : undefined,
  };
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const mediaStore = await openMediaStore(config.mediaDirectory);
  const database = await openDatabase(config.databaseUrl);
  const recognition = await startRecognition(config.visionModel);
  const dependencies: AppDependencies = {
    ...recognition.services,
    database,
    mediaStore,
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    receiptVerifiers: createReceiptVerifiers(config),
    authSecret: config.authSecret,
    rateLimits: config.rateLimits,
    trustedProxies: config.trustedProxies,
    logOptions: { level: config.logLevel },
  };

  const app = await createApp(dependencies);
  for (const [store, verifier] of Object.entries(dependencies.receiptVerifiers)) {
    if (!verifier) app.log.warn(`Store "${store}" has no credentials, so its receipts are refused`);
  }
  closeOnSignal(app, () => Promise.all([recognition.close(), database.$client.end()]));
  await app.listen({ host: config.host, port: config.port });
  scheduleMaintenance(dependencies, app.log);
}

main().catch((error: Error) => {
  console.error(error.message);
  if (error.cause) console.error(error.cause);
  process.exit(1);
});
