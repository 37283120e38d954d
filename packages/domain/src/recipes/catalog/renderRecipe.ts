import { compact, sumBy } from 'es-toolkit';
import type { RecipeIngredient } from '../../records';
import type { RecipeContent } from '../content';
import { roundToStep } from '../quantities/amounts';
import { formatQuantity } from '../quantities/formatQuantity';
import type { Quantity } from '../quantities/parseQuantity';
import { scaleQuantity } from '../quantities/scaleQuantity';
import { GRAM, ITEM } from '../quantities/units';
import { inflectFoodName } from '../scaling';
import type { Slot, SlotOption } from './compileCatalog';
import { PLURAL_FOOD_IDS, TITLE_NAMES } from './foodVariants';
import { getCookingMinutes, type NamedOption, renderStep, renderTitle } from './renderText';
import type { RecipeTemplate } from './template';

export interface SelectedOption extends SlotOption {
  source: 'pantry' | 'staple' | 'missing';
  /** True when the user stated that their item is the gluten-free variant. */
  isGlutenFree: boolean;
}

export interface FilledSlot {
  slot: Slot;
  /** Empty for an optional slot that the user cannot fill. */
  selections: SelectedOption[];
}

const MINUTES_STEP = 5;
const GRAMS_STEP = 25;

function getSlotMinutes(filledSlots: FilledSlot[], timing: Slot['timing']): number {
  return sumBy(filledSlots, ({ slot, selections }) =>
    slot.timing === timing ? getCookingMinutes(selections) : 0,
  );
}

export function getTotalMinutes(
  { baseMinutes }: RecipeTemplate,
  filledSlots: FilledSlot[],
): number {
  const minutes = Math.max(
    baseMinutes + getSlotMinutes(filledSlots, 'sequential'),
    getSlotMinutes(filledSlots, 'parallel') + MINUTES_STEP,
  );
  return Math.ceil(minutes / MINUTES_STEP) * MINUTES_STEP;
}

function scaleSlotQuantity(quantity: Quantity, factor: number): Quantity {
  if (factor === 1) return quantity;
  const scaled = scaleQuantity(quantity, { factor, unitSystem: 'metric' });
  if (scaled.unit !== GRAM || scaled.amount < 3 * GRAMS_STEP) return scaled;
  const amount = roundToStep(scaled.amount, GRAMS_STEP);
  return { ...scaled, amount, maxAmount: amount };
}

/** Divides the slot's amount among its foods, and names each to agree with its amount. */
function nameSelections({ slot, selections }: FilledSlot): (SelectedOption & NamedOption)[] {
  const factor = slot.factor / selections.length;
  return selections.map((selection) => {
    const { food, isGlutenFree } = selection;
    const quantity = selection.quantity && scaleSlotQuantity(selection.quantity, factor);
    const isPlural = quantity?.unit === ITEM ? quantity.amount > 1 : PLURAL_FOOD_IDS.has(food.id);
    const name = isPlural ? inflectFoodName(food.name, true) : food.name;
    return {
      ...selection,
      quantity,
      name: isGlutenFree ? `gluten-free ${name}` : name,
      titleName: TITLE_NAMES[food.id] ?? inflectFoodName(food.name, false),
    };
  });
}

function toIngredient({
  food,
  name,
  quantity,
  source,
  isGlutenFree,
}: SelectedOption & NamedOption): RecipeIngredient {
  return {
    foodId: food.id,
    name,
    ...(isGlutenFree && { isGlutenFree }),
    qty: quantity ? formatQuantity(quantity) : '',
    have: source !== 'missing',
  };
}

/** The ingredients are in the order of `filledSlots` and their selections. */
export function renderRecipe(template: RecipeTemplate, filledSlots: FilledSlot[]): RecipeContent {
  const optionsByKey = new Map(
    filledSlots.map((filledSlot) => [filledSlot.slot.key, nameSelections(filledSlot)]),
  );
  return {
    title: renderTitle(template.title, optionsByKey),
    servings: template.servings,
    minutes: getTotalMinutes(template, filledSlots),
    ingredients: [...optionsByKey.values()].flat().map(toIngredient),
    steps: compact(template.steps.map((step) => renderStep(step, optionsByKey))),
    notes: '',
    templateId: template.id,
  };
}
