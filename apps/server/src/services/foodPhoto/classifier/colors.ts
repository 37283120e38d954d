import { range } from 'es-toolkit';
import type { Region } from 'sharp';
import { CHANNEL_COUNT, type RgbImage } from './rgbImage';

export type ColorName = 'red' | 'orange' | 'yellow' | 'green' | 'brown' | 'purple' | 'white';

interface ColorRange {
  name: ColorName;
  /** In degrees from -180 to 180, with pure red at 0. */
  minHue: number;
  maxHue: number;
  minSaturation: number;
}

/** The first match applies, so brown is an orange or yellow of low saturation. */
const COLOR_RANGES: ColorRange[] = [
  { name: 'red', minHue: -15, maxHue: 18, minSaturation: 0.6 },
  { name: 'orange', minHue: 18, maxHue: 38, minSaturation: 0.7 },
  { name: 'yellow', minHue: 38, maxHue: 66, minSaturation: 0.5 },
  { name: 'green', minHue: 55, maxHue: 170, minSaturation: 0.25 },
  { name: 'brown', minHue: 10, maxHue: 50, minSaturation: 0.3 },
  { name: 'purple', minHue: -70, maxHue: 0, minSaturation: 0.35 },
];
const MAX_WHITE_SATURATION = 0.35;
/** Below this value of its brightest channel, a pixel's hue is sensor noise. */
const MIN_BRIGHTNESS = 30;
const SAMPLE_STEP_PIXELS = 8;

/** Ignores brightness, which varies between shelves, so gray counts as white. */
export function getColorName(red: number, green: number, blue: number): ColorName | undefined {
  const brightness = Math.max(red, green, blue);
  if (brightness < MIN_BRIGHTNESS) return undefined;

  const saturation = 1 - Math.min(red, green, blue) / brightness;
  const hue = (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI;
  const colorRange = COLOR_RANGES.find(
    ({ minHue, maxHue, minSaturation }) =>
      hue >= minHue && hue < maxHue && saturation > minSaturation,
  );
  return colorRange?.name ?? (saturation < MAX_WHITE_SATURATION ? 'white' : undefined);
}

function getPixelColor({ data, info }: RgbImage, x: number, y: number): ColorName | undefined {
  const offset = (y * info.width + x) * CHANNEL_COUNT;
  return getColorName(
    data.readUInt8(offset),
    data.readUInt8(offset + 1),
    data.readUInt8(offset + 2),
  );
}

/** Returns the fraction of `region` that has one of `colors`. */
export function measureColorShare(
  image: RgbImage,
  { left, top, width, height }: Region,
  colors: ColorName[],
): number {
  const samples = range(top, top + height, SAMPLE_STEP_PIXELS).flatMap((y) =>
    range(left, left + width, SAMPLE_STEP_PIXELS).map((x) => getPixelColor(image, x, y)),
  );
  return samples.filter((color) => color && colors.includes(color)).length / samples.length;
}
