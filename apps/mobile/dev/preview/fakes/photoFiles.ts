import type { PhotoFiles } from '@/runtime/services';

/** Photos are data URIs. Only pending ones are persisted, because localStorage holds about 5 MB. */
export function openPhotoFiles(userId: string): PhotoFiles {
  const keyPrefix = `preview/photos/${userId}/`;
  const cachedUris = new Map<string, string>();

  function listPhotoKeys(): string[] {
    return Object.keys(localStorage)
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  return {
    savePendingPhoto: async (photoKey, uri) => localStorage.setItem(keyPrefix + photoKey, uri),
    listPendingPhotoKeys: async () => listPhotoKeys(),
    async readPendingPhoto(photoKey) {
      const uri = localStorage.getItem(keyPrefix + photoKey);
      if (uri === null) return null;
      const response = await fetch(uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    async releasePendingPhoto(photoKey) {
      const uri = localStorage.getItem(keyPrefix + photoKey);
      if (uri !== null) cachedUris.set(photoKey, uri);
      localStorage.removeItem(keyPrefix + photoKey);
    },
    getPhotoUri: (photoKey) =>
      cachedUris.get(photoKey) ?? localStorage.getItem(keyPrefix + photoKey),
    async deleteAllPhotos() {
      cachedUris.clear();
      for (const photoKey of listPhotoKeys()) localStorage.removeItem(keyPrefix + photoKey);
    },
  };
}
