import type { FoodPhotoRecognizer } from '../src/services/foodPhoto/FoodPhotoRecognizer';

export const RECOGNIZED_FOODS = ['egg', 'spinach', 'potato'].map((name) => ({
  foodId: name,
  name,
}));

export const fakeFoodPhotoRecognizer: FoodPhotoRecognizer = {
  recognizeFoods: async () => RECOGNIZED_FOODS,
};
