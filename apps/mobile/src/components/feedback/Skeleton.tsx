import { useEffect, type ReactNode } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

const FADE_DURATION_MS = 600;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing placeholder. Reanimated skips the animation under the reduce-motion setting. */
export function Skeleton({ width = '100%', height, radius }: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius ?? radii.sm, backgroundColor }, pulseStyle]}
    />
  );
}
