import { getCookedTimesByRecipeId } from '@platesift/domain/recipes';
import { sortShoppingItems } from '@platesift/domain/shopping';
import { partition } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { LocalRecord } from '../localRecord';

export const selectCookedTimes = memoizeOne(
  (entries: ReadonlyMap<string, LocalRecord<'entries'>>) =>
    getCookedTimesByRecipeId(entries.values()),
);

export const selectRecipeLists = memoizeOne(
  (recipes: ReadonlyMap<string, LocalRecord<'recipes'>>) => {
    const [savedRecipes, unsavedRecipes] = partition([...recipes.values()], ({ saved }) => saved);
    return { savedRecipes, unsavedRecipes };
  },
);

export const selectShoppingLists = memoizeOne(
  (items: ReadonlyMap<string, LocalRecord<'shoppingItems'>>) => {
    const sortedItems = sortShoppingItems([...items.values()]);
    const [checkedItems, uncheckedItems] = partition(sortedItems, ({ isChecked }) => isChecked);
    return { checkedItems, uncheckedItems };
  },
);
