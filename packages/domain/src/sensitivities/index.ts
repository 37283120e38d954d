export { getExclusionKey, isKnownExclusion } from './exclusionRules';
export {
  COMMON_EXCLUDED_INGREDIENTS,
  type ExclusionMatch,
  findExcludedIngredients,
  findExcludedLabelIngredients,
} from './exclusions';
export {
  FODMAP_GROUP_DESCRIPTIONS,
  type FodmapNote,
  getFodmapNotes,
  getLabelFodmapNotes,
} from './fodmaps';
