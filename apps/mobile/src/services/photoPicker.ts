export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /**
   * Resolves to the URI of a JPEG that is resized for upload, or to null if the user cancels.
   * The source `camera` requires the camera permission.
   */
  pickPhoto(source: PhotoSource): Promise<string | null>;
}
