import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { openPhotoFiles } from './photoFiles';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

const JPEG_BYTES = new Uint8Array([0xff, 0xd8, 0xff]);

async function savePhoto() {
  const userId = randomUUID();
  const sourceFile = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
  sourceFile.create({ intermediates: true });
  sourceFile.write(JPEG_BYTES);
  await openPhotoFiles(userId).savePendingPhoto('photo', sourceFile.uri);
  return { files: openPhotoFiles(userId), sourceFile };
}

it('keeps a pending photo in the document directory across launches', async () => {
  const { files } = await savePhoto();

  expect(await files.listPendingPhotoKeys()).toEqual(['photo']);
  expect(await files.readPendingPhoto('photo')).toEqual(JPEG_BYTES);
  expect(files.getPhotoUri('photo')).toContain(Paths.document.uri);
});

it('moves a photo to the cache once when it is released twice', async () => {
  const { files } = await savePhoto();

  await Promise.all([files.releasePendingPhoto('photo'), files.releasePendingPhoto('photo')]);

  expect(await files.listPendingPhotoKeys()).toEqual([]);
  expect(files.getPhotoUri('photo')).toContain(Paths.cache.uri);
});

it('does not show a photo to another user', async () => {
  await savePhoto();

  const otherFiles = openPhotoFiles(randomUUID());

  expect(await otherFiles.listPendingPhotoKeys()).toEqual([]);
  expect(await otherFiles.readPendingPhoto('photo')).toBeNull();
});

it('deletes temporary copies and downloaded images together with the photos', async () => {
  const { files, sourceFile } = await savePhoto();

  await files.deleteAllPhotos();

  expect(files.getPhotoUri('photo')).toBeNull();
  expect(sourceFile.exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
