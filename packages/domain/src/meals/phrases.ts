import { type Connector, type Food, getTermFoods, scanTerms, type Term } from '../foods';
import { disambiguateChili, markUnnamedFoods, resolveDietDrinks } from './ambiguities';

/** The terms between two connectors, such as "two slices of GF toast". */
export interface Phrase {
  connector: Connector;
  terms: Term[];
  /** The food after "no" or "without". It is not in `terms`. */
  negatedFood?: Food;
}

/** Dictated text has no punctuation, so an amount after a food also starts a phrase. */
function splitTerms(terms: Term[]): Phrase[] {
  let phrase: Phrase = { connector: 'sentence', terms: [] };
  const phrases = [phrase];
  let hasFood = false;
  for (const term of terms) {
    const isAmount = term.kind === 'number' || term.kind === 'article';
    if (term.kind === 'connector' || (isAmount && hasFood)) {
      phrase = { connector: term.kind === 'connector' ? term.connector : 'comma', terms: [] };
      phrases.push(phrase);
      hasFood = false;
    }
    if (term.kind !== 'connector') phrase.terms.push(term);
    hasFood ||= term.kind === 'food' || term.kind === 'gluten_free';
  }
  return phrases;
}

/** In "tea no sugar cookie", the negation may cover only "sugar", so the cookie is kept. */
function isNegationAmbiguous(term: Term): boolean {
  if (term.kind !== 'food' || term.food.glutenClass !== 'contains') return false;
  const [firstWord = '', ...otherWords] = term.text.split(' ');
  return otherWords.length > 0 && getTermFoods(scanTerms(firstWord)).length > 0;
}

/** A negation covers one term only: "no-egg pancakes" are still pancakes. */
function applyNegation(phrase: Phrase): Phrase {
  const index = phrase.terms.findIndex(({ kind }) => kind !== 'determiner' && kind !== 'article');
  const term = phrase.terms[index];
  if (!term || isNegationAmbiguous(term)) return phrase;
  return {
    connector: 'without',
    terms: phrase.terms.slice(term.kind === 'unknown' ? index : index + 1),
    negatedFood: term.kind === 'food' ? term.food : undefined,
  };
}

export function parsePhrases(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  for (const phrase of splitTerms(disambiguateChili(scanTerms(text)))) {
    const previous = phrases.at(-1);
    const continuesNegation =
      phrase.connector === 'or' && previous?.negatedFood && previous.terms.length === 0;
    phrases.push(
      phrase.connector === 'without' || continuesNegation ? applyNegation(phrase) : phrase,
    );
  }
  return phrases.map(resolveDietDrinks).map(markUnnamedFoods);
}

/** Dishes that are named after their contents: "ham sandwich", "pizza with olives". */
const FILLED_DISH_CATEGORIES = new Set<Food['category']>([
  'sandwiches',
  'italianDishes',
  'mexicanDishes',
  'soups',
  'cakes',
  'sweets',
]);

export function isFilledDish(food: Food): boolean {
  return FILLED_DISH_CATEGORIES.has(food.category);
}
