import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/chips/Chip';
import type { CameraControl } from './useCamera';
import type { LabelCapture } from './useLabelCapture';

interface CameraTogglesProps {
  camera: CameraControl;
  /** Null in barcode mode. */
  capture: LabelCapture | null;
}

export function CameraToggles({ camera, capture }: CameraTogglesProps): ReactNode {
  return (
    <>
      {capture?.photoKeys.length === 0 && (
        <Chip
          label="Several photos"
          icon="image-multiple-outline"
          isSelected={capture.isCollecting}
          onPress={capture.toggleCollecting}
        />
      )}
      <IconButton
        icon="flashlight"
        accessibilityLabel="Torch"
        variant={camera.isTorchOn ? 'solid' : 'filled'}
        isSelected={camera.isTorchOn}
        onPress={camera.toggleTorch}
      />
    </>
  );
}
