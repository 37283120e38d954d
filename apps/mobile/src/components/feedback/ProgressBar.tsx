import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type { ColorName } from '@/theme/colors';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. NaN, as from 0 / 0, draws an empty bar. */
  ratio: number;
  color?: ColorName;
  isThin?: boolean;
}

/** Hidden from screen readers, so adjacent text must state the value. */
export function ProgressBar({
  ratio,
  color = 'primary',
  isThin = false,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = useFillColor();
  const percent = Math.round(clamp(ratio || 0, 0, 1) * 100);
  const animatedPercent = useDerivedValue(() => withTiming(percent));
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  return (
    <View
      aria-hidden
      style={[styles.track, { height: isThin ? 6 : 10, backgroundColor: trackColor }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: radii.full, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.full },
});
