import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '@/components/layout/Column';
import { HOLE_CENTERS, HOLE_RADIUS, PLATE_INNER_RADIUS, PLATE_RADIUS } from '@/theme/brandGeometry';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { Icon, type IconName } from './Icon';

const VIEW_BOX = [-PLATE_RADIUS, -PLATE_RADIUS, 2 * PLATE_RADIUS, 2 * PLATE_RADIUS].join(' ');

interface BrandMarkProps {
  size: number;
  tone?: Tone;
  /** Replaces the sieve holes. */
  icon?: IconName;
}

export function BrandMark({ size, tone = 'primary', icon }: BrandMarkProps): ReactNode {
  const { colors, tints } = useTheme();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        <Circle r={PLATE_RADIUS} fill={tints[tone]} />
        <Circle r={PLATE_INNER_RADIUS} fill={colors.background} />
        {!icon &&
          HOLE_CENTERS.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={HOLE_RADIUS} fill={colors[tone]} />
          ))}
      </Svg>
      {icon && (
        <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
          <Icon name={icon} size={Math.round(size * 0.34)} color={tone} />
        </Column>
      )}
    </View>
  );
}
