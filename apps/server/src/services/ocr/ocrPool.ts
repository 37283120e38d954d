import type { Language } from '@platesift/domain/labels';
import { Semaphore } from 'es-toolkit';
import { Pool } from 'tarn';
import { OcrTimeoutError, OcrUnavailableError } from './errors';
import { startTesseractWorker, type TesseractWorker } from './tesseractWorker';
import type { RecognizeLines } from './types';

export interface OcrLimits {
  /** The number of jobs that run at once, and of the English workers that they share. */
  concurrency: number;
  /** The number of jobs that may wait for a slot. */
  maxQueueLength: number;
  recognitionTimeoutMs: number;
}

export interface OcrPool {
  /** Runs `job` in one slot, so an admitted job is never refused between two of its images. */
  runJob<Result>(job: (recognizeLines: RecognizeLines) => Promise<Result>): Promise<Result>;
  /** Starts the English worker, which reads every photo first. */
  warmUp(): Promise<void>;
  close(): Promise<void>;
}

const DEFAULT_LIMITS: OcrLimits = {
  concurrency: 2,
  maxQueueLength: 8,
  recognitionTimeoutMs: 30_000,
};
const WORKER_IDLE_TIMEOUT_MS = 10 * 60_000;

/** A worker holds about 90 MB, so only English has more than one. */
function createWorkerPool(language: Language, concurrency: number): Pool<TesseractWorker> {
  return new Pool<TesseractWorker>({
    create: () => startTesseractWorker(language),
    validate: (worker) => worker.isRunning(),
    destroy: (worker) => worker.terminate(),
    min: language === 'en' ? 1 : 0,
    max: language === 'en' ? concurrency : 1,
    idleTimeoutMillis: WORKER_IDLE_TIMEOUT_MS,
    propagateCreateError: true,
  });
}

export function createOcrPool(limits: Partial<OcrLimits> = {}): OcrPool {
  const { concurrency, maxQueueLength, recognitionTimeoutMs } = { ...DEFAULT_LIMITS, ...limits };
  const slots = new Semaphore(concurrency);
  const workerPools = new Map<Language, Pool<TesseractWorker>>();
  let admittedJobCount = 0;
  let isClosed = false;

  async function useWorker<Result>(
    language: Language,
    task: (worker: TesseractWorker) => Promise<Result>,
  ): Promise<Result> {
    if (isClosed) throw new OcrUnavailableError('The OCR pool is closed');
    const workerPool = workerPools.get(language) ?? createWorkerPool(language, concurrency);
    workerPools.set(language, workerPool);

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

  return {
    async runJob(job) {
      if (admittedJobCount >= concurrency + maxQueueLength) {
        throw new OcrUnavailableError(`The OCR queue is full: maxQueueLength=${maxQueueLength}`);
      }
      admittedJobCount += 1;
      await slots.acquire();
      try {
        return await job(recognizeLines);
      } finally {
        admittedJobCount -= 1;
        slots.release();
      }
    },

    warmUp: () => useWorker('en', async () => undefined),

    async close() {
      isClosed = true;
      await Promise.all([...workerPools.values()].map((workerPool) => workerPool.destroy()));
    },
  };
}
