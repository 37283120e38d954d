import { act, screen, waitFor } from '@testing-library/react-native';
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

    /** Delivers all `events` before the app can render again. */
    async emitBarcodeEvents(events: BarcodeEvent[]) {
      await waitFor(() => expect(camera.getProps()?.onBarcodeScanned).toBeDefined());
      const { onBarcodeScanned } = camera.getProps()!;
      act(() => {
        for (const event of events) onBarcodeScanned(event);
      });
    },

    scanBarcode(data: string, type = 'ean13') {
      return camera.emitBarcodeEvents([{ data, type }]);
    },
  };

  function Camera({ ref, onReady, ...props }: CameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
    useEffect(() => void onReady(), [onReady]);
    return <View testID="camera" {...props} />;
  }

  return { camera, Camera };
}
