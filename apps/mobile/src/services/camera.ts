import type { Ref } from 'react';

/** Unvalidated scanner output. */
export interface BarcodeEvent {
  data: string | null | undefined;
  /** ean13, ean8, upc_a or upc_e. */
  type: string;
}

export interface CameraHandle {
  /** Resolves to the URI of a JPEG that is cropped to the preview and resized for upload. */
  takePhoto(): Promise<string>;
}

/** The camera fills its parent, requires the camera permission and runs until it is unmounted. */
export interface CameraProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. Omitting it turns detection off. */
  onBarcodeScanned?: (event: BarcodeEvent) => void;
  /** `takePhoto` may be called after this. */
  onReady: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}
