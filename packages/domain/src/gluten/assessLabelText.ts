import { sortBy } from 'es-toolkit';
import type { LabelOutcome } from '../contracts/labels';
import {
  detectTokenLanguage,
  findTruncationCause,
  findUnreadableCause,
  getDisplayText,
  parseItems,
  parseSections,
  splitIngredients,
} from '../labels';
import {
  DEFAULT_DIET_SETTINGS,
  type DietSettings,
  type IncompleteCause,
  MAX_INGREDIENT_COUNT,
  type ProductScanFields,
} from '../records';
import type { TextRange } from '../text';
import { isProductClaim } from './claims';
import { type ClassifiedRange, classifySection } from './classifySection';
import { createFinding } from './findings';
import { findTypingErrors } from './misspellings';
import { createNotes } from './notes';
import { getSeverityRank, getVerdict } from './outcomes';
import type { GlutenFlag, LabelAssessment } from './types';

export interface LabelOptions {
  settings?: DietSettings;
  /** The default is `typed`. A `product_record` may hold OCR text, so it is read as `ocr` is. */
  source?: ProductScanFields['source'];
  /** Why the text may be partial. Such a text can warn, but never reassures. */
  incompleteCause?: IncompleteCause | null;
  /** True if the user confirmed a gluten-free claim that is elsewhere on the packet. */
  hasConfirmedClaim?: boolean;
}

/** `classifiedRanges` and `ingredientRanges` are both in text order. */
function createFlags(
  text: string,
  classifiedRanges: ClassifiedRange[],
  ingredientRanges: TextRange[],
  hasProductClaim: boolean,
): GlutenFlag[] {
  let index = 0;
  return classifiedRanges.flatMap(({ highlightRange, ingredientRange, classifications }) => {
    const finding = createFinding(classifications, hasProductClaim);
    if (!finding) return [];
    const { start, end } = highlightRange;
    while ((ingredientRanges[index]?.end ?? Infinity) <= start) index += 1;
    const isInList = (ingredientRanges[index]?.start ?? Infinity) <= start;
    const ingredient = getDisplayText(text, ingredientRange);
    return { ...finding, start, end, ingredient, ingredientIndex: isInList ? index : null };
  });
}

/** Keeps the number of flags that a scan can store, the most severe first. */
function limitFlags(flags: GlutenFlag[]): GlutenFlag[] {
  if (flags.length <= MAX_INGREDIENT_COUNT) return flags;
  const bySeverity = sortBy(flags, [(flag) => -getSeverityRank(flag.severity)]);
  return sortBy(bySeverity.slice(0, MAX_INGREDIENT_COUNT), ['start']);
}

function selectOutcome(flags: GlutenFlag[], isComplete: boolean, hasClaim: boolean): LabelOutcome {
  if (flags.some((flag) => flag.severity === 'contains')) return 'contains';
  if (flags.length > 0) return 'may_contain';
  if (!isComplete) return 'unreadable';
  return hasClaim ? 'likely_free' : 'no_gluten_ingredients';
}

/** Assesses the text of a packet in time linear in its length. Never throws. */
export function assessLabelText(text: string, options: LabelOptions = {}): LabelAssessment {
  const { settings = DEFAULT_DIET_SETTINGS, source = 'typed', hasConfirmedClaim = false } = options;
  const sections = parseSections(text);
  const parsedSections = sections.map((section) => ({ section, items: parseItems(section) }));
  const tokens = sections.flatMap((section) => section.tokens);
  const language = detectTokenLanguage(tokens);

  const hasProductClaim =
    hasConfirmedClaim ||
    parsedSections.some(({ section, items }) =>
      items.some((item) => isProductClaim(text, item, section)),
    );
  const context = {
    text,
    hasProductClaim,
    eatsGlutenFreeOats: settings.eatsGlutenFreeOats,
    language: language ?? 'en',
    isFromOcr: source !== 'typed',
  };
  const classifiedRanges = parsedSections
    .flatMap(({ section, items }) => classifySection(section, items, context))
    .sort((first, second) => first.highlightRange.start - second.highlightRange.start);
  const ingredientRanges = sections
    .filter((section) => section.kind === 'list')
    .flatMap(splitIngredients)
    .slice(0, MAX_INGREDIENT_COUNT);

  const flagged = limitFlags(
    createFlags(text, classifiedRanges, ingredientRanges, hasProductClaim),
  );
  const typingErrors = context.isFromOcr ? [] : findTypingErrors(text, sections, context.language);
  const incompleteCause =
    options.incompleteCause ??
    findUnreadableCause(sections) ??
    // OCR noise resembles an ellipsis, so a photo's completeness comes from `options` only.
    (context.isFromOcr ? null : findTruncationCause(text, sections)) ??
    (typingErrors.length > 0 ? 'misspelled_term' : null);
  const outcome = selectOutcome(flagged, incompleteCause === null, hasProductClaim);
  return {
    outcome,
    verdict: getVerdict(outcome),
    incompleteCause,
    ingredients: ingredientRanges.map((range) => getDisplayText(text, range)),
    flagged,
    notes: [...typingErrors, ...createNotes(text, tokens)],
    hasGlutenFreeClaim: hasProductClaim,
    language,
  };
}
