import { takeWhile } from 'es-toolkit';
import { hasSameRoot, type Term } from '../foods';
import { isFilledDish, type Phrase } from './phrases';

/**
 * Returns the terms that a claim covers, given the terms in order of their distance from it.
 * It covers one product, so "GF pasta garlic bread" leaves the bread as it is.
 */
function getClaimScope(terms: Term[]): Term[] {
  const [first, second] = terms
    .filter((term) => term.kind === 'food')
    .filter(({ food }) => food.glutenClass !== 'none');
  if (!first) return terms;
  const scope = terms.slice(0, terms.indexOf(first) + 1);
  if (!second || terms[scope.length] !== second) return scope;
  const isSameProduct =
    hasSameRoot(first.food, second.food) ||
    (first.food.isIngredient && first.food.glutenClass !== 'contains' && isFilledDish(second.food));
  return isSameProduct ? [...scope, second] : scope;
}

/** In "gf ordered pizza", the word "gf" is a person. */
function getPrefixScope(terms: Term[]): Term[] {
  return getClaimScope(takeWhile(terms, ({ kind, text }) => kind !== 'stop_word' || text === 'of'));
}

/** Splits `terms` at each claim. The first run precedes all claims. */
function splitAtClaims(terms: Term[]): Term[][] {
  const runs: Term[][] = [[]];
  for (const term of terms) {
    if (term.kind === 'gluten_free') runs.push([]);
    else runs.at(-1)?.push(term);
  }
  return runs;
}

function findPhraseClaims({ connector, terms }: Phrase, previous: Phrase | undefined): Term[] {
  const [precedingTerms = [], ...claimedRuns] = splitAtClaims(terms);
  const isPostfix = claimedRuns.length === 1 && claimedRuns[0]?.length === 0;
  if (!isPostfix) return claimedRuns.flatMap(getPrefixScope);
  // "Cake from the gf" also names a person.
  if (precedingTerms.findLast(({ kind }) => kind !== 'determiner')?.kind === 'preposition')
    return [];

  // "Toast GF" refers to its own phrase, and "toast (GF)" to the previous one.
  const isSeparate = precedingTerms.length === 0 && connector === 'comma';
  return getClaimScope([...(isSeparate && previous ? previous.terms : precedingTerms)].reverse());
}

/** Returns the terms that the text describes as gluten-free. */
export function findGlutenFreeTerms(phrases: Phrase[]): Set<Term> {
  return new Set(phrases.flatMap((phrase, index) => findPhraseClaims(phrase, phrases[index - 1])));
}
