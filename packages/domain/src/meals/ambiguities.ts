import { type Food, getFood, getTermFoods, isGenericFoodWord, type Term } from '../foods';
import type { Phrase } from './phrases';

const AROMATIC_FOOD_IDS = new Set(['garlic', 'ginger', 'lemon', 'lime']);

function isAromatic({ id, category }: Food): boolean {
  return category === 'herbs' || category === 'spices' || AROMATIC_FOOD_IDS.has(id);
}

/** "Chilli" is the pepper in "prawns with lime and chilli", and the stew in "potato with chilli". */
export function disambiguateChili(terms: Term[], text: string): Term[] {
  const stew = getFood('chilli-con-carne');
  if (!stew || getTermFoods(terms).some(isAromatic)) return terms;
  return terms.map((term, index) => {
    if (term.kind !== 'food' || term.food.id !== 'chilli') return term;
    const isBare =
      /^chill?i$/i.test(text.slice(term.start, term.end)) && terms[index + 1]?.kind !== 'food';
    return isBare ? { ...term, food: stew } : term;
  });
}

/** A unit after a comma or "in" measures the previous food. A pint alone is usually beer. */
function isUnnamedFood(term: Term, { connector, terms }: Phrase): boolean {
  if (term.kind !== 'unit') return isGenericFoodWord(term);
  if (term.unit === 'pint' || (connector !== 'comma' && connector !== 'on')) return true;
  return isGenericFoodWord(term) && terms[0]?.kind !== 'number';
}

/** Marks "snack" in "coffee and a snack" as unknown, but not "lunch" in "for lunch, an apple". */
export function markUnnamedFoods(phrase: Phrase): Phrase {
  if (phrase.terms.some(({ kind }) => kind === 'food')) return phrase;
  let followsPreposition = false;
  const terms = phrase.terms.map((term): Term => {
    followsPreposition ||= term.kind === 'preposition';
    return !followsPreposition && isUnnamedFood(term, phrase)
      ? { kind: 'unknown', start: term.start, end: term.end }
      : term;
  });
  return { ...phrase, terms };
}
