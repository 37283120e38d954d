import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraProps } from '@/services/camera';
import { parameters } from '../../currentParameters';
import { drawBarcodePhoto, drawLabelPhoto } from './packetPhotos';

const SCAN_INTERVAL_MS = 1200;
const barcode = parameters.barcode ?? '5012345678900';

/** Shows a drawn packet. Without the `barcode` parameter, a click scans its barcode. */
export function FakeCamera({
  ref,
  isTorchOn,
  onBarcodeScanned,
  onReady,
  onError,
}: CameraProps): ReactNode {
  const isScanningBarcodes = onBarcodeScanned !== undefined;

  function scanBarcode(): void {
    onBarcodeScanned?.({ data: barcode, type: barcode.length === 8 ? 'ean8' : 'ean13' });
  }
  const handleScanInterval = useEffectEvent(scanBarcode);

  useEffect(() => {
    if (!isScanningBarcodes || !parameters.barcode) return;
    const timer = setInterval(() => handleScanInterval(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScanningBarcodes]);

  useImperativeHandle(ref, () => ({ takePhoto: async () => drawLabelPhoto(parameters.label) }));

  return (
    <img
      alt=""
      src={isScanningBarcodes ? drawBarcodePhoto(barcode) : drawLabelPhoto(parameters.label)}
      onLoad={parameters.camera ? onReady : onError}
      onClick={scanBarcode}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        filter: isTorchOn ? 'brightness(1.3)' : undefined,
      }}
    />
  );
}
