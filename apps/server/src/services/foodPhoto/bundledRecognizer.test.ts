import { afterAll, expect, it } from 'vitest';
import { createPlainImage } from '../../../test/images';
import { renderLabelPhoto } from '../../../test/labelImages';
import { renderPantryPhoto } from '../../../test/pantryImages';
import { createOcrPool } from '../ocr/ocrPool';
import { createBundledRecognizer } from './bundledRecognizer';

const ocrPool = createOcrPool();
const recognizer = createBundledRecognizer(ocrPool);

afterAll(() => Promise.all([recognizer.close(), ocrPool.close()]));

it('combines classified produce with package text', async () => {
  const jpeg = await renderPantryPhoto('Basmati rice');

  expect(await recognizer.recognizeFoods(jpeg, 'pantry')).toEqual(
    expect.arrayContaining([
      { foodId: 'tomato', name: 'tomato' },
      { foodId: 'basmati-rice', name: 'basmati rice' },
    ]),
  );
});

it.each([
  ['meal', [{ foodId: 'lasagne', name: 'lasagne' }]],
  ['pantry', []],
])('names a dish only in a meal: %s scene', async (scene, expectedFoods) => {
  const jpeg = await renderLabelPhoto('Lasagne');

  expect(await recognizer.recognizeFoods(jpeg, scene)).toEqual(expectedFoods);
});

it.each([
  ['of one pixel', createPlainImage(1, 1)],
  ['with an extreme aspect ratio', createPlainImage(4000, 20)],
  ['with one channel', createPlainImage(400, 50).toColorspace('b-w')],
])('finds no food in a blank photo %s', async (_description, image) => {
  expect(await recognizer.recognizeFoods(await image.jpeg().toBuffer(), 'pantry')).toEqual([]);
});
