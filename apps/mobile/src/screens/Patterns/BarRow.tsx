import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import type { ColorName } from '@/theme/colors';
import { useFillColor } from '@/theme/fillColor';
import { useTheme } from '@/theme/ThemeProvider';
import { useChartValue } from './useChartValue';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_HEIGHT = 10;
const BAR_SHAPE = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };

interface BarRowProps {
  label: string;
  /** From 0 to 1. */
  ratio: number;
  valueLabel: string;
  color?: ColorName;
}

/** One row of a horizontal bar chart. `label` and `valueLabel` are its text alternative. */
export function BarRow({ label, ratio, valueLabel, color = 'accent' }: BarRowProps): ReactNode {
  const { colors } = useTheme();
  const trackColor = useFillColor();
  const percent = useChartValue(100 * ratio);
  const animatedProps = useAnimatedProps(() => ({ width: `${percent.get()}%` }));

  return (
    <Row gap="sm" accessible>
      <Text variant="detail" color="mutedText" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...BAR_SHAPE} width="100%" fill={trackColor} />
          <AnimatedRect {...BAR_SHAPE} fill={colors[color]} animatedProps={animatedProps} />
        </Svg>
      </View>
      <Text variant="detail" color="mutedText" align="right" style={styles.value}>
        {valueLabel}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '42%' },
  bar: { flex: 1 },
  value: { minWidth: 40, flexShrink: 0 },
});
