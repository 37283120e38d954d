import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '@/theme/ThemeProvider';
import { radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

const THUMB_SIZE = 20;
const THUMB_TRAVEL = 20;

/** Displays a switch's state. The row around it handles presses and accessibility. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useTheme();
  const offset = isOn ? THUMB_TRAVEL : 0;
  const thumbColor = isOn ? colors.onTone : colors.mutedText;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: TRANSITION_DURATION_MS }) }],
  }));

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.border }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, positionStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { padding: spacing.xs, paddingRight: spacing.xs + THUMB_TRAVEL, borderRadius: radii.full },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.full },
});
