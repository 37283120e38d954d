import { MAX_PHOTO_SIDE_PIXELS } from '@platesift/domain/contracts/media';

export interface Size {
  width: number;
  height: number;
}

interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** Returns the centered part of `photo` that filled a preview of the size `preview`. */
export function getPreviewCrop(photo: Size, preview: Size): CropRectangle {
  // Android rotates the photo with the phone, although the app stays in portrait.
  const isRotated = isLandscape(photo) !== isLandscape(preview);
  const aspectRatio = isRotated ? preview.height / preview.width : preview.width / preview.height;
  const width = Math.min(photo.width, Math.ceil(photo.height * aspectRatio));
  const height = Math.min(photo.height, Math.ceil(photo.width / aspectRatio));
  return {
    originX: Math.floor((photo.width - width) / 2),
    originY: Math.floor((photo.height - height) / 2),
    width,
    height,
  };
}

export function getUploadSize({ width, height }: Size): Size {
  const scale = Math.min(MAX_PHOTO_SIDE_PIXELS / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}
