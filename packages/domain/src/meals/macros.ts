import { findMostSpecificFood, type Food, getMacros, sumMacros, type Term } from '../foods';
import { type Macros, macrosSchema } from '../records';
import { isMilk } from './dishes';
import { isFilledDish, type Phrase } from './phrases';
import {
  getQuantityGrams,
  hasExactWeight,
  isSpecified,
  parseQuantity,
  type Quantity,
} from './quantities';

interface Portion {
  food: Food;
  quantity: Quantity;
}

const EGGS_PER_OMELET = 2;
const HOT_DRINK_MILK_TBSP = 2;

/** Omits "cheese" in "cheese-flavoured popcorn". */
function getNamedFoods(terms: Term[]): Food[] {
  return terms.flatMap((term, index) =>
    term.kind === 'food' && terms[index + 1]?.kind !== 'flavor' ? term.food : [],
  );
}

/** The last food names the dish, unless it only classifies the one before: "cheddar cheese". */
function findMainFood(foods: Food[]): Food | undefined {
  const dishes = foods.filter((food) => !food.isIngredient && food.category !== 'preparations');
  const candidates = dishes.length > 0 ? dishes : foods;
  return findMostSpecificFood(candidates.slice(-2)) ?? candidates.at(-1);
}

/** "Chicken curry" is one portion. The dictated list "chicken rice broccoli" is three. */
function getPhrasePortions(terms: Term[], quantity: Quantity): Portion[] {
  const foods = getNamedFoods(terms);
  const mainFood = findMainFood(foods);
  if (!mainFood) return [];
  if (
    quantity.amount &&
    !quantity.unit &&
    terms.some(({ text }) => text.startsWith('egg omelet'))
  ) {
    const amount = quantity.amount / EGGS_PER_OMELET;
    return [{ food: mainFood, quantity: { ...quantity, amount, unit: 'serving' } }];
  }
  const isList = mainFood.isIngredient && !isSpecified(quantity) && !findMostSpecificFood(foods);
  return (isList ? foods : [mainFood]).map((food) => ({ food, quantity }));
}

/** True when the foods after `phrase`'s connector are already in the weight of `previous`. */
function startsContents({ connector }: Phrase, previous: Portion): boolean {
  if (connector === 'made_with' || connector === 'or') return true;
  const isMixture = isFilledDish(previous.food) || previous.food.id === 'smoothie';
  return (connector === 'with' || connector === 'on') && isMixture;
}

/** True for "burger with fries" and "soup with bread", but not for "sandwich on white bread". */
function isSideDish(food: Food, { connector }: Phrase): boolean {
  if (connector === 'made_with' || connector === 'or') return false;
  return !food.isIngredient || (food.category === 'breads' && connector !== 'on');
}

/** True for "ham" in "ham and cheese sandwich", where `phrase` is "cheese sandwich". */
function isFirstFilling(
  previous: Portion,
  { connector, terms }: Phrase,
  portion: Portion,
): boolean {
  return (
    (connector === 'and' || connector === 'or') &&
    previous.food.isIngredient &&
    !portion.food.isIngredient &&
    !isSpecified(portion.quantity) &&
    (getNamedFoods(terms).length > 1 || portion.food.parentId !== undefined)
  );
}

/** True for `quantity` in "a steak (200 g)" and "eggs x3", but not in "eggs at 10". */
function isTrailingAmount(previous: Portion, quantity: Quantity, previousPhrase?: Phrase): boolean {
  if (hasExactWeight(quantity)) return !hasExactWeight(previous.quantity);
  const followsPreposition = previousPhrase?.terms.some(({ kind }) => kind === 'preposition');
  return quantity.amount !== undefined && !isSpecified(previous.quantity) && !followsPreposition;
}

/** Milk without an amount is a splash in tea, and is already part of a latte or porridge. */
function adjustAddedMilk(portion: Portion, { food: dish }: Portion): Portion[] {
  if (!isMilk(portion.food) || isSpecified(portion.quantity)) return [portion];
  if (dish.componentIds.includes('milk')) return [];
  if (dish.category !== 'hotDrinks') return [portion];
  return [
    { ...portion, quantity: { ...portion.quantity, amount: HOT_DRINK_MILK_TBSP, unit: 'tbsp' } },
  ];
}

function getPortions(phrases: Phrase[]): Portion[] {
  const portions: Portion[] = [];
  let isInContents = false;
  for (const [index, phrase] of phrases.entries()) {
    const previous = portions.at(-1);
    const quantity = parseQuantity(phrase.terms);
    const phrasePortions = getPhrasePortions(phrase.terms, quantity);
    const [portion] = phrasePortions;

    if (previous && startsContents(phrase, previous)) isInContents = true;
    const hasOwnAmount = quantity.amount !== undefined || quantity.unit !== undefined;
    const isNewItem =
      quantity.hasArticle && (phrase.connector === 'and' || phrase.connector === 'comma');
    if (hasOwnAmount || isNewItem || phrase.connector === 'sentence') isInContents = false;

    if (!portion) {
      if (previous && isTrailingAmount(previous, quantity, phrases[index - 1])) {
        previous.quantity = { ...previous.quantity, amount: quantity.amount, unit: quantity.unit };
      }
    } else if (previous && isFirstFilling(previous, phrase, portion)) {
      previous.food = portion.food;
    } else if (!isInContents || isSideDish(portion.food, phrase)) {
      const isAddition = previous && phrase.connector === 'with';
      portions.push(
        ...phrasePortions.flatMap((item) => (isAddition ? adjustAddedMilk(item, previous) : item)),
      );
    }
  }
  return portions;
}

/** Returns null when no food is recognized, or when the amounts exceed `macrosSchema`. */
export function estimateMacros(phrases: Phrase[]): Macros | null {
  const items = getPortions(phrases).map(({ food, quantity }) =>
    getMacros(food, getQuantityGrams(food, quantity), quantity.state),
  );
  if (items.length === 0) return null;
  return macrosSchema.safeParse(sumMacros(items)).data ?? null;
}
