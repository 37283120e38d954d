import { maxBy } from 'es-toolkit';
import { type Food, getFood } from '../../foods';
import { assessIngredientName } from '../../gluten';
import { assessMealIngredients } from '../../meals';
import type { DietSettings, FoodReference } from '../../records';
import { resolveIngredientFoods } from '../ingredients';

const KINDS_BY_SEVERITY = ['check_label', 'unrecognized', 'may_contain', 'contains'] as const;
export type FindingKind = (typeof KINDS_BY_SEVERITY)[number];

export interface FoodFinding {
  kind: FindingKind;
  reason: string;
}

function describePossibleGluten(food: Food | undefined): FoodFinding {
  if (!food) return { kind: 'may_contain', reason: 'May contain gluten. Check the label.' };
  if (food.glutenClass === 'check_label')
    return { kind: 'check_label', reason: 'Check the label.' };
  return { kind: 'may_contain', reason: 'Contains oats, which do not suit everyone.' };
}

function getCatalogFinding(reference: FoodReference, settings: DietSettings): FoodFinding | null {
  switch (assessMealIngredients([reference], settings).glutenRisk) {
    case 'high':
      return { kind: 'contains', reason: 'Usually contains gluten.' };
    case 'possible':
      return describePossibleGluten(getFood(reference.foodId));
    case 'unknown':
      return { kind: 'unrecognized', reason: 'Not recognised. Check it yourself.' };
    case 'low':
      return null;
  }
}

/** Returns the more severe of the label engine's and the food catalog's findings. */
export function assessIngredient(
  ingredient: FoodReference,
  settings: DietSettings,
): FoodFinding | null {
  const { name, isGlutenFree } = ingredient;
  const labelFinding = assessIngredientName(name, { settings, isGlutenFree });
  const findings = [
    ...(labelFinding ? [{ kind: labelFinding.severity, reason: labelFinding.reason }] : []),
    ...resolveIngredientFoods(ingredient).flatMap(
      (food) => getCatalogFinding(food, settings) ?? [],
    ),
  ];
  return maxBy(findings, ({ kind }) => KINDS_BY_SEVERITY.indexOf(kind)) ?? null;
}

export function isGlutenWarning(finding: FoodFinding | null): finding is FoodFinding {
  return finding?.kind === 'contains' || finding?.kind === 'may_contain';
}
