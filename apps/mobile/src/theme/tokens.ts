import type { TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 8, control: 12, card: 16, sheet: 24, full: 999 } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.6 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  lead: { fontSize: 20, lineHeight: 28, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  labelStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const GUTTER = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
/** Minimum height of buttons and text fields. */
export const CONTROL_HEIGHT = 52;
/** Distance by which the tab bar's raised button overlaps the screen above it. */
export const TAB_BUTTON_OVERLAP = 14;
export const TRANSITION_DURATION_MS = 220;
