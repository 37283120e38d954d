import { createEntryFields, createEntryTime } from '@platesift/domain/diary';
import {
  applySubstitution,
  assessRecipe,
  createRecipeFields,
  getCookedMealFields,
  hasUserContent,
  isStaple,
  type RecipeContent,
  type RecipeFinding,
  toggleIngredient,
} from '@platesift/domain/recipes';
import type {
  DietSettings,
  FoodReference,
  RecipeFields,
  RecipeIngredient,
} from '@platesift/domain/records';
import { FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import { omit } from 'es-toolkit';
import type { Session } from '../../runtime/session';
import type { LocalRecord } from '../localRecord';
import { getStaples } from '../pantry/pantryDraft';
import { getEntitlement } from '../subscription/entitlement';
import { deleteSuggestionDraft, setSuggestionDraft, SUGGESTION_BATCH } from './suggestionBatch';

interface RecipeEdit {
  /** Absent for a new recipe. */
  recipeId?: string;
  content: RecipeContent;
  photoKey: string | null;
}

function getRecords(session: Session): ReadonlyMap<string, LocalRecord<'recipes'>> {
  return session.records.state.getState().recipes.records;
}

function findDraft(session: Session, recipeId: string): RecipeFields | undefined {
  if (getRecords(session).has(recipeId)) return undefined;
  return session.values.getValue(SUGGESTION_BATCH).draftById[recipeId];
}

/** Returns the records and the unsaved suggestions, by id. */
export function getRecipesById(session: Session): Map<string, RecipeFields> {
  const { draftById } = session.values.getValue(SUGGESTION_BATCH);
  return new Map([...Object.entries(draftById), ...getRecords(session)]);
}

export function findRecipe(session: Session, recipeId: string): RecipeFields | undefined {
  return getRecipesById(session).get(recipeId);
}

/** True when saving `recipeId`, or a new recipe without it, would pass the free tier's limit. */
export function exceedsRecipeLimit(session: Session, recipeId?: string): boolean {
  if (getEntitlement(session).tier === 'premium') return false;
  const savedRecipes = [...getRecords(session).values()].filter(({ saved }) => saved);
  const isAlreadySaved = savedRecipes.some(({ id }) => id === recipeId);
  return !isAlreadySaved && savedRecipes.length >= FREE_SAVED_RECIPE_LIMIT;
}

export function updateRecipe(
  session: Session,
  recipeId: string,
  getChangedFields: (current: RecipeFields) => Partial<RecipeFields>,
): Promise<void> {
  const draft = findDraft(session, recipeId);
  return draft
    ? setSuggestionDraft(session, recipeId, { ...draft, ...getChangedFields(draft) })
    : session.records.updateRecord('recipes', recipeId, getChangedFields);
}

export async function saveRecipe(
  session: Session,
  recipeId: string,
  changedFields: Partial<RecipeFields> = {},
): Promise<void> {
  const fields = { ...changedFields, saved: true };
  const draft = findDraft(session, recipeId);
  if (!draft) return session.records.updateRecord('recipes', recipeId, () => fields);

  const createdAt = session.clock.getNowMs();
  await session.records.createRecord('recipes', { ...draft, ...fields, createdAt }, recipeId);
  // A tombstone is permanent, so the draft must not be saved again after the record's deletion.
  await deleteSuggestionDraft(session, recipeId);
}

/** Sets `have` on each staple in `content` that `previous` does not list. */
function markAddedStaples(
  content: RecipeContent,
  previous: RecipeContent | undefined,
  staples: FoodReference[],
): RecipeIngredient[] {
  const previousNames = new Set(previous?.ingredients.map(({ name }) => name));
  return content.ingredients.map((ingredient) =>
    !previousNames.has(ingredient.name) && isStaple(ingredient, staples)
      ? { ...ingredient, have: true }
      : ingredient,
  );
}

/** Resolves to the recipe's id, which is new if another device deleted the edited recipe. */
export async function saveRecipeEdit(
  session: Session,
  { recipeId, content, photoKey }: RecipeEdit,
  settings: DietSettings,
): Promise<string> {
  const nowMs = session.clock.getNowMs();
  const previous = recipeId === undefined ? undefined : findRecipe(session, recipeId);
  const ingredients = markAddedStaples(content, previous, getStaples(session));
  const fields = { ...createRecipeFields(content, { settings, nowMs }), ingredients, photoKey };
  if (recipeId === undefined || !previous) {
    return session.records.createRecord('recipes', fields);
  }
  await saveRecipe(session, recipeId, omit(fields, ['createdAt', 'sourcePhotoKey']));
  return recipeId;
}

export function unsaveRecipe(session: Session, recipeId: string): Promise<void> {
  return session.records.updateRecord('recipes', recipeId, () => ({ saved: false }));
}

/** Deletes those of `recipeIds` that are unsaved and contain nothing that the user wrote or added. */
export async function deleteUnsavedSuggestions(
  session: Session,
  recipeIds: string[],
): Promise<void> {
  const deletableIds = recipeIds.filter((recipeId) => {
    const recipe = getRecords(session).get(recipeId);
    return recipe && !recipe.saved && !hasUserContent(recipe);
  });
  if (deletableIds.length > 0) await session.records.deleteRecords('recipes', deletableIds);
}

export function toggleRecipeIngredient(
  session: Session,
  recipeId: string,
  ingredientIndex: number,
): Promise<void> {
  return updateRecipe(session, recipeId, (recipe) => ({
    ingredients: toggleIngredient(recipe, ingredientIndex),
  }));
}

export function substituteRecipeIngredient(
  session: Session,
  recipeId: string,
  finding: RecipeFinding,
  settings: DietSettings,
): Promise<void> {
  return updateRecipe(session, recipeId, (recipe) => {
    const changedFields = applySubstitution(recipe, finding);
    const { note } = assessRecipe({ ...recipe, ...changedFields }, settings);
    return { ...changedFields, glutenNote: note };
  });
}

/** Logs one serving without an AI call, and resolves to the id of the diary entry. */
export function logCookedMeal(
  { records, clock }: Session,
  recipe: RecipeContent & { id: string },
  settings: DietSettings,
): Promise<string> {
  return records.createRecord(
    'entries',
    createEntryFields({
      type: 'meal',
      recipeId: recipe.id,
      ...createEntryTime(clock.getNowMs(), clock),
      ...getCookedMealFields(recipe, settings),
    }),
  );
}
