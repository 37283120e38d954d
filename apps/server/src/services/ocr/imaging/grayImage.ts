import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { MAX_PHOTO_SIDE_PIXELS } from '@platesift/domain/contracts/media';

/** One byte per pixel, row by row. 0 is black. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

const MAX_ENLARGEMENT = 3;

async function renderGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** Enlarges a small photo, so that thresholding keeps its glyphs apart. */
async function openPhoto(photo: Buffer): Promise<Sharp> {
  const pipeline = sharp(photo, { autoOrient: true });
  const { width, height } = await pipeline.metadata();
  const side = Math.min(MAX_PHOTO_SIDE_PIXELS, Math.max(width, height) * MAX_ENLARGEMENT);
  return pipeline.resize(side, side, { fit: 'inside' });
}

export async function decodePhoto(photo: Buffer): Promise<GrayImage> {
  return renderGrayImage(await openPhoto(photo));
}

/** Returns red minus blue, in which white, gray and black are all mid-gray. */
export async function decodeColorDifference(photo: Buffer): Promise<GrayImage> {
  const pipeline = (await openPhoto(photo)).toColorspace('srgb');
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index += 1) {
    const offset = index * channels;
    pixels[index] = (255 + (data[offset] ?? 0) - (data[offset + 2] ?? 0)) / 2;
  }
  return { pixels, width, height };
}

export function transformImage(
  { pixels, width, height }: GrayImage,
  addOperations: (pipeline: Sharp) => Sharp,
): Promise<GrayImage> {
  return renderGrayImage(addOperations(sharp(pixels, { raw: { width, height, channels: 1 } })));
}

/** Rotates clockwise. The result grows to hold the whole image. */
export async function rotateImage(image: GrayImage, degrees: number): Promise<GrayImage> {
  if (degrees === 0) return image;
  return transformImage(image, (pipeline) => pipeline.rotate(degrees, { background: 'gray' }));
}

/** Interpolates bilinearly. A point outside the image has the value of the nearest edge. */
export function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const clampedX = clamp(x, 0, width - 1);
  const clampedY = clamp(y, 0, height - 1);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const weightX = clampedX - column;
  const index = row * width + column;
  const upper = (pixels[index] ?? 0) * (1 - weightX) + (pixels[index + 1] ?? 0) * weightX;
  const lower =
    (pixels[index + width] ?? 0) * (1 - weightX) + (pixels[index + width + 1] ?? 0) * weightX;
  return upper + (lower - upper) * (clampedY - row);
}

/** Encodes a binary PGM file, which Tesseract reads without decompression. */
export function encodePgm({ pixels, width, height }: GrayImage): Buffer {
  return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}
