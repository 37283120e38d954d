import { maxBy, uniq } from 'es-toolkit';
import type { RecognizeLines } from '../../../services/ocr/types';
import { findGlyphs } from '../imaging/glyphs';
import type { GrayImage } from '../imaging/grayImage';
import { createPage, type Page } from '../imaging/page';
import { estimateTextAngle } from '../imaging/textAngle';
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
/** Line detection follows a smaller tilt by itself. */
const MIN_CORRECTED_DEGREES = 7;
const MIN_UPRIGHT_SCORE = 4;

/** Returns the clockwise rotations to try, the most likely first. */
function listRotations(textAngle: number): number[] {
  const tilt = textAngle - Math.round(textAngle / 90) * 90;
  const correction = Math.abs(tilt) < MIN_CORRECTED_DEGREES ? 0 : -tilt;
  const quarterTurns = Math.abs(textAngle) > 45 ? [90, 270, 180] : [180, 90, 270];
  return uniq([correction, 0, ...quarterTurns.map((degrees) => degrees + correction)]);
}

/** Upright text has known words, or at least confident ones if its language is not supported. */
function scoreSample({ sample }: SampledPage): number {
  const words = getWords(sample);
  return countKnownWords(words) + countConfidentWords(words);
}

/** Reads the longest lines in each likely orientation, until they are legible. */
export async function findUprightPage(
  recognizeLines: RecognizeLines,
  photo: GrayImage,
): Promise<SampledPage> {
  const glyphs = await findGlyphs(photo);
  async function samplePage(degrees: number): Promise<SampledPage> {
    const page = await createPage(photo, glyphs, degrees);
    const sample = await readLines(
      { recognizeLines, image: page.image, language: 'en', format: STANDARD_FORMAT },
      page.lines.slice(0, SAMPLE_LINE_COUNT),
      MAX_ILLEGIBLE_SAMPLE_LENGTH,
    );
    return { page, sample };
  }

  const [likeliestRotation = 0, ...otherRotations] = listRotations(estimateTextAngle(glyphs));
  let best = await samplePage(likeliestRotation);
  for (const degrees of otherRotations) {
    if (scoreSample(best) >= MIN_UPRIGHT_SCORE) break;
    best = maxBy([best, await samplePage(degrees)], scoreSample);
  }
  return best;
}
