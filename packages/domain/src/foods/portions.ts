import { clamp } from 'es-toolkit';
import type { Food } from './catalog';
import type { Portions } from './schema';

/** Meals are measured as eaten. Recipes measure rice, pasta and meat before cooking. */
export type FoodState = 'cooked' | 'uncooked';

const MILLILITERS_PER_CUP = 240;

/** A food without a `cup` weight has the density of water. */
function convertVolume(milliliters: number, { cup = MILLILITERS_PER_CUP }: Portions): number {
  return (milliliters * cup) / MILLILITERS_PER_CUP;
}

const GRAMS_BY_UNIT = {
  g: () => 1,
  kg: () => 1000,
  oz: () => 28.35,
  lb: () => 453.6,
  ml: (portions) => convertVolume(1, portions),
  l: (portions) => convertVolume(1000, portions),
  tsp: (portions) => convertVolume(5, portions),
  tbsp: (portions) => convertVolume(15, portions),
  fl_oz: (portions) => convertVolume(30, portions),
  cup: (portions) => convertVolume(MILLILITERS_PER_CUP, portions),
  pint: (portions) => convertVolume(568, portions),
  splash: (portions) => convertVolume(15, portions),
  shot: (portions) => convertVolume(35, portions),
  glass: (portions) => portions.glass ?? convertVolume(250, portions),
  bottle: (portions) => portions.bottle ?? convertVolume(500, portions),
  can: (portions) => portions.can ?? convertVolume(400, portions),
  scoop: (portions) => portions.scoop ?? convertVolume(120, portions),
  bowl: (portions) => Math.max(portions.serving, convertVolume(300, portions)),
  serving: ({ serving }) => serving,
  piece: ({ piece, serving }) => piece ?? serving,
  slice: ({ slice, serving }) => slice ?? serving,
  packet: ({ packet, serving }) => packet ?? serving,
  handful: ({ serving }) => clamp(serving, 10, 50),
  bunch: ({ serving }) => clamp(serving * 3, 30, 250),
  bite: ({ serving }) => Math.min(serving, 20),
  knob: () => 12,
  sprig: () => 1,
  pinch: () => 0.4,
} satisfies Record<string, (portions: Portions) => number>;

export type FoodUnit = keyof typeof GRAMS_BY_UNIT;

function getPortions(food: Food, state: FoodState): Portions {
  if (state === 'cooked' || !food.uncookedPer100g) return food.portions;
  // Cooking changes the water content of a serving, not its energy.
  const serving = (food.portions.serving * food.per100g.kcal) / food.uncookedPer100g.kcal;
  return { ...food.portions, serving, ...food.uncookedPortions };
}

export function getGrams(
  food: Food,
  amount: number,
  unit: FoodUnit,
  state: FoodState = 'cooked',
): number {
  return amount * GRAMS_BY_UNIT[unit](getPortions(food, state));
}
