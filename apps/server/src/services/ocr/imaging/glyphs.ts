import type { Box } from '../types';
import { transformImage, type GrayImage } from './grayImage';

/** `dark` is dark print on a light background. */
export type Polarity = 'dark' | 'light';

export type GlyphsByPolarity = Record<Polarity, Box[]>;

const NEIGHBORHOOD_SIGMA = 7;
/** In gray levels: above the noise of a JPEG. */
const MIN_INK_CONTRAST = 6;
/** Relative to the neighborhood's mean absolute deviation. */
const INK_DEVIATION_RATIO = 0.7;
const MIN_GLYPH_SIDE = 6;
const MAX_GLYPH_SIDE = 400;
const MIN_UNDERLINE_LENGTH = 36;

/** Erases the 4-connected component at `startIndex` from `mask` and returns its bounding box. */
function extractComponent(mask: Uint8Array, width: number, startIndex: number): Box {
  const box = { left: width, top: Math.floor(startIndex / width), right: 0, bottom: 0 };
  const stack = [startIndex];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    if (mask[index] !== 1) continue;
    mask[index] = 0;
    const x = index % width;
    box.left = Math.min(box.left, x);
    box.right = Math.max(box.right, x + 1);
    box.bottom = Math.max(box.bottom, (index - x) / width + 1);
    if (index >= width) stack.push(index - width);
    if (index + width < mask.length) stack.push(index + width);
    if (x > 0) stack.push(index - 1);
    if (x < width - 1) stack.push(index + 1);
  }
  return box;
}

/** An underline joins the letters that it touches into one component. */
function eraseUnderlines(mask: Uint8Array): void {
  let end = 0;
  for (let start = mask.indexOf(1); start !== -1; start = mask.indexOf(1, end)) {
    end = start;
    while (mask[end] === 1) end += 1;
    if (end - start >= MIN_UNDERLINE_LENGTH) mask.fill(0, start, end);
  }
}

function extractGlyphs(mask: Uint8Array, width: number): Box[] {
  const glyphs: Box[] = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    const box = extractComponent(mask, width, index);
    const longSide = Math.max(box.right - box.left, box.bottom - box.top);
    if (longSide >= MIN_GLYPH_SIDE && longSide <= MAX_GLYPH_SIDE) glyphs.push(box);
  }
  return glyphs;
}

/** Finds the glyph-sized marks that are darker or lighter than their neighborhood. */
export async function findGlyphs(
  image: GrayImage,
  { erasesUnderlines = false } = {},
): Promise<GlyphsByPolarity> {
  const blurImage = (source: GrayImage): Promise<GrayImage> =>
    transformImage(source, (pipeline) => pipeline.blur(NEIGHBORHOOD_SIGMA));
  const { pixels, width } = image;

  const { pixels: means } = await blurImage(image);
  const deviations = new Uint8Array(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    deviations[index] = Math.abs((pixels[index] ?? 0) - (means[index] ?? 0));
  }
  const { pixels: meanDeviations } = await blurImage({ ...image, pixels: deviations });

  // A Buffer's `indexOf` is several times faster than a Uint8Array's.
  const darkMask = Buffer.alloc(pixels.length);
  const lightMask = Buffer.alloc(pixels.length);
  for (let index = 0; index < pixels.length; index += 1) {
    const difference = (pixels[index] ?? 0) - (means[index] ?? 0);
    const threshold = Math.max(
      MIN_INK_CONTRAST,
      (meanDeviations[index] ?? 0) * INK_DEVIATION_RATIO,
    );
    if (difference < -threshold) darkMask[index] = 1;
    if (difference > threshold) lightMask[index] = 1;
  }
  if (erasesUnderlines) [darkMask, lightMask].forEach(eraseUnderlines);
  return {
    dark: extractGlyphs(darkMask, width),
    light: extractGlyphs(lightMask, width),
  };
}
