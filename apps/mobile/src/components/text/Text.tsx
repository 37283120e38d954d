import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';
import { typography, type TextVariant } from '@/theme/tokens';

/** Above this size, system text scaling would break single words on a 320-point screen. */
const MAX_SCALED_FONT_SIZE = 48;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const font = typography[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / font.fontSize}
      // flexShrink makes text in a row wrap instead of overflowing.
      style={[font, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
