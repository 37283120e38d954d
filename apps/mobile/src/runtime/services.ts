import type { AxiosRequestConfig } from 'axios';

/** The subset of AsyncStorage that the stores use. `multiSet` is not assumed to be atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(items: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** One secret string in the device's keychain. */
export interface TokenStore {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  deleteSecret(): Promise<void>;
}

/** One user's JPEG files. A pending photo is durable; a released one may be purged by the OS. */
export interface PhotoFiles {
  savePendingPhoto(photoKey: string, sourceUri: string): Promise<void>;
  listPendingPhotoKeys(): Promise<string[]>;
  /** Resolves to null when the file does not exist. */
  readPendingPhoto(photoKey: string): Promise<Uint8Array | null>;
  /** Moves a pending photo to the cache. Does nothing when the file does not exist. */
  releasePendingPhoto(photoKey: string): Promise<void>;
  /** Returns the URI of the pending or cached file, or null when the device has neither. */
  getPhotoUri(photoKey: string): string | null;
  deleteAllPhotos(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Clock {
  getNowMs(): number;
  /** Minutes east of UTC at `timeMs` in the device's current time zone. */
  getUtcOffsetMinutes(timeMs: number): number;
}

export interface RuntimeServices {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  openPhotoFiles(userId: string): PhotoFiles;
  network: NetworkMonitor;
  clock: Clock;
  /** Returns a random lowercase UUID. */
  createId(): string;
  /** Receives unexpected errors from background work. */
  reportError(error: unknown): void;
}
