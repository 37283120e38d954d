import { randomUUID } from 'node:crypto';
import { analyzeMealText } from '@platesift/domain/meals';
import {
  type Analysis,
  type AnalysisFields,
  analysisFieldsSchema,
  DEFAULT_DIET_SETTINGS,
  type DiaryEntry,
  type FoodReference,
  PROFILE_ID,
  UNKNOWN_MACROS,
} from '@platesift/domain/records';
import { getNextUpdatedAt } from '@platesift/domain/sync';
import { differenceBy } from 'es-toolkit';
import { withAccountLock } from '../../database/accountLock';
import type { Database, Executor } from '../../database/connection';
import { ApiError } from '../../http/ApiError';
import type { FoodPhotoRecognizer } from '../../services/foodPhoto/FoodPhotoRecognizer';
import type { OperationIdentity } from '../ai/operationIdentity';
import { deleteCompletedOperation } from '../ai/reservations';
import { runAiOperation } from '../ai/runAiOperation';
import type { MediaDependencies } from '../media/photos';
import { writeChanges } from '../sync/changeStore';
import { readRecord } from '../sync/recordStore';

export const MODEL_NAME = 'platesift-meal-parser-1';

export interface MealDependencies extends MediaDependencies {
  foodPhotoRecognizer: FoodPhotoRecognizer;
}

interface AnalysisRequest {
  userId: string;
  entryId: string;
  analysisRequestId: string;
}

function isAnalyzable({ type, text, photoKey }: DiaryEntry): boolean {
  return (type === 'meal' || type === 'drink') && (text.trim() !== '' || photoKey !== null);
}

/** Throws unless the entry exists and still has the input for which the analysis was requested. */
async function readRequestedEntry(
  executor: Executor,
  { userId, entryId, analysisRequestId }: AnalysisRequest,
): Promise<DiaryEntry> {
  const entry = await readRecord(executor, userId, 'entries', entryId);
  if (!entry) throw new ApiError('not_found', `entryId ${entryId} matches no entry`);
  if (entry.analysisRequestId !== analysisRequestId) {
    throw new ApiError(
      'idempotency_conflict',
      `Idempotency-Key ${analysisRequestId} is not the analysisRequestId of entry ${entryId}`,
    );
  }
  if (!isAnalyzable(entry)) {
    throw new ApiError(
      'invalid_request',
      `Entry ${entryId} must have type "meal" or "drink", and text or a photoKey`,
    );
  }
  return entry;
}

async function recognizePhotoFoods(
  { mediaStore, foodPhotoRecognizer }: MealDependencies,
  userId: string,
  { photoKey, text }: DiaryEntry,
): Promise<FoodReference[]> {
  try {
    const jpeg = photoKey && (await mediaStore.findPhoto(userId, photoKey));
    return jpeg ? await foodPhotoRecognizer.recognizeFoods(jpeg, 'meal') : [];
  } catch (error) {
    // Suggestions are optional, so an unavailable service must not withhold the text's gluten risk.
    if (error instanceof ApiError && text.trim() !== '') return [];
    throw error;
  }
}

async function computeAnalysis(
  dependencies: MealDependencies,
  { userId, analysisRequestId }: AnalysisRequest,
  entry: DiaryEntry,
): Promise<AnalysisFields> {
  const profile = await readRecord(dependencies.database, userId, 'profiles', PROFILE_ID);
  const { macros, ...assessment } = analyzeMealText(entry.text, profile ?? DEFAULT_DIET_SETTINGS);
  const photoFoods = await recognizePhotoFoods(dependencies, userId, entry);
  return {
    ...assessment,
    ...(macros ?? UNKNOWN_MACROS),
    suggestedIngredients: differenceBy(
      photoFoods,
      assessment.ingredients,
      (food) => food.foodId ?? food.name,
    ),
    analysisRequestId,
    model: MODEL_NAME,
    createdAt: Date.now(),
  };
}

function saveAnalysis(
  database: Database,
  request: AnalysisRequest,
  fields: AnalysisFields,
): Promise<void> {
  return withAccountLock(database, request.userId, async (transaction, user) => {
    const { id } = await readRequestedEntry(transaction, request);
    const previousAnalysis = await readRecord(transaction, user.id, 'analyses', id);
    if (previousAnalysis) {
      // An offline edit on another device can restore the previous input, which then needs a new run.
      await deleteCompletedOperation(transaction, user.id, previousAnalysis.analysisRequestId);
    }
    const updatedAt = getNextUpdatedAt(previousAnalysis?.updatedAt ?? 0, Date.now());
    await writeChanges(transaction, user, [
      { collection: 'analyses', id, updatedAt, mutationId: randomUUID(), deleted: false, fields },
    ]);
  });
}

async function findAnalysis(
  database: Database,
  { userId, entryId, analysisRequestId }: AnalysisRequest,
): Promise<Analysis | null> {
  const analysis = await readRecord(database, userId, 'analyses', entryId);
  return analysis?.analysisRequestId === analysisRequestId ? analysis : null;
}

/**
 * Analyzes an entry once per `analysisRequestId`. The result is stored only as the synced record,
 * not with the AI operation, so that deleting the entry leaves no copy of it.
 */
export async function analyzeEntry(
  dependencies: MealDependencies,
  identity: OperationIdentity,
  entryId: string,
): Promise<Analysis> {
  const { database } = dependencies;
  const { account, idempotencyKey } = identity;
  const request = { userId: account.id, entryId, analysisRequestId: idempotencyKey };
  const entry = await readRequestedEntry(database, request);
  const existingAnalysis = await findAnalysis(database, request);
  if (existingAnalysis) return existingAnalysis;

  await runAiOperation(database, {
    ...identity,
    async execute() {
      // A record that violates its schema would make every device's sync fail.
      const fields = analysisFieldsSchema.parse(
        await computeAnalysis(dependencies, request, entry),
      );
      await saveAnalysis(database, request, fields);
      return { foodCount: fields.ingredients.length + fields.suggestedIngredients.length };
    },
    isChargeable: ({ foodCount }) => foodCount > 0,
  });
  const analysis = await findAnalysis(database, request);
  if (!analysis) {
    throw new ApiError('idempotency_conflict', `The analysis of entry ${entryId} was replaced`);
  }
  return analysis;
}
