import { uniqBy } from 'es-toolkit';
import { resolveFoodName, toFoodReference } from '../../foods';
import type { FoodReference } from '../../records';
import { normalizeText } from '../../text';
import { getRequiredFood } from '../catalog/compileCatalog';

export const DEFAULT_STAPLE_IDS = [
  'water',
  'vegetable-oil',
  'olive-oil',
  'salt',
  'black-pepper',
  'sugar',
  'vinegar',
  'mixed-herbs',
  'spices',
];

const OTHER_STAPLE_IDS = [
  'butter',
  'milk',
  'egg',
  'onion',
  'garlic',
  'lemon',
  'rice',
  'potato',
  'gluten-free-pasta',
  'gluten-free-stock',
  'tinned-tomatoes',
  'tamari',
  'cornflour',
  'honey',
];

const COMMON_ITEM_IDS = [
  'egg',
  'tomato',
  'onion',
  'carrot',
  'cheese',
  'milk',
  'potato',
  'chicken',
  'rice',
  'bell-pepper',
  'butter',
  'yoghurt',
  'garlic',
  'lemon',
  'cucumber',
  'lettuce',
  'mushroom',
  'spinach',
  'broccoli',
  'beef-mince',
  'bacon',
  'salmon',
  'pasta',
  'tinned-tomatoes',
  'chickpeas',
  'apple',
];

function toReferences(foodIds: string[]): FoodReference[] {
  return foodIds.map((foodId) => toFoodReference(getRequiredFood(foodId)));
}

export function getDefaultStaples(): FoodReference[] {
  return toReferences(DEFAULT_STAPLE_IDS);
}

export function getStapleOptions(): FoodReference[] {
  return toReferences([...DEFAULT_STAPLE_IDS, ...OTHER_STAPLE_IDS]);
}

export function getCommonPantryItems(): FoodReference[] {
  return toReferences(COMMON_ITEM_IDS);
}

export function getPantryItemKey({ foodId, name }: FoodReference): string {
  return foodId ?? normalizeText(name);
}

/** An item that is already present keeps its position and its `isGlutenFree`. */
export function addPantryItems(
  items: FoodReference[],
  additions: FoodReference[],
): FoodReference[] {
  return uniqBy([...items, ...additions], getPantryItemKey);
}

/** "Half and half" is one food, whereas "eggs and ham" is two. */
function resolveConjunction(text: string): FoodReference[] {
  const item = resolveFoodName(text);
  return item.foodId ? [item] : text.split(/ (?:and|&) /i).map(resolveFoodName);
}

/** Splits a typed list into items. An unknown item is kept under its own name. */
export function parsePantryText(text: string): FoodReference[] {
  const items = text.split(/[;\n]|(?<!\d),|,(?!\d)/).flatMap(resolveConjunction);
  return addPantryItems(
    [],
    items.filter(({ name }) => name !== ''),
  );
}
