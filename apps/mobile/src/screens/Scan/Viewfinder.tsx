import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing } from '@/theme/tokens';
import type { ScanMode } from './scanMode';

const HINTS: Record<ScanMode, string> = {
  barcode: 'Point the camera at the barcode',
  label: 'Fit the ingredients and any allergy advice in the frame',
};

/** The frame is only a guide: a photo keeps everything that the preview shows. */
export function Viewfinder({ mode, hasHint }: { mode: ScanMode; hasHint: boolean }): ReactNode {
  const { colors } = useTheme();

  return (
    <Column isFlexible align="center" justify="center" style={styles.container}>
      <View style={[styles.frame, styles[mode], { borderColor: colors.text }]} />
      {hasHint && (
        <View style={[styles.hint, { backgroundColor: colors.background }]}>
          <Text variant="label" align="center" maxFontSizeMultiplier={1.4}>
            {HINTS[mode]}
          </Text>
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'none' },
  frame: { flex: 1, borderWidth: 3, borderRadius: radii.sheet, borderCurve: 'continuous' },
  barcode: { width: '96%', maxHeight: 230 },
  label: { width: '96%', maxHeight: 380 },
  hint: {
    maxWidth: 270,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    opacity: 0.85,
  },
});
