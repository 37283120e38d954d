import type { Analysis, AnalysisState } from '@platesift/domain/records';
import type { AnalysisJob, LocalRecord } from './localRecord';

/** Returns the entry fields that make the sync loop request an analysis. */
export function createAnalysisRequest(requestId: string): {
  analysisRequestId: string;
  analysisJob: AnalysisJob;
} {
  return {
    analysisRequestId: requestId,
    analysisJob: { requestId, state: 'pending', failureCount: 0 },
  };
}

/** Returns this device's job for the entry's current text and photo, unless it has its result. */
export function getUnfinishedJob(
  entry: LocalRecord<'entries'>,
  analysis: Analysis | undefined,
): AnalysisJob | null {
  const job = entry.analysisJob;
  if (job?.requestId !== entry.analysisRequestId) return null;
  return analysis?.analysisRequestId === job.requestId ? null : job;
}

/** The state is derived, so that an analysis never edits its entry or conflicts with the user. */
export function getAnalysisState(
  entry: LocalRecord<'entries'>,
  analysis: Analysis | undefined,
): AnalysisState {
  if (analysis?.analysisRequestId === entry.analysisRequestId) return 'done';
  const job = getUnfinishedJob(entry, analysis);
  return job === null || job.state === 'quota_exceeded' ? 'none' : job.state;
}
