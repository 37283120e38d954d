import { memoize, once, uniq } from 'es-toolkit';
import { type Food, getFood } from '../../foods';
import { parseQuantity, type Quantity } from '../quantities/parseQuantity';
import { ALTERNATIVE_FOOD_IDS } from './foodVariants';
import { CATALOG_SECTIONS, type CatalogSection } from './sections';
import { SEASONING } from './slots/cupboard';
import {
  type OptionGroup,
  type RecipeTemplate,
  SLOT_SERVINGS,
  type SlotDefinition,
} from './template';

export interface SlotOption extends Omit<OptionGroup, 'foodIds' | 'qty'> {
  food: Food;
  /** Null for seasoning to taste. */
  quantity: Quantity | null;
}

/** Every ingredient compiles to a slot. A fixed food's options are itself and its alternatives. */
export interface Slot {
  key: string;
  options: SlotOption[];
  /** Converts an option's `quantity` to the amount for the template's `servings`. */
  factor: number;
  maxCount: number;
  isOptional: boolean;
  /** How the options' `minutes` affect the total time. */
  timing: 'none' | 'sequential' | 'parallel';
}

export interface CompiledTemplate {
  template: RecipeTemplate;
  section: CatalogSection;
  slots: Slot[];
}

export function getRequiredFood(foodId: string): Food {
  const food = getFood(foodId);
  if (!food) throw new Error(`foodId "${foodId}" is not in the food catalog`);
  return food;
}

const parseCatalogQuantity = memoize(parseQuantity);

// Memoized because many templates share one array of option groups.
const compileOptions = memoize((groups: OptionGroup[]): SlotOption[] =>
  groups.flatMap(({ foodIds, qty, ...details }) =>
    foodIds.map((id) => ({
      ...details,
      food: getRequiredFood(id),
      quantity: parseCatalogQuantity(qty),
    })),
  ),
);

function compileFixedFood(foodId: string, qty: string): Omit<Slot, 'isOptional'> {
  const foodIds = uniq([foodId, ...(ALTERNATIVE_FOOD_IDS[foodId] ?? [])]);
  return {
    key: foodId,
    options: compileOptions([{ foodIds, qty }]),
    factor: 1,
    maxCount: 1,
    timing: 'none',
  };
}

function compileSlot(
  key: string,
  { options, factor = 1, maxCount = 1, isParallel = false }: SlotDefinition,
  { servings, steps }: RecipeTemplate,
): Omit<Slot, 'isOptional'> {
  const isTimed = steps.some(
    (step) => step.includes(`{${key}.time}`) || step.includes(`{${key}.sequence}`),
  );
  const timing = isParallel ? 'parallel' : 'sequential';
  return {
    key,
    options: compileOptions(options),
    factor: (factor * servings) / SLOT_SERVINGS,
    maxCount,
    timing: isTimed ? timing : 'none',
  };
}

function compileSlots(template: RecipeTemplate): Slot[] {
  const { required, optional = {}, steps } = template;
  const isSeasoned = steps.some((step) => step.includes('{seasoning}'));
  const definitions: RecipeTemplate['required'] = {
    ...required,
    ...optional,
    ...(isSeasoned && { seasoning: SEASONING }),
  };
  return Object.entries(definitions).map(([key, definition]) => ({
    ...(typeof definition === 'string'
      ? compileFixedFood(key, definition)
      : compileSlot(key, definition, template)),
    isOptional: key in optional,
  }));
}

export const getCompiledTemplates = once((): CompiledTemplate[] =>
  CATALOG_SECTIONS.flatMap((section) =>
    section.templates.map((template) => ({ template, section, slots: compileSlots(template) })),
  ),
);

/** Returns each food that can appear in a catalog recipe. */
export const getOptionFoods = once((): Food[] =>
  uniq(
    getCompiledTemplates().flatMap(({ slots }) =>
      slots.flatMap(({ options }) => options.map(({ food }) => food)),
    ),
  ),
);
