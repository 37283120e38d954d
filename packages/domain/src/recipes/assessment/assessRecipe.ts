import { compact, uniq } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';
import type { DietSettings } from '../../records';
import { formatList } from '../../text';
import { getFoodIngredients, isGroupHeading, type RecipeContent } from '../content';
import {
  assessIngredient,
  type FindingKind,
  type FoodFinding,
  isGlutenWarning,
} from './foodFindings';
import { findStepFoods } from './stepFoods';
import { findSubstitute, type Substitution } from './substitution';

export interface RecipeFinding extends FoodFinding, Substitution {
  /** Set, instead of `ingredientIndex`, for a food that only a step names. */
  stepIndex: number | null;
}

export interface RecipeAssessment {
  outcome: 'contains' | 'may_contain' | 'unknown' | 'no_gluten_ingredients';
  note: string;
  findings: RecipeFinding[];
}

// These keep the note below `MAX_RECIPE_TEXT_LENGTH`. `findings` has every name in full.
const MAX_NOTE_NAME_COUNT = 5;
const MAX_NOTE_NAME_LENGTH = 60;

const NOTE_LABELS: [FindingKind, string][] = [
  ['contains', 'Contains gluten:'],
  ['may_contain', 'May contain gluten:'],
  ['unrecognized', 'Could not be checked:'],
  ['check_label', 'Check the label on the'],
];

function findIngredientFindings(recipe: RecipeContent, settings: DietSettings): RecipeFinding[] {
  return recipe.ingredients.flatMap((ingredient, ingredientIndex) => {
    const finding = isGroupHeading(ingredient) ? null : assessIngredient(ingredient, settings);
    if (!finding) return [];
    const { name } = ingredient;
    return {
      ...finding,
      name,
      ingredientIndex,
      stepIndex: null,
      substitute: findSubstitute(name, settings),
    };
  });
}

function findStepFindings(recipe: RecipeContent, settings: DietSettings): RecipeFinding[] {
  return findStepFoods(recipe).flatMap(({ reference, stepIndex }) => {
    const finding = assessIngredient(reference, settings);
    if (!isGlutenWarning(finding)) return [];
    const { name } = reference;
    return {
      ...finding,
      name,
      ingredientIndex: null,
      stepIndex,
      substitute: findSubstitute(name, settings),
    };
  });
}

function getOutcome(recipe: RecipeContent, findings: RecipeFinding[]): RecipeAssessment['outcome'] {
  const kinds = new Set(findings.map(({ kind }) => kind));
  if (kinds.has('contains')) return 'contains';
  if (kinds.has('may_contain')) return 'may_contain';
  const isUnknown = kinds.has('unrecognized') || getFoodIngredients(recipe).length === 0;
  return isUnknown ? 'unknown' : 'no_gluten_ingredients';
}

function formatFindingNames(findings: RecipeFinding[]): string {
  const names = uniq(
    findings.map(({ name, stepIndex }) => {
      const shortName = truncate(name, { length: MAX_NOTE_NAME_LENGTH, omission: '…' });
      return stepIndex === null ? shortName : `${shortName} (step ${stepIndex + 1})`;
    }),
  );
  const otherCount = names.length - MAX_NOTE_NAME_COUNT;
  return formatList(
    compact([...names.slice(0, MAX_NOTE_NAME_COUNT), otherCount > 0 && `${otherCount} more`]),
  );
}

function formatNote(outcome: RecipeAssessment['outcome'], findings: RecipeFinding[]): string {
  const sentences = NOTE_LABELS.flatMap(([kind, label]) => {
    const matches = findings.filter((finding) => finding.kind === kind);
    return matches.length > 0 ? `${label} ${formatFindingNames(matches)}.` : [];
  });
  if (outcome === 'no_gluten_ingredients')
    return ['No gluten ingredients.', ...sentences].join(' ');
  return sentences.join(' ') || 'Add the ingredients to check this recipe for gluten.';
}

/** The outcome is `no_gluten_ingredients` only when every ingredient is recognized. */
export function assessRecipe(recipe: RecipeContent, settings: DietSettings): RecipeAssessment {
  const findings = [
    ...findIngredientFindings(recipe, settings),
    ...findStepFindings(recipe, settings),
  ];
  const outcome = getOutcome(recipe, findings);
  return { outcome, note: formatNote(outcome, findings), findings };
}
