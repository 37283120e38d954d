import { uniq } from 'es-toolkit';
import { findGlyphs, type GlyphsByPolarity } from './glyphs';
import { decodePhoto, type GrayImage, rotateImage, transformImage } from './grayImage';
import type { Page } from './page';
import { estimateTextAngle, getTiltCorrection } from './textAngle';
import { findDistinctLines, measureMainLines } from './textLines';

interface DetectionRequest {
  photo: Buffer;
  /** The clockwise rotation. The default is the one most likely to make the text upright. */
  degrees?: number;
}

interface Detection {
  page: Page;
  /** The rotations to try if `page` is illegible, the most likely first. */
  alternativeRotations: number[];
}

/** In pixels. The thin strokes of larger print break into pieces when thresholded. */
const MAX_TEXT_HEIGHT = 36;
const REDUCED_TEXT_HEIGHT = 26;

function listRotations(textAngle: number): number[] {
  const correction = getTiltCorrection(textAngle);
  const quarterTurns = Math.abs(textAngle) > 45 ? [90, 270, 180] : [180, 90, 270];
  return uniq([correction, 0, ...quarterTurns.map((degrees) => degrees + correction)]);
}

async function createPage(
  photo: GrayImage,
  degrees: number,
  unrotatedGlyphs?: GlyphsByPolarity,
): Promise<Page> {
  let image = await rotateImage(photo, degrees);
  const glyphs = degrees === 0 && unrotatedGlyphs ? unrotatedGlyphs : await findGlyphs(image);
  let lines = findDistinctLines(image, glyphs);

  const textHeight = measureMainLines(lines, (line) => line.textHeight);
  const scale = textHeight > MAX_TEXT_HEIGHT ? REDUCED_TEXT_HEIGHT / textHeight : 1;
  if (scale < 1) {
    const width = Math.ceil(image.width * scale);
    image = await transformImage(image, (pipeline) => pipeline.resize({ width }));
    lines = findDistinctLines(image, await findGlyphs(image));
  }
  const frame = { width: photo.width * scale, height: photo.height * scale, degrees };
  return { image, lines, frame };
}

/** Finds the lines of print in a photo. Blocks the calling thread for up to a second. */
export async function detectPage({ photo, degrees }: DetectionRequest): Promise<Detection> {
  const image = await decodePhoto(photo);
  if (degrees !== undefined) {
    return { page: await createPage(image, degrees), alternativeRotations: [] };
  }
  const glyphs = await findGlyphs(image);
  const [rotation = 0, ...alternativeRotations] = listRotations(estimateTextAngle(glyphs));
  return { page: await createPage(image, rotation, glyphs), alternativeRotations };
}
