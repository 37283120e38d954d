import { isEqual, uniq } from 'es-toolkit';
import { z } from 'zod';
import { getPhraseKey, scanTerms } from '../foods';
import { getFoodIngredients, type RecipeContent } from '../recipes/content';
import { createIngredient } from '../recipes/ingredients';
import { LIMIT_MESSAGES } from '../recipes/limits';
import { splitIngredientLine } from '../recipes/plainText/ingredientLine';
import { parseQuantity } from '../recipes/quantities/parseQuantity';
import { inflectName } from '../recipes/scaling';
import {
  MAX_FOOD_NAME_LENGTH,
  MAX_QUANTITY_LENGTH,
  type RecipeIngredient,
  type ShoppingItem,
  type ShoppingItemFields,
  shoppingItemFieldsSchema,
} from '../records';
import { mergeQuantityText } from './quantityText';

export interface ShoppingListChanges {
  created: ShoppingItemFields[];
  updated: { id: string; fields: ShoppingItemFields }[];
}

interface ListEntry {
  key: string;
  fields: ShoppingItemFields;
  /** Absent for an item that is not stored yet. */
  id?: string;
  isChanged: boolean;
}

const TITLE_SEPARATOR = ' · ';
/** Words that do not change which product is bought. */
const IGNORED_WORD_PATTERN =
  /\b(?:large|medium|small|fresh|ripe|finely|roughly|diced|sliced|grated)\b/gi;
const PURPOSE_PATTERN = /,? (?:to (?:serve|taste|garnish|decorate)|for [a-z]+ing)$/i;

export const shoppingLineSchema = z
  .string()
  .trim()
  .min(1, 'Type what you need to buy.')
  .max(MAX_FOOD_NAME_LENGTH, `Keep it to ${MAX_FOOD_NAME_LENGTH} characters.`)
  .refine(
    (line) => splitIngredientLine(line).qty.length <= MAX_QUANTITY_LENGTH,
    LIMIT_MESSAGES.quantity_too_long,
  );

/** `foodId` cannot identify a product: penne and macaroni have the same one. */
function getProductKey(name: string): string {
  const hasClaim = scanTerms(name).some((term) => term.kind === 'gluten_free');
  const productName = name
    .replace(PURPOSE_PATTERN, '')
    .replace(/, (?:[a-z]+ly )?[a-z]+e[dn]\b.*/i, '')
    .replace(IGNORED_WORD_PATTERN, '');
  return `${hasClaim}:${getPhraseKey(productName) || name}`;
}

function getStoredTitle({ title }: RecipeContent): string {
  return title.replaceAll(TITLE_SEPARATOR, ' ');
}

function getRecipeTitles({ recipeTitle }: ShoppingItemFields): string[] {
  return recipeTitle?.split(TITLE_SEPARATOR) ?? [];
}

/** Returns null when the merged amounts or titles would not fit the stored fields. */
function mergeFields(
  item: ShoppingItemFields,
  addition: ShoppingItemFields,
): ShoppingItemFields | null {
  const qty = mergeQuantityText(item.qty, addition.qty);
  const quantity = parseQuantity(qty);
  const titles = uniq([...getRecipeTitles(item), ...getRecipeTitles(addition)]);
  const { data = null } = shoppingItemFieldsSchema.safeParse({
    ...item,
    qty,
    name: quantity
      ? inflectName({ foodId: item.foodId ?? undefined, name: item.name }, quantity)
      : item.name,
    recipeTitle: titles.join(TITLE_SEPARATOR) || null,
  });
  return data;
}

function addEntry(entries: ListEntry[], addition: ShoppingItemFields): void {
  const key = getProductKey(addition.name);
  const entry = entries.findLast((candidate) => candidate.key === key);
  const mergedFields = entry && mergeFields(entry.fields, addition);
  if (entry && mergedFields) {
    entry.isChanged ||= !isEqual(entry.fields, mergedFields);
    entry.fields = mergedFields;
  } else {
    entries.push({ key, fields: addition, isChanged: true });
  }
}

/** A checked item is already bought, so nothing is merged into it. */
function addItems(items: ShoppingItem[], additions: ShoppingItemFields[]): ShoppingListChanges {
  const entries: ListEntry[] = items
    .filter(({ isChecked }) => !isChecked)
    .map((item) => ({
      id: item.id,
      key: getProductKey(item.name),
      fields: shoppingItemFieldsSchema.parse(item),
      isChanged: false,
    }));
  for (const addition of additions) addEntry(entries, addition);

  return {
    created: entries.filter(({ id }) => id === undefined).map(({ fields }) => fields),
    updated: entries.flatMap(({ id, fields, isChanged }) =>
      id && isChanged ? { id, fields } : [],
    ),
  };
}

function toItemFields(
  { foodId, name, qty }: RecipeIngredient,
  recipeTitle: string | null,
  nowMs: number,
): ShoppingItemFields {
  return {
    foodId: foodId ?? null,
    name: name.replace(PURPOSE_PATTERN, ''),
    qty,
    recipeTitle,
    isChecked: false,
    createdAt: nowMs,
  };
}

/** Skips an ingredient that is already on the list, unchecked, for the same recipe. */
export function addMissingIngredients(
  items: ShoppingItem[],
  recipe: RecipeContent,
  nowMs: number,
): ShoppingListChanges {
  const title = getStoredTitle(recipe);
  const listedKeys = new Set(
    items
      .filter((item) => !item.isChecked && getRecipeTitles(item).includes(title))
      .map(({ name }) => getProductKey(name)),
  );
  const additions = getFoodIngredients(recipe)
    .filter(({ have, name }) => !have && !listedKeys.has(getProductKey(name)))
    .map((ingredient) => toItemFields(ingredient, title, nowMs));
  return addItems(items, additions);
}

/** Copies `item.isChecked` to `have` of the ingredients that `item` was added for. */
export function markPurchasedIngredients(
  recipe: RecipeContent,
  item: ShoppingItemFields,
): RecipeIngredient[] {
  if (!getRecipeTitles(item).includes(getStoredTitle(recipe))) return recipe.ingredients;
  const key = getProductKey(item.name);
  return recipe.ingredients.map((ingredient) =>
    getProductKey(ingredient.name) === key ? { ...ingredient, have: item.isChecked } : ingredient,
  );
}

/** Adds a typed line such as "2 lemons". `text` must satisfy `shoppingLineSchema`. */
export function addShoppingLine(
  items: ShoppingItem[],
  text: string,
  nowMs: number,
): ShoppingListChanges {
  return addItems(items, [toItemFields(createIngredient(splitIngredientLine(text)), null, nowMs)]);
}
