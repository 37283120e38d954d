/** A color that carries meaning. Each tone has a tint on which it is legible. */
export type Tone = 'primary' | 'warning' | 'danger' | 'accent' | 'neutral';

/** `onTone` is the color of content on a solid tone. */
export type ColorName =
  Tone | 'background' | 'surface' | 'border' | 'text' | 'mutedText' | 'onTone';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: {
    background: '#FAF7F0',
    surface: '#F0EADF',
    border: '#DDD5C6',
    text: '#1A1B17',
    mutedText: '#625E55',
    onTone: '#FAF7F0',
    primary: '#1B6647',
    warning: '#7D5200',
    danger: '#A82A26',
    accent: '#98481F',
    neutral: '#3F5563',
  },
  tints: {
    primary: '#DCEADD',
    warning: '#FAE6B8',
    danger: '#F9DDD7',
    accent: '#F5DFCE',
    neutral: '#DFE6E8',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#101512',
    surface: '#1B231E',
    border: '#2F3A33',
    text: '#F4F1EA',
    mutedText: '#A0ACA4',
    onTone: '#101512',
    primary: '#52C893',
    warning: '#F1C56E',
    danger: '#FF8D84',
    accent: '#E3A071',
    neutral: '#ABC2CF',
  },
  tints: {
    primary: '#173527',
    warning: '#3A2F14',
    danger: '#421D1B',
    accent: '#38261A',
    neutral: '#223038',
  },
};
