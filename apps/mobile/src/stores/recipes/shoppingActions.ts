import type { RecipeContent } from '@platesift/domain/recipes';
import type { ShoppingItem } from '@platesift/domain/records';
import {
  addMissingIngredients,
  addShoppingLine,
  type ShoppingListChanges,
} from '@platesift/domain/shopping';
import type { Session } from '../../runtime/session';

/** Resolves to the number of items that were created or updated. */
async function applyChanges(
  { records, clock }: Session,
  getChanges: (items: ShoppingItem[], nowMs: number) => ShoppingListChanges,
): Promise<number> {
  const items = [...records.state.getState().shoppingItems.records.values()];
  const { created, updated } = getChanges(items, clock.getNowMs());
  for (const fields of created) await records.createRecord('shoppingItems', fields);
  for (const { id, fields } of updated)
    await records.updateRecord('shoppingItems', id, () => fields);
  return created.length + updated.length;
}

export function addRecipeToShoppingList(session: Session, recipe: RecipeContent): Promise<number> {
  return applyChanges(session, (items, nowMs) => addMissingIngredients(items, recipe, nowMs));
}

export function addLineToShoppingList(session: Session, line: string): Promise<number> {
  return applyChanges(session, (items, nowMs) => addShoppingLine(items, line, nowMs));
}

export function toggleShoppingItem({ records }: Session, itemId: string): Promise<void> {
  return records.updateRecord('shoppingItems', itemId, ({ isChecked }) => ({
    isChecked: !isChecked,
  }));
}
