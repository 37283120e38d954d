import { sortBy } from 'es-toolkit';
import type { ShoppingItem } from '../records';
import { normalizeText } from '../text';

export function sortShoppingItems<Item extends ShoppingItem>(items: Item[]): Item[] {
  return sortBy(items, [
    ({ isChecked }) => Number(isChecked),
    ({ createdAt }) => createdAt,
    ({ name }) => normalizeText(name),
  ]);
}

/** Returns the text to share, which lists only the unchecked items. */
export function formatShoppingListText(items: ShoppingItem[]): string {
  const lines = sortShoppingItems(items)
    .filter(({ isChecked }) => !isChecked)
    .map(({ qty, name }) => (qty === '' ? `- ${name}` : `- ${name}: ${qty}`));
  return ['Shopping list', ...lines].join('\n');
}
