import type { ReactNode } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { IconSet } from './IconSet';

export type IconName = keyof typeof IconSet.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The text or control around it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();

  return <IconSet name={name} size={size} color={colors[color]} aria-hidden />;
}
