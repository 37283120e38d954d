import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoFiles } from '@/runtime/services';
import { deleteDirectory, deleteTemporaryFiles, ensureDirectory } from './directories';

const EXTENSION = '.jpg';

/** Paths are derived on each launch, because an iOS update moves the app's container. */
export function openPhotoFiles(userId: string): PhotoFiles {
  const pendingDirectory = new Directory(Paths.document, 'photos', userId);
  const cacheDirectory = new Directory(Paths.cache, 'photos', userId);

  return {
    async savePendingPhoto(photoKey, sourceUri) {
      await new File(sourceUri).copy(getPhotoFile(ensureDirectory(pendingDirectory), photoKey));
    },

    async listPendingPhotoKeys() {
      if (!pendingDirectory.exists) return [];
      return pendingDirectory.list().map((file) => file.name.replace(EXTENSION, ''));
    },

    async readPendingPhoto(photoKey) {
      const file = getPhotoFile(pendingDirectory, photoKey);
      return file.exists ? file.bytes() : null;
    },

    // The move is synchronous, so two releases of one photo cannot both pass the check.
    async releasePendingPhoto(photoKey) {
      const file = getPhotoFile(pendingDirectory, photoKey);
      if (!file.exists) return;
      file.moveSync(getPhotoFile(ensureDirectory(cacheDirectory), photoKey), { overwrite: true });
    },

    getPhotoUri(photoKey) {
      const files = [pendingDirectory, cacheDirectory].map((directory) =>
        getPhotoFile(directory, photoKey),
      );
      return files.find((file) => file.exists)?.uri ?? null;
    },

    async deleteAllPhotos() {
      deleteDirectory(pendingDirectory);
      deleteDirectory(cacheDirectory);
      deleteTemporaryFiles();
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    },
  };
}

function getPhotoFile(directory: Directory, photoKey: string): File {
  return new File(directory, photoKey + EXTENSION);
}
