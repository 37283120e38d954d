import { expect, it } from 'vitest';
import { OcrTimeoutError, OcrUnavailableError } from '../ocr/errors';
import { findProductFood, readPackageFoods } from './packageText';

function createLine(lineText, confidence = 90) {
  return { words: lineText.split(' ').map((text) => ({ text, confidence })) };
}

function createFailingPool(error) {
  return { runJob: () => Promise.reject(error) };
}

it.each([
  ['BASMATI RICE 500g', 'basmati-rice'],
  ['Unsweetened Almond Milk', 'almond-milk'],
  ['Strawberry Jam', 'jam'],
  ['Large free range eggs', 'egg'],
  ['Tuna in olive oil', 'tuna'],
  ['Peanut butter no added sugar', 'peanut-butter'],
  ['Reduced salt soy sauce', 'soy-sauce'],
  ['Gluten-free pasta', 'pasta'],
  ['Sea salt 500g', 'salt'],
])('reads "%s" as %s', (lineText, expectedFoodId) => {
  expect(findProductFood(createLine(lineText))?.id).toBe(expectedFoodId);
});

it.each([
  'MULTI AIR FLOW',
  'Celery free',
  'Free from milk',
  'May contain peanuts',
  'Chicken flavour',
  'water, sugar, salt',
  'Salt 0.5g',
  'GLUTEN',
])('finds no product in "%s"', (lineText) => {
  expect(findProductFood(createLine(lineText))).toBeUndefined();
});

it('ignores a word of low confidence', () => {
  expect(findProductFood(createLine('ham', 45))).toBeUndefined();
});

it('returns no foods when OCR times out', async () => {
  const ocrPool = createFailingPool(new OcrTimeoutError('Timeout'));

  expect(await readPackageFoods(ocrPool, Buffer.alloc(0))).toEqual([]);
});

it('rejects when the OCR queue is full', async () => {
  const error = new OcrUnavailableError('Queue full');

  await expect(readPackageFoods(createFailingPool(error), Buffer.alloc(0))).rejects.toBe(error);
});
