import { darkTheme, lightTheme } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as defined by WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(firstColor: string, secondColor: string) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function findLowContrastColors(color: string, otherColors: string[]) {
  return otherColors.filter((otherColor) => getContrast(color, otherColor) < MIN_TEXT_CONTRAST);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tints }) => {
  it.each(['text', 'mutedText'] as const)('keeps %s legible on every surface and tint', (name) => {
    const backgrounds = [colors.background, colors.surface, ...Object.values(tints)];

    expect(findLowContrastColors(colors[name], backgrounds)).toEqual([]);
  });

  it.each(['primary', 'warning', 'danger', 'accent', 'neutral'] as const)(
    'keeps %s legible as text and as a fill',
    (tone) => {
      const pairedColors = [colors.background, colors.surface, tints[tone], colors.onTone];

      expect(findLowContrastColors(colors[tone], pairedColors)).toEqual([]);
    },
  );
});
