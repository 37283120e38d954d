import { differenceBy, uniqBy } from 'es-toolkit';
import { assessMealIngredients, limitIngredients, parseMealIngredients } from '../meals';
import type { DiaryEntryFields, FoodReference } from '../records';
import { createEntryFields, isFoodEntry } from './entryFields';
import type { EntryInput } from './entryForm';
import { getIngredientKey, hasGlutenWarning, isUnrecognized } from './resolveEntry';

function removeDuplicates(ingredients: FoodReference[]): FoodReference[] {
  return uniqBy(ingredients, (food) => `${getIngredientKey(food)} ${food.isGlutenFree ?? false}`);
}

/** Returns the gluten sources that came from the user or a recipe, and not from the text. */
function findAddedGlutenSources({ text, confirmedIngredients }: DiaryEntryFields): FoodReference[] {
  return differenceBy(
    confirmedIngredients ?? [],
    parseMealIngredients(text),
    getIngredientKey,
  ).filter((ingredient) => hasGlutenWarning(assessMealIngredients([ingredient])));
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
 * New text or a new photo discards everything that was derived from the old ones, except warnings:
 * a stale correction could reassure falsely, and so could the loss of a known gluten source.
 */
export function applyEntryInput(entry: DiaryEntryFields, input: EntryInput): DiaryEntryFields {
  if (!changesFood(entry, input)) return { ...entry, ...input };
  if (!isFoodEntry(input)) return createEntryFields(input);
  const addsOnlyPhoto = entry.photoKey === null && entry.text === input.text;
  if (addsOnlyPhoto) return { ...entry, ...input, analysisRequestId: null };

  const glutenSources = findAddedGlutenSources(entry);
  const ingredients = removeDuplicates([...parseMealIngredients(input.text), ...glutenSources]);
  return createEntryFields({
    ...input,
    recipeId: entry.recipeId,
    confirmedIngredients: glutenSources.length > 0 ? limitIngredients(ingredients) : null,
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
    confirmedIngredients: removeDuplicates(ingredients),
    copiedRisk: isRiskObsolete ? null : entry.copiedRisk,
  };
}
