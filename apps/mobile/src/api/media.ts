import { uploadPhotoResponseSchema } from '@platesift/domain/contracts/media';
import type { ApiClient } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

export async function postPhoto(
  api: ApiClient,
  photoKey: string,
  jpegBytes: Uint8Array,
  signal?: AbortSignal,
): Promise<void> {
  await api.sendRequest(
    {
      method: 'POST',
      url: '/media',
      params: { photoKey },
      headers: { 'Content-Type': 'image/jpeg' },
      data: jpegBytes,
      timeout: UPLOAD_TIMEOUT_MS,
      signal,
    },
    uploadPhotoResponseSchema,
  );
}
