import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import type { Worker as Thread } from 'node:worker_threads';
import type { Language } from '@platesift/domain/labels';
import Tesseract from 'tesseract.js';
import { OcrUnavailableError } from './errors';
import type { OcrLine, OcrOptions } from './types';

declare module 'tesseract.js' {
  interface Worker {
    /** Returned by `createWorker`, but missing from its type declarations. */
    worker: Thread;
  }
}

export interface TesseractWorker {
  isRunning(): boolean;
  /** Accepts one image at a time. */
  recognizeLines(image: Buffer, layout: OcrOptions['layout']): Promise<OcrLine[]>;
  /** Ends the thread. A recognition in progress rejects with `reason`. */
  terminate(reason?: Error): Promise<void>;
}

const TESSERACT_LANGUAGE_CODES: Record<Language, string> = {
  en: 'eng',
  fr: 'fra',
  de: 'deu',
  es: 'spa',
  it: 'ita',
  nl: 'nld',
};

// Tesseract reads an uncertain line again as a negative, unless `tessedit_do_invert` is 0.
const LAYOUT_PARAMETERS: Record<OcrOptions['layout'], Partial<Tesseract.WorkerParams>> = {
  line: { tessedit_pageseg_mode: Tesseract.PSM.RAW_LINE, tessedit_do_invert: '0' },
  block: { tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK, tessedit_do_invert: '1' },
  sparse: { tessedit_pageseg_mode: Tesseract.PSM.SPARSE_TEXT, tessedit_do_invert: '1' },
};

/** Keeps Tesseract's diagnostics out of the structured log. */
const SILENT_CONFIG = 'debug_file /dev/null';

export function getLanguageDataDirectory(languageCode: string): string {
  const entryPath = createRequire(import.meta.url).resolve(`@tesseract.js-data/${languageCode}`);
  return join(dirname(entryPath), '4.0.0_best_int');
}

function extractLines(page: Tesseract.Page): OcrLine[] {
  return (page.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map((line) => ({
      words: line.words
        .filter((word) => word.text.trim() !== '')
        .map(({ text, confidence, bbox }) => ({
          text: text.trim(),
          confidence,
          box: { left: bbox.x0, top: bbox.y0, right: bbox.x1, bottom: bbox.y1 },
        })),
    }))
    .filter((line) => line.words.length > 0);
}

export async function startTesseractWorker(language: Language): Promise<TesseractWorker> {
  const languageCode = TESSERACT_LANGUAGE_CODES[language];
  const options: Partial<Tesseract.WorkerOptions> = {
    // Without `langPath` the data is downloaded; without `cacheMethod` it is copied to the cwd.
    langPath: getLanguageDataDirectory(languageCode),
    cacheMethod: 'none',
    // A failed job rejects its promise. Without a handler it also throws an uncaught exception.
    errorHandler: () => undefined,
  };
  const tesseract = await Tesseract.createWorker(
    languageCode,
    Tesseract.OEM.LSTM_ONLY,
    options,
    SILENT_CONFIG,
  );

  // tesseract.js does not observe its thread: a job would stay pending after the thread ended.
  let stopReason: Error | undefined;
  let rejectRecognition: ((reason: Error) => void) | undefined;
  function markStopped(reason: Error): void {
    stopReason ??= reason;
    rejectRecognition?.(stopReason);
  }
  tesseract.worker.on('error', (error) => {
    markStopped(new OcrUnavailableError(`The "${language}" OCR worker failed: ${error.message}`));
  });
  tesseract.worker.on('exit', (exitCode) => {
    markStopped(new OcrUnavailableError(`The "${language}" OCR worker exited: code ${exitCode}`));
  });

  let currentLayout: OcrOptions['layout'] | undefined;
  async function runRecognition(image: Buffer, layout: OcrOptions['layout']): Promise<OcrLine[]> {
    if (layout !== currentLayout) await tesseract.setParameters(LAYOUT_PARAMETERS[layout]);
    currentLayout = layout;
    const { data } = await tesseract.recognize(image, {}, { text: false, blocks: true });
    return extractLines(data);
  }

  async function terminateThread(
    reason: Error = new OcrUnavailableError(`The "${language}" OCR worker was terminated`),
  ): Promise<void> {
    markStopped(reason);
    await tesseract.worker.terminate();
  }

  return {
    isRunning: () => stopReason === undefined,
    recognizeLines: (image, layout) =>
      new Promise((resolve, reject) => {
        rejectRecognition = reject;
        // A failure inside WebAssembly can leave its heap corrupt, so the worker is not reused.
        runRecognition(image, layout).then(resolve, (message: unknown) =>
          terminateThread(
            new OcrUnavailableError(`The "${language}" OCR worker failed: ${message}`),
          ),
        );
      }),
    terminate: terminateThread,
  };
}
