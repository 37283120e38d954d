import { uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { type Food, getFood, isVegetarianFood } from '../../foods';
import { DEFAULT_DIET_SETTINGS, recipeFieldsSchema } from '../../records';
import { assessRecipe } from '../assessment/assessRecipe';
import { formatRecipeText } from '../plainText/formatRecipeText';
import { parseRecipeText } from '../plainText/parseRecipeText';
import { parseQuantity } from '../quantities/parseQuantity';
import { findStepTimers } from '../steps/timers';
import { createInventory } from '../suggestions/inventory';
import {
  type CompiledTemplate,
  getCompiledTemplates,
  type Slot,
  type SlotOption,
} from './compileCatalog';
import { ALTERNATIVE_FOOD_IDS, PLURAL_FOOD_IDS, TITLE_NAMES } from './foodVariants';
import { renderRecipe } from './renderRecipe';

const settings = { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats: true };
const inventory = createInventory({ pantryItems: [], staples: [], filters: [], settings });
const templates = getCompiledTemplates();

const qtySchema = z.string().refine((qty) => parseQuantity(qty) !== null);
const slotSchema = z.object({ options: z.array(z.object({ qty: qtySchema })).nonempty() });
const ingredientsSchema = z.record(z.string(), z.union([qtySchema, slotSchema]));
const templateSchema = z.object({
  id: z.string().regex(/^[a-z-]{1,80}$/),
  servings: recipeFieldsSchema.shape.servings,
  required: ingredientsSchema,
  optional: ingredientsSchema.optional(),
  steps: z.array(z.string()).min(2),
});

const SAFETY_RULES: [isApplicable: (food: Food) => boolean, guidance: RegExp][] = [
  [(food) => food.category === 'meat', /no pink|browned all over|cooked through/],
  [(food) => food.category === 'meat' && !/mince|rotisserie/.test(food.id), /wash your hands/i],
  [(food) => food.id.endsWith('sausage'), /no pink|cooked through/],
  [(food) => ['salmon', 'prawn'].includes(food.id), /opaque/],
  [(food) => food.id === 'egg', /\bset\b|whites are firm|no pink/],
  [(food) => food.id.endsWith('rice'), /reheat/],
];

function getAllowedOptions(slot: Slot) {
  return slot.options.filter(({ food }) => inventory.isAllowed(food));
}

/** Renders the minimal and fullest recipes, and enough others to include every slot option. */
function renderVariants({ template, slots }: CompiledTemplate) {
  const optionCount = Math.max(...slots.map((slot) => slot.options.length));
  const selectors: ((options: SlotOption[], slot: Slot) => SlotOption[])[] = [
    (options, slot) => (slot.isOptional ? [] : options.slice(0, 1)),
    (options, slot) => options.slice(-slot.maxCount),
    ...Array.from({ length: optionCount }, (_, index) => (options: SlotOption[]) => [
      options[index % options.length]!,
    ]),
  ];
  return selectors.map((selectOptions) =>
    renderRecipe(
      template,
      slots.map((slot) => ({
        slot,
        selections: selectOptions(getAllowedOptions(slot), slot).map((option) => ({
          ...option,
          source: 'missing',
          isGlutenFree: false,
        })),
      })),
    ),
  );
}

function countTemplates(isSuitable: (food: Food) => boolean) {
  return templates.filter(({ slots }) => slots.every((slot) => isSuitable(slot.options[0]!.food)))
    .length;
}

describe('recipe catalog', () => {
  it('has at least 100 recipes with distinct ids', () => {
    const ids = templates.map(({ template }) => template.id);

    expect(ids.length).toBeGreaterThanOrEqual(100);
    expect(uniq(ids)).toEqual(ids);
  });

  it('has at least 35 recipes that are vegetarian with every optional ingredient', () => {
    expect(countTemplates(isVegetarianFood)).toBeGreaterThanOrEqual(35);
  });

  it('has at least 30 recipes that never use onion or garlic', () => {
    expect(countTemplates((food) => !food.families.includes('alliums'))).toBeGreaterThanOrEqual(30);
  });

  it('names only known foods in its lookup tables', () => {
    const foodIds = [
      ...Object.keys(ALTERNATIVE_FOOD_IDS),
      ...PLURAL_FOOD_IDS,
      ...Object.keys(TITLE_NAMES),
    ];

    expect(foodIds.filter((foodId) => !getFood(foodId))).toEqual([]);
  });

  it('has options with gluten only as the regular forms of gluten-free foods', () => {
    const foods = templates.flatMap(({ slots }) =>
      slots.flatMap((slot) => slot.options.map(({ food }) => food)),
    );

    const glutenFoodIds = uniq(
      foods.filter((food) => !inventory.isAllowed(food)).map(({ id }) => id),
    );

    expect(glutenFoodIds.sort().join(' ')).toBe(
      'bread egg-noodles flour noodles oat-milk oats pasta sourdough soy-sauce spaghetti tortilla-wrap wholemeal-bread',
    );
  });
});

describe.each(templates)('catalog recipe $template.id', (compiledTemplate) => {
  const recipes = renderVariants(compiledTemplate);

  it('satisfies the template schema', () => {
    expect(templateSchema.safeParse(compiledTemplate.template).error).toBeUndefined();
  });

  it('passes the gluten check as shared text, with each slot option', () => {
    for (const recipe of recipes) {
      const result = parseRecipeText(formatRecipeText(recipe));

      expect(result.success && assessRecipe(result.recipe, settings).note).toMatch(
        /^No gluten ingredients\./,
      );
    }
  });

  it('uses each listed ingredient in its steps', () => {
    const unusedIngredients = recipes.flatMap(({ ingredients, steps }) =>
      ingredients.filter(({ name }) => !steps.some((step) => step.includes(name))),
    );

    expect(unusedIngredients).toEqual([]);
  });

  it('leaves no placeholder or gap in its text', () => {
    const texts = recipes.flatMap(({ title, steps }) => [title, ...steps]);

    expect(
      texts.filter((text) =>
        /[{}[\]]| [.,]|\bthe (?:and|in|with|for)\b|\b0 minutes|^[^A-Z]/.test(text),
      ),
    ).toEqual([]);
  });

  it('has no number in its steps but times and temperatures', () => {
    const stepsWithoutTimers = recipes
      .flatMap(({ steps }) => steps)
      .map((step) =>
        findStepTimers(step).reduceRight(
          (text, { start, end }) => text.slice(0, start) + text.slice(end),
          step,
        ),
      );

    expect(stepsWithoutTimers.filter((text) => /\d(?!\d*°C)/.test(text))).toEqual([]);
  });

  it('takes longer than each of its timers', () => {
    const excessiveTimers = recipes.flatMap(({ steps, minutes }) =>
      steps.flatMap(findStepTimers).filter((timer) => timer.durationSeconds >= minutes! * 60),
    );

    expect(excessiveTimers).toEqual([]);
  });

  it('gives safe cooking guidance for meat, fish, eggs and rice', () => {
    const missingGuidance = recipes.flatMap(({ ingredients, steps }) =>
      SAFETY_RULES.filter(
        ([isApplicable, guidance]) =>
          ingredients.some(({ foodId }) => isApplicable(getFood(foodId)!)) &&
          !guidance.test(steps.join(' ')),
      ),
    );

    expect(missingGuidance).toEqual([]);
  });
});
