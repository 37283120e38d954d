import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Touchable } from '@/components/buttons/Touchable';
import { Text } from '@/components/text/Text';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

const TRANSITION = { duration: TRANSITION_DURATION_MS };
const THUMB_INSET = 3;
/** A segment's share of the width is this number plus its label's length. */
const BASE_SEGMENT_WEIGHT = 8;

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
  const weights = options.map(({ label }) => BASE_SEGMENT_WEIGHT + label.length);
  const widthPercents = weights.map((weight) => (100 * weight) / sum(weights));
  const selectedWidthPercent = widthPercents[selectedIndex];

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor }]}
    >
      {selectedWidthPercent !== undefined && (
        <Thumb
          leftPercent={sum(widthPercents.slice(0, selectedIndex))}
          widthPercent={selectedWidthPercent}
        />
      )}
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={[styles.segment, { flex: weights[index] }]}
        >
          <Text
            variant="labelStrong"
            color={index === selectedIndex ? 'onTone' : 'mutedText'}
            align="center"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

function Thumb({
  leftPercent,
  widthPercent,
}: {
  leftPercent: number;
  widthPercent: number;
}): ReactNode {
  const { colors } = useTheme();
  const left = useDerivedValue(() => withTiming(leftPercent, TRANSITION));
  const width = useDerivedValue(() => withTiming(widthPercent, TRANSITION));
  const positionStyle = useAnimatedStyle(() => ({
    left: `${left.get()}%`,
    width: `${width.get()}%`,
  }));

  return (
    <Animated.View style={[styles.thumbFrame, positionStyle]}>
      <View style={[styles.thumb, { backgroundColor: colors.primary }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radii.control, borderCurve: 'continuous' },
  segment: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
  // iOS does not scale a fixed lineHeight, and shrinks the text to 4 points if that does not fit.
  label: { lineHeight: undefined, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  thumbFrame: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: radii.control - THUMB_INSET, borderCurve: 'continuous' },
});
