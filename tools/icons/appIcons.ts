import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import {
  HOLE_CENTERS,
  HOLE_RADIUS,
  PLATE_INNER_RADIUS,
  PLATE_RADIUS,
} from '../../apps/mobile/src/theme/brandGeometry';
import { darkTheme, lightTheme, type Theme } from '../../apps/mobile/src/theme/colors';

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = new URL('../../apps/mobile/assets/', import.meta.url);

/** Android may mask everything outside the central 66/108 of an adaptive icon. */
const ADAPTIVE_PLATE_RATIO = 0.5;

interface IconStyle {
  /** The plate's diameter as a fraction of the image's width. */
  plateRatio: number;
  rimColor: string;
  innerColor: string;
  holeColor: string;
  /** The image is transparent without it. */
  backgroundColor?: string;
}

function getPlateColors({ colors, tints }: Theme): Omit<IconStyle, 'plateRatio'> {
  return { rimColor: tints.primary, innerColor: colors.background, holeColor: colors.primary };
}

function createSvg({ plateRatio, rimColor, innerColor, holeColor }: IconStyle): string {
  const extent = PLATE_RADIUS / plateRatio;
  const viewBox = [-extent, -extent, 2 * extent, 2 * extent].join(' ');
  const rimWidth = PLATE_RADIUS - PLATE_INNER_RADIUS;
  const holes = HOLE_CENTERS.map(({ x, y }) => `<circle cx="${x}" cy="${y}" r="${HOLE_RADIUS}"/>`);

  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
      width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
      <circle r="${PLATE_RADIUS - rimWidth / 2}" fill="${innerColor}"
        stroke="${rimColor}" stroke-width="${rimWidth}"/>
      <g fill="${holeColor}">${holes.join('')}</g>
    </svg>`;
}

const stylesByFileName: Record<string, IconStyle> = {
  'icon.png': {
    ...getPlateColors(lightTheme),
    plateRatio: 0.72,
    backgroundColor: lightTheme.colors.primary,
  },
  'adaptive-icon.png': { ...getPlateColors(lightTheme), plateRatio: ADAPTIVE_PLATE_RATIO },
  'adaptive-icon-monochrome.png': {
    plateRatio: ADAPTIVE_PLATE_RATIO,
    rimColor: 'white',
    innerColor: 'none',
    holeColor: 'white',
  },
  'splash-icon.png': { ...getPlateColors(lightTheme), plateRatio: 0.98 },
  'splash-icon-dark.png': { ...getPlateColors(darkTheme), plateRatio: 0.98 },
};

export async function writeAppIcons(): Promise<void> {
  for (const [fileName, style] of Object.entries(stylesByFileName)) {
    const image = sharp(Buffer.from(createSvg(style)));
    // Flattening also removes the alpha channel, which the App Store rejects in an app icon.
    if (style.backgroundColor) image.flatten({ background: style.backgroundColor });
    await image.toFile(fileURLToPath(new URL(fileName, OUTPUT_DIRECTORY)));
    console.log(`Wrote ${fileName}`);
  }
}
