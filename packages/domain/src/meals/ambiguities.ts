import { takeWhile } from 'es-toolkit';
import { type Food, getFood, getTermFoods, isGenericFoodWord, type Term } from '../foods';
import type { Phrase } from './phrases';

const AROMATIC_FOOD_IDS = new Set(['garlic', 'ginger', 'lemon', 'lime']);
/** The categories of the foods that a chilli stew is served on. */
const STARCH_CATEGORIES = new Set<Food['category']>(['rootVegetables', 'grains', 'sideDishes']);

const BREAD_COLORS = new Set<string | undefined>(['white', 'brown']);

const DIET_MODIFIERS = new Set(['diet', 'sugar free', 'zero sugar']);
const DIET_DRINK_IDS_BY_FOOD_ID = new Map([
  ['cola', 'diet-cola'],
  ['fizzy-drink', 'diet-fizzy-drink'],
  ['lemonade', 'diet-fizzy-drink'],
  ['tonic-water', 'diet-fizzy-drink'],
  ['juice-drink', 'diet-juice-drink'],
  ['energy-drink', 'sugar-free-energy-drink'],
  ['iced-tea', 'unsweetened-iced-tea'],
]);

function isAromatic({ id, category }: Food): boolean {
  return category === 'herbs' || category === 'spices' || AROMATIC_FOOD_IDS.has(id);
}

/** "Chilli" is the pepper in "prawns with lime and chilli", and the stew in "potato with chilli". */
function isChiliSeasoning([mainFood, ...otherFoods]: Food[]): boolean {
  if (!mainFood || mainFood.id === 'chilli' || STARCH_CATEGORIES.has(mainFood.category))
    return false;
  return mainFood.category === 'shellfish' || isAromatic(mainFood) || otherFoods.some(isAromatic);
}

export function disambiguateChili(terms: Term[]): Term[] {
  const stew = getFood('chilli-con-carne');
  if (!stew || isChiliSeasoning(getTermFoods(terms))) return terms;
  return terms.map((term, index) => {
    const isBare =
      term.kind === 'food' && /^chill?i$/.test(term.text) && terms[index + 1]?.kind !== 'food';
    return isBare ? { ...term, food: stew } : term;
  });
}

/** Reads "diet ginger ale" and "sugar-free cola" as the diet drinks. */
export function resolveDietDrinks(phrase: Phrase): Phrase {
  if (!phrase.terms.some(({ text }) => DIET_MODIFIERS.has(text))) return phrase;
  const terms = phrase.terms.map((term) => {
    if (term.kind !== 'food') return term;
    return { ...term, food: getFood(DIET_DRINK_IDS_BY_FOOD_ID.get(term.food.id)) ?? term.food };
  });
  return { ...phrase, terms };
}

/** A unit after a comma or "in" measures the previous food. A pint alone is usually beer. */
function isUnnamedFood(term: Term, { connector, terms }: Phrase): boolean {
  if (term.kind !== 'unit') return isGenericFoodWord(term);
  if (term.unit === 'pint' || (connector !== 'comma' && connector !== 'on')) return true;
  const isBread = connector === 'on' && term.unit === 'slice';
  return isBread || (isGenericFoodWord(term) && terms[0]?.kind !== 'number');
}

/** True for the adjectives without a noun in "tuna on brown", "white with jam" and "a sweet". */
function lacksNoun({ connector, terms }: Phrase): boolean {
  if (connector === 'sentence' && BREAD_COLORS.has(terms.at(-1)?.text)) return true;
  const lastKind = terms.at(-1)?.kind;
  return (
    (lastKind === 'descriptor' || lastKind === 'size') &&
    (terms[0]?.kind === 'article' || (connector === 'on' && terms[0]?.kind !== 'determiner'))
  );
}

/** "Tea at mum's" can be the evening meal, unlike "a cup of tea at mum's" and "tea at 4". */
function isTeaMeal([first, second, location]: Term[]): boolean {
  return first?.text === 'tea' && second?.text === 'at' && location !== undefined;
}

function toUnknownTerm({ text, start, end }: Term): Term {
  return { kind: 'unknown', text, start, end };
}

/** Marks "snack" in "coffee and a snack" as unknown, but not "lunch" in "for lunch, an apple". */
export function markUnnamedFoods(phrase: Phrase): Phrase {
  const { connector, terms } = phrase;
  const hasOnlyTea = isTeaMeal(terms) && getTermFoods(terms).length === 1;
  if (hasOnlyTea) return { ...phrase, terms: terms.map(toUnknownTerm) };
  if (terms.some(({ kind }) => kind === 'food')) return phrase;

  const subject = takeWhile(terms, ({ kind }) => kind !== 'preposition');
  const isIncomplete = lacksNoun({ connector, terms: subject });
  const markedTerms = subject.map((term) =>
    isIncomplete || isUnnamedFood(term, phrase) ? toUnknownTerm(term) : term,
  );
  return { ...phrase, terms: [...markedTerms, ...terms.slice(subject.length)] };
}
