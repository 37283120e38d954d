import { meanBy, uniq } from 'es-toolkit';
import type { TextRange } from '../../text';
import type { Food } from '../catalog';
import type { Lexeme } from './grammar';
import { addImpliedFoods } from './impliedFoods';
import { matchPhrase } from './lexicon';
import { correctSpelling } from './spelling';
import { type Token, tokenizeFoodText } from './tokens';

interface TermSource extends TextRange {
  /** The normalized words, joined by spaces. */
  text: string;
}

export interface FoodTerm extends TermSource {
  kind: 'food';
  food: Food;
  /** The foods that nearby words add to `food`, such as the coating of "fried cod". */
  impliedFoods: Food[];
}

/** A lexeme and its position in the text. */
export type Term = FoodTerm | (Exclude<Lexeme, { kind: 'food' }> & TermSource);

const INSIGNIFICANT_KINDS = new Set<Lexeme['kind']>(['descriptor', 'stop_word', 'size', 'flavor']);

/** Accepts "1.5", "1,5", "1,000", "3/4" and "2-3". The result is not finite for other text. */
function parseNumber(text: string): number {
  if (/\d[–-]/.test(text)) return meanBy(text.split(/[–-]/), Number);
  const [numerator, denominator = 1] = text
    .replace(/,(?=\d{3}$)/, '')
    .replace(',', '.')
    .split('/');
  return numerator ? Number(numerator) / Number(denominator) : NaN;
}

/** True for words such as "snack" and "bar", which can stand for a food of any kind. */
export function isGenericFoodWord(lexeme: Lexeme): boolean {
  return lexeme.kind === 'generic' || (lexeme.kind === 'unit' && lexeme.isShape === true);
}

/** True for "lemon slice" or "chicken bites", which are not simply lemon and chicken. */
function isUnlistedProduct(previous: Term, current: Lexeme): boolean {
  return (
    previous.kind === 'food' && previous.food.glutenClass === 'none' && isGenericFoodWord(current)
  );
}

function matchTerms(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  let lastSignificantTerm: Term | undefined;
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const { lexeme, tokenCount } = matchPhrase(tokens, index);
    const text = tokens
      .slice(index, index + tokenCount)
      .map((word) => word.text)
      .join(' ');
    index += tokenCount;
    const { start } = token;
    const { end } = tokens[index - 1] ?? token;
    const value = lexeme.kind === 'unknown' ? parseNumber(token.text) : NaN;

    if (Number.isFinite(value)) {
      terms.push({ kind: 'number', value, text, start, end });
    } else if (lastSignificantTerm && isUnlistedProduct(lastSignificantTerm, lexeme)) {
      terms.push({ kind: 'unknown', text, start: lastSignificantTerm.start, end });
    } else if (lexeme.kind === 'food') {
      terms.push({ text, start, end, ...lexeme, impliedFoods: [] });
    } else {
      terms.push({ text, start, end, ...lexeme });
    }
    if (!INSIGNIFICANT_KINDS.has(lexeme.kind)) lastSignificantTerm = terms.at(-1);
  }
  return terms;
}

/** Splits `text` into foods, amounts, connectors and other terms, correcting misspellings. */
export function scanTerms(text: string): Term[] {
  const terms = matchTerms(tokenizeFoodText(text).map(correctSpelling));
  addImpliedFoods(terms);
  return terms;
}

export function getTermFoods(terms: Term[]): Food[] {
  return terms.filter((term) => term.kind === 'food').map((term) => term.food);
}

/** Returns the distinct foods that `text` names exactly, without spelling correction. */
export function findFoodsInText(text: string): Food[] {
  return uniq(getTermFoods(matchTerms(tokenizeFoodText(text))));
}
