import { once, uniq } from 'es-toolkit';
import type { FodmapGroup, FoodReference } from '../records';
import {
  CATEGORIES,
  type CategoryDefinition,
  type FoodCategory,
  INGREDIENT_CATEGORIES,
} from './categories';
import type { FoodDefinition, FoodFamily, Grain } from './schema';

const GLUTEN_CLASSES_BY_SEVERITY = ['contains', 'oats', 'check_label', 'gluten_free_oats'] as const;
export type GlutenClass = (typeof GLUTEN_CLASSES_BY_SEVERITY)[number] | 'none';

/** `glutenClass`, `grain`, `families` and `fodmapGroups` include those of the components. */
export interface Food extends FoodDefinition {
  category: FoodCategory;
  isIngredient: boolean;
  aliases: string[];
  componentIds: string[];
  glutenClass: GlutenClass;
  grain?: Grain;
  families: FoodFamily[];
  fodmapGroups: FodmapGroup[];
}

function createFood(definition: FoodDefinition, category: FoodCategory): Food {
  const { defaultPortions }: CategoryDefinition = CATEGORIES[category];
  const { gluten } = definition;
  const isGrain = gluten === 'wheat' || gluten === 'barley' || gluten === 'rye';
  return {
    aliases: [],
    componentIds: [],
    families: [],
    fodmapGroups: [],
    ...definition,
    category,
    isIngredient: category in INGREDIENT_CATEGORIES && !definition.componentIds,
    glutenClass: isGrain ? 'contains' : (gluten ?? 'none'),
    grain: isGrain ? gluten : undefined,
    portions: { ...defaultPortions, ...definition.portions },
  };
}

function mergeComponents(food: Food, foodsById: Map<string, Food>): Food {
  if (food.componentIds.length === 0) return food;
  const components = food.componentIds.flatMap((id) => foodsById.get(id) ?? []);
  const parts = [food, ...components.map((component) => mergeComponents(component, foodsById))];
  const glutenClasses = parts.map((part) => part.glutenClass);
  return {
    ...food,
    glutenClass: GLUTEN_CLASSES_BY_SEVERITY.find((name) => glutenClasses.includes(name)) ?? 'none',
    grain: parts.find((part) => part.grain)?.grain,
    families: uniq(parts.flatMap((part) => part.families)),
    fodmapGroups: uniq(parts.flatMap((part) => part.fodmapGroups)),
  };
}

export const getAllFoods = once((): Food[] => {
  const foods = (Object.keys(CATEGORIES) as FoodCategory[]).flatMap((category) =>
    CATEGORIES[category].foods.map((definition) => createFood(definition, category)),
  );
  const foodsById = indexFoods(foods);
  return foods.map((food) => mergeComponents(food, foodsById));
});

function indexFoods(foods: Food[]): Map<string, Food> {
  return new Map(foods.map((food) => [food.id, food]));
}

const getFoodsById = once(() => indexFoods(getAllFoods()));

export function getFood(id: string | undefined): Food | undefined {
  return id === undefined ? undefined : getFoodsById().get(id);
}

export function getComponents(food: Food): Food[] {
  return food.componentIds.flatMap((id) => getFood(id) ?? []);
}

export function toFoodReference(food: Food): FoodReference {
  return { foodId: food.id, name: food.name };
}

/** True when `foodId` is `ancestorId` or descends from it through `parentId`. */
export function isKindOfFood(foodId: string, ancestorId: string): boolean {
  if (foodId === ancestorId) return true;
  const parentId = getFood(foodId)?.parentId;
  return parentId !== undefined && isKindOfFood(parentId, ancestorId);
}

function getRootId(food: Food): string {
  const parent = getFood(food.parentId);
  return parent ? getRootId(parent) : food.id;
}

/** True for two kinds of one food, such as toast and sourdough. */
export function hasSameRoot(first: Food, second: Food): boolean {
  return getRootId(first) === getRootId(second);
}
