import sharp from 'sharp';

export function createPlainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

export function createJpeg(width?: number, height?: number) {
  return createPlainImage(width, height).jpeg().toBuffer();
}
