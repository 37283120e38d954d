import { getFood, toFoodReference } from '@platesift/domain/foods';
import { union } from 'es-toolkit';
import type { OcrPool } from '../ocr/ocrPool';
import { createClassifierPool } from './classifierPool';
import type { FoodPhotoRecognizer } from './FoodPhotoRecognizer';
import { readPackageFoods } from './packageText';

interface BundledRecognizer extends FoodPhotoRecognizer {
  /** Ends the classifier process. The caller owns `ocrPool`. */
  close(): Promise<void>;
}

/** Combines an image classifier with OCR of package text. Nothing starts before the first photo. */
export function createBundledRecognizer(ocrPool: OcrPool): BundledRecognizer {
  const classifierPool = createClassifierPool();

  return {
    async recognizeFoods(jpeg, scene) {
      const [foodIds, packageFoods] = await Promise.all([
        classifierPool.runTask('classifyPhoto', { jpeg, scene }),
        readPackageFoods(ocrPool, jpeg),
      ]);
      const classifiedFoods = foodIds.flatMap((foodId) => getFood(foodId) ?? []);
      return union(classifiedFoods, packageFoods)
        .filter((food) => scene === 'meal' || food.isIngredient)
        .map(toFoodReference);
    },
    close: () => classifierPool.close(),
  };
}
