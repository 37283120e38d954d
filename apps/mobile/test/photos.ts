import { createPhotoUri } from './runtime/fakes/FakePhotoFiles';
import { fetchLabelJpeg } from './server';

/** A white JPEG of 64 by 64 pixels. */
export const BLANK_PHOTO_URI =
  'data:image/jpeg;base64,/9j/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wAALCABAAEABAREA/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/9oACAEBAAA/AKAAAAAAAAAAAAAAAAAAAAAP/9k=';

export async function createLabelPhotoUri(labelText: string) {
  return createPhotoUri(await fetchLabelJpeg(labelText));
}
