import type { PhotoFiles } from '../../../src/runtime/services';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

export function createPhotoUri(jpegBytes: Uint8Array) {
  return DATA_URI_PREFIX + Buffer.from(jpegBytes).toString('base64');
}

/** Photos are data URIs from `createPhotoUri`. */
export class FakePhotoFiles implements PhotoFiles {
  readonly pendingUris = new Map<string, string>();
  readonly cachedUris = new Map<string, string>();

  async savePendingPhoto(photoKey: string, sourceUri: string) {
    this.pendingUris.set(photoKey, sourceUri);
  }

  async listPendingPhotoKeys() {
    return [...this.pendingUris.keys()];
  }

  async readPendingPhoto(photoKey: string) {
    const uri = this.pendingUris.get(photoKey);
    return uri ? new Uint8Array(Buffer.from(uri.slice(DATA_URI_PREFIX.length), 'base64')) : null;
  }

  async releasePendingPhoto(photoKey: string) {
    const uri = this.pendingUris.get(photoKey);
    if (uri) this.cachedUris.set(photoKey, uri);
    this.pendingUris.delete(photoKey);
  }

  getPhotoUri(photoKey: string) {
    return this.pendingUris.get(photoKey) ?? this.cachedUris.get(photoKey) ?? null;
  }

  async deleteAllPhotos() {
    this.pendingUris.clear();
    this.cachedUris.clear();
  }
}
