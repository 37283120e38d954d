import { millisecondsInMinute } from 'date-fns/constants';
import {
  createProcessPool,
  getWorkerUrl,
  type ProcessLimits,
  type ProcessPool,
} from '../processPool';
import type { ClassifierTasks } from './foodClassifier.worker';

const DEFAULT_LIMITS: ProcessLimits = {
  maxQueueLength: 8,
  timeoutMs: 30_000,
  // WebAssembly memory never shrinks, so only ending an idle process releases it.
  idleTimeoutMs: 10 * millisecondsInMinute,
};

export function createClassifierPool(
  limits: Partial<ProcessLimits> = {},
): ProcessPool<ClassifierTasks> {
  const workerUrl = getWorkerUrl('foodClassifier', import.meta.url);
  return createProcessPool(workerUrl, { ...DEFAULT_LIMITS, ...limits });
}
