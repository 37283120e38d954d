import { sumBy } from 'es-toolkit';
import type { ColorName } from './colors';

/** The indexes of ImageNet classes in the model's output. */
const CLASS_INDEXES = {
  croquetBall: 522,
  golfBall: 574,
  pingPongBall: 722,
  tennisBall: 852,
  guacamole: 924,
  consomme: 925,
  hotPot: 926,
  trifle: 927,
  iceCream: 928,
  iceLolly: 929,
  frenchLoaf: 930,
  bagel: 931,
  pretzel: 932,
  cheeseburger: 933,
  hotDog: 934,
  mashedPotato: 935,
  headCabbage: 936,
  broccoli: 937,
  cauliflower: 938,
  zucchini: 939,
  spaghettiSquash: 940,
  acornSquash: 941,
  butternutSquash: 942,
  cucumber: 943,
  artichoke: 944,
  bellPepper: 945,
  mushroom: 947,
  grannySmith: 948,
  strawberry: 949,
  orange: 950,
  lemon: 951,
  pineapple: 953,
  banana: 954,
  pomegranate: 957,
  carbonara: 959,
  meatLoaf: 962,
  pizza: 963,
  potpie: 964,
  burrito: 965,
  redWine: 966,
  espresso: 967,
  corn: 987,
  roseHip: 989,
  earOfCorn: 998,
};

interface FoodClass {
  foodId: string;
  imageNetClasses: (keyof typeof CLASS_INDEXES)[];
}

export interface IngredientClass extends FoodClass {
  colors: ColorName[];
}

/**
 * ImageNet has no carrot, egg or tomato. The model assigns them to classes of a similar shape, and
 * confuses round fruit with each other, so color tells them apart.
 */
export const INGREDIENT_CLASSES: IngredientClass[] = [
  { foodId: 'apple', imageNetClasses: ['grannySmith'], colors: ['green'] },
  { foodId: 'artichoke', imageNetClasses: ['artichoke'], colors: ['green'] },
  { foodId: 'banana', imageNetClasses: ['banana'], colors: ['yellow'] },
  { foodId: 'bell-pepper', imageNetClasses: ['bellPepper'], colors: ['green', 'red', 'yellow'] },
  { foodId: 'bread', imageNetClasses: ['frenchLoaf', 'bagel'], colors: ['brown'] },
  { foodId: 'broccoli', imageNetClasses: ['broccoli'], colors: ['green'] },
  { foodId: 'cabbage', imageNetClasses: ['headCabbage'], colors: ['green', 'purple'] },
  { foodId: 'carrot', imageNetClasses: ['hotDog', 'frenchLoaf'], colors: ['orange', 'red'] },
  { foodId: 'cauliflower', imageNetClasses: ['cauliflower'], colors: ['white', 'brown'] },
  { foodId: 'courgette', imageNetClasses: ['zucchini'], colors: ['green'] },
  { foodId: 'cucumber', imageNetClasses: ['cucumber'], colors: ['green', 'yellow'] },
  { foodId: 'egg', imageNetClasses: ['pingPongBall', 'golfBall'], colors: ['white', 'brown'] },
  {
    foodId: 'lemon',
    imageNetClasses: ['lemon', 'orange', 'grannySmith', 'tennisBall'],
    colors: ['yellow'],
  },
  { foodId: 'mushroom', imageNetClasses: ['mushroom'], colors: ['white', 'brown'] },
  { foodId: 'orange', imageNetClasses: ['orange', 'lemon'], colors: ['orange'] },
  { foodId: 'pineapple', imageNetClasses: ['pineapple'], colors: ['brown', 'yellow'] },
  {
    foodId: 'pumpkin',
    imageNetClasses: ['spaghettiSquash', 'acornSquash', 'butternutSquash'],
    colors: ['orange', 'yellow'],
  },
  { foodId: 'strawberry', imageNetClasses: ['strawberry'], colors: ['red'] },
  { foodId: 'sweetcorn', imageNetClasses: ['corn', 'earOfCorn'], colors: ['yellow'] },
  {
    foodId: 'tomato',
    imageNetClasses: ['roseHip', 'pomegranate', 'orange', 'croquetBall', 'pingPongBall'],
    colors: ['red'],
  },
];

/** Dishes, drinks and single foods that can be the subject of a whole photo. */
export const MEAL_CLASSES: FoodClass[] = [
  { foodId: 'apple', imageNetClasses: ['grannySmith'] },
  { foodId: 'bagel', imageNetClasses: ['bagel'] },
  { foodId: 'banana', imageNetClasses: ['banana'] },
  { foodId: 'bread', imageNetClasses: ['frenchLoaf'] },
  { foodId: 'broccoli', imageNetClasses: ['broccoli'] },
  { foodId: 'burger', imageNetClasses: ['cheeseburger'] },
  { foodId: 'burrito', imageNetClasses: ['burrito'] },
  { foodId: 'cauliflower', imageNetClasses: ['cauliflower'] },
  { foodId: 'coffee', imageNetClasses: ['espresso'] },
  { foodId: 'cucumber', imageNetClasses: ['cucumber'] },
  { foodId: 'guacamole', imageNetClasses: ['guacamole'] },
  { foodId: 'hot-dog', imageNetClasses: ['hotDog'] },
  { foodId: 'ice-cream', imageNetClasses: ['iceCream'] },
  { foodId: 'ice-lolly', imageNetClasses: ['iceLolly'] },
  { foodId: 'mashed-potato', imageNetClasses: ['mashedPotato'] },
  { foodId: 'meatloaf', imageNetClasses: ['meatLoaf'] },
  { foodId: 'orange', imageNetClasses: ['orange'] },
  { foodId: 'pasta', imageNetClasses: ['carbonara'] },
  { foodId: 'pie', imageNetClasses: ['potpie'] },
  { foodId: 'pineapple', imageNetClasses: ['pineapple'] },
  { foodId: 'pizza', imageNetClasses: ['pizza'] },
  { foodId: 'pretzel', imageNetClasses: ['pretzel'] },
  { foodId: 'red-wine', imageNetClasses: ['redWine'] },
  { foodId: 'soup', imageNetClasses: ['consomme'] },
  { foodId: 'stew', imageNetClasses: ['hotPot'] },
  { foodId: 'strawberry', imageNetClasses: ['strawberry'] },
  { foodId: 'sweetcorn', imageNetClasses: ['corn', 'earOfCorn'] },
  { foodId: 'trifle', imageNetClasses: ['trifle'] },
];

export function getFoodProbability(
  { imageNetClasses }: FoodClass,
  classProbabilities: Float32Array,
): number {
  return sumBy(imageNetClasses, (name) => classProbabilities[CLASS_INDEXES[name]] ?? 0);
}
