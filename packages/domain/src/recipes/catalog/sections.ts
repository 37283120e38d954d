import { BREAKFASTS } from './recipes/breakfasts';
import { CURRIES } from './recipes/curries';
import { DESSERTS } from './recipes/desserts';
import { EGG_DISHES } from './recipes/eggs';
import { FISH_DISHES } from './recipes/fish';
import { MEAT_DISHES } from './recipes/meat';
import { PAN_DISHES } from './recipes/panDishes';
import { PASTA_DISHES } from './recipes/pastaDishes';
import { POULTRY_DISHES } from './recipes/poultry';
import { RICE_DISHES } from './recipes/riceDishes';
import { SALADS } from './recipes/salads';
import { SIDES } from './recipes/sides';
import { SOUPS } from './recipes/soups';
import { STIR_FRIES } from './recipes/stirFries';
import { VEGETABLE_MAINS } from './recipes/vegetableMains';
import type { RecipeTemplate } from './template';

export type MealSize = 'main' | 'light' | 'snack';

export interface CatalogSection {
  templates: RecipeTemplate[];
  mealSize: MealSize;
}

export const CATALOG_SECTIONS: CatalogSection[] = [
  { templates: POULTRY_DISHES, mealSize: 'main' },
  { templates: MEAT_DISHES, mealSize: 'main' },
  { templates: FISH_DISHES, mealSize: 'main' },
  { templates: VEGETABLE_MAINS, mealSize: 'main' },
  { templates: CURRIES, mealSize: 'main' },
  { templates: RICE_DISHES, mealSize: 'main' },
  { templates: STIR_FRIES, mealSize: 'main' },
  { templates: PASTA_DISHES, mealSize: 'main' },
  { templates: PAN_DISHES, mealSize: 'main' },
  { templates: EGG_DISHES, mealSize: 'main' },
  { templates: SOUPS, mealSize: 'light' },
  { templates: SALADS, mealSize: 'light' },
  { templates: SIDES, mealSize: 'snack' },
  { templates: BREAKFASTS, mealSize: 'snack' },
  { templates: DESSERTS, mealSize: 'snack' },
];
