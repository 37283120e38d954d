import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { PHOTO_JPEG_QUALITY } from '@platesift/domain/contracts/media';
import { getPreviewCrop, getUploadSize, type Size } from './photoGeometry';

/** Resolves to the URI of an upright JPEG for upload, cropped to `previewSize` if that is given. */
export async function preparePhoto(sourceUri: string, previewSize?: Size): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded photo holds about 50 MB of native memory until it is released.
  const nativeObjects: { release(): void }[] = [context];
  try {
    // The rendered size accounts for EXIF orientation, which the size from a picker may not.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const crop = previewSize && getPreviewCrop(original, previewSize);
    if (crop) context.crop(crop);

    const resized = await context.resize(getUploadSize(crop ?? original)).renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: PHOTO_JPEG_QUALITY,
    });
    return uri;
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
