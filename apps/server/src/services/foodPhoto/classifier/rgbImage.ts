import sharp, { type Raw, type Region, type Sharp } from 'sharp';

export const CHANNEL_COUNT = 3;

/** Decoded pixels, row by row, with `CHANNEL_COUNT` bytes each. */
export interface RgbImage {
  data: Buffer;
  info: Raw;
}

export function toRgbImage(pipeline: Sharp): Promise<RgbImage> {
  return pipeline.toColorspace('srgb').removeAlpha().raw().toBuffer({ resolveWithObject: true });
}

export function scaleImage({ data, info }: RgbImage, factor: number): Promise<RgbImage> {
  return toRgbImage(sharp(data, { raw: info }).resize(info.width * factor, info.height * factor));
}

/** Returns `region` of the image, resized to a square of `outputSize` pixels. */
export function cropImage(
  { data, info }: RgbImage,
  region: Region,
  outputSize: number,
): Promise<RgbImage> {
  return toRgbImage(sharp(data, { raw: info }).extract(region).resize(outputSize, outputSize));
}
