import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Row } from '@/components/layout/Row';
import { CONTROL_HEIGHT } from '@/theme/tokens';
import { ShutterButton } from './ShutterButton';
import type { CameraControl } from './useCamera';
import type { LabelCapture } from './useLabelCapture';

interface LabelControlsProps {
  camera: CameraControl;
  capture: LabelCapture;
}

export function LabelControls({ camera, capture }: LabelControlsProps): ReactNode {
  return (
    <Row justify="space-evenly" gap="xl">
      <IconButton
        icon="image-outline"
        accessibilityLabel="Choose from library"
        size={CONTROL_HEIGHT}
        isDisabled={!capture.canAddPhoto}
        onPress={capture.addLibraryPhoto}
      />
      <ShutterButton
        isDisabled={camera.status !== 'ready' || !capture.canAddPhoto}
        onPress={() => capture.addPhoto(camera.takePhoto)}
      />
      <IconButton
        icon="keyboard-outline"
        accessibilityLabel="Type the label"
        size={CONTROL_HEIGHT}
        onPress={capture.typeLabel}
      />
    </Row>
  );
}
