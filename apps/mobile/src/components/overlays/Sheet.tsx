import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/buttons/IconButton';
import { useDismissSnackbar } from '@/components/feedback/SnackbarProvider';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { IsOnSurfaceContext } from '@/theme/fillColor';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { GUTTER, radii, spacing } from '@/theme/tokens';
import { SheetContainer } from './SheetProvider';

interface OpenSheetProps {
  /** Called when the user dismisses the sheet. It must set `isOpen` to false. */
  onClose: () => void;
  title?: string;
  isDismissible?: boolean;
  children: ReactNode;
}

/** A modal bottom sheet as tall as its content. It does not scroll to a focused text field. */
export function Sheet({ isOpen, ...sheetProps }: OpenSheetProps & { isOpen: boolean }): ReactNode {
  // Each opening mounts a new modal: one that is dismissed while not presented never opens again.
  return isOpen && <OpenSheet {...sheetProps} />;
}

function OpenSheet({ onClose, title, isDismissible = true, children }: OpenSheetProps): ReactNode {
  const { isDark, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const modalRef = useRef<BottomSheetModal>(null);
  const dismissSnackbar = useDismissSnackbar();

  // An earlier snackbar would cover the sheet's buttons.
  useEffect(() => dismissSnackbar(), [dismissSnackbar]);

  // The modal's portal outlives this component until the closing animation ends.
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The ref is null if the parent closed the sheet, which needs no notification.
    if (modalRef.current) onClose();
  }

  function requestClose(): void {
    if (isDismissible) onClose();
  }

  useAndroidBack(requestClose);

  // The sheet follows its content's height, so this padding lifts the content above the keyboard.
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + spacing.lg;

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enablePanDownToClose={isDismissible}
      topInset={insets.top + spacing.lg}
      // The default, true, merges all content into one VoiceOver element.
      accessible={false}
      containerComponent={SheetContainer}
      backdropComponent={isDismissible ? ClosingBackdrop : BlockingBackdrop}
      backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
      handleIndicatorStyle={[styles.handle, { backgroundColor: colors.border }]}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        {/* The portal renders outside any nested ThemeProvider. */}
        <ThemeProvider appearance={isDark ? 'dark' : 'light'}>
          <IsOnSurfaceContext value>
            <Column
              onAccessibilityEscape={requestClose}
              style={[styles.content, { paddingBottom }]}
            >
              {title ? (
                <Row justify="space-between">
                  <Text variant="title" role="heading">
                    {title}
                  </Text>
                  <IconButton
                    icon="close"
                    accessibilityLabel="Close"
                    isDisabled={!isDismissible}
                    onPress={onClose}
                  />
                </Row>
              ) : null}
              {children}
            </Column>
          </IsOnSurfaceContext>
        </ThemeProvider>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function ClosingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function BlockingBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
    />
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 40 },
  content: { paddingHorizontal: GUTTER },
});
