import { type ChildProcess, fork, type Serializable } from 'node:child_process';
import { once } from 'node:events';
import { extname } from 'node:path';
import { noop } from 'es-toolkit';
import { Pool } from 'tarn';
import { ApiError } from '../http/ApiError';

export interface ProcessLimits {
  /** The number of requests that may wait while one is processed. */
  maxQueueLength: number;
  /** Applies once to the wait in the queue and once to the processing. */
  timeoutMs: number;
  /** `Infinity` keeps an idle process running. */
  idleTimeoutMs: number;
}

/** The functions that a worker offers, by name. Inputs and results are copied between processes. */
type TaskTable = Record<string, (input: never) => Promise<Serializable>>;

export interface ProcessPool<Tasks extends TaskTable> {
  /** Rejects with `recognition_unavailable` after a full queue, a timeout or a crash. */
  runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

/** Locates `<name>.worker` beside `moduleUrl`, both in the source and in the build output. */
export function getWorkerUrl(name: string, moduleUrl: string): URL {
  return new URL(`./${name}.worker${extname(moduleUrl)}`, moduleUrl);
}

async function startProcess(workerUrl: URL): Promise<ChildProcess> {
  const child = fork(workerUrl, {
    execArgv: extname(workerUrl.pathname) === '.ts' ? ['--import', 'tsx'] : [],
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
function sendRequest<Response>(
  child: ChildProcess,
  request: Serializable,
  timeoutMs: number,
): Promise<Response> {
  return new Promise((resolve, reject) => {
    // The computation is synchronous: only ending the process releases the CPU core.
    const timer = setTimeout(() => child.kill('SIGKILL'), timeoutMs);
    function handleExit(): void {
      clearTimeout(timer);
      reject(new Error(`the process exited without a result within timeoutMs=${timeoutMs}`));
    }
    child.once('exit', handleExit);
    child.once('message', (response) => {
      clearTimeout(timer);
      child.off('exit', handleExit);
      resolve(response as Response);
    });
    child.send(request, (error) => error && child.kill('SIGKILL'));
  });
}

/** Runs `workerUrl` in one child process, which starts on demand and restarts after an exit. */
export function createProcessPool<Tasks extends TaskTable>(
  workerUrl: URL,
  { maxQueueLength, timeoutMs, idleTimeoutMs }: ProcessLimits,
): ProcessPool<Tasks> {
  const pool = new Pool<ChildProcess>({
    create: () => startProcess(workerUrl),
    validate: isRunning,
    destroy: stopProcess,
    ...(idleTimeoutMs === Infinity ? { min: 1 } : { min: 0, idleTimeoutMillis: idleTimeoutMs }),
    max: 1,
    acquireTimeoutMillis: timeoutMs,
    propagateCreateError: true,
  });

  async function enqueueRequest<Response>(request: Serializable): Promise<Response> {
    const admittedCount = pool.numUsed() + pool.numPendingAcquires();
    if (admittedCount > maxQueueLength) {
      throw new Error(`the queue is full: maxQueueLength=${maxQueueLength}`);
    }
    const child = await pool.acquire().promise;
    return sendRequest<Response>(child, request, timeoutMs).finally(() => pool.release(child));
  }

  return {
    runTask: <Response>(name: keyof Tasks, input: unknown) =>
      enqueueRequest<Response>({ name, input }).catch((cause: Error) => {
        const message = `Task ${String(name)} failed: ${cause.message}`;
        throw new ApiError('recognition_unavailable', message, { cause });
      }),
    async warmUp() {
      pool.release(await pool.acquire().promise);
    },
    async close() {
      await pool.destroy();
    },
  };
}

/**
 * Answers the pool's requests in a worker process. Only the IPC channel keeps it alive, so it ends
 * with its parent. An error ends it too, because a failure in WebAssembly can corrupt the heap.
 */
export function serveTasks<Name extends string>(tasks: Record<Name, TaskTable[string]>): void {
  process.on('message', async ({ name, input }: { name: Name; input: never }) => {
    const response = await tasks[name](input);
    if (process.connected) process.send?.(response);
  });
  // A signal to the process group must not abort the requests that the parent is draining.
  process.on('SIGINT', noop).on('SIGTERM', noop);
}
