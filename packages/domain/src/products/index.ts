export { deriveProductRecord, isUsableSubmission, type ProductSubmission } from './productRecord';
