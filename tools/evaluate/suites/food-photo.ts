import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { resolveFoodName } from '@platesift/domain/foods';
import { compact, intersection, sumBy, uniq } from 'es-toolkit';
import { z } from 'zod';
import { sanitizeJpeg } from '../../../apps/server/src/features/media/sanitizeJpeg';
import { createBundledRecognizer } from '../../../apps/server/src/services/foodPhoto/bundledRecognizer';
import type { FoodScene } from '../../../apps/server/src/services/foodPhoto/FoodPhotoRecognizer';
import { createOcrPool } from '../../../apps/server/src/services/ocr/ocrPool';
import { type EvaluatedRow, formatFraction, formatRate, type Metrics, type Suite } from '../suite';

const inputSchema = z.object({ imagePath: z.string() });
const rowSchema = inputSchema.extend({
  expectedIngredients: z.array(z.string()).default([]),
  expectedDish: z.string().optional(),
});

type Row = z.infer<typeof rowSchema>;

interface Prediction {
  ingredients: string[];
}

const ocrPool = createOcrPool();
const recognizer = createBundledRecognizer(ocrPool);

/** The app knows the scene from its screen. Here it is the image's directory or file name. */
function getScene(imagePath: string): FoodScene {
  return /\bmeals?\b/.test(imagePath) ? 'meal' : 'pantry';
}

/** Aliases of one catalog food, such as "eggplant" and "aubergine", have the same key. */
function getFoodKeys(names: string[]): string[] {
  return uniq(names.map((name) => resolveFoodName(name).foodId ?? name.toLowerCase()));
}

function computeMetrics(rows: EvaluatedRow<Row, Prediction>[]): Metrics {
  const photos = rows.map(({ row, prediction }) => {
    const expected = getFoodKeys(compact([row.expectedDish, ...row.expectedIngredients]));
    const predicted = getFoodKeys(prediction.ingredients);
    return { expected, predicted, correct: intersection(predicted, expected) };
  });
  const correctCount = sumBy(photos, ({ correct }) => correct.length);
  const predictedCount = sumBy(photos, ({ predicted }) => predicted.length);
  const expectedCount = sumBy(photos, ({ expected }) => expected.length);
  return {
    Precision: formatFraction(correctCount, predictedCount),
    Recall: formatFraction(correctCount, expectedCount),
    'Photos with a correct suggestion': formatRate(photos, ({ correct }) => correct.length > 0),
    'Photos with no suggestion': formatRate(photos, ({ predicted }) => predicted.length === 0),
  };
}

export const suite: Suite<z.infer<typeof inputSchema>, Row, Prediction> = {
  inputSchema,
  rowSchema,
  async predictRow({ imagePath }, dataDirectory) {
    const jpeg = await sanitizeJpeg(await readFile(resolve(dataDirectory, imagePath)));
    const foods = await recognizer.recognizeFoods(jpeg, getScene(imagePath));
    return { ingredients: foods.map(({ name }) => name) };
  },
  computeMetrics,
  async releaseResources() {
    await Promise.all([recognizer.close(), ocrPool.close()]);
  },
};
