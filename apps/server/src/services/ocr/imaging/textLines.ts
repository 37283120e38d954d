import { difference, median, medianBy, orderBy, percentile, sumBy } from 'es-toolkit';
import type { Box } from '../types';
import { fitBaseline } from './baseline';
import { getCenterX, getWidth, intersectIntervals } from './geometry';
import { chainGlyphs } from './glyphChains';
import type { GlyphsByPolarity, Polarity } from './glyphs';
import type { GrayImage } from './grayImage';
import { getValueAt, type Polyline } from './polyline';
import { areCollinear, getBaselineDistance, measureLevels, type TextBand } from './textBands';

export interface TextLine extends TextBand {
  glyphs: Box[];
  contrast: number;
}

const POLARITIES: Polarity[] = ['dark', 'light'];
/** Bounds the work on a photo of a textured surface. A dense label has about 200 chains. */
const MAX_CHAIN_COUNT = 500;
const MIN_TEXT_HEIGHT_PIXELS = 7;
const MIN_GLYPH_COVERAGE = 0.4;
const MIN_CONTRAST = 18;
// A chain of the spaces between letters has a low background bias. So does dense, blurred print.
const MIN_BIAS = 0.8;
const MIN_LONG_LINE_BIAS = 0.5;
const MIN_LONG_LINE_GLYPH_COUNT = 8;
const MIN_INSIDE_OVERLAP_SHARE = 0.6;
const MAX_INSIDE_HEIGHT_RATIO = 4;
// In text heights.
const DESCENDER_DEPTH = 0.3;
const ACCENT_HEIGHT = 1.1;
/** A wider space may separate two columns. */
const MAX_MERGED_GAP = 1.2;

const MAIN_LINE_COUNT = 7;
const MIN_FAINT_LINE_GLYPH_COUNT = 12;
const FAINT_CONTRAST_RATIO = 0.35;

function estimateTextHeight(glyphs: Box[], baseline: Polyline): number {
  const ascents = glyphs.map((glyph) => getValueAt(baseline, getCenterX(glyph)) - glyph.top);
  const commonHeight = percentile(ascents, 88);
  // In lowercase text with few ascenders, `commonHeight` is only the height of an "x".
  const ascenders = ascents.filter(
    (ascent) => ascent > commonHeight * 1.2 && ascent < commonHeight * 1.5,
  );
  return ascenders.length > 0 ? median(ascenders) : commonHeight;
}

/** Returns null when the chain has the shape or gray levels of texture rather than print. */
function measureLine(
  image: GrayImage,
  glyphs: Box[],
  polarity: Polarity,
  minContrast: number,
): TextLine | null {
  const baseline = fitBaseline(glyphs);
  const width = getWidth(baseline);
  const textHeight = estimateTextHeight(glyphs, baseline);
  if (textHeight < MIN_TEXT_HEIGHT_PIXELS || width < textHeight) return null;
  if (sumBy(glyphs, getWidth) < width * MIN_GLYPH_COVERAGE) return null;

  const band = { left: baseline.left, right: baseline.right, baseline, textHeight, polarity };
  const { contrast, backgroundBias } = measureLevels(image, band);
  const minBias = glyphs.length >= MIN_LONG_LINE_GLYPH_COUNT ? MIN_LONG_LINE_BIAS : MIN_BIAS;
  return backgroundBias > minBias && contrast >= minContrast ? { ...band, glyphs, contrast } : null;
}

function continuesLine(fragment: TextLine, line: TextLine): boolean {
  const gap = -getWidth(intersectIntervals(fragment, line));
  return (
    fragment.polarity === line.polarity &&
    gap <= line.textHeight * MAX_MERGED_GAP &&
    areCollinear(fragment, line)
  );
}

/** True for a chain of the accents, descenders or enclosed spaces of the letters of `line`. */
function isInsideLine(fragment: TextLine, line: TextLine): boolean {
  const overlapShare = getWidth(intersectIntervals(fragment, line)) / getWidth(fragment);
  if (overlapShare < MIN_INSIDE_OVERLAP_SHARE || fragment.glyphs.length > line.glyphs.length)
    return false;
  const centerHeight =
    (getBaselineDistance(fragment, line) + fragment.textHeight / 2) / line.textHeight;
  return (
    line.textHeight < fragment.textHeight * MAX_INSIDE_HEIGHT_RATIO &&
    centerHeight > -DESCENDER_DEPTH &&
    centerHeight < ACCENT_HEIGHT
  );
}

function mergeFragments(image: GrayImage, fragments: TextLine[], minContrast: number): TextLine[] {
  let lines: TextLine[] = [];
  for (const fragment of fragments) {
    const continuedLines = lines.filter((line) => continuesLine(fragment, line));
    const glyphs = [fragment, ...continuedLines].flatMap((line) => line.glyphs);
    const merged =
      continuedLines.length > 0 ? measureLine(image, glyphs, fragment.polarity, minContrast) : null;
    if (merged) lines = [...difference(lines, continuedLines), merged];
    else if (!lines.some((line) => isInsideLine(fragment, line))) lines.push(fragment);
  }
  return lines;
}

/** Returns the median of `getValue` over the longest of `lines`, which are the label's body text. */
export function measureMainLines(lines: TextLine[], getValue: (line: TextLine) => number): number {
  return medianBy(lines.slice(0, MAIN_LINE_COUNT), getValue);
}

/** Returns the roughly horizontal lines of print, those with the most glyphs first. */
export function findTextLines(
  image: GrayImage,
  glyphs: GlyphsByPolarity,
  minContrast: number,
): TextLine[] {
  const fragments = POLARITIES.flatMap((polarity) =>
    orderBy(chainGlyphs(glyphs[polarity]), ['length'], ['desc'])
      .slice(0, MAX_CHAIN_COUNT)
      .filter((chain) => chain.length > 1)
      .flatMap((chain) => measureLine(image, chain, polarity, minContrast) ?? []),
  );
  const getProminence = (line: TextLine): number =>
    sumBy(line.glyphs, getWidth) *
    Math.min(line.glyphs.length, MIN_LONG_LINE_GLYPH_COUNT) *
    line.contrast;
  const merged = mergeFragments(image, orderBy(fragments, [getProminence], ['desc']), minContrast);
  return orderBy(merged, [(line) => line.glyphs.length], ['desc']);
}

/** Omits short lines that are much fainter than the body text, because most are texture. */
export function findDistinctLines(image: GrayImage, glyphs: GlyphsByPolarity): TextLine[] {
  const lines = findTextLines(image, glyphs, MIN_CONTRAST);
  const faintContrast = measureMainLines(lines, (line) => line.contrast) * FAINT_CONTRAST_RATIO;
  return lines.filter(
    (line) => line.contrast > faintContrast || line.glyphs.length >= MIN_FAINT_LINE_GLYPH_COUNT,
  );
}
