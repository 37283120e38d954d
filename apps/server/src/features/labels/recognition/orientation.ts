import { maxBy } from 'es-toolkit';
import type { Page } from '../../../services/ocr/imaging/page';
import type { OcrEngine } from '../../../services/ocr/ocrPool';
import { getWords, type LineReading, readLines, STANDARD_FORMAT } from './lineReadings';
import { countConfidentWords, countKnownWords } from './words';

export interface SampledPage {
  page: Page;
  /** The first of `page.lines`, read as English. */
  sample: LineReading[];
}

const SAMPLE_LINE_COUNT = 4;
/** In text heights. */
const MAX_ILLEGIBLE_SAMPLE_LENGTH = 120;
const MIN_UPRIGHT_SCORE = 4;

/** Upright text has known words, or at least confident ones if its language is not supported. */
function scoreSample({ sample }: SampledPage): number {
  const words = getWords(sample);
  return countKnownWords(words) + countConfidentWords(words);
}

async function samplePage({ recognizeLines }: OcrEngine, page: Page): Promise<SampledPage> {
  const sample = await readLines(
    { recognizeLines, image: page.image, language: 'en', format: STANDARD_FORMAT },
    page.lines.slice(0, SAMPLE_LINE_COUNT),
    MAX_ILLEGIBLE_SAMPLE_LENGTH,
  );
  return { page, sample };
}

/** Reads the longest lines in each likely orientation, until they are legible. */
export async function findUprightPage(engine: OcrEngine, photo: Buffer): Promise<SampledPage> {
  const detection = await engine.detectPage({ photo });
  let best = await samplePage(engine, detection.page);
  for (const degrees of detection.alternativeRotations) {
    if (scoreSample(best) >= MIN_UPRIGHT_SCORE) break;
    const { page } = await engine.detectPage({ photo, degrees });
    best = maxBy([best, await samplePage(engine, page)], scoreSample);
  }
  return best;
}
