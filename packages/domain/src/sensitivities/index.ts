export { getExclusionKey, isKnownExclusion } from './exclusionRules';
export {
  COMMON_EXCLUDED_INGREDIENTS,
  type ExclusionMatch,
  findExcludedIngredients,
  findExcludedLabelIngredients,
  type LabelExclusionMatch,
} from './exclusions';
export {
  FODMAP_GROUP_DESCRIPTIONS,
  type FodmapNote,
  getFodmapNotes,
  getLabelFodmapNotes,
  type LabelFodmapNote,
} from './fodmaps';
