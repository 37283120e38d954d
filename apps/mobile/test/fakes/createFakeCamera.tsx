import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { BarcodeEvent, CameraProps } from '@/services/camera';
import { BLANK_PHOTO_URI } from '../photos';

export function createFakeCamera() {
  const camera = {
    takePhoto: jest.fn(async () => BLANK_PHOTO_URI),

    /** Null while no camera is mounted. */
    getProps() {
      return screen.queryByTestId('camera', { includeHiddenElements: true })?.props ?? null;
    },

    async scanBarcode(data: BarcodeEvent['data'], type = 'ean13') {
      await waitFor(() => expect(camera.getProps()?.onBarcodeScanned).toBeDefined());
      fireEvent(screen.getByTestId('camera', { includeHiddenElements: true }), 'barcodeScanned', {
        data,
        type,
      });
    },
  };

  function Camera({ ref, onReady, ...props }: CameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
    useEffect(() => void onReady(), [onReady]);
    return <View testID="camera" {...props} />;
  }

  return { camera, Camera };
}
