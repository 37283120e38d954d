import { difference } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { hasErrorCode } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { postPhoto } from '../api/media';
import type { PhotoFiles } from '../runtime/services';
import { StorageWriteError } from './storageNamespace';

export interface PhotoStore {
  /** `pendingKeys` are the photos that the server has not acknowledged. */
  state: StoreApi<{ pendingKeys: string[] }>;
  /** Copies a JPEG into durable storage and resolves to its new `photoKey`. */
  addPhoto(sourceUri: string): Promise<string>;
  /** Does nothing for a photo that is not pending. */
  uploadPhoto(photoKey: string, signal?: AbortSignal): Promise<void>;
  /** Ends the pending state without an upload. */
  releasePhoto(photoKey: string): Promise<void>;
  getLocalUri(photoKey: string): string | null;
}

export async function loadPhotoStore(
  files: PhotoFiles,
  api: ApiClient,
  createId: () => string,
): Promise<PhotoStore> {
  const storedKeys = await files.listPendingPhotoKeys();
  const state = createStore(() => ({ pendingKeys: storedKeys }));

  async function addPhoto(sourceUri: string): Promise<string> {
    const photoKey = createId();
    try {
      await files.savePendingPhoto(photoKey, sourceUri);
    } catch (cause) {
      throw new StorageWriteError(`savePendingPhoto failed for photoKey ${photoKey}`, { cause });
    }
    state.setState(({ pendingKeys }) => ({ pendingKeys: [...pendingKeys, photoKey] }));
    return photoKey;
  }

  async function releasePhoto(photoKey: string): Promise<void> {
    await files.releasePendingPhoto(photoKey);
    state.setState(({ pendingKeys }) => ({ pendingKeys: difference(pendingKeys, [photoKey]) }));
  }

  async function uploadPhoto(photoKey: string, signal?: AbortSignal): Promise<void> {
    if (!state.getState().pendingKeys.includes(photoKey)) return;
    const jpegBytes = await files.readPendingPhoto(photoKey);
    try {
      if (jpegBytes) await postPhoto(api, photoKey, jpegBytes, signal);
    } catch (error) {
      // A file that cannot be decoded would fail every retry.
      if (!hasErrorCode(error, 'invalid_image')) throw error;
    }
    await releasePhoto(photoKey);
  }

  return {
    state,
    addPhoto,
    uploadPhoto,
    releasePhoto,
    getLocalUri: (photoKey) => files.getPhotoUri(photoKey),
  };
}
