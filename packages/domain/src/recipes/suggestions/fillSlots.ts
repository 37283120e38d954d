import { type Food, toFoodReference } from '../../foods';
import type { DietSettings } from '../../records';
import type { Slot, SlotOption } from '../catalog/compileCatalog';
import type { FilledSlot, SelectedOption } from '../catalog/renderRecipe';
import { isHighFodmap } from '../filters';
import type { Inventory } from './inventory';

export function isIbsTrigger({ food }: SlotOption, settings: DietSettings): boolean {
  return settings.hasIbs && isHighFodmap(toFoodReference(food), settings);
}

function selectOptions(
  slot: Slot,
  usedFoods: Set<Food>,
  inventory: Inventory,
  settings: DietSettings,
): SelectedOption[] {
  const isEligible = ({ food }: SlotOption): boolean =>
    !usedFoods.has(food) && inventory.isAllowed(food);
  const availableOptions = slot.options.flatMap((option) => {
    const availability = inventory.availabilityByFoodId.get(option.food.id);
    return availability && isEligible(option) ? { ...option, ...availability } : [];
  });

  const preferredOptions = availableOptions.filter((option) => !isIbsTrigger(option, settings));
  if (slot.isOptional || preferredOptions.length > 0)
    return preferredOptions.slice(0, slot.maxCount);
  if (availableOptions.length > 0) return availableOptions.slice(0, 1);

  const option =
    slot.options.find((candidate) => isEligible(candidate) && !isIbsTrigger(candidate, settings)) ??
    slot.options.find(isEligible);
  return option ? [{ ...option, source: 'missing', isGlutenFree: false }] : [];
}

/**
 * Fills each slot with the user's foods, using each food once. A required slot falls back to a food
 * to buy. Returns null when the user's diet allows no option of a required slot.
 */
export function fillSlots(
  slots: Slot[],
  inventory: Inventory,
  settings: DietSettings,
): FilledSlot[] | null {
  const usedFoods = new Set<Food>();
  const filledSlots: FilledSlot[] = [];
  for (const slot of slots) {
    const selections = selectOptions(slot, usedFoods, inventory, settings);
    if (selections.length === 0 && !slot.isOptional) return null;
    for (const { food } of selections) usedFoods.add(food);
    filledSlots.push({ slot, selections });
  }
  return filledSlots;
}
