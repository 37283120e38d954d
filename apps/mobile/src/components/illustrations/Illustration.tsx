import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';
import { type Drawing, DRAWING_SIZE } from './drawing';
import { FOOD_DRAWINGS } from './foodDrawings';
import { OBJECT_DRAWINGS } from './objectDrawings';

const DRAWINGS = { ...FOOD_DRAWINGS, ...OBJECT_DRAWINGS };
const STROKE_WIDTH = 2.25;

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

/** A decorative line drawing in the theme's colors. */
export function Illustration({ name, size = 48 }: IllustrationProps): ReactNode {
  const { colors, tints } = useTheme();
  const drawing: Drawing = DRAWINGS[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${DRAWING_SIZE} ${DRAWING_SIZE}`}>
        {drawing.shapes.map(({ path, fill, tone = drawing.tone }) => {
          const fillColors = {
            background: colors.background,
            tint: tints[tone],
            solid: colors[tone],
          };
          return (
            <Path
              key={path}
              d={path}
              fill={fill ? fillColors[fill] : 'none'}
              stroke={colors[tone]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
