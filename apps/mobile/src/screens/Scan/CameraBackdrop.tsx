import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StoredPhoto } from '@/features/photos/StoredPhoto';
import type { CameraProps } from '@/services/camera';
import { useServices } from '@/services/servicesContext';

interface CameraBackdropProps {
  cameraProps: CameraProps;
  onBarcodeScanned: CameraProps['onBarcodeScanned'];
  /** Covers the preview while it is being read, which tells the user that they can move. */
  frozenPhotoKey: string | undefined;
}

export function CameraBackdrop({
  cameraProps,
  onBarcodeScanned,
  frozenPhotoKey,
}: CameraBackdropProps): ReactNode {
  const { Camera } = useServices();

  return (
    <>
      <Camera {...cameraProps} onBarcodeScanned={onBarcodeScanned} />
      {frozenPhotoKey ? <StoredPhoto photoKey={frozenPhotoKey} style={styles.photo} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: '100%', aspectRatio: 'auto', borderRadius: 0 },
});
