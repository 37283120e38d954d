import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/layout/Card';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { RowContent } from '@/components/lists/RowContent';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { usePermission } from '@/services/usePermission';
import { BarcodeForm } from './BarcodeForm';
import type { CameraStatus } from './useCamera';
import type { LabelCapture } from './useLabelCapture';

const EXPLANATIONS = {
  undetermined: {
    icon: 'camera-outline',
    tone: 'primary',
    title: 'Check a packet in seconds',
    subtitle: 'Platesift uses the camera to scan barcodes and read ingredient lists.',
  },
  denied: {
    icon: 'camera-off-outline',
    tone: 'neutral',
    title: 'Camera access is off',
    subtitle: 'Allow it in Settings to scan, or check a product below.',
  },
  failed: {
    icon: 'camera-off-outline',
    tone: 'warning',
    title: 'The camera didn’t start',
    subtitle: 'Another app may be using it.',
  },
} as const;

type UnavailableStatus = keyof typeof EXPLANATIONS;

export function isCameraUnavailable(status: CameraStatus): status is UnavailableStatus {
  return status in EXPLANATIONS;
}

interface NoCameraPanelProps {
  status: UnavailableStatus;
  capture: LabelCapture;
  onRestartCamera: () => void;
  /** Omitting it hides the barcode field. */
  onSubmitBarcode?: (barcode: string) => void;
}

/** Explains why the camera is not running, and offers every way of checking that works without it. */
export function NoCameraPanel({
  status,
  capture,
  onRestartCamera,
  onSubmitBarcode,
}: NoCameraPanelProps): ReactNode {
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const [requestPermission] = useAsyncAction(() => permission.requestPermission());

  return (
    <>
      <Card gap="lg">
        <RowContent {...EXPLANATIONS[status]} />
        {status === 'undetermined' && <Button label="Turn on camera" onPress={requestPermission} />}
        {status === 'denied' && (
          <Button label="Open settings" variant="secondary" onPress={permission.openSettings} />
        )}
        {status === 'failed' && (
          <Button label="Try again" variant="secondary" onPress={onRestartCamera} />
        )}
      </Card>
      {/* The key clears the previous product's number when the user comes back. */}
      {onSubmitBarcode && <BarcodeForm key={String(isFocused)} onSubmit={onSubmitBarcode} />}
      <ListGroup>
        <ListRow
          icon="image-outline"
          title="Choose from library"
          subtitle="A photo of the ingredient list"
          accessibilityLabel="Choose from library"
          isDisabled={!capture.canAddPhoto}
          onPress={capture.addLibraryPhoto}
        />
        <ListRow
          icon="keyboard-outline"
          title="Type the label"
          subtitle="Free, and works offline"
          accessibilityLabel="Type the label"
          onPress={capture.typeLabel}
        />
      </ListGroup>
    </>
  );
}
