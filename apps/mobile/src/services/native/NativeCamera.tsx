import { invariant } from 'es-toolkit';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraProps } from '../camera';
import type { Size } from './photoGeometry';
import { preparePhoto } from './preparePhoto';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

export function NativeCamera({
  ref,
  isTorchOn,
  onBarcodeScanned,
  onReady,
  onError,
}: CameraProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const previewSizeRef = useRef<Size>(undefined);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraRef.current?.takePictureAsync();
      invariant(picture, 'takePhoto requires a mounted camera');
      return preparePhoto(picture.uri, previewSizeRef.current);
    },
  }));

  // `autofocus` keeps its default, which focuses continuously. "on" would lock the focus.
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcodeScanned}
      onCameraReady={onReady}
      onMountError={onError}
      onLayout={({ nativeEvent }) => {
        previewSizeRef.current = nativeEvent.layout;
      }}
    />
  );
}
