export {
  deriveProductRecord,
  isUsableSubmission,
  type ProductSubmission,
  RECENT_SUBMISSION_AGE_MS,
  VIEWER_OPTIONS,
} from './productRecord';
