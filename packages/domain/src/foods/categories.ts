import { ALCOHOLIC_DRINKS } from './data/alcoholicDrinks';
import { AMERICAN_DISHES } from './data/americanDishes';
import { BAKING } from './data/baking';
import { BISCUITS } from './data/biscuits';
import { BREADS } from './data/breads';
import { BREAKFASTS } from './data/breakfasts';
import { BRITISH_DISHES } from './data/britishDishes';
import { CAKES } from './data/cakes';
import { CEREALS } from './data/cereals';
import { CHEESE } from './data/cheese';
import { CONDIMENTS } from './data/condiments';
import { CURED_MEAT } from './data/curedMeat';
import { DAIRY } from './data/dairy';
import { DESSERTS } from './data/desserts';
import { DRIED_FRUIT } from './data/driedFruit';
import { EAST_ASIAN_DISHES } from './data/eastAsianDishes';
import { EGGS } from './data/eggs';
import { FATS } from './data/fats';
import { FISH } from './data/fish';
import { FRUIT } from './data/fruit';
import { GRAINS } from './data/grains';
import { HERBS } from './data/herbs';
import { HOT_DRINKS } from './data/hotDrinks';
import { INDIAN_DISHES } from './data/indianDishes';
import { ITALIAN_DISHES } from './data/italianDishes';
import { LEAFY_VEGETABLES } from './data/leafyVegetables';
import { MEAT } from './data/meat';
import { MEDITERRANEAN_DISHES } from './data/mediterraneanDishes';
import { MEXICAN_DISHES } from './data/mexicanDishes';
import { NUTS_AND_SEEDS } from './data/nutsAndSeeds';
import { PASTA } from './data/pasta';
import { PLANT_ALTERNATIVES } from './data/plantAlternatives';
import { PREPARATIONS } from './data/preparations';
import { PULSES } from './data/pulses';
import { ROOT_VEGETABLES } from './data/rootVegetables';
import { SALADS } from './data/salads';
import { SANDWICHES } from './data/sandwiches';
import { SAUCES } from './data/sauces';
import { SHELLFISH } from './data/shellfish';
import { SIDE_DISHES } from './data/sideDishes';
import { SNACKS } from './data/snacks';
import { SOFT_DRINKS } from './data/softDrinks';
import { SOUPS } from './data/soups';
import { SPICES } from './data/spices';
import { SWEETENERS } from './data/sweeteners';
import { SWEETS } from './data/sweets';
import { VEGETABLES } from './data/vegetables';
import type { FoodDefinition, Portions } from './schema';

export interface CategoryDefinition {
  foods: FoodDefinition[];
  /** Applies to the units that a food's own `portions` omits. */
  defaultPortions?: Partial<Portions>;
}

/** Foods that a home cook keeps and cooks with. */
export const INGREDIENT_CATEGORIES = {
  vegetables: { foods: VEGETABLES, defaultPortions: { cup: 150 } },
  rootVegetables: { foods: ROOT_VEGETABLES, defaultPortions: { cup: 140 } },
  leafyVegetables: { foods: LEAFY_VEGETABLES, defaultPortions: { cup: 30 } },
  fruit: { foods: FRUIT, defaultPortions: { cup: 150 } },
  driedFruit: { foods: DRIED_FRUIT, defaultPortions: { cup: 150 } },
  herbs: { foods: HERBS, defaultPortions: { piece: 1, cup: 25, packet: 30 } },
  spices: { foods: SPICES, defaultPortions: { cup: 110 } },
  meat: { foods: MEAT, defaultPortions: { slice: 30, cup: 135 } },
  curedMeat: { foods: CURED_MEAT, defaultPortions: { cup: 135 } },
  fish: { foods: FISH, defaultPortions: { cup: 135, can: 120 } },
  shellfish: { foods: SHELLFISH, defaultPortions: { cup: 135, can: 120 } },
  dairy: { foods: DAIRY },
  cheese: { foods: CHEESE, defaultPortions: { slice: 21, cup: 113 } },
  eggs: { foods: EGGS },
  plantAlternatives: { foods: PLANT_ALTERNATIVES },
  pulses: { foods: PULSES, defaultPortions: { piece: 1, cup: 175, can: 240 } },
  nutsAndSeeds: { foods: NUTS_AND_SEEDS, defaultPortions: { piece: 1.3, cup: 140, packet: 50 } },
  grains: { foods: GRAINS, defaultPortions: { cup: 165 } },
  pasta: { foods: PASTA, defaultPortions: { cup: 150 } },
  breads: { foods: BREADS, defaultPortions: { piece: 32, slice: 32, cup: 40 } },
  baking: { foods: BAKING, defaultPortions: { cup: 125 } },
  sweeteners: { foods: SWEETENERS, defaultPortions: { cup: 320 } },
  fats: { foods: FATS, defaultPortions: { cup: 220 } },
  condiments: { foods: CONDIMENTS, defaultPortions: { packet: 9 } },
  sauces: { foods: SAUCES },
  cereals: { foods: CEREALS, defaultPortions: { cup: 35 } },
} satisfies Record<string, CategoryDefinition>;

export const CATEGORIES = {
  ...INGREDIENT_CATEGORIES,
  breakfasts: { foods: BREAKFASTS, defaultPortions: { cup: 200 } },
  sandwiches: { foods: SANDWICHES },
  italianDishes: { foods: ITALIAN_DISHES },
  mediterraneanDishes: { foods: MEDITERRANEAN_DISHES },
  britishDishes: { foods: BRITISH_DISHES },
  americanDishes: { foods: AMERICAN_DISHES },
  sideDishes: { foods: SIDE_DISHES },
  salads: { foods: SALADS, defaultPortions: { cup: 180 } },
  soups: { foods: SOUPS },
  indianDishes: { foods: INDIAN_DISHES },
  eastAsianDishes: { foods: EAST_ASIAN_DISHES, defaultPortions: { cup: 200 } },
  mexicanDishes: { foods: MEXICAN_DISHES },
  cakes: { foods: CAKES },
  desserts: { foods: DESSERTS },
  biscuits: { foods: BISCUITS, defaultPortions: { cup: 60, packet: 50 } },
  snacks: { foods: SNACKS, defaultPortions: { cup: 30 } },
  sweets: { foods: SWEETS, defaultPortions: { cup: 170 } },
  hotDrinks: { foods: HOT_DRINKS, defaultPortions: { can: 330 } },
  softDrinks: { foods: SOFT_DRINKS, defaultPortions: { can: 350 } },
  alcoholicDrinks: { foods: ALCOHOLIC_DRINKS, defaultPortions: { can: 400, bottle: 350 } },
  preparations: { foods: PREPARATIONS },
} satisfies Record<string, CategoryDefinition>;

export type FoodCategory = keyof typeof CATEGORIES;
