import { capitalize, uniqBy, upperFirst } from 'es-toolkit';
import { createEntryFields, type EntryTime, getIngredientKey } from '../diary';
import { resolveFoodName } from '../foods';
import { assessScan, getScanRisk } from '../gluten';
import { canMarkGlutenFree } from '../meals';
import {
  type DiaryEntryFields,
  type DietSettings,
  MAX_FOOD_NAME_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
  type ProductScanFields,
} from '../records';

const TITLE_INGREDIENT_COUNT = 3;
const BRACKETED_SUFFIX = / [([{].*/s;

/** Returns the product's name, or else its first ingredients or its barcode. */
export function getScanTitle({ productName, ingredients, barcode }: ProductScanFields): string {
  if (productName !== null) return productName;
  if (ingredients.length === 0) return barcode === null ? 'Unnamed product' : `Product ${barcode}`;

  const excerpt = ingredients
    .slice(0, TITLE_INGREDIENT_COUNT)
    .map((ingredient) => ingredient.replace(BRACKETED_SUFFIX, ''))
    .join(', ')
    .slice(0, MAX_PRODUCT_NAME_LENGTH);
  const title = excerpt === excerpt.toUpperCase() ? capitalize(excerpt) : upperFirst(excerpt);
  return excerpt === ingredients.join(', ') ? title : `${title}…`;
}

/** Creates a meal with the ingredients and risk of `scan`, which needs no analysis. */
export function createScanEntryFields(
  scan: ProductScanFields,
  settings: DietSettings,
  entryTime: EntryTime,
): DiaryEntryFields {
  const assessment = assessScan(scan, settings);
  const isLikelyFree = assessment.outcome === 'likely_free';
  const foods = assessment.ingredients
    .map((ingredient) => resolveFoodName(ingredient.slice(0, MAX_FOOD_NAME_LENGTH)))
    .filter(({ name }) => name !== '')
    .map((food) =>
      isLikelyFree && canMarkGlutenFree(food) ? { ...food, isGlutenFree: true } : food,
    );
  return createEntryFields({
    type: 'meal',
    ...entryTime,
    text: getScanTitle(scan),
    confirmedIngredients: uniqBy(foods, getIngredientKey),
    copiedRisk: getScanRisk(assessment),
  });
}
