import { MAX_SEVERITY } from '@platesift/domain/diary';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';
import { useChartValue } from './useChartValue';

const AnimatedLine = Animated.createAnimatedComponent(Line);

const CHART_HEIGHT = 76;
const MAX_BAR_WIDTH = 12;
/** Leaves a gap between the bars on a screen 320 points wide. */
const TOTAL_BAR_WIDTH = 190;
const GRID_LINE_OFFSETS = range(MAX_SEVERITY).map(
  (index) => (CHART_HEIGHT * index) / MAX_SEVERITY + 0.5,
);

interface BarShape {
  x1: string;
  x2: string;
  y1: number;
  strokeWidth: number;
  strokeLinecap: 'round';
}

/** Draws one bar per day. A severity of 0 is a dot on the baseline. */
export function SeverityChart({ dailySeverities }: { dailySeverities: number[] }): ReactNode {
  const { colors } = useTheme();
  const dayCount = dailySeverities.length;
  const strokeWidth = Math.min(MAX_BAR_WIDTH, TOTAL_BAR_WIDTH / dayCount);
  const y1 = CHART_HEIGHT - strokeWidth / 2;

  return (
    <Svg key={dayCount} width="100%" height={CHART_HEIGHT}>
      {GRID_LINE_OFFSETS.map((y) => (
        <Line key={y} x2="100%" y1={y} y2={y} stroke={colors.border} strokeDasharray="2 4" />
      ))}
      {dailySeverities.map((severity, dayOffset) => {
        const x = `${(100 * (dayOffset + 0.5)) / dayCount}%`;
        const shape: BarShape = { x1: x, x2: x, y1, strokeWidth, strokeLinecap: 'round' };
        return severity === 0 ? (
          <Line key={dayOffset} {...shape} y2={y1 - 0.1} stroke={colors.border} />
        ) : (
          <SeverityBar key={dayOffset} shape={shape} severity={severity} />
        );
      })}
    </Svg>
  );
}

function SeverityBar({ shape, severity }: { shape: BarShape; severity: number }): ReactNode {
  const { colors } = useTheme();
  const { y1, strokeWidth } = shape;
  const length = useChartValue((CHART_HEIGHT * severity) / MAX_SEVERITY - strokeWidth);
  const animatedProps = useAnimatedProps(() => ({ y2: y1 - length.get() }));

  return <AnimatedLine {...shape} stroke={colors.accent} animatedProps={animatedProps} />;
}
