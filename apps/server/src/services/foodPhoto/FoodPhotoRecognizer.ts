import type { FoodReference } from '@platesift/domain/records';

export type FoodScene = 'pantry' | 'meal';

export interface FoodPhotoRecognizer {
  /** Rejects with `recognition_unavailable` when the model is busy, unreachable or too slow. */
  recognizeFoods(jpeg: Buffer, scene: FoodScene): Promise<FoodReference[]>;
}
