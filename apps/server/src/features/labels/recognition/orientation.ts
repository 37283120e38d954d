import { maxBy, uniq } from 'es-toolkit';
import type { RecognizeLines } from '../../../services/ocr/types';
import { findGlyphs } from '../imaging/glyphs';
import type { GrayImage } from '../imaging/grayImage';
import { createPage, type Page } from '../imaging/page';
import { estimateTextAngle } from '../imaging/textAngle';
import { getWords, type LineReading, readLines, STANDARD_FORMAT } from './lineReadings';
import { countKnownWords, getMeanConfidence } from './words';

export interface SampledPage {
  page: Page;
  /** The first of `page.lines`, read as English. */
  sample: LineReading[];
}

const SAMPLE_LINE_COUNT = 4;
/** Line detection follows a smaller tilt by itself. */
const MIN_CORRECTED_DEGREES = 7;
const MIN_UPRIGHT_SCORE = 3.5;
const CONFIDENCE_PER_POINT = 25;

/** Returns the clockwise rotations to try, the most likely first. */
function listRotations(textAngle: number): number[] {
  const rightAngle = Math.round(textAngle / 90) * 90;
  const angle = Math.abs(textAngle - rightAngle) < MIN_CORRECTED_DEGREES ? rightAngle : textAngle;
  return uniq([360 - angle, 0, 180 - angle, 90, 270].map((degrees) => degrees % 360));
}

/** Upright text has known words, or high confidence if its language is not supported. */
function scoreSample({ sample }: SampledPage): number {
  const words = getWords(sample);
  return countKnownWords(words) + getMeanConfidence(words) / CONFIDENCE_PER_POINT;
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
