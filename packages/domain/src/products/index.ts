export {
  deriveProductRecord,
  isUsableSubmission,
  type ProductSubmission,
  RECENT_SUBMISSION_AGE_MS,
} from './productRecord';
