import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useStoredValue } from '@/features/session/useStoredValue';
import type { TabScreenProps } from '@/navigation/routes';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { type ScanMode, STORED_SCAN_MODE } from './scanMode';
import { Scanner } from './Scanner';

const MODE_OPTIONS = [
  { value: 'barcode', label: 'Barcode' },
  { value: 'label', label: 'Label photo' },
] as const;

export function ScanScreen({ navigation }: TabScreenProps<'Scan'>): ReactNode {
  const { values } = useSession();
  const showSnackbar = useSnackbar();
  const mode = useStoredValue(STORED_SCAN_MODE);
  const [selectMode] = useAsyncAction((newMode: ScanMode) =>
    values.setValue(STORED_SCAN_MODE, newMode),
  );

  function handleScanSaved(scanId: string): void {
    const openResult = (): void =>
      navigation.navigate('ProductResult', { scanId, canRequestRetake: true });
    if (navigation.isFocused()) return openResult();
    showSnackbar({
      status: 'info',
      message: 'Your scan is ready.',
      action: { label: 'View', onPress: openResult },
    });
  }

  return (
    <ThemeProvider appearance="dark">
      <Scanner
        title="Scan"
        mode={mode}
        onScanSaved={handleScanSaved}
        leftAction={
          <IconButton
            icon="history"
            accessibilityLabel="Scan history"
            onPress={() => navigation.navigate('ScanHistory')}
          />
        }
        modeSelector={
          <View style={styles.modeSelector}>
            <SegmentedControl
              accessibilityLabel="What to scan"
              options={MODE_OPTIONS}
              value={mode}
              onChange={selectMode}
            />
          </View>
        }
      />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  modeSelector: { alignSelf: 'center', width: '100%', maxWidth: 260 },
});
