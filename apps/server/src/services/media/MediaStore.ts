/** Stores photos by user. Each method rejects with `media_unavailable` when the storage fails. */
export interface MediaStore {
  writePhoto(userId: string, photoKey: string, jpeg: Buffer): Promise<void>;
  /** Resolves to null when the user has no such photo. */
  findPhoto(userId: string, photoKey: string): Promise<Buffer | null>;
  deletePhoto(userId: string, photoKey: string): Promise<void>;
  deleteAllPhotos(userId: string): Promise<void>;
}
