export { getVerdictAdvice } from './advice';
export { assessIngredientName } from './assessIngredientName';
export { assessLabelText, type LabelOptions } from './assessLabelText';
export { getGlutenRisk, getSeverityRank, isReassuring, isWarning } from './outcomes';
export { assessScan, getScanRisk, getStoredAssessment, type ScanInput } from './scans';
export type { FindingKind, GlutenFlag, Grain, LabelAssessment } from './types';
