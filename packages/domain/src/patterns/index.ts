export {
  analyzePatterns,
  findResult,
  listResults,
  MIN_REACTION_COUNT,
  type PatternAnalysis,
  type SymptomAnalysis,
} from './analyzePatterns';
export { MIN_EPISODE_COUNT } from './associations';
export type { DiaryRecords } from './diaryRecords';
export type { FrequentTrigger } from './frequentTriggers';
export { listOccurrences, type Occurrence } from './occurrences';
export { type Evidence, getResultTriggers, type PatternResult } from './results';
export { composeSummary, getSummaryStartTime } from './summary/composeSummary';
export { getTestingAdvice } from './testingAdvice';
export { isGlutenSource, toExcludedIngredient } from './triggers';
export type { PatternWindow } from './window';
