import { sortBy, sumBy } from 'es-toolkit';
import type { FoodCategory } from '../../foods';
import type { DietSettings } from '../../records';
import type { CompiledTemplate } from '../catalog/compileCatalog';
import type { FilledSlot, SelectedOption } from '../catalog/renderRecipe';
import type { CatalogSection, MealSize } from '../catalog/sections';
import { getQuantityGrams } from '../macros';
import { isIbsTrigger } from './fillSlots';

export interface Candidate extends Omit<CompiledTemplate, 'slots'> {
  filledSlots: FilledSlot[];
}

const MIN_USED_COUNT = 3;
const MAX_MISSING_COUNT = 2;

// The unit of a score is one garnish from the pantry.
/** An ingredient of this weight per serving is a main ingredient, worth `MAX_IMPORTANCE`. */
const MAIN_INGREDIENT_GRAMS = 120;
const MAX_IMPORTANCE = 3;
const MISSING_FACTOR = 2;
/** A cook who has meat or fish plans the meal around it. */
const PERISHABLE_FACTOR = 2.25;
const PERISHABLE_CATEGORIES: FoodCategory[] = ['meat', 'curedMeat', 'fish', 'shellfish'];
const WEAK_BASE_PENALTY = 3;
/** Subtracted once if any ingredient is missing. */
const SHOPPING_PENALTY = 1;
const COVERAGE_BONUS = 7;
const IBS_TRIGGER_FACTOR = 1.25;
/** Applied for each better dish of the same section, so that regenerating changes the kind. */
const REPETITION_PENALTY = 1.5;
const PENALTY_BY_MEAL_SIZE: Record<MealSize, number> = { main: 0, light: 1, snack: 3.5 };

function countSelections({ filledSlots }: Candidate, source: SelectedOption['source']): number {
  return sumBy(
    filledSlots,
    ({ selections }) => selections.filter((item) => item.source === source).length,
  );
}

function coversPantry(candidate: Candidate): boolean {
  return (
    countSelections(candidate, 'pantry') >= MIN_USED_COUNT &&
    countSelections(candidate, 'missing') <= MAX_MISSING_COUNT
  );
}

function isPerishable({ food }: SelectedOption): boolean {
  return PERISHABLE_CATEGORIES.includes(food.category);
}

/** True when the dish combines the pantry's meat or fish with another pantry item. */
function combinesPerishable({ filledSlots }: Candidate): boolean {
  const pantryItems = filledSlots
    .flatMap(({ selections }) => selections)
    .filter(({ source }) => source === 'pantry');
  return pantryItems.length > 1 && pantryItems.some(isPerishable);
}

/** True when the dish uses several pantry items and lacks few, or can be cooked without shopping. */
export function isCloseMatch(candidate: Candidate): boolean {
  const missingCount = countSelections(candidate, 'missing');
  return (
    missingCount === 0 ||
    coversPantry(candidate) ||
    (missingCount === 1 && combinesPerishable(candidate))
  );
}

function scoreSlot(
  { slot, selections }: FilledSlot,
  servings: number,
  settings: DietSettings,
): number {
  return sumBy(selections, (selection) => {
    const { food, quantity, source } = selection;
    const pantryFactor = isPerishable(selection) ? PERISHABLE_FACTOR : 1;
    const sourceFactor = { pantry: pantryFactor, staple: 0, missing: -MISSING_FACTOR }[source];
    const factor = sourceFactor - (isIbsTrigger(selection, settings) ? IBS_TRIGGER_FACTOR : 0);
    if (factor === 0) return 0;

    const grams = (quantity && getQuantityGrams(food, quantity)) ?? 0;
    const servingGrams = (grams * slot.factor) / selections.length / servings;
    return factor * (1 + (MAX_IMPORTANCE - 1) * Math.min(1, servingGrams / MAIN_INGREDIENT_GRAMS));
  });
}

/** True when the first ingredient is missing, or is a mixture that has only one food to mix. */
function hasWeakBase({ filledSlots: [base] }: Candidate): boolean {
  if (base?.selections.length !== 1) return false;
  return base.slot.maxCount > 2 || base.selections[0]?.source === 'missing';
}

function scoreCandidate(candidate: Candidate, settings: DietSettings): number {
  const { template, section, filledSlots } = candidate;
  return (
    sumBy(filledSlots, (filledSlot) => scoreSlot(filledSlot, template.servings, settings)) +
    (coversPantry(candidate) ? COVERAGE_BONUS : 0) -
    (countSelections(candidate, 'missing') > 0 ? SHOPPING_PENALTY : 0) -
    (hasWeakBase(candidate) ? WEAK_BASE_PENALTY : 0) -
    PENALTY_BY_MEAL_SIZE[section.mealSize]
  );
}

/** Close matches come first, and dishes that use no pantry item come last. */
function getTier(candidate: Candidate): number {
  if (countSelections(candidate, 'pantry') === 0) return 2;
  return isCloseMatch(candidate) ? 0 : 1;
}

/** Returns `candidates` best first. */
export function rankCandidates(candidates: Candidate[], settings: DietSettings): Candidate[] {
  const scoredCandidates = candidates.map((candidate) => ({
    candidate,
    score: scoreCandidate(candidate, settings),
    tier: getTier(candidate),
  }));

  const countBySection = new Map<CatalogSection, number>();
  const penalizedCandidates = sortBy(scoredCandidates, ['tier', ({ score }) => -score]).map(
    (item) => {
      const betterCount = countBySection.get(item.candidate.section) ?? 0;
      countBySection.set(item.candidate.section, betterCount + 1);
      return { ...item, score: item.score - betterCount * REPETITION_PENALTY };
    },
  );
  return sortBy(penalizedCandidates, ['tier', ({ score }) => -score]).map(
    ({ candidate }) => candidate,
  );
}
