import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { runWithNamedLock } from './database/namedLock';
import { retryMediaPurges } from './features/account/deletion';
import { purgeExpiredOperations } from './features/ai/reservations';
import { purgeExpiredSessions } from './features/auth/sessions';
import { purgeExpiredCodes } from './features/auth/signInCodes';
import { purgeExpiredCounters } from './features/auth/signInCounters';
import { purgeUnreferencedPhotos } from './features/media/photoPurge';
import type { MediaDependencies } from './features/media/photos';
import {
  refreshDueSubscriptions,
  type SubscriptionDependencies,
} from './features/subscriptions/subscriptions';

const MAINTENANCE_INTERVAL_MS = millisecondsInHour;
const MAINTENANCE_LOCK = { name: 'maintenance', timeoutSeconds: 0 };

type MaintenanceDependencies = MediaDependencies & SubscriptionDependencies;

/** Runs every periodic task, unless another instance is running them. Failures are logged. */
export async function runMaintenance(
  dependencies: MaintenanceDependencies,
  logger: FastifyBaseLogger,
): Promise<void> {
  const { database } = dependencies;
  const tasks: (() => Promise<void>)[] = [
    () => purgeExpiredCodes(database),
    () => purgeExpiredCounters(database),
    () => purgeExpiredSessions(database),
    () => purgeExpiredOperations(database),
    () => retryMediaPurges(dependencies, logger),
    () => purgeUnreferencedPhotos(dependencies, logger),
    () => refreshDueSubscriptions(dependencies, logger),
  ];
  const logFailure = (error: unknown): void => logger.error({ err: error }, 'Maintenance failed');

  await runWithNamedLock(database, MAINTENANCE_LOCK, async () => {
    for (const task of tasks) await task().catch(logFailure);
  }).catch(logFailure);
}

/** Runs maintenance now and then hourly. Each task is idempotent, so a shutdown may interrupt it. */
export function scheduleMaintenance(
  dependencies: MaintenanceDependencies,
  logger: FastifyBaseLogger,
): void {
  void runMaintenance(dependencies, logger);
  setInterval(() => runMaintenance(dependencies, logger), MAINTENANCE_INTERVAL_MS).unref();
}
