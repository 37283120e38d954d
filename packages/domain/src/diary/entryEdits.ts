import { differenceBy, uniqBy } from 'es-toolkit';
import { assessMealIngredients, limitIngredients, parseMealIngredients } from '../meals';
import type { DiaryEntryFields, FoodReference } from '../records';
import { createEntryFields, isFoodEntry } from './entryFields';
import type { EntryInput } from './entryForm';
import { getIngredientKey, isUnrecognized } from './resolveEntry';

function getVariantKey(ingredient: FoodReference): string {
  return `${getIngredientKey(ingredient)} ${ingredient.isGlutenFree ?? false}`;
}

/** Returns the ingredients that came from the user, a recipe or a label, and not from the text. */
function findAddedIngredients(entry: DiaryEntryFields): FoodReference[] {
  // The text of a cooked recipe is its title, which is not the source of any ingredient.
  const parsedIngredients = entry.recipeId === null ? parseMealIngredients(entry.text) : [];
  const glutenFreeVariants = parsedIngredients.map((ingredient) => ({
    ...ingredient,
    isGlutenFree: true,
  }));
  return differenceBy(
    entry.confirmedIngredients ?? [],
    [...parsedIngredients, ...glutenFreeVariants],
    getVariantKey,
  );
}

/** Returns the ingredients of `newText` and those added to `entry`, or null if none of the latter applies. */
function mergeAddedIngredients(entry: DiaryEntryFields, newText: string): FoodReference[] | null {
  const addedIngredients = findAddedIngredients(entry);
  if (addedIngredients.length === 0) return null;
  const parsedIngredients = parseMealIngredients(newText);
  // Beside a text such as "Dinner", low-risk additions would be assessed as the whole meal.
  const isIncomplete = parsedIngredients.length === 0 && entry.recipeId === null;
  if (isIncomplete && assessMealIngredients(addedIngredients).glutenRisk === 'low') return null;
  return limitIngredients(uniqBy([...parsedIngredients, ...addedIngredients], getVariantKey));
}

/** True when `input` describes other food than `entry`, so that its analysis no longer applies. */
export function changesFood(
  entry: DiaryEntryFields,
  input: Pick<EntryInput, 'type' | 'text' | 'photoKey'>,
): boolean {
  return (
    isFoodEntry(entry) !== isFoodEntry(input) ||
    entry.photoKey !== input.photoKey ||
    entry.text.trim() !== input.text.trim()
  );
}

/**
 * New text or a replaced photo discards what was derived from the old one, and every correction that
 * lowered the risk. Added ingredients and a label's warning remain, since their loss could lower it.
 */
export function applyEntryInput(entry: DiaryEntryFields, input: EntryInput): DiaryEntryFields {
  if (!changesFood(entry, input)) return { ...entry, ...input };
  const keepsPhoto = entry.photoKey === null || entry.photoKey === input.photoKey;
  if (keepsPhoto && entry.text === input.text)
    return { ...entry, ...input, analysisRequestId: null };

  return createEntryFields({
    ...input,
    recipeId: entry.recipeId,
    confirmedIngredients: mergeAddedIngredients(entry, input.text),
    copiedRisk: entry.copiedRisk?.glutenRisk === 'low' ? null : entry.copiedRisk,
  });
}

/** A label's low risk does not cover an unrecognized food that the user adds afterwards. */
export function confirmIngredients(
  entry: DiaryEntryFields,
  ingredients: FoodReference[],
): Pick<DiaryEntryFields, 'confirmedIngredients' | 'copiedRisk'> {
  const additions = differenceBy(ingredients, entry.confirmedIngredients ?? [], getIngredientKey);
  const isRiskObsolete = entry.copiedRisk?.glutenRisk === 'low' && additions.some(isUnrecognized);
  return {
    confirmedIngredients: uniqBy(ingredients, getVariantKey),
    copiedRisk: isRiskObsolete ? null : entry.copiedRisk,
  };
}
