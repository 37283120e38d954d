import type { PatternQuery, PatternSummary } from '@platesift/domain/contracts/patterns';
import { hasExcludedIngredient, toggleExcludedIngredient } from '@platesift/domain/profile';
import { type FoodReference, PROFILE_ID } from '@platesift/domain/records';
import { fetchPatternSummary } from '../../api/patterns';
import type { Session } from '../../runtime/session';
import { listDirtyChanges } from '../../sync/localChanges';

export async function setIngredientExcluded(
  session: Session,
  ingredient: FoodReference,
  isExcluded: boolean,
): Promise<void> {
  await session.records.updateRecord('profiles', PROFILE_ID, ({ excludedIngredients }) =>
    hasExcludedIngredient(excludedIngredients, ingredient) === isExcluded
      ? {}
      : { excludedIngredients: toggleExcludedIngredient(excludedIngredients, ingredient) },
  );
}

/** Rejects with the sync's error if edits remain unsent, because the summary would omit them. */
export async function requestSummary(
  session: Session,
  query: PatternQuery,
  idempotencyKey: string,
): Promise<PatternSummary> {
  await session.sync.requestRun();
  const { error } = session.sync.state.getState();
  if (error && listDirtyChanges(session.records.state.getState()).length > 0) throw error;
  return session.retryRequest(() => fetchPatternSummary(session.api, query, idempotencyKey));
}
