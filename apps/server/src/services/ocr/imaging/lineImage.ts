import { clamp, medianBy, range } from 'es-toolkit';
import { getBaselineSlope } from './baseline';
import { getWidth, intersectIntervals } from './geometry';
import { type GrayImage, samplePixel } from './grayImage';
import { divideInterval, getValueAt, type Polyline } from './polyline';
import { measureLevels } from './textBands';
import type { TextLine } from './textLines';

interface Strip extends GrayImage {
  /** Maps a column of this image to the photo. */
  getPhotoX(column: number): number;
}

interface LineImage extends Strip {
  /** The photo's x coordinates of the sides of printed strokes, in ascending order. */
  strokeEdges: number[];
}

export interface LineFormat {
  /** In pixels of the line image. */
  textHeight: number;
  /** Condensed type is widened until its median glyph has this width, in text heights. */
  glyphWidth: number;
  minStretch: number;
}

// In text heights.
const ASCENT = 1.22;
const DESCENT = 0.38;
/** Includes punctuation, and a first or last letter that was not chained. */
const SEARCH_PADDING = 1;
/** Tesseract reads a wider blank margin as a mark. */
const MARGIN = 0.5;
const LIGHTING_WINDOW = 4;

const MAX_STRETCH = 1.8;
/** Limits the gain in a blank part of a line, where it would amplify noise. */
const MIN_CONTRAST_RATIO = 0.5;
const WHITE = 255;
const MAX_RULE_LEVEL = 150;
const MIN_STROKE_EDGE_STEP = 90;

/** Measures the background and the contrast along `line`, which change with shade and gloss. */
function measureLighting(
  photo: GrayImage,
  line: TextLine,
): { background: Polyline; contrast: Polyline } {
  const { left, right } = line;
  const radius = (line.textHeight * LIGHTING_WINDOW) / 2;
  const levels = divideInterval(line, Math.ceil(getWidth(line) / (2 * radius))).map((x) =>
    measureLevels(photo, {
      ...line,
      ...intersectIntervals(line, { left: x - radius, right: x + radius }),
    }),
  );
  const minContrast = line.contrast * MIN_CONTRAST_RATIO;
  return {
    background: { left, right, values: levels.map(({ background }) => background) },
    contrast: {
      left,
      right,
      values: levels.map(({ contrast }) => Math.max(contrast, minContrast)),
    },
  };
}

function resampleLine(photo: GrayImage, line: TextLine, format: LineFormat): Strip {
  const { left, right, baseline, textHeight } = line;
  const stretch = (format.glyphWidth * textHeight) / medianBy(line.glyphs, getWidth);
  const stepY = textHeight / format.textHeight;
  const stepX = stepY / clamp(stretch, format.minStretch, MAX_STRETCH);
  const getPhotoX = (column: number): number => left - SEARCH_PADDING * textHeight + column * stepX;
  const width = Math.ceil((right + SEARCH_PADDING * textHeight - getPhotoX(0)) / stepX);
  const height = Math.ceil((ASCENT + DESCENT) * format.textHeight);
  const slope = getBaselineSlope(baseline);
  const lighting = measureLighting(photo, line);

  const pixels = new Uint8ClampedArray(width * height);
  for (let column = 0; column < width; column += 1) {
    const x = getPhotoX(column);
    const y = getValueAt(baseline, x);
    const background = getValueAt(lighting.background, clamp(x, left, right));
    const contrast = getValueAt(lighting.contrast, clamp(x, left, right));
    const gain = (line.polarity === 'dark' ? WHITE : -WHITE) / contrast;
    for (let row = 0; row < height; row += 1) {
      const offset = row * stepY - ASCENT * textHeight;
      const level = samplePixel(photo, x - offset * slope, y + offset);
      pixels[row * width + column] = WHITE + (level - background) * gain;
    }
  }
  return { pixels: new Uint8Array(pixels.buffer), width, height, getPhotoX };
}

/** Whitens borders and the packet's dark background, which unlike letters span the whole strip. */
function eraseVerticalRules({ pixels, width, height }: GrayImage): void {
  const rowOffsets = range(0, pixels.length, width);
  const hasInkNear = (index: number): boolean =>
    Math.min(pixels[index - 2] ?? WHITE, pixels[index] ?? WHITE, pixels[index + 2] ?? WHITE) <
    MAX_RULE_LEVEL;
  // In the middle of tightly spaced print, a letter can touch the lines above and below.
  const endColumns = range(width).filter((column) => Math.min(column, width - column) < height);
  const ruleColumns = endColumns.filter((column) =>
    rowOffsets.every((rowOffset) => hasInkNear(rowOffset + column)),
  );
  for (const column of ruleColumns) {
    const [left, right] = [Math.max(0, column - 2), Math.min(width, column + 3)];
    for (const rowOffset of rowOffsets) pixels.fill(WHITE, rowOffset + left, rowOffset + right);
  }
}

/** Returns the columns at the sides of strokes. Blank and solid areas have none. */
function findEdgeColumns({ pixels, width, height }: GrayImage): number[] {
  // The top and bottom rows can hold the descenders and ascenders of neighboring lines.
  const rowOffsets = range(Math.round(height * 0.25), Math.round(height * 0.8)).map(
    (row) => row * width,
  );
  const isEdge = (index: number): boolean =>
    Math.abs((pixels[index + 1] ?? 0) - (pixels[index - 2] ?? 0)) > MIN_STROKE_EDGE_STEP;
  return range(2, width - 1).filter((column) =>
    rowOffsets.some((rowOffset) => isEdge(rowOffset + column)),
  );
}

/** Renders `line` as straight, evenly lit, black-on-white text. */
export function renderLineImage(photo: GrayImage, line: TextLine, format: LineFormat): LineImage {
  const strip = resampleLine(photo, line, format);
  eraseVerticalRules(strip);
  const edgeColumns = findEdgeColumns(strip);
  const margin = Math.round(MARGIN * format.textHeight);
  const left = Math.max(0, (edgeColumns[0] ?? 0) - margin);
  const width = Math.min(strip.width, (edgeColumns.at(-1) ?? strip.width) + margin) - left;

  const rows = range(left, strip.pixels.length, strip.width).map((start) =>
    strip.pixels.subarray(start, start + width),
  );
  return {
    pixels: Buffer.concat(rows),
    width,
    height: strip.height,
    getPhotoX: (column) => strip.getPhotoX(left + column),
    strokeEdges: edgeColumns.map(strip.getPhotoX),
  };
}
