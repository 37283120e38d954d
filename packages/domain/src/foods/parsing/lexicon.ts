import { once } from 'es-toolkit';
import { getAllFoods } from '../catalog';
import { isGlutenFreeVariant } from '../glutenFreeVariants';
import { getDescriptorWords, getStopWords } from './descriptors';
import { EMOJI_BY_FOOD_ID } from './emoji';
import { getGrammarEntries, type Lexeme } from './grammar';
import { type Token, tokenizeFoodText } from './tokens';

/** A trie node. Each edge is the stem of one word. */
interface PhraseNode {
  lexeme?: Lexeme;
  children?: Map<string, PhraseNode>;
}

interface Lexicon {
  root: PhraseNode;
  pluralOnlyLexemes: Map<string, Lexeme>;
  stems: Set<string>;
  /** Matched as written, not by stem. */
  ignoredWords: Map<string, Lexeme>;
}

/** Alone, these words mean something other than their singular. */
const PLURAL_ONLY_WORDS = new Set(['crisps', 'fries', 'greens', 'mints', 'peppers', 'sweets']);

function addPhrase(lexicon: Lexicon, phrase: string, lexeme: Lexeme): void {
  if (PLURAL_ONLY_WORDS.has(phrase)) {
    lexicon.pluralOnlyLexemes.set(phrase, lexeme);
    return;
  }
  let node = lexicon.root;
  for (const { stem } of tokenizeFoodText(phrase)) {
    node.children ??= new Map();
    const child: PhraseNode = node.children.get(stem) ?? {};
    node.children.set(stem, child);
    lexicon.stems.add(stem);
    node = child;
  }
  node.lexeme = lexeme;
}

export const getLexicon = once((): Lexicon => {
  const lexicon: Lexicon = {
    root: {},
    pluralOnlyLexemes: new Map(),
    stems: new Set(),
    ignoredWords: new Map(),
  };
  for (const word of getStopWords()) lexicon.ignoredWords.set(word, { kind: 'stop_word' });
  for (const word of getDescriptorWords()) lexicon.ignoredWords.set(word, { kind: 'descriptor' });
  // "Gluten-free pasta" is parsed as a claim and a food, so that one set of rules scopes claims.
  for (const food of getAllFoods().filter((food) => !isGlutenFreeVariant(food))) {
    const lexeme: Lexeme = { kind: 'food', food };
    const phrases = [food.name, ...food.aliases, ...(EMOJI_BY_FOOD_ID[food.id] ?? '')];
    for (const phrase of phrases) addPhrase(lexicon, phrase, lexeme);
  }
  for (const [phrase, lexeme] of getGrammarEntries()) addPhrase(lexicon, phrase, lexeme);
  return lexicon;
});

/** The plural of a size names a product, as in "cheddar minis". */
function resolvePlural(word: string, lexeme: Lexeme): Lexeme {
  if (!word.endsWith('s') || word.endsWith('ss')) return lexeme;
  const fallback: Lexeme = lexeme.kind === 'size' ? { kind: 'unknown' } : lexeme;
  return getLexicon().pluralOnlyLexemes.get(word) ?? fallback;
}

interface PhraseMatch {
  lexeme: Lexeme;
  tokenCount: number;
}

/** Returns the longest phrase that starts at `tokens[startIndex]`, or that token as unknown. */
export function matchPhrase(tokens: Token[], startIndex: number): PhraseMatch {
  const { root, ignoredWords } = getLexicon();
  const word = tokens[startIndex]?.text ?? '';
  let lexeme: Lexeme = ignoredWords.get(word) ?? { kind: 'unknown' };
  let tokenCount = 1;

  let node: PhraseNode | undefined = root;
  for (let index = startIndex; node; index += 1) {
    const token = tokens[index];
    node = token && node.children?.get(token.stem);
    if (node?.lexeme) {
      lexeme = node.lexeme;
      tokenCount = index - startIndex + 1;
    }
  }
  return { lexeme: tokenCount === 1 ? resolvePlural(word, lexeme) : lexeme, tokenCount };
}
