import { loadRecordStore, type RecordStore } from '../stores/recordStore';
import { createStorageNamespace } from '../stores/storageNamespace';
import { loadValueStore, type ValueStore } from '../stores/valueStore';
import type { PhotoFiles, RuntimeServices } from './services';

/** Everything that the device stores for one user. */
export interface UserStorage {
  records: RecordStore;
  values: ValueStore;
  syncValues: ValueStore;
  photoFiles: PhotoFiles;
  /** Waits for the queued writes and rejects all later ones. */
  close(): Promise<void>;
  deleteAllData(): Promise<void>;
}

export async function loadUserStorage(
  services: RuntimeServices,
  userId: string,
): Promise<UserStorage> {
  const syncNamespace = createStorageNamespace(services.storage, `users/${userId}/sync/`);
  const recordNamespace = createStorageNamespace(services.storage, `users/${userId}/records/`);
  const valueNamespace = createStorageNamespace(services.storage, `users/${userId}/values/`);
  const photoFiles = services.openPhotoFiles(userId);

  return {
    records: await loadRecordStore(recordNamespace),
    values: await loadValueStore(valueNamespace),
    syncValues: await loadValueStore(syncNamespace),
    photoFiles,

    async close() {
      await Promise.all([syncNamespace.close(), recordNamespace.close(), valueNamespace.close()]);
    },

    // The cursor is deleted first: after an interruption, the next sync pulls every record again.
    async deleteAllData() {
      await syncNamespace.deleteItems();
      await recordNamespace.deleteItems();
      await photoFiles.deleteAllPhotos();
      await valueNamespace.deleteItems();
    },
  };
}
