import { expect, it } from 'vitest';
import { createPlainImage } from '../../../../test/images';
import { getColorName, measureColorShare } from './colors';
import { toRgbImage } from './rgbImage';

it.each([
  [[200, 30, 20], 'red'],
  [[70, 10, 14], 'red'],
  [[240, 130, 20], 'orange'],
  [[230, 210, 40], 'yellow'],
  [[60, 130, 50], 'green'],
  [[170, 130, 90], 'brown'],
  [[110, 40, 100], 'purple'],
  [[120, 118, 112], 'white'],
  [[30, 60, 200], undefined],
  [[20, 2, 2], undefined],
])('names the color %j as %s', (channels, expectedName) => {
  expect(getColorName(...channels)).toBe(expectedName);
});

it('measures a color only inside the region', async () => {
  const image = await toRgbImage(createPlainImage(64, 32).extend({ right: 64, background: 'red' }));

  expect(measureColorShare(image, { left: 48, top: 0, width: 64, height: 32 }, ['red'])).toBe(0.75);
});
