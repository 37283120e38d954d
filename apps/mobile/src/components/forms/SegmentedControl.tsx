import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../text/Text';

const THUMB_INSET = 3;

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  accessibilityLabel: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  accessibilityLabel,
}: SegmentedControlProps<Value>): ReactNode {
  const backgroundColor = useFillColor();
  const selectedIndex = options.findIndex((option) => option.value === value);

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor }]}
    >
      {selectedIndex >= 0 && <Thumb index={selectedIndex} widthPercent={100 / options.length} />}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <Text
            variant="labelStrong"
            color={index === selectedIndex ? 'onTone' : 'mutedText'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function Thumb({ index, widthPercent }: { index: number; widthPercent: number }): ReactNode {
  const { colors } = useTheme();
  const leftPercent = useDerivedValue(() =>
    withTiming(index * widthPercent, { duration: TRANSITION_DURATION_MS }),
  );
  const positionStyle = useAnimatedStyle(() => ({ left: `${leftPercent.get()}%` }));

  return (
    <Animated.View style={[styles.thumbFrame, { width: `${widthPercent}%` }, positionStyle]}>
      <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, borderCurve: 'continuous' },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: radii.control - THUMB_INSET, borderCurve: 'continuous' },
});
