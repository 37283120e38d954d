import { dropRightWhile, sortBy } from 'es-toolkit';
import { type Food, type FoodCategory, type FoodTerm, getTermFoods, type Term } from '../foods';
import type { TextRange } from '../text';
import type { Phrase } from './phrases';

// A text can omit a product's noun and name only its flavor or filling. Names here match as
// written, because the plural is the plain food: "fruit and nuts", "a bowl of tomatoes".

const FLAVOR_NAMES_BY_PRODUCT = {
  pizza: 'ham and pineapple, ham and mushroom',
  sandwich:
    'ham and cheese, cheese and ham, ham and swiss, egg and cress, bacon and brie, brie and bacon, brie and cranberry, bacon egg and cheese',
  pie: 'steak and kidney, steak and cheese, mince and cheese, chicken and mushroom, chicken and leek, cheese and onion, meat and potato, beef and onion',
  soup: 'leek and potato, potato and leek, carrot and coriander, broccoli and stilton, pea and ham, tomato and basil, lentil and bacon',
  takeaway:
    'chicken and cashew, chicken and cashew nuts, beef and black bean, beef with ginger and spring onion',
  toast: 'butter and jam, butter and marmalade, jam and cream, peanut butter and jam',
  dessert: 'coffee and walnut, date and walnut, lemon and sugar, rum and raisin, fruit and nut',
  crisps: 'sour cream and onion, sour cream and chive',
};

const FLAVOR_KEYS = new Set(
  Object.values(FLAVOR_NAMES_BY_PRODUCT)
    .flatMap((names) => names.split(', '))
    .map((name) => name.replace(/ (?:and|with)\b/g, '')),
);

/** A food matches if it is in one of `categories`, or is written as one of `names`. */
interface ProductCue {
  words: string[];
  categories?: FoodCategory[];
  names?: string[];
}

const FILLINGS: FoodCategory[] = ['meat', 'curedMeat', 'fish', 'shellfish'];

/** "A scoop of vanilla" is ice cream, and "toasted tuna" is a sandwich. */
const PHRASE_CUES: ProductCue[] = [
  { words: ['pub', 'school', 'canteen', 'cafeteria'], names: ['fish', 'cod', 'haddock'] },
  {
    words: ['toasted', 'costa', 'starbucks', 'dunkin'],
    categories: [...FILLINGS, 'cheese', 'eggs'],
  },
  {
    words: ['bowl', 'mug', 'tin'],
    names: ['tomato', 'mushroom', 'lentil', 'vegetable', 'pea', 'leek', 'onion', 'oxtail'],
  },
  {
    words: ['scoop', 'scoops', 'tub'],
    names: ['vanilla', 'strawberry', 'raspberry', 'pistachio', 'hazelnut', 'mint'],
  },
  { words: ['slice', 'slices'], names: ['carrot', 'coffee', 'vanilla', 'pecan', 'cherry'] },
];

/** "Salmon bowl" and "orange creams" have ingredients that their names omit. */
const SUFFIX_CUES: ProductCue[] = [
  {
    words: ['bowl', 'pot', 'box', 'bag'],
    categories: [...FILLINGS, 'spices'],
    names: ['tofu', 'golden syrup'],
  },
  { words: ['cube'], categories: FILLINGS, names: ['veg', 'vegetable'] },
  { words: ['creams', 'pops'], categories: ['fruit', 'sweeteners', 'herbs', 'nutsAndSeeds'] },
  { words: ['fillet', 'fillets', 'pieces'], names: ['veggie'] },
];

const DIAMETER_PATTERN = /\d\d?[ -]?(?:inch|["”]) $/i;
const MAX_DIAMETER_LENGTH = '12 inch '.length;

function matchesCue(cues: ProductCue[], term: Term | undefined, { food, text }: FoodTerm): boolean {
  if (!term || food.glutenClass !== 'none') return false;
  return cues.some(
    ({ words, categories, names }) =>
      words.includes(term.text) && (categories?.includes(food.category) || names?.includes(text)),
  );
}

function findSuffixedTerms(terms: Term[]): Term[] {
  const index = terms.findIndex(
    (term, position) => term.kind === 'food' && matchesCue(SUFFIX_CUES, terms[position + 1], term),
  );
  return index === -1 ? [] : terms.slice(index, index + 2);
}

/** Only the last food of a phrase is tested, so "a bowl of tomato salad" is a salad. */
function findCuedTerms({ terms }: Phrase): Term[] {
  const foodTerm = terms.findLast((term) => term.kind === 'food');
  if (!foodTerm) return [];
  const cueTerm = terms.find((term) => matchesCue(PHRASE_CUES, term, foodTerm));
  return cueTerm ? sortBy([cueTerm, foodTerm], ['start']) : findSuffixedTerms(terms);
}

/** The tokenizer drops diameters, so this reads the one in "6 inch tuna" from `text`. */
function findDiameterRange({ food, start }: FoodTerm, text: string): TextRange | undefined {
  if (!FILLINGS.includes(food.category)) return undefined;
  const match = DIAMETER_PATTERN.exec(text.slice(Math.max(0, start - MAX_DIAMETER_LENGTH), start));
  return match ? { start: start - match[0].length, end: start } : undefined;
}

function isDrink(food: Food): boolean {
  return food.category.endsWith('Drinks');
}

/** True for the last phrases of "a bowl of tomato and feta salad" and "toasted brie on GF bread". */
function namesProduct({ connector, terms }: Phrase): boolean {
  const foods = getTermFoods(terms);
  const food = foods.at(-1);
  if (!food || isDrink(food) || (food.isIngredient && food.glutenClass === 'none')) return false;
  return foods.length > 1 || connector === 'on';
}

/** Returns the ranges of the words that stand for an unnamed product in `item`, in order. */
function findProductWordRanges(item: Phrase[], text: string): TextRange[] {
  const terms = item.flatMap((phrase) => phrase.terms);
  const foodTerms = dropRightWhile(
    terms.filter((term) => term.kind === 'food'),
    ({ food }) => isDrink(food),
  );
  if (FLAVOR_KEYS.has(foodTerms.map((term) => term.text).join(' '))) return foodTerms;
  if (item.some(namesProduct)) return [];
  const diameterRange = foodTerms[0] && findDiameterRange(foodTerms[0], text);
  if (diameterRange) return [diameterRange, ...foodTerms];
  return item.map(findCuedTerms).find(({ length }) => length > 0) ?? [];
}

/** An item is one dish with its accompaniments. A sentence or "and a" starts the next one. */
function splitItems(phrases: Phrase[]): Phrase[][] {
  const items: Phrase[][] = [[]];
  for (const phrase of phrases) {
    const { connector, terms } = phrase;
    const isListed = connector === 'and' || connector === 'comma';
    if (connector === 'sentence' || (isListed && terms[0]?.kind === 'article')) items.push([]);
    items.at(-1)?.push(phrase);
  }
  return items;
}

/** Returns the range of each product that `phrases` names only by its flavor or filling. */
export function findUnnamedProductRanges(phrases: Phrase[], text: string): TextRange[] {
  return splitItems(phrases).flatMap((item) => {
    const ranges = findProductWordRanges(item, text);
    const [first] = ranges;
    const last = ranges.at(-1);
    return first && last ? { start: first.start, end: last.end } : [];
  });
}
