import { rotateVector } from './geometry';
import type { GrayImage } from './grayImage';
import type { TextLine } from './textLines';

/** A photo in one orientation, with its lines of print. */
export interface PageView {
  image: GrayImage;
  /** Those with the most glyphs first. */
  lines: TextLine[];
}

export interface Page extends PageView {
  /** The photo's size in pixels of `image`, and its clockwise rotation about their common center. */
  frame: { width: number; height: number; degrees: number };
}

/** False beyond the photo's edges, and in the corners that a rotation added. */
export function containsPoint({ image, frame }: Page, x: number, y: number): boolean {
  const offset = rotateVector(x - image.width / 2, y - image.height / 2, -frame.degrees);
  return Math.abs(offset.x) <= frame.width / 2 && Math.abs(offset.y) <= frame.height / 2;
}
