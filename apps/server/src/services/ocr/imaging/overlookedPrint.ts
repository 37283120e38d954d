import { mapValues } from 'es-toolkit';
import type { Box } from '../types';
import {
  getCenterX,
  getCenterY,
  getHeight,
  getWidth,
  intersectIntervals,
  rotateVector,
} from './geometry';
import { chainGlyphs } from './glyphChains';
import { findGlyphs, type GlyphsByPolarity } from './glyphs';
import { decodeColorDifference, type GrayImage, rotateImage, transformImage } from './grayImage';
import type { Page, PageView } from './page';
import { getValueAt } from './polyline';
import { estimateTextAngle, getTiltCorrection } from './textAngle';
import { areCollinear, type TextBand } from './textBands';
import { findTextLines, type TextLine } from './textLines';

interface OverlookedPrint {
  /** These have the coordinates of the page. */
  alignedViews: PageView[];
  rotatedViews: PageView[];
}

interface OverlookedPrintRequest {
  photo: Buffer;
  page: Page;
  /** The words of `page` that were read with confidence, which are not searched again. */
  readWords: TextBand[];
}

/** In gray levels. */
const MIN_CONTRAST = 8;
const MIN_WORD_GLYPH_COUNT = 3;
const MIN_SENTENCE_GLYPH_COUNT = 9;
const MIN_DUPLICATE_OVERLAP_SHARE = 0.8;

function isInsideWord(glyph: Box, { left, right, baseline, textHeight }: TextBand): boolean {
  const x = getCenterX(glyph);
  if (x < left - textHeight / 2 || x > right + textHeight / 2) return false;
  const centerY = getValueAt(baseline, x) - textHeight / 2;
  return Math.abs(getCenterY(glyph) - centerY) < textHeight * 0.7;
}

async function findUnreadGlyphs(image: GrayImage, words: TextBand[]): Promise<GlyphsByPolarity> {
  return mapValues(await findGlyphs(image, { erasesUnderlines: true }), (glyphs) =>
    glyphs.filter((glyph) => !words.some((word) => isInsideWord(glyph, word))),
  );
}

function isDuplicateLine(line: TextLine, other: TextLine): boolean {
  return (
    line.polarity === other.polarity &&
    getWidth(intersectIntervals(line, other)) >= getWidth(line) * MIN_DUPLICATE_OVERLAP_SHARE &&
    areCollinear(line, other)
  );
}

function findLines(image: GrayImage, glyphs: GlyphsByPolarity, minGlyphCount: number): TextLine[] {
  return findTextLines(image, glyphs, MIN_CONTRAST).filter(
    (line) => line.glyphs.length >= minGlyphCount,
  );
}

/** Finds print whose brightness equals its background's, such as yellow on cream. */
async function createColorView({
  photo,
  page,
  readWords,
}: OverlookedPrintRequest): Promise<PageView> {
  const { width, height } = page.image;
  const image = await transformImage(
    await rotateImage(await decodeColorDifference(photo), page.frame.degrees),
    (pipeline) => pipeline.resize(width, height, { fit: 'fill' }),
  );
  const glyphs = await findUnreadGlyphs(image, readWords);
  return { image, lines: findLines(image, glyphs, MIN_WORD_GLYPH_COUNT) };
}

/** Moves the boxes of `glyphs` with the image, which is far faster than finding them again. */
async function createRotatedView(
  source: GrayImage,
  glyphs: GlyphsByPolarity,
  degrees: number,
): Promise<PageView> {
  const image = await rotateImage(source, degrees);
  const isSideways = Math.round(degrees / 90) % 2 !== 0;

  function rotateGlyph(glyph: Box): Box {
    const { x, y } = rotateVector(
      getCenterX(glyph) - source.width / 2,
      getCenterY(glyph) - source.height / 2,
      degrees,
    );
    const width = isSideways ? getHeight(glyph) : getWidth(glyph);
    const height = isSideways ? getWidth(glyph) : getHeight(glyph);
    const left = x + (image.width - width) / 2;
    const top = y + (image.height - height) / 2;
    return { left, top, right: left + width, bottom: top + height };
  }

  // Measuring the many short chains of a texture would take most of the time.
  const wordGlyphs = mapValues(glyphs, (boxes) =>
    chainGlyphs(boxes.map(rotateGlyph))
      .filter((chain) => chain.length >= MIN_WORD_GLYPH_COUNT)
      .flat(),
  );
  return { image, lines: findLines(image, wordGlyphs, MIN_SENTENCE_GLYPH_COUNT) };
}

function listRotations(textAngle: number): number[] {
  const diagonals = getTiltCorrection(textAngle) === 0 ? [] : [-textAngle, 180 - textAngle];
  return [90, 180, 270, ...diagonals];
}

/** Finds the print that `page.lines` lacks: underlined, faint, colored or at another angle. */
export async function findOverlookedPrint(
  request: OverlookedPrintRequest,
): Promise<OverlookedPrint> {
  const { image, lines: knownLines } = request.page;
  const [glyphs, colorView] = await Promise.all([
    findUnreadGlyphs(image, request.readWords),
    createColorView(request),
  ]);
  const lines = findLines(image, glyphs, MIN_WORD_GLYPH_COUNT).filter(
    (line) => !knownLines.some((knownLine) => isDuplicateLine(line, knownLine)),
  );
  const rotatedViews = await Promise.all(
    listRotations(estimateTextAngle(glyphs)).map((degrees) =>
      createRotatedView(image, glyphs, degrees),
    ),
  );
  const hasLines = (view: PageView): boolean => view.lines.length > 0;
  return {
    alignedViews: [{ image, lines }, colorView].filter(hasLines),
    rotatedViews: rotatedViews.filter(hasLines),
  };
}
