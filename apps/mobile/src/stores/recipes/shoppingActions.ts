import type { RecipeContent } from '@platesift/domain/recipes';
import type { ShoppingItem } from '@platesift/domain/records';
import {
  addMissingIngredients,
  addShoppingLine,
  markPurchasedIngredients,
  type ShoppingListChanges,
} from '@platesift/domain/shopping';
import { isEqual } from 'es-toolkit';
import type { Session } from '../../runtime/session';
import { getRecipesById, updateRecipe } from './recipeActions';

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

/** Also updates `have` in the recipes that the item was added for. */
export async function toggleShoppingItem(session: Session, item: ShoppingItem): Promise<void> {
  const isChecked = !item.isChecked;
  const toggledItem = { ...item, isChecked };
  await session.records.updateRecord('shoppingItems', item.id, () => ({ isChecked }));

  for (const [recipeId, recipe] of getRecipesById(session)) {
    if (isEqual(markPurchasedIngredients(recipe, toggledItem), recipe.ingredients)) continue;
    await updateRecipe(session, recipeId, (current) => ({
      ingredients: markPurchasedIngredients(current, toggledItem),
    }));
  }
}
