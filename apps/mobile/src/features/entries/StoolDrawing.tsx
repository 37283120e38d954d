import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme/ThemeProvider';

interface StoolType {
  description: string;
  shape: ReactNode;
  /** An SVG path that is stroked over `shape`. */
  detailPath?: string;
}

function drawCircles(circles: [x: number, y: number, radius: number][]): ReactNode {
  return circles.map(([x, y, radius]) => <Circle key={`${x} ${y}`} cx={x} cy={y} r={radius} />);
}

/** The Bristol stool scale. The index is the type minus 1. */
export const STOOL_TYPES: StoolType[] = [
  {
    description: 'Separate hard lumps',
    shape: drawCircles([
      [8, 20, 4.5],
      [18, 10, 4],
      [27, 22, 5],
      [37, 11, 4.5],
      [48, 20, 4],
    ]),
  },
  {
    description: 'Lumpy and sausage-shaped',
    shape: drawCircles([
      [9, 18, 6],
      [17, 13, 6],
      [20, 20, 6],
      [28, 13, 6.5],
      [32, 20, 6],
      [39, 13, 6],
      [46, 17, 6.5],
    ]),
    detailPath: 'M14 17q3-3 7-2M27 18q3-3 7-3M40 18q0-4 3-6',
  },
  {
    description: 'Sausage-shaped, with cracks',
    shape: <Path d="M11 9h34a7.5 7.5 0 0 1 0 15H11a7.5 7.5 0 0 1 0-15z" />,
    detailPath: 'M14 9l2 4-2 3M24 24l-2-4 2-3M32 9l2 4-2 3M43 24l-2-4 2-3',
  },
  {
    description: 'Smooth and soft',
    shape: (
      <Path d="M4 17C12 7 21 8 29 12c7 4 11 3 16-2 5-4 11 2 7 7-8 10-18 9-27 5-6-3-9-3-14 2-5 4-11-2-7-7z" />
    ),
  },
  {
    description: 'Soft blobs with clear edges',
    shape: (
      <>
        <Ellipse cx={12} cy={12} rx={9} ry={6} />
        <Ellipse cx={27} cy={23} rx={10} ry={6} />
        <Ellipse cx={43} cy={12} rx={10} ry={6.5} />
      </>
    ),
  },
  {
    description: 'Mushy, with ragged edges',
    shape: (
      <Path d="M5 19q-2-5 4-5 0-5 6-3 3-5 7-1 5-2 5 3 4 3-1 6 1 5-5 4-4 4-7 0-7 2-9-4zM31 21q-1-4 3-5-1-5 5-5 3-4 6 0 6 0 4 5 5 3 0 6-1 4-6 2-4 3-6 0-5 1-6-3z" />
    ),
    detailPath: 'M12 17h1M19 15h1M39 16h1M43 20h1',
  },
  {
    description: 'Watery, with no solid pieces',
    shape: (
      <Path d="M3 22c0-4 7-3 12-5s10 0 15 0 9-2 14 0 10 2 9 6-8 3-13 5-11 0-17 0S3 28 3 22zM28 2c2 3 4 5 4 8a4 4 0 0 1-8 0c0-3 2-5 4-8z" />
    ),
    detailPath: 'M17 22q11 4 22 0',
  },
];

export function StoolDrawing({ stoolType }: { stoolType: number }): ReactNode {
  const { colors, tints } = useTheme();
  const { shape, detailPath } = STOOL_TYPES[stoolType - 1] ?? {};

  return (
    <Svg width={56} height={32} aria-hidden>
      <G fill={colors.accent}>{shape}</G>
      {detailPath && (
        <Path
          d={detailPath}
          fill="none"
          stroke={tints.accent}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      )}
    </Svg>
  );
}
