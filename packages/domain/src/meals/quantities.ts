import { type Food, type FoodState, type FoodUnit, getGrams, type Term } from '../foods';

export interface Quantity {
  amount?: number;
  unit?: FoodUnit;
  sizeFactor: number;
  hasArticle: boolean;
  state: FoodState;
}

/** A size word does not scale these units: "a large 200 g steak" weighs 200 g. */
const EXACT_UNITS = new Set<FoodUnit | undefined>([
  'g',
  'kg',
  'oz',
  'lb',
  'ml',
  'l',
  'fl_oz',
  'pint',
]);

/** Beyond this ratio of piece to serving, "a" means a serving: "a melon", "a large fries". */
const MAX_PIECE_RATIO = 4;

/** "A piece of" a food at least this heavy, such as a pizza or a melon, is a slice. */
const MIN_SLICED_FOOD_GRAMS = 300;

/** Combines "1 1/2" by addition, and "two hundred" or "2 x 30 g" by multiplication. */
function combineAmounts(amount: number | undefined, value: number): number {
  if (amount === undefined) return value;
  return value < 1 ? amount + value : amount * value;
}

/** The first unit applies, unless a later one is more exact: "a bowl of 40 g cereal". */
function selectUnit(unit: FoodUnit | undefined, laterUnit: FoodUnit): FoodUnit {
  return unit && (EXACT_UNITS.has(unit) || !EXACT_UNITS.has(laterUnit)) ? unit : laterUnit;
}

export function hasExactWeight({ amount, unit }: Quantity): boolean {
  return amount !== undefined && EXACT_UNITS.has(unit);
}

export function isSpecified({ amount, unit, hasArticle }: Quantity): boolean {
  return amount !== undefined || unit !== undefined || hasArticle;
}

export function parseQuantity(terms: Term[]): Quantity {
  const quantity: Quantity = { sizeFactor: 1, hasArticle: false, state: 'cooked' };
  for (const term of terms) {
    if (term.kind === 'number' && !hasExactWeight(quantity))
      quantity.amount = combineAmounts(quantity.amount, term.value);
    if (term.kind === 'unit') quantity.unit = selectUnit(quantity.unit, term.unit);
    if (term.kind === 'size') quantity.sizeFactor = term.factor;
    if (term.kind === 'article') quantity.hasArticle = true;
    if (term.kind === 'uncooked') quantity.state = 'uncooked';
  }
  return quantity;
}

function resolveUnit(food: Food, { amount, unit, hasArticle }: Quantity): FoodUnit {
  const pieceGrams = getGrams(food, 1, 'piece');
  if (unit) return unit === 'piece' && pieceGrams >= MIN_SLICED_FOOD_GRAMS ? 'slice' : unit;
  if (amount !== undefined) return 'piece';
  const ratio = pieceGrams / food.portions.serving;
  return hasArticle && Math.max(ratio, 1 / ratio) <= MAX_PIECE_RATIO ? 'piece' : 'serving';
}

export function getQuantityGrams(food: Food, quantity: Quantity): number {
  const { amount = 1, sizeFactor, state } = quantity;
  const unit = resolveUnit(food, quantity);
  return getGrams(food, amount, unit, state) * (EXACT_UNITS.has(unit) ? 1 : sizeFactor);
}
