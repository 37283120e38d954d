import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { DataCredit } from '@/features/venues/DataCredit';
import { useTheme } from '@/theme/ThemeProvider';
import { GUTTER, radii, spacing, TAB_BUTTON_OVERLAP } from '@/theme/tokens';

interface MapPanelProps {
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Covers the bottom of the map. */
export function MapPanel({ onHeightChange, children }: MapPanelProps): ReactNode {
  const { colors } = useTheme();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
      <DataCredit />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '80%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { gap: spacing.sm, padding: GUTTER, paddingBottom: TAB_BUTTON_OVERLAP + spacing.sm },
});
