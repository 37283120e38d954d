import { collapseWhitespace, type TextRange } from '../text';
import { findPairedBrackets } from './clauses';
import type { Section } from './sections';
import { getCoveringRange, hasAnyRole, isWord, type Token } from './tokens';

/** The words between two punctuation marks: an ingredient, without its sub-list. */
export interface Item extends TextRange {
  tokens: Token[];
  /** The item whose brackets or colon introduce this one. */
  parent: Item | undefined;
  children: Item[];
  /** The preceding item of the section, at any depth. */
  previous: Item | undefined;
  /** The offset after the closing bracket of the sub-list. */
  subListEnd?: number;
}

interface Level {
  bracketOwner: Item | undefined;
  colonOwner?: Item;
  /** The item that a bracket or colon at this point would belong to. */
  lastItem?: Item;
}

function isPunctuation(token: Token): boolean {
  return token.kind !== 'word' && token.kind !== 'quantity';
}

/** Returns the items of a section in text order, at every depth. Brackets may be unbalanced. */
export function parseItems(section: Section): Item[] {
  const items: Item[] = [];
  const outerLevels: Level[] = [];
  let level: Level = { bracketOwner: undefined };
  let tokens: Token[] = [];

  function finishItem(): void {
    if (tokens.some(isWord)) {
      const parent = level.colonOwner ?? level.bracketOwner;
      const previous = items.at(-1);
      level.lastItem = { ...getCoveringRange(tokens), tokens, parent, children: [], previous };
      parent?.children.push(level.lastItem);
      items.push(level.lastItem);
    }
    tokens = [];
  }

  for (const token of section.tokens) {
    if (!isPunctuation(token)) {
      tokens.push(token);
      continue;
    }
    finishItem();
    if (token.kind === 'open') {
      outerLevels.push(level);
      level = { bracketOwner: level.lastItem };
    } else if (token.kind === 'close') {
      if (level.bracketOwner) level.bracketOwner.subListEnd = token.end;
      level = outerLevels.pop() ?? level;
    } else if (token.kind === 'colon') {
      level.colonOwner = level.lastItem;
    } else {
      level.lastItem = undefined;
      if (token.text !== ',') level.colonOwner = undefined;
    }
  }
  finishItem();
  return items;
}

/** Returns the ranges of a list's top-level ingredients, each with its sub-list. */
export function splitIngredients(section: Section): TextRange[] {
  const pairedBrackets = findPairedBrackets(section.tokens);
  const groups: Token[][] = [[]];
  let depth = 0;
  for (const token of section.tokens) {
    if (pairedBrackets.has(token)) depth += token.kind === 'open' ? 1 : -1;
    if (depth === 0 && (token.kind === 'separator' || token.kind === 'stop')) groups.push([]);
    else groups.at(-1)?.push(token);
  }
  const namesIngredient = (token: Token): boolean =>
    (isWord(token) || /^e\d/.test(token.text)) &&
    !section.negatedTokens.has(token) &&
    !hasAnyRole(token, ['negator', 'listNegator', 'negatingSuffix', 'conjunction', 'claim']);
  return groups.filter((group) => group.some(namesIngredient)).map(getCoveringRange);
}

/** Returns `range` of `text` on one line, with a trailing percent sign and no emphasis marks. */
export function getDisplayText(text: string, range: TextRange): string {
  const percentSign = /^ ?%/.exec(text.slice(range.end, range.end + 2))?.[0] ?? '';
  const joinedText = text.slice(range.start, range.end).replace(/(\p{L})[-\u00ad]\r?\n */gu, '$1');
  return collapseWhitespace(joinedText.replaceAll('_', '')) + percentSign;
}
