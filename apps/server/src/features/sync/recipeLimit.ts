import { FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Executor } from '../../database/connection';
import { recipes } from '../../database/schema/records';
import type { Account } from '../../http/authentication';
import type { ValidChange } from './changeStore';
import type { Rejection } from './parseChange';

export const RECIPE_LIMIT_REJECTION: Rejection = {
  status: 'rejected',
  code: 'recipe_limit_reached',
  message: `Tier "free" allows ${FREE_SAVED_RECIPE_LIMIT} saved recipes`,
};

/**
 * Returns those of `changes` that would save a recipe past the free limit. Removals in `changes`
 * count first, and an edit of a recipe that is already saved is always allowed.
 */
export async function findExcessRecipeSaves(
  transaction: Executor,
  account: Account,
  changes: ValidChange[],
): Promise<ValidChange[]> {
  const [saves, removals] = partition(
    changes.filter((change) => change.collection === 'recipes'),
    (change) => change.fields?.saved === true,
  );
  if (account.isPremium || saves.length === 0) return [];

  const savedRecipes = await transaction
    .select({ id: recipes.id })
    .from(recipes)
    .where(and(eq(recipes.userId, account.id), eq(recipes.saved, true)));
  const savedIds = new Set(savedRecipes.map((recipe) => recipe.id));
  for (const removal of removals) savedIds.delete(removal.id);

  const remainingSaveCount = Math.max(0, FREE_SAVED_RECIPE_LIMIT - savedIds.size);
  return saves.filter((save) => !savedIds.has(save.id)).slice(remainingSaveCount);
}
