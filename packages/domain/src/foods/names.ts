import { once, uniq } from 'es-toolkit';
import { type FoodReference, MAX_FOOD_NAME_LENGTH } from '../records';
import { collapseWhitespace } from '../text';
import { type Food, getAllFoods, isKindOfFood, toFoodReference } from './catalog';
import { isGlutenFreeVariant, toGlutenFreeReference } from './glutenFreeVariants';
import { getTermFoods, scanTerms, type Term } from './parsing/terms';
import { getPhraseKey } from './parsing/tokens';
import { findQualifier, qualifyReference } from './qualifiers';

const getGlutenFreeVariantsByKey = once(
  () =>
    new Map(
      getAllFoods()
        .filter(isGlutenFreeVariant)
        .map((food) => [getPhraseKey(food.name), food]),
    ),
);

/** Truncates `text` to the stored length without splitting a surrogate pair. */
export function toUnrecognizedReference(text: string): FoodReference {
  const name = collapseWhitespace(text);
  if (name.length <= MAX_FOOD_NAME_LENGTH) return { name };
  return { name: name.slice(0, MAX_FOOD_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '') };
}

/** Returns the food that all of `foods` describe, as cheddar for "cheddar cheese". */
export function findMostSpecificFood(foods: Food[]): Food | undefined {
  const distinctFoods = uniq(foods);
  return distinctFoods.find((food) => distinctFoods.every(({ id }) => isKindOfFood(food.id, id)));
}

function preventsMatch(term: Term): boolean {
  // "Fried haddock" must not get the low risk of haddock.
  if (term.kind === 'food') return term.food.glutenClass === 'none' && term.impliedFoods.length > 0;
  return term.kind === 'unknown' || (term.kind === 'connector' && term.connector === 'without');
}

/**
 * Resolves the name of one food, ignoring amounts and descriptors. A text with an unknown word or
 * several foods gets no `foodId`, because the rest of it could contain gluten.
 */
export function resolveFoodName(text: string): FoodReference {
  const terms = scanTerms(text);
  const isGlutenFree = terms.some((term) => term.kind === 'gluten_free');
  const variant = isGlutenFree && getGlutenFreeVariantsByKey().get(getPhraseKey(text));
  if (variant) return toFoodReference(variant);

  const food = findMostSpecificFood(getTermFoods(terms));
  if (!food || terms.some(preventsMatch)) return toUnrecognizedReference(text);
  // "Plain or gluten-free flour" does not state which one was used.
  const isSingleItem = terms.every(
    (term) => term.kind !== 'connector' || term.connector === 'comma',
  );
  if (!isSingleItem) return toFoodReference(food);
  const reference = isGlutenFree ? toGlutenFreeReference(food) : toFoodReference(food);
  return qualifyReference(reference, findQualifier(terms));
}
