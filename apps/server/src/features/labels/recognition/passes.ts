import { detectLanguage, type Language } from '@platesift/domain/labels';
import { difference, maxBy, minBy, zip } from 'es-toolkit';
import type { OcrEngine } from '../../../services/ocr/ocrPool';
import { OcrTimeoutError } from '../../../services/ocr/errors';
import type { RecognizeLines } from '../../../services/ocr/types';
import { encodePgm } from '../../../services/ocr/imaging/grayImage';
import type { Page, PageView } from '../../../services/ocr/imaging/page';
import type { TextBand } from '../../../services/ocr/imaging/textBands';
import {
  getWords,
  type LineReading,
  readLines,
  STANDARD_FORMAT,
  WIDE_FORMAT,
} from './lineReadings';
import type { SampledPage } from './orientation';
import {
  countKnownWords,
  getMeanConfidence,
  isLegible,
  isReliable,
  isText,
  joinWords,
  removeNoiseMarks,
} from './words';

/** More lines than this are texture, on which Tesseract's line detection takes half a minute. */
const MAX_WHOLE_PAGE_LINE_COUNT = 250;
const MIN_UNREAD_GLYPH_COUNT = 10;
/** When two readings are compared, one known word counts as this much mean confidence. */
const KNOWN_WORD_SCORE = 5;
/** In text heights, for each view of the overlooked print. */
const MAX_ILLEGIBLE_VIEW_LENGTH = 25;

function selectLanguage(readings: LineReading[]): Language {
  return detectLanguage(joinWords(getWords(readings))) ?? 'en';
}

/** Reads every line in the language of the sample. */
export async function readAllLines(
  recognizeLines: RecognizeLines,
  { page, sample }: SampledPage,
): Promise<LineReading[]> {
  const language = selectLanguage(sample);
  const reusedReadings = language === 'en' ? sample.filter(({ isSkipped }) => !isSkipped) : [];
  const pass = { recognizeLines, image: page.image, language, format: STANDARD_FORMAT };
  return [...reusedReadings, ...(await readLines(pass, page.lines.slice(reusedReadings.length)))];
}

function needsRereading({ words, glyphs }: LineReading): boolean {
  if (countKnownWords(words) === 0 && glyphs.length < MIN_UNREAD_GLYPH_COUNT) return false;
  return !isReliable(words);
}

function scoreReading({ words }: LineReading): number {
  return getMeanConfidence(words) + countKnownWords(words) * KNOWN_WORD_SCORE;
}

/** Reads uncertain lines again. Both results have every line, with its better or worse reading. */
export async function rereadUncertainLines(
  recognizeLines: RecognizeLines,
  { image }: Page,
  readings: LineReading[],
): Promise<{ preferred: LineReading[]; rejected: LineReading[] }> {
  const uncertainReadings = readings.filter(needsRereading);
  const confidentReadings = difference(readings, uncertainReadings);
  const pass = { recognizeLines, image, language: selectLanguage(readings), format: WIDE_FORMAT };
  const pairs = zip(uncertainReadings, await readLines(pass, uncertainReadings));
  return {
    preferred: [...confidentReadings, ...pairs.map((pair) => maxBy(pair, scoreReading))],
    rejected: [...confidentReadings, ...pairs.map((pair) => minBy(pair, scoreReading))],
  };
}

/** Upside-down or underlined print is read as confident nonsense, but without known words. */
function getReadWordBands({ words, baseline, textHeight, polarity }: LineReading): TextBand[] {
  const isRead = isReliable(words) || (isLegible(words) && countKnownWords(words) > 0);
  return words
    .filter((word) => isRead && isLegible([word]))
    .map(({ left, right }) => ({ left, right, baseline, textHeight, polarity }));
}

/** Reads the print that is not among `readings`. Each view of the photo gives one group of lines. */
export async function readOverlookedPrint(
  { findOverlookedPrint, recognizeLines }: OcrEngine,
  photo: Buffer,
  page: Page,
  readings: LineReading[],
): Promise<{ alignedGroups: LineReading[][]; rotatedGroups: LineReading[][] }> {
  const readWords = readings.flatMap(getReadWordBands);
  const pass = { recognizeLines, language: selectLanguage(readings), format: STANDARD_FORMAT };
  const readView = ({ image, lines }: PageView): Promise<LineReading[]> =>
    readLines({ ...pass, image }, lines, MAX_ILLEGIBLE_VIEW_LENGTH);
  const { alignedViews, rotatedViews } = await findOverlookedPrint({ photo, page, readWords });
  return {
    alignedGroups: await Promise.all(alignedViews.map(readView)),
    rotatedGroups: await Promise.all(rotatedViews.map(readView)),
  };
}

/** Reads the page with Tesseract's own line detection, which finds some lines that ours does not. */
export async function readWholePage(
  recognizeLines: RecognizeLines,
  { image }: Page,
  readings: LineReading[],
): Promise<string> {
  if (readings.length > MAX_WHOLE_PAGE_LINE_COUNT || readings.some(({ isSkipped }) => isSkipped))
    return '';

  const language = selectLanguage(readings);
  try {
    const lines = await recognizeLines(encodePgm(image), { language, layout: 'block' });
    return lines
      .map(({ words }) => removeNoiseMarks(words))
      .filter(isText)
      .map(joinWords)
      .join('\n');
  } catch (error) {
    // Texture can stall this pass on every attempt, and the earlier passes already have a result.
    if (error instanceof OcrTimeoutError) return '';
    throw error;
  }
}
