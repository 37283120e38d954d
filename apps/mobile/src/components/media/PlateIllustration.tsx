import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/components/layout/Row';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { BrandMark } from './BrandMark';
import type { IconName } from './Icon';

const FORK_PATH =
  'M1 2a2 2 0 0 1 4 0v20h4V2a2 2 0 0 1 4 0v20h4V2a2 2 0 0 1 4 0v25c0 6-3 9-7 11l1 58a4 4 0 0 1-8 0l1-58c-4-2-7-5-7-11z';
const KNIFE_PATH = 'M4 3c0-3 3-4 5-2 7 8 10 24 10 44 0 5-3 7-8 7l1 44a4 4 0 0 1-8 0z';
const SHORT_WINDOW_SCALE = 0.625;

/** A place setting with `icon` on the plate. */
export function PlateIllustration({ icon, tone }: { icon: IconName; tone?: Tone }): ReactNode {
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;

  return (
    <Row aria-hidden justify="center">
      <Utensil path={FORK_PATH} scale={scale} />
      <BrandMark size={128 * scale} icon={icon} tone={tone} />
      <Utensil path={KNIFE_PATH} scale={scale} />
    </Row>
  );
}

function Utensil({ path, scale }: { path: string; scale: number }): ReactNode {
  const { colors } = useTheme();

  return (
    <Svg width={22 * scale} height={100 * scale} viewBox="0 0 22 100">
      <Path d={path} fill={colors.border} />
    </Svg>
  );
}
