import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '../../http/ApiError';
import type { MediaStore } from './MediaStore';

function throwMediaError(cause: NodeJS.ErrnoException): never {
  throw new ApiError('media_unavailable', `MEDIA_DIRECTORY is unusable: ${cause.code}`, { cause });
}

async function writeFileAtomically(path: string, content: Buffer): Promise<void> {
  const temporaryPath = `${path}.tmp`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  await writeFile(temporaryPath, content, { mode: 0o600, flush: true });
  await rename(temporaryPath, path);
}

/** Stores each photo as `<directory>/<userId>/<photoKey>.jpg`. Both ids are validated UUIDs. */
export function createFileMediaStore(directory: string): MediaStore {
  function getPhotoPath(userId: string, photoKey: string): string {
    return join(directory, userId, `${photoKey}.jpg`);
  }

  return {
    writePhoto: (userId, photoKey, jpeg) =>
      writeFileAtomically(getPhotoPath(userId, photoKey), jpeg).catch(throwMediaError),
    findPhoto: (userId, photoKey) =>
      readFile(getPhotoPath(userId, photoKey)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : throwMediaError(error),
      ),
    deletePhoto: (userId, photoKey) =>
      rm(getPhotoPath(userId, photoKey), { force: true }).catch(throwMediaError),
    deleteAllPhotos: (userId) =>
      rm(join(directory, userId), { recursive: true, force: true }).catch(throwMediaError),
  };
}
