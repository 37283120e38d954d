import {
  type Connector,
  type Food,
  getComponents,
  getFood,
  hasSameRoot,
  isKindOfFood,
  type Qualifier,
} from '../foods';

export interface DishPart {
  food: Food;
  isGlutenFree: boolean;
  qualifier?: Qualifier;
  /** True for a usual component that the text does not name. */
  isImplied: boolean;
}

/** "Pizza without the crust" was still baked on its base. */
const NON_REMOVABLE_FOOD_IDS = new Set(['pizza-base', 'pastry', 'batter']);

const MILK_IDS = ['milk', 'plant-milk', 'coconut-milk'];

const PLANT_MILK_IDS_BY_FOOD_ID = new Map([
  ['oats', 'oat-milk'],
  ['almond', 'almond-milk'],
  ['coconut', 'coconut-drink'],
  ['coconut-milk', 'coconut-drink'],
  // "Soy" alone is an alias of soy sauce.
  ['soy-sauce', 'soya-milk'],
]);

export function isMilk(food: Food): boolean {
  return MILK_IDS.some((id) => isKindOfFood(food.id, id));
}

/** Reads "oat" in "oat latte" as oat milk. */
export function resolvePlantMilk(food: Food, mainFood: Food): Food {
  if (mainFood.category !== 'hotDrinks') return food;
  return getFood(PLANT_MILK_IDS_BY_FOOD_ID.get(food.id)) ?? food;
}

/** A dish stays beside its components only if it has a gluten risk of its own. */
export function expandDish(part: DishPart): DishPart[] {
  const components = getComponents(part.food).flatMap((food) =>
    expandDish({ ...part, food, isImplied: true }),
  );
  return components.length === 0 || part.food.gluten ? [part, ...components] : components;
}

export function removeComponent(parts: DishPart[], negatedFood: Food): DishPart[] {
  return parts.filter(
    ({ food, isImplied }) =>
      !isImplied || NON_REMOVABLE_FOOD_IDS.has(food.id) || !hasSameRoot(food, negatedFood),
  );
}

/** True when `food` takes the place of `component`: "latte with oat milk", "BLT on rye bread". */
export function replacesComponent(food: Food, component: Food, connector: Connector): boolean {
  if (component.id === 'milk') return isMilk(food) || isKindOfFood(food.id, 'water');
  if (component.glutenClass === 'none') return false;
  if (component.glutenFreeSubstituteId === food.id) return true;
  // "Burger with GF toast" still has its bun.
  return connector === 'with' ? isKindOfFood(component.id, food.id) : hasSameRoot(component, food);
}
