import { hasErrorCode, isTransientError } from '../api/ApiError';
import type { ApiClient } from '../api/client';
import { analyzeMeal } from '../api/meals';
import { MAX_RETRY_COUNT } from '../api/retry';
import { getUnfinishedJob } from '../stores/analysisState';
import type { AnalysisJob } from '../stores/localRecord';
import type { PhotoStore } from '../stores/photoStore';
import type { RecordState, RecordStore } from '../stores/recordStore';
import { createSyncChange } from './localChanges';
import { applyServerChanges } from './serverChanges';

interface AnalysisDependencies {
  api: ApiClient;
  records: RecordStore;
  photos: PhotoStore;
}

/** Requests each pending analysis. Rejects when one must be retried, so the loop backs off. */
export async function requestAnalyses(dependencies: AnalysisDependencies): Promise<void> {
  const state = dependencies.records.state.getState();
  const entryIds = [...state.entries.records.keys()].filter((id) => getRunnableJob(state, id));
  for (const entryId of entryIds) await requestAnalysis(dependencies, entryId);
}

/** The server analyzes its own copy of the entry, so a dirty entry must be pushed first. */
function getRunnableJob({ entries, analyses }: RecordState, entryId: string): AnalysisJob | null {
  const entry = entries.records.get(entryId);
  if (!entry || entry.dirty) return null;
  const job = getUnfinishedJob(entry, analyses.records.get(entryId));
  return job?.state === 'pending' ? job : null;
}

async function requestAnalysis(
  { api, records, photos }: AnalysisDependencies,
  entryId: string,
): Promise<void> {
  // The user may have edited or deleted the entry during an earlier request.
  const state = records.state.getState();
  const job = getRunnableJob(state, entryId);
  if (!job) return;

  try {
    const photoKey = state.entries.records.get(entryId)?.photoKey;
    if (photoKey) await photos.uploadPhoto(photoKey);
    const analysis = await analyzeMeal(api, entryId, job.requestId);
    await applyServerChanges(records, [createSyncChange('analyses', analysis)]);
  } catch (error) {
    if (hasErrorCode(error, 'offline', 'canceled', 'unauthorized')) throw error;
    const nextJob = getJobAfterError(job, error);
    await saveJob(records, entryId, nextJob);
    if (nextJob.state === 'pending') throw error;
  }
}

function getJobAfterError(job: AnalysisJob, error: unknown): AnalysisJob {
  if (hasErrorCode(error, 'ai_quota_exceeded')) return { ...job, state: 'quota_exceeded' };
  const canRetry = isTransientError(error) && job.failureCount < MAX_RETRY_COUNT;
  return { ...job, state: canRetry ? 'pending' : 'failed', failureCount: job.failureCount + 1 };
}

function saveJob(store: RecordStore, entryId: string, analysisJob: AnalysisJob): Promise<void> {
  return store.runTransaction('entries', ({ records }) => {
    const entry = records.get(entryId);
    if (entry?.analysisRequestId !== analysisJob.requestId) return [];
    return [{ id: entryId, record: { ...entry, analysisJob } }];
  });
}
