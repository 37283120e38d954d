import { uniq, upperFirst } from 'es-toolkit';
import { type Food, getComponents, getFood, hasGlutenFreeVariant } from '../foods';
import { assessIngredientName, getGlutenRisk } from '../gluten';
import {
  DEFAULT_DIET_SETTINGS,
  type DietSettings,
  type FoodReference,
  type GlutenRisk,
  MAX_INGREDIENT_COUNT,
  type RiskAssessment,
} from '../records';
import { getIngredients } from './ingredients';
import { parsePhrases } from './phrases';

interface Finding {
  glutenRisk: GlutenRisk;
  reason: string;
}

const RISKS_BY_SEVERITY: GlutenRisk[] = ['high', 'possible', 'unknown', 'low'];

/** Returns `items` with the most severe first, otherwise in their original order. */
export function sortBySeverity<Item extends { glutenRisk: GlutenRisk }>(items: Item[]): Item[] {
  return RISKS_BY_SEVERITY.flatMap((risk) => items.filter((item) => item.glutenRisk === risk));
}

function containsOats(food: Food): boolean {
  return (
    food.gluten === 'oats' ||
    food.gluten === 'gluten_free_oats' ||
    getComponents(food).some(containsOats)
  );
}

function assessFood(food: Food, isGlutenFree: boolean, settings: DietSettings): Finding[] {
  const createFindings = (glutenRisk: GlutenRisk, explanation: string): Finding[] => [
    { glutenRisk, reason: `${upperFirst(food.name)}: ${explanation}` },
  ];
  if (food.glutenClass === 'none') return [];
  if (food.glutenClass === 'gluten_free_oats' || (isGlutenFree && hasGlutenFreeVariant(food))) {
    return containsOats(food) && !settings.eatsGlutenFreeOats
      ? createFindings(
          'possible',
          'some people react even to gluten-free oats. If you eat them, say so in Profile.',
        )
      : [];
  }
  if (food.glutenClass === 'oats')
    return createFindings('possible', 'oats are often contaminated with wheat or barley.');
  if (food.glutenClass === 'check_label') {
    return createFindings(
      'possible',
      'may contain gluten. Check the label or ask how it was made.',
    );
  }
  return createFindings(
    'high',
    hasGlutenFreeVariant(food)
      ? `usually made with ${food.grain}, which contains gluten.`
      : `a source of ${food.grain} gluten.`,
  );
}

/** A name outside the catalog is at least `unknown`. Its words can only raise the risk. */
function assessUnrecognizedFood(
  { name, isGlutenFree = false }: FoodReference,
  settings: DietSettings,
): Finding[] {
  const catalogFindings = getIngredients(parsePhrases(name), name).flatMap((reference) => {
    const food = getFood(reference.foodId);
    return food ? assessFood(food, reference.isGlutenFree ?? isGlutenFree, settings) : [];
  });
  const finding = assessIngredientName(name, { settings, isGlutenFree });
  return [
    finding
      ? { glutenRisk: getGlutenRisk(finding.severity), reason: `“${name}”: ${finding.reason}` }
      : { glutenRisk: 'unknown', reason: `“${name}” was not recognised.` },
    ...catalogFindings,
  ];
}

function assessIngredient(reference: FoodReference, settings: DietSettings): Finding[] {
  const food = getFood(reference.foodId);
  return food
    ? assessFood(food, reference.isGlutenFree ?? false, settings)
    : assessUnrecognizedFood(reference, settings);
}

/** The risk is `low` only when every ingredient is recognized and has no finding. */
export function assessMealIngredients(
  ingredients: FoodReference[],
  settings: DietSettings = DEFAULT_DIET_SETTINGS,
): RiskAssessment {
  if (ingredients.length === 0)
    return { glutenRisk: 'unknown', riskReasons: ['No food was recognised.'] };
  const findings = sortBySeverity(
    ingredients.flatMap((reference) => assessIngredient(reference, settings)),
  );
  return {
    glutenRisk: findings[0]?.glutenRisk ?? 'low',
    riskReasons: uniq(findings.map(({ reason }) => reason)).slice(0, MAX_INGREDIENT_COUNT),
  };
}

/** Drops the safest ingredients beyond `MAX_INGREDIENT_COUNT`, so the risk does not change. */
export function limitIngredients(ingredients: FoodReference[]): FoodReference[] {
  if (ingredients.length <= MAX_INGREDIENT_COUNT) return ingredients;
  const assessments = ingredients.map((reference) => ({
    reference,
    ...assessMealIngredients([reference]),
  }));
  return sortBySeverity(assessments)
    .slice(0, MAX_INGREDIENT_COUNT)
    .map(({ reference }) => reference);
}

/** True when setting `isGlutenFree` on `reference` changes its assessment. */
export function canMarkGlutenFree(reference: FoodReference): boolean {
  const food = getFood(reference.foodId);
  if (food) return hasGlutenFreeVariant(food);
  const getRisk = (isGlutenFree: boolean): GlutenRisk =>
    assessMealIngredients([{ ...reference, isGlutenFree }]).glutenRisk;
  return getRisk(true) !== getRisk(false);
}
