import sharp from 'sharp';
import type { FoodScene } from '../FoodPhotoRecognizer';
import type { ImageNetModel } from './efficientNet';
import { MEAL_CLASSES, getFoodProbability } from './foodClasses';
import { detectIngredients } from './ingredientDetection';
import { toRgbImage } from './rgbImage';

/** The size at which the model was trained. */
const MEAL_INPUT_PIXELS = 224;
const MIN_MEAL_PROBABILITY = 0.4;

export interface ClassificationRequest {
  jpeg: Buffer;
  scene: FoodScene;
}

async function classifyMeal(model: ImageNetModel, jpeg: Buffer): Promise<string[]> {
  const centerSquare = await toRgbImage(sharp(jpeg).resize(MEAL_INPUT_PIXELS, MEAL_INPUT_PIXELS));
  const probabilities = model.classifyImage(centerSquare);
  return MEAL_CLASSES.filter(
    (meal) => getFoodProbability(meal, probabilities) >= MIN_MEAL_PROBABILITY,
  ).map(({ foodId }) => foodId);
}

/** Returns food ids. Meals are not searched by window, which misnames cooked and mixed food. */
export function classifyPhoto(
  model: ImageNetModel,
  { jpeg, scene }: ClassificationRequest,
): Promise<string[]> {
  return scene === 'meal' ? classifyMeal(model, jpeg) : detectIngredients(model, jpeg);
}
