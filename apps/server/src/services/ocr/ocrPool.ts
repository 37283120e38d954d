import type { Language } from '@platesift/domain/labels';
import { millisecondsInMinute } from 'date-fns/constants';
import { asyncNoop, Semaphore } from 'es-toolkit';
import { Pool } from 'tarn';
import { createProcessPool, getWorkerUrl } from '../processPool';
import { OcrTimeoutError, OcrUnavailableError } from './errors';
import type { LineDetectorTasks } from './lineDetector.worker';
import { startTesseractWorker, type TesseractWorker } from './tesseractWorker';
import type { RecognizeLines } from './types';

export interface OcrLimits {
  /** The number of jobs that run at once, and of the workers per language that they share. */
  concurrency: number;
  /** The number of jobs that may wait for a slot. */
  maxQueueLength: number;
  recognitionTimeoutMs: number;
}

export interface OcrEngine extends LineDetectorTasks {
  recognizeLines: RecognizeLines;
}

export interface OcrPool {
  /** Runs `job` in one slot, so an admitted job is never refused between two of its images. */
  runJob<Result>(job: (engine: OcrEngine) => Promise<Result>): Promise<Result>;
  /** Starts the line detector and the English worker, which every label photo needs. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

const DEFAULT_LIMITS: OcrLimits = {
  concurrency: 2,
  maxQueueLength: 8,
  recognitionTimeoutMs: 30_000,
};
const WORKER_IDLE_TIMEOUT_MS = 10 * millisecondsInMinute;

function createWorkerPool(language: Language, concurrency: number): Pool<TesseractWorker> {
  return new Pool<TesseractWorker>({
    create: () => startTesseractWorker(language),
    validate: (worker) => worker.isRunning(),
    destroy: (worker) => worker.terminate(),
    min: language === 'en' ? 1 : 0,
    max: concurrency,
    idleTimeoutMillis: WORKER_IDLE_TIMEOUT_MS,
    propagateCreateError: true,
  });
}

export function createOcrPool(limits: Partial<OcrLimits> = {}): OcrPool {
  const { concurrency, maxQueueLength, recognitionTimeoutMs } = { ...DEFAULT_LIMITS, ...limits };
  const slots = new Semaphore(concurrency);
  const workerPools = new Map<Language, Pool<TesseractWorker>>();
  const lineDetector = createProcessPool<LineDetectorTasks>(
    getWorkerUrl('lineDetector', import.meta.url),
    { maxQueueLength: concurrency, timeoutMs: recognitionTimeoutMs, idleTimeoutMs: Infinity },
  );
  let admittedJobCount = 0;
  let isClosed = false;

  /** A worker holds about 80 MB, so only one language per slot stays loaded besides English. */
  function unloadIdleLanguages(): void {
    const otherPools = [...workerPools].filter(([language]) => language !== 'en');
    for (const [language, workerPool] of otherPools.slice(0, -concurrency)) {
      if (
        workerPool.numUsed() +
          workerPool.numPendingAcquires() +
          workerPool.numPendingValidations() >
        0
      )
        continue;
      workerPools.delete(language);
      void workerPool.destroy();
    }
  }

  async function useWorker<Result>(
    language: Language,
    task: (worker: TesseractWorker) => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) throw new OcrUnavailableError('The OCR pool is closed');
    const workerPool = workerPools.get(language) ?? createWorkerPool(language, concurrency);
    // Keeps the map in the order of last use.
    workerPools.delete(language);
    workerPools.set(language, workerPool);
    unloadIdleLanguages();

    const worker = await workerPool.acquire().promise.catch((error: Error) => {
      throw new OcrUnavailableError(`No "${language}" OCR worker is available: ${error.message}`);
    });
    try {
      return await task(worker);
    } finally {
      workerPool.release(worker);
    }
  }

  const recognizeLines: RecognizeLines = (image, { language, layout }) =>
    useWorker(language, (worker) => {
      // WebAssembly cannot be interrupted: only ending the thread releases the CPU core.
      const timer = setTimeout(() => {
        const message = `OCR exceeded recognitionTimeoutMs=${recognitionTimeoutMs}`;
        void worker.terminate(new OcrTimeoutError(message));
      }, recognitionTimeoutMs);
      return worker.recognizeLines(image, layout).finally(() => clearTimeout(timer));
    });

  const engine: OcrEngine = {
    recognizeLines,
    detectPage: (request) => lineDetector.runTask('detectPage', request),
    findOverlookedPrint: (request) => lineDetector.runTask('findOverlookedPrint', request),
  };

  return {
    async runJob(job) {
      if (admittedJobCount >= concurrency + maxQueueLength) {
        throw new OcrUnavailableError(`The OCR queue is full: maxQueueLength=${maxQueueLength}`);
      }
      admittedJobCount += 1;
      await slots.acquire();
      try {
        return await job(engine);
      } finally {
        admittedJobCount -= 1;
        slots.release();
      }
    },

    async warmUp() {
      await Promise.all([lineDetector.warmUp(), useWorker('en', asyncNoop)]);
    },

    async close() {
      isClosed = true;
      await Promise.all([...workerPools.values()].map((workerPool) => workerPool.destroy()));
      await lineDetector.close();
    },
  };
}
