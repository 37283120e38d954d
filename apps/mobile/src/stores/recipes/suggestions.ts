import {
  createRecipeFields,
  type RecipeContent,
  type RecipeSuggestion,
  suggestRecipes,
} from '@platesift/domain/recipes';
import type { DietSettings } from '@platesift/domain/records';
import { millisecondsInDay } from 'date-fns/constants';
import { partition, pick, takeWhile } from 'es-toolkit';
import type { Session } from '../../runtime/session';
import { getStaples, PANTRY_DRAFT, SUBMITTED_PANTRY_ITEMS } from '../pantry/pantryDraft';
import { RECIPE_FILTERS } from './preferences';
import { type Suggestion, SUGGESTION_BATCH } from './suggestionBatch';
import { COOKING_TIMERS } from './timers';

const RECENT_MEAL_WINDOW_MS = 3 * millisecondsInDay;

/** Equal for recipes with the same title and ingredient names, in any order. */
function getDishKey({ title, ingredients }: RecipeContent): string {
  return [title, ...ingredients.map(({ name }) => name).sort()].join('\n');
}

function indexIdsByDishKey(recipes: Iterable<[string, RecipeContent]>): Map<string, string> {
  return new Map(Array.from(recipes, ([id, recipe]) => [getDishKey(recipe), id]));
}

/** Moves each recently cooked dish behind the other close matches. */
function demoteRecentDishes(
  { records, clock }: Session,
  suggestions: RecipeSuggestion[],
): RecipeSuggestion[] {
  const startMs = clock.getNowMs() - RECENT_MEAL_WINDOW_MS;
  const recentTitles = [...records.state.getState().entries.records.values()]
    .filter(({ recipeId, occurredAt }) => recipeId !== null && occurredAt >= startMs)
    .map(({ text }) => text);
  const closeMatches = takeWhile(suggestions, ({ isCloseMatch }) => isCloseMatch);
  const [recentMatches, otherMatches] = partition(closeMatches, ({ recipe }) =>
    recentTitles.includes(recipe.title),
  );
  return [...otherMatches, ...recentMatches, ...suggestions.slice(closeMatches.length)];
}

/**
 * Replaces the stored batch with suggestions for the pantry draft, and resolves to them. A dish
 * that is already a record or a draft keeps its id, and a draft that a timer refers to is retained.
 */
export async function generateSuggestions(
  session: Session,
  settings: DietSettings,
): Promise<Suggestion[]> {
  const { values, records, clock } = session;
  const { items, photoKey } = values.getValue(PANTRY_DRAFT);
  const { suggestions: rankedRecipes, omittedNote } = suggestRecipes({
    pantryItems: items,
    settings,
    staples: getStaples(session),
    filters: values.getValue(RECIPE_FILTERS),
  });

  const previousDraftById = values.getValue(SUGGESTION_BATCH).draftById;
  const draftIdByDishKey = indexIdsByDishKey(Object.entries(previousDraftById));
  const recordIdByDishKey = indexIdsByDishKey(records.state.getState().recipes.records);
  const timerRecipeIds = values.getValue(COOKING_TIMERS).map(({ recipeId }) => recipeId);
  const draftOptions = { settings, nowMs: clock.getNowMs(), sourcePhotoKey: photoKey };

  const draftById = pick(previousDraftById, timerRecipeIds);
  const suggestions: Suggestion[] = [];
  for (const { recipe, summary, isCloseMatch } of demoteRecentDishes(session, rankedRecipes)) {
    const dishKey = getDishKey(recipe);
    const recordId = recordIdByDishKey.get(dishKey);
    const recipeId = recordId ?? draftIdByDishKey.get(dishKey) ?? session.createId();
    if (!recordId)
      draftById[recipeId] = { ...createRecipeFields(recipe, draftOptions), saved: false };
    suggestions.push({ recipeId, summary, isCloseMatch });
  }

  await values.setValue(SUGGESTION_BATCH, { suggestions, draftById, omittedNote });
  await values.setValue(SUBMITTED_PANTRY_ITEMS, items);
  return suggestions;
}
