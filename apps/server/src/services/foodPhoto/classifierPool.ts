import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { Pool } from 'tarn';
import { ApiError } from '../../http/ApiError';
import type { ClassificationRequest } from './classifier/photoClassification';

interface ClassifierLimits {
  /** The number of photos that may wait while one is classified. */
  maxQueueLength: number;
  /** Applies once to the wait in the queue and once to the classification. */
  timeoutMs: number;
}

interface ClassifierPool {
  /** Resolves to food ids, or rejects with `recognition_unavailable`. */
  classifyPhoto(request: ClassificationRequest): Promise<string[]>;
  close(): Promise<void>;
}

const DEFAULT_LIMITS: ClassifierLimits = { maxQueueLength: 8, timeoutMs: 30_000 };
/** WebAssembly memory never shrinks, so only ending an idle process releases it. */
const PROCESS_IDLE_TIMEOUT_MS = 10 * 60_000;

async function startProcess(): Promise<ChildProcess> {
  const extension = extname(import.meta.url);
  const child = fork(new URL(`./foodClassifier.worker${extension}`, import.meta.url), {
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    // Transfers a Buffer as bytes instead of JSON.
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  await once(child, 'spawn');
  return child;
}

function isRunning(child: ChildProcess): boolean {
  return !child.killed && child.exitCode === null && child.signalCode === null;
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill('SIGKILL')) await once(child, 'exit');
}

/** Rejects only after `child` has exited, so a failed process never receives another request. */
function sendRequest(
  child: ChildProcess,
  request: ClassificationRequest,
  timeoutMs: number,
): Promise<string[]> {
  return new Promise((resolve, reject) => {
    // Inference is synchronous: only ending the process releases the CPU core.
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    function handleExit(): void {
      clearTimeout(timer);
      reject(new Error(`the process exited without a result within timeoutMs=${timeoutMs}`));
    }
    child.once('exit', handleExit);
    child.once('message', (foodIds: string[]) => {
      clearTimeout(timer);
      child.off('exit', handleExit);
      resolve(foodIds);
    });
    child.send(request, (error) => error && child.kill('SIGKILL'));
  });
}

/** Runs the classifier in one child process, which starts on demand and restarts after an exit. */
export function createClassifierPool(limits: Partial<ClassifierLimits> = {}): ClassifierPool {
  const { maxQueueLength, timeoutMs } = { ...DEFAULT_LIMITS, ...limits };
  const pool = new Pool<ChildProcess>({
    create: startProcess,
    validate: isRunning,
    destroy: stopProcess,
    min: 0,
    max: 1,
    acquireTimeoutMillis: timeoutMs,
    idleTimeoutMillis: PROCESS_IDLE_TIMEOUT_MS,
    propagateCreateError: true,
  });

  async function runRequest(request: ClassificationRequest): Promise<string[]> {
    const admittedCount = pool.numUsed() + pool.numPendingAcquires();
    if (admittedCount > maxQueueLength) {
      throw new Error(`the queue is full: maxQueueLength=${maxQueueLength}`);
    }
    const child = await pool.acquire().promise;
    return sendRequest(child, request, timeoutMs).finally(() => pool.release(child));
  }

  return {
    classifyPhoto: (request) =>
      runRequest(request).catch((cause: Error) => {
        const message = `Food classification failed: ${cause.message}`;
        throw new ApiError('recognition_unavailable', message, { cause });
      }),
    async close() {
      await pool.destroy();
    },
  };
}
