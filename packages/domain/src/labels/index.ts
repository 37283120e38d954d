export { isHomograph } from './homographs';
export { getDisplayText, type Item, parseItems, splitIngredients } from './items';
export { getLabelLayout, type LabelLayout } from './layout';
export { detectLanguage, detectTokenLanguage, findUnreadableCause } from './readability';
export {
  ADVISORY_ROLES,
  GRAIN_ROLES,
  IMPLIED_SOURCE_ROLES,
  NEGATOR_ROLES,
  SOURCE_ROLES,
} from './roleGroups';
export { parseSections, type Section } from './sections';
export { getTermIndex } from './termIndex';
export {
  getCoveringRange,
  hasAnyRole,
  hasRole,
  isFood,
  isProse,
  isUnknownWord,
  isWord,
  type Token,
} from './tokens';
export { findTruncationCause, hasOmission } from './truncation';
export type { Language, Role } from './vocabulary/types';
export { isKnownWord } from './words';
