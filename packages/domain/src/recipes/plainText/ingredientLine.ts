import type { RecipeIngredient } from '../../records';
import { collapseWhitespace } from '../../text';
import { matchQuantity, parseQuantity } from '../quantities/parseQuantity';
import { ITEM } from '../quantities/units';

export type IngredientText = Pick<RecipeIngredient, 'qty' | 'name'>;

/** Written by `formatIngredientLine` when "qty name" would be split differently. */
const EXPLICIT_SEPARATOR = ' · ';
const MAX_TRAILING_QUANTITY_WORD_COUNT = 5;
/** Names that start with a number or an article that is not their quantity. */
const UNQUANTIFIED_PATTERN =
  /^(?:(?:five|5|seven|7) spice|half (?:and|&|fat)|an? (?:few|little|bit|couple|dozen|drizzle|squeeze|sprinkle|lot|touch|quarter|third))\b/i;
const CITRUS_PATTERN =
  /^((?:finely )?(?:grated )?(?:juice|zest)(?: and (?:juice|zest))?) (?:of )?(.+)$/i;

function splitExplicitQuantity(line: string): IngredientText | null {
  const index = line.lastIndexOf(EXPLICIT_SEPARATOR);
  if (index < 0) return null;
  return { qty: line.slice(index + EXPLICIT_SEPARATOR.length), name: line.slice(0, index) };
}

function splitLeadingQuantity(line: string): IngredientText | null {
  const match = UNQUANTIFIED_PATTERN.test(line) ? null : matchQuantity(line);
  // In "4 cloves", the last word is the spice and not a unit.
  const remainder = match?.remainder === '' ? / cloves?$/i.exec(line)?.[0] : match?.remainder;
  if (!remainder?.startsWith(' ')) return null;
  return {
    qty: line.slice(0, -remainder.length),
    name: remainder.replace(/^ (?:of |[-–] )?/i, ''),
  };
}

/** Splits "juice of 1 lemon" into "1" and "lemon (juice)", so that it scales. */
function splitCitrusQuantity(line: string): IngredientText | null {
  const [, part, fruitText] = CITRUS_PATTERN.exec(line) ?? [];
  const fruit = fruitText ? splitLeadingQuantity(fruitText) : null;
  return fruit && { qty: fruit.qty, name: `${fruit.name} (${part?.toLowerCase()})` };
}

/** Splits "rice 200 g", "eggs: 2" and "eggs x2", but not "flour type 55". */
function splitTrailingQuantity(line: string): IngredientText | null {
  const words = line.split(' ');
  const firstIndex = Math.max(1, words.length - MAX_TRAILING_QUANTITY_WORD_COUNT);
  for (let index = firstIndex; index < words.length; index += 1) {
    const qty = words
      .slice(index)
      .join(' ')
      .replace(/^\((.+)\)$/, '$1');
    const quantity = parseQuantity(qty);
    if (!quantity) continue;

    const prefix = words.slice(0, index).join(' ');
    const name = prefix.replace(/ ?[-–—:,]$/, '');
    const isMarked = quantity.unit !== ITEM || name !== prefix || /^[x×]/i.test(qty);
    return isMarked && name !== '' ? { qty, name } : null;
  }
  return null;
}

/** Separates the quantity from the name. A line without a quantity is the name, as written. */
export function splitIngredientLine(text: string): IngredientText {
  const line = collapseWhitespace(text);
  return (
    splitExplicitQuantity(line) ??
    splitLeadingQuantity(line) ??
    splitCitrusQuantity(line) ??
    splitTrailingQuantity(line) ?? { qty: '', name: line }
  );
}

export function isQuantityOnly(line: string): boolean {
  return parseQuantity(line) !== null && splitLeadingQuantity(line) === null;
}

/** The inverse of `splitIngredientLine`. */
export function formatIngredientLine({ qty, name }: IngredientText): string {
  if (qty === '') return name;
  const line = `${qty} ${name}`;
  return splitIngredientLine(line).name === name ? line : `${name}${EXPLICIT_SEPARATOR}${qty}`;
}
