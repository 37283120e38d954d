export {
  createBarcodeScan,
  findUnfinishedScan,
  type ProductLookup,
  refreshScans,
} from './barcodeScans';
export { createScanEntryFields, getScanTitle } from './diaryEntries';
export {
  addStoredAssessment,
  createEmptyReading,
  createLabelScan,
  isSupersededBy,
  type LabelReading,
  replaceLabelText,
} from './labelScans';
export { canConfirmClaim, canConfirmList, getNextAction, type NextAction } from './nextActions';
export { summarizeProductRecord } from './reports';
export { isSubmittable } from './submissions';
