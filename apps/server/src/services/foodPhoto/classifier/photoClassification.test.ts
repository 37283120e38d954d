import { getFood } from '@platesift/domain/foods';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { CLASS_COUNT } from './efficientNet';
import { INGREDIENT_CLASSES, MEAL_CLASSES } from './foodClasses';
import { classifyPhoto } from './photoClassification';

const [ZUCCHINI, CUCUMBER, ORANGE, PIZZA] = [939, 943, 950, 963];

/** Only the first window has probabilities. Both arguments are keyed by class index. */
function createStubModel(windowProbabilities, imageProbabilities = windowProbabilities) {
  const toArray = (probabilities) =>
    Float32Array.from({ length: CLASS_COUNT }, (_, index) => probabilities[index] ?? 0);
  return {
    classifyWindows: () => toArray(windowProbabilities),
    classifyImage: () => toArray(imageProbabilities),
  };
}

async function classifyPlainPhoto(model, background, scene = 'pantry') {
  const image = sharp({ create: { width: 80, height: 10, channels: 3, background } });
  return classifyPhoto(model, { jpeg: await image.jpeg().toBuffer(), scene });
}

it.each([
  ['red', ['tomato']],
  ['darkorange', ['orange']],
  ['gold', ['lemon']],
  ['blue', []],
])('names a round fruit by its color: %s', async (color, expectedFoodIds) => {
  const model = createStubModel({ [ORANGE]: 0.9 });

  expect(await classifyPlainPhoto(model, color)).toEqual(expectedFoodIds);
});

it('drops a candidate that its crop does not confirm', async () => {
  const model = createStubModel({ [CUCUMBER]: 0.9 }, { [CUCUMBER]: 0.01 });

  expect(await classifyPlainPhoto(model, 'green')).toEqual([]);
});

it('gives one object only its most probable name', async () => {
  const model = createStubModel({ [ZUCCHINI]: 0.4, [CUCUMBER]: 0.5 });

  expect(await classifyPlainPhoto(model, 'green')).toEqual(['cucumber']);
});

it.each([
  ['meal', 0.8, ['pizza']],
  ['meal', 0.2, []],
  ['pantry', 0.8, []],
])(
  'in the %s scene, a dish of probability %d gives %j',
  async (scene, probability, expectedFoodIds) => {
    const model = createStubModel({ [PIZZA]: probability });

    expect(await classifyPlainPhoto(model, 'red', scene)).toEqual(expectedFoodIds);
  },
);

it('maps every pantry class to a catalog ingredient', () => {
  expect(INGREDIENT_CLASSES.filter(({ foodId }) => !getFood(foodId)?.isIngredient)).toEqual([]);
});

it('maps every meal class to a catalog food', () => {
  expect(MEAL_CLASSES.filter(({ foodId }) => !getFood(foodId))).toEqual([]);
});
