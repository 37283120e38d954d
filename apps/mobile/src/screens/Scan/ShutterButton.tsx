import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/buttons/Touchable';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

export const SHUTTER_SIZE = 76;

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.text, backgroundColor: colors.background }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.text }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: 3,
    borderWidth: 3,
    borderRadius: radii.full,
  },
  disc: { flex: 1, borderRadius: radii.full },
});
