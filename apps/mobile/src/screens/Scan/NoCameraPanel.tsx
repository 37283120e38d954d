import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { RemainingCallsNotice } from '@/features/paywall/RemainingCallsNotice';
import { usePermission } from '@/services/usePermission';
import { BarcodeForm } from './BarcodeForm';
import type { CameraStatus } from './useCamera';
import type { LabelCapture } from './useLabelCapture';

interface NoCameraPanelProps {
  status: CameraStatus;
  capture: LabelCapture;
  onRestartCamera: () => void;
  /** Omitted when the product's barcode is already known. */
  barcodeEntry?: { onOpenSheet: () => void; onSubmit: (barcode: string) => void };
}

/** Explains why the camera is not running, and offers each input that works without it. */
export function NoCameraPanel({
  status,
  capture,
  onRestartCamera,
  barcodeEntry,
}: NoCameraPanelProps): ReactNode {
  const isFocused = useIsFocused();
  const permission = usePermission('camera');
  const [requestPermission] = useAsyncAction(() => permission.requestPermission());
  const isFirstUse = status === 'undetermined';

  return (
    <Column gap={isFirstUse ? 'sm' : 'xl'}>
      {isFirstUse && (
        <EmptyState
          icon="barcode-scan"
          title="Check a packet in seconds"
          message="Platesift uses the camera to scan barcodes and read ingredient lists."
          action={{ label: 'Turn on camera', onPress: requestPermission }}
        />
      )}
      {status === 'denied' && (
        <Notice
          icon="camera-off-outline"
          title="Camera access is off"
          message="Allow it in Settings to scan barcodes and labels. You can still check a product here."
          action={{ label: 'Open settings', onPress: permission.openSettings }}
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="warning"
          title="The camera didn’t start"
          message="Another app may be using it. You can still check a product here."
          action={{ label: 'Try again', onPress: onRestartCamera }}
          isAlert
        />
      )}
      {barcodeEntry && !isFirstUse && (
        // The key clears the previous product's number when the user comes back.
        <BarcodeForm key={String(isFocused)} onSubmit={barcodeEntry.onSubmit} />
      )}
      <ListGroup>
        {barcodeEntry && isFirstUse && (
          <ListRow icon="barcode" title="Type the barcode" onPress={barcodeEntry.onOpenSheet} />
        )}
        <ListRow icon="keyboard-outline" title="Type the label" onPress={capture.typeLabel} />
        <ListRow
          icon="image-outline"
          title="Choose from library"
          isDisabled={!capture.canAddPhoto}
          onPress={capture.addLibraryPhoto}
        />
      </ListGroup>
      {!isFirstUse && <RemainingCallsNotice />}
    </Column>
  );
}
