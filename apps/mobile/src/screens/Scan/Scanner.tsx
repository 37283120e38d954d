import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import type { TopBarProps } from '@/components/navigation/TopBar';
import { Sheet } from '@/components/overlays/Sheet';
import { RemainingCallsNotice } from '@/features/paywall/RemainingCallsNotice';
import { ProgressCard } from '@/features/scans/ProgressCard';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { BarcodeForm } from './BarcodeForm';
import { CameraBackdrop } from './CameraBackdrop';
import { CameraToggles } from './CameraToggles';
import { LabelControls } from './LabelControls';
import { NoCameraPanel } from './NoCameraPanel';
import type { ScanMode } from './scanMode';
import { SHUTTER_SIZE } from './ShutterButton';
import { UnreadPhotosCard } from './UnreadPhotosCard';
import { useBarcodeLookup } from './useBarcodeLookup';
import { useCamera } from './useCamera';
import { type LabelCaptureOptions, useLabelCapture } from './useLabelCapture';
import { Viewfinder } from './Viewfinder';

interface ScannerProps extends LabelCaptureOptions, Pick<TopBarProps, 'onBack' | 'leftAction'> {
  /** Shown only while the camera is unavailable. */
  title: string;
  mode: ScanMode;
  modeSelector?: ReactNode;
}

export function Scanner({
  title,
  mode,
  modeSelector,
  onBack,
  leftAction,
  ...captureOptions
}: ScannerProps): ReactNode {
  const isFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const camera = useCamera();
  const capture = useLabelCapture(captureOptions);
  const lookup = useBarcodeLookup((scanId) => {
    // An unread photo of an earlier product must not become part of the next label.
    capture.clearDraft();
    captureOptions.onScanSaved(scanId);
  });
  const [isTypingBarcode, setIsTypingBarcode] = useState(false);
  const progress = capture.progress ?? lookup.progress;
  useAndroidBack(() => progress?.onCancel(), isFocused && progress !== null);

  function submitTypedBarcode(barcode: string): void {
    Keyboard.dismiss();
    setIsTypingBarcode(false);
    void lookup.lookUpBarcode(barcode);
  }

  const barcodeEntry = {
    onOpenSheet: () => setIsTypingBarcode(true),
    onSubmit: submitTypedBarcode,
  };
  const barcodeSheet = (
    <Sheet
      title="Type the barcode"
      isOpen={isTypingBarcode}
      onClose={() => setIsTypingBarcode(false)}
    >
      <BarcodeForm autoFocus onSubmit={submitTypedBarcode} />
    </Sheet>
  );
  const progressCard = progress && <ProgressCard {...progress} />;
  const unreadPhotos = capture.isCollecting && <UnreadPhotosCard capture={capture} />;

  if (!camera.isAvailable) {
    return (
      <Screen
        title={title}
        onBack={onBack}
        leftAction={leftAction}
        footer={progressCard ?? unreadPhotos}
      >
        <NoCameraPanel
          status={camera.status}
          capture={capture}
          onRestartCamera={camera.restartCamera}
          barcodeEntry={captureOptions.previousScan ? undefined : barcodeEntry}
        />
        {barcodeSheet}
      </Screen>
    );
  }

  const isLabelMode = mode === 'label';
  // On a short window, the hints and the unread photos together would leave no room for the frame.
  const hasHints = !(isShortWindow && isLabelMode && capture.isCollecting);

  return (
    <Screen
      layout="fixed"
      onBack={onBack}
      leftAction={leftAction}
      rightAction={<CameraToggles camera={camera} capture={isLabelMode ? capture : null} />}
      backdrop={
        camera.cameraProps && (
          <CameraBackdrop
            cameraProps={camera.cameraProps}
            onBarcodeScanned={
              isLabelMode || isTypingBarcode ? undefined : lookup.handleBarcodeEvent
            }
            frozenPhotoKey={capture.progress ? capture.photoKeys.at(-1) : undefined}
          />
        )
      }
    >
      {progressCard ? (
        <Column isFlexible justify="flex-end">
          {progressCard}
        </Column>
      ) : (
        <>
          {isLabelMode && hasHints && <RemainingCallsNotice />}
          <Viewfinder mode={mode} hasHint={hasHints} />
          {isLabelMode && unreadPhotos}
          {!(isLabelMode && capture.isMultiPhoto) && modeSelector}
          {isLabelMode ? (
            <LabelControls camera={camera} capture={capture} />
          ) : (
            <Row justify="center" style={styles.barcodeControls}>
              <Button
                label="Type the barcode"
                icon="keyboard-outline"
                variant="secondary"
                onPress={barcodeEntry.onOpenSheet}
              />
            </Row>
          )}
        </>
      )}
      {barcodeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the mode selector in the same position in both modes.
  barcodeControls: { minHeight: SHUTTER_SIZE },
});
