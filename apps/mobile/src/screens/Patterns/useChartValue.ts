import { useEffect } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const CHART_ANIMATION = { duration: 650 };

/** Starts at 0 on mount and animates to each new `targetValue`. */
export function useChartValue(targetValue: number): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => value.set(withTiming(targetValue, CHART_ANIMATION)), [value, targetValue]);
  return value;
}
