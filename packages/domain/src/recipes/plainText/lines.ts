import { collapseWhitespace } from '../../text';
import { matchQuantity } from '../quantities/parseQuantity';
import { ITEM } from '../quantities/units';
import { splitIngredientLine } from './ingredientLine';

export type SectionName = 'ingredients' | 'steps' | 'notes';

export interface Line {
  /** The line as pasted, trimmed. */
  sourceText: string;
  /** The line without its list marker, heading and Markdown emphasis. */
  text: string;
  hasMarker: boolean;
  /** The section that this line starts. */
  heading: SectionName | null;
}

const HEADING_PATTERNS: [SectionName, RegExp][] = [
  [
    'ingredients',
    /^(?:ingredients?(?: list)?|(?:what )?you(?: will|['’]ll)? need)(?: ?: ?|$| (?=\(|for \d))/i,
  ],
  [
    'steps',
    /^(?:method|instructions?|directions?|steps|preparation(?!:? \d)|procedure|how to make(?: it)?)(?: ?: ?|$)/i,
  ],
  ['notes', /^(?:(?:recipe |cook['’]s )?(?:notes?|tips?))(?: ?:)?$/i],
];

// Verbs that also start ingredient names (brown, cream, mince, roast, slice, toast) are omitted.
const VERB_SOURCE =
  'Add|Allow|Arrange|Bake|Beat|Blend|Blitz|Boil|Bring|Chill|Chop|Combine|Cook|Cool|Cover|Cut|Dice|' +
  'Divide|Drain|Drizzle|Dust|Enjoy|Flip|Fold|Fry|Garnish|Grate|Grease|Grill|Heat|Knead|Leave|Let|' +
  'Marinate|Mash|Meanwhile|Melt|Mix|Peel|Place|Pour|Preheat|Put|Reduce|Remove|Rinse|Saut[eé]|' +
  'Season|Serve|Sift|Simmer|Soak|Sprinkle|Steam|Stir|Then|Toss|Transfer|Wash|Whisk';
const INSTRUCTION_PATTERN = new RegExp(
  `^(?:(?:${VERB_SOURCE})(?! of )(?=[ ,.!]|$)|(?!for )[a-z]+ (?:the|it|them|everything) )`,
  'i',
);
const MARKER_PATTERN =
  /^(?:(?:[-–—*•·◦▪●○‣▢□+\u2600-\u27bf]|[\ud83c-\ud83e][\udc00-\udfff](?=\ufe0f? ?\w))\ufe0f? ?(?:\[[ x]?\] ?)?|step ?\d{1,3}\b ?[.:)–-]? ?|\(?\d{1,3}(?:\)|[.:](?!\d)) ?)/i;
const BARE_NUMBER_PATTERN = new RegExp(String.raw`^\d{1,2} (?:- )?(?=(?:${VERB_SOURCE}) )`);
const MIN_SENTENCE_WORD_COUNT = 9;

export function parseLine(sourceLine: string): Line {
  const sourceText = sourceLine.trim();
  const plainText = collapseWhitespace(sourceText.replace(/^#+ |\*\*|__|\u200B/g, ''));

  for (const [heading, pattern] of HEADING_PATTERNS) {
    if (pattern.test(plainText)) {
      return { sourceText, text: plainText.replace(pattern, ''), hasMarker: false, heading };
    }
  }
  const markerPattern = MARKER_PATTERN.test(plainText) ? MARKER_PATTERN : BARE_NUMBER_PATTERN;
  const isRule = /^[-=_*]+$/.test(plainText);
  const text = isRule ? '' : plainText.replace(markerPattern, '');
  return { sourceText, text, hasMarker: text !== plainText, heading: null };
}

export function hasQuantity(line: Line): boolean {
  return splitIngredientLine(line.text).qty !== '';
}

export function isInstruction(line: Line): boolean {
  return INSTRUCTION_PATTERN.test(line.text);
}

export function isSentence(line: Line): boolean {
  const startsWithMeasure = (matchQuantity(line.text)?.quantity.unit ?? ITEM) !== ITEM;
  if (startsWithMeasure || /^\p{N}/u.test(line.text)) return false;
  const wordCount = line.text.split(' ').length;
  return wordCount >= MIN_SENTENCE_WORD_COUNT || (wordCount > 3 && /[.!]$/.test(line.text));
}
