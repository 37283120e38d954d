export {
  type Food,
  getAllFoods,
  getComponents,
  getFood,
  hasSameRoot,
  isKindOfFood,
  toFoodReference,
} from './catalog';
export type { FoodCategory } from './categories';
export { hasGlutenFreeVariant, toGlutenFreeReference } from './glutenFreeVariants';
export { getMacros, sumMacros } from './macros';
export { findMostSpecificFood, resolveFoodName, toUnrecognizedReference } from './names';
export type { Connector } from './parsing/grammar';
export {
  findFoodsInText,
  type FoodTerm,
  getTermFoods,
  isGenericFoodWord,
  scanTerms,
  type Term,
} from './parsing/terms';
export { getPhraseKey, getStem } from './parsing/tokens';
export { type FoodState, type FoodUnit, getGrams } from './portions';
export {
  findQualifier,
  getReferenceQualifier,
  type Qualifier,
  qualifyReference,
} from './qualifiers';
export type { FoodFamily } from './schema';
export { searchFoods } from './search';
export {
  containsDairy,
  FAMILY_NAMES,
  getFamilies,
  getFodmapGroups,
  getPatternTags,
  isVegetarianFood,
  type PatternTag,
} from './tags';
