import { uniqBy } from 'es-toolkit';
import { getPhraseKey, isKindOfFood, scanTerms, toGlutenFreeReference } from '../../foods';
import { assessIngredientName } from '../../gluten';
import type { FoodReference } from '../../records';
import { getFoodIngredients, type RecipeContent } from '../content';
import { findGlutenFoodMentions, type FoodMention } from './foodMentions';

interface StepFood {
  reference: FoodReference;
  stepIndex: number;
}

/** The food catalog has these as gluten foods, but a method uses them in another sense. */
const HOMONYM_PATTERN = /^(?:melt|bitter|cob|cutlet|escalope|sub)s?$/i;
/** In a method, these are usually a verb or the dish being made, and not another food. */
const AMBIGUOUS_WORD_PATTERN =
  /^(?:toast|roll|wrap|loaf|dough|batter|base|crust|crumb|coated|coating|stuffing|crumble|sandwich|cake|sponge|pancake|fritter|burger|pie|tart|pudding|kebab|cone)s?$/i;
/** Matches the text before an accompaniment: "serve on hot ", "serve with butter and ". */
const ACCOMPANIMENT_PATTERN =
  /(?:\b(?:with|on|onto|over|alongside|(?:serve|pile|spoon|stuff) (?:in|into))|\bserve\b[^.]* with [^.]*(?: and| or|,))(?: (?!(?:the|each|and|then|to|until)\b)[a-z]+){0,2} $/i;
/** Matches the text before a comparison: "until it resembles fine ". */
const COMPARISON_PATTERN = /\b(?:resembles?|looks? like|texture of)(?: fine| coarse)? $/i;
/** Bounds the backtracking of `ACCOMPANIMENT_PATTERN`. */
const CONTEXT_LENGTH = 80;
const CONTAINER_PATTERN = /^ (?:tin|pan|tray|sheet|case|brush|cutter|rack)s?\b/i;
/** Matches the text after a verb: "flour the tin". */
const OBJECT_PATTERN = /^ (?:the|an?|your|two|both|\d+)\b/i;

function getPrecedingText({ start }: FoodMention, step: string): string {
  return step.slice(Math.max(0, start - CONTEXT_LENGTH), start);
}

function isAccompaniment(mention: FoodMention, step: string): boolean {
  return ACCOMPANIMENT_PATTERN.test(getPrecedingText(mention, step));
}

function namesFood(mention: FoodMention, step: string, title: string): boolean {
  if (HOMONYM_PATTERN.test(mention.text)) return false;
  if (CONTAINER_PATTERN.test(step.slice(mention.end))) return false;
  if (COMPARISON_PATTERN.test(getPrecedingText(mention, step))) return false;
  if (step.endsWith('plastic ', mention.start)) return false;
  const dishName = title.replace(/ \(.*/, '');
  const isTitleDish =
    !mention.food.isIngredient && getPhraseKey(dishName).endsWith(getPhraseKey(mention.text));
  const isAmbiguous =
    (isTitleDish && mention.food.category !== 'alcoholicDrinks') ||
    AMBIGUOUS_WORD_PATTERN.test(mention.text);
  return !isAmbiguous || isAccompaniment(mention, step);
}

/** "Sift the flour" can mean the listed rice flour. "Dust with flour" need not. */
function refersToIngredient(
  mention: FoodMention,
  step: string,
  ingredient: FoodReference,
): boolean {
  const { foodId = '', name } = ingredient;
  if (isKindOfFood(foodId, mention.food.id)) return true;

  const isVariant = foodId === toGlutenFreeReference(mention.food).foodId;
  const hasSameNoun = `${getPhraseKey(name)} `.includes(` ${getPhraseKey(mention.text)} `);
  const isUnspecific =
    isAccompaniment(mention, step) || OBJECT_PATTERN.test(step.slice(mention.end));
  return isUnspecific ? isVariant && hasSameNoun : isVariant || hasSameNoun;
}

/** Finds gluten terms that only the label engine knows, such as "triticale" or "farine". */
function findLabelTerms(step: string): FoodReference[] {
  const words = scanTerms(step)
    .filter((term) => term.kind === 'unknown')
    .map(({ start, end }) => step.slice(start, end));
  if (!assessIngredientName(words.join(', '))) return [];
  return words.filter((name) => assessIngredientName(name)).map((name) => ({ name }));
}

function findUnlistedFoods(step: string, recipe: RecipeContent): FoodReference[] {
  const ingredients = getFoodIngredients(recipe);
  const catalogFoods = findGlutenFoodMentions(step)
    .filter((mention) => namesFood(mention, step, recipe.title))
    .filter((mention) => !ingredients.some((item) => refersToIngredient(mention, step, item)))
    .map(({ food, text }) => ({ foodId: food.id, name: text.toLowerCase() }));
  const labelTerms = findLabelTerms(step).filter(
    (term) => !ingredients.some(({ name }) => name.includes(term.name)),
  );
  return [...catalogFoods, ...labelTerms];
}

/** Returns the foods that can contain gluten and that a step names but the ingredients do not. */
export function findStepFoods(recipe: RecipeContent): StepFood[] {
  const stepFoods = recipe.steps.flatMap((step, stepIndex) =>
    findUnlistedFoods(step, recipe).map((reference) => ({ reference, stepIndex })),
  );
  return uniqBy(stepFoods, ({ reference }) => reference.foodId ?? reference.name);
}
