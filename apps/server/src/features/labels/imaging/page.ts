import { findGlyphs, type GlyphsByPolarity } from './glyphs';
import { type GrayImage, transformImage } from './grayImage';
import { findTextLines, measureMainLines, type TextLine } from './textLines';

/** A photo in one orientation, with its lines of print. */
export interface Page {
  image: GrayImage;
  /** Those with the most glyphs first. */
  lines: TextLine[];
  /** False beyond the photo's edges, and in the corners that a rotation added. */
  containsPoint(x: number, y: number): boolean;
}

/** In pixels. The thin strokes of larger print break into pieces when thresholded. */
const MAX_TEXT_HEIGHT = 36;
const REDUCED_TEXT_HEIGHT = 26;

function createBoundsCheck(
  photo: GrayImage,
  image: GrayImage,
  degrees: number,
  scale: number,
): Page['containsPoint'] {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return (x, y) => {
    const offsetX = (x - image.width / 2) / scale;
    const offsetY = (y - image.height / 2) / scale;
    return (
      Math.abs(offsetX * cosine + offsetY * sine) <= photo.width / 2 &&
      Math.abs(offsetY * cosine - offsetX * sine) <= photo.height / 2
    );
  };
}

/** Rotates `photo` clockwise by `degrees` and finds its lines. `glyphs` are those of `photo`. */
export async function createPage(
  photo: GrayImage,
  glyphs: GlyphsByPolarity,
  degrees: number,
): Promise<Page> {
  let image = photo;
  if (degrees !== 0) {
    image = await transformImage(photo, (pipeline) =>
      pipeline.rotate(degrees, { background: 'gray' }),
    );
  }
  let lines = findTextLines(image, image === photo ? glyphs : await findGlyphs(image));

  const textHeight = measureMainLines(lines, (line) => line.textHeight);
  const scale = textHeight > MAX_TEXT_HEIGHT ? REDUCED_TEXT_HEIGHT / textHeight : 1;
  if (scale < 1) {
    const width = Math.ceil(image.width * scale);
    image = await transformImage(image, (pipeline) => pipeline.resize({ width }));
    lines = findTextLines(image, await findGlyphs(image));
  }
  return { image, lines, containsPoint: createBoundsCheck(photo, image, degrees, scale) };
}
