import { PHOTO_JPEG_QUALITY } from '@platesift/domain/contracts/media';
import { invariant } from 'es-toolkit';

/** Returns the data URI of a JPEG that `drawImage` paints. */
export function createJpegUri(
  width: number,
  height: number,
  drawImage: (context: CanvasRenderingContext2D) => void,
): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  invariant(context, 'The canvas has no 2d context');
  drawImage(context);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY);
}
