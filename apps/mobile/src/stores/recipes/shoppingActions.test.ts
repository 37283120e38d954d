import { DEFAULT_DIET_SETTINGS } from '@platesift/domain/records';
import { parseRecipeFields } from '../../../test/recipeFields';
import { createSignedInDevice } from '../../../test/runtime/TestDevice';
import type { Session } from '../../runtime/session';
import { findRecipe, saveRecipeEdit, toggleRecipeIngredient } from './recipeActions';
import { addRecipeToShoppingList, toggleShoppingItem } from './shoppingActions';

const PANCAKES = parseRecipeFields(`Pancakes
Ingredients
1 tbsp sunflower oil
2 tbsp water
2 eggs
300 ml milk`);

let session: Session;
let recipeId: string;

beforeEach(async () => {
  ({ session } = await createSignedInDevice());
  const edit = { content: PANCAKES, photoKey: null };
  recipeId = await saveRecipeEdit(session, edit, DEFAULT_DIET_SETTINGS);
});

async function addMissingItems() {
  await addRecipeToShoppingList(session, findRecipe(session, recipeId)!);
  return [...session.records.state.getState().shoppingItems.records.values()];
}

it('does not add the staples of the user’s own recipe', async () => {
  expect(await addMissingItems()).toMatchObject([{ name: 'eggs' }, { name: 'milk' }]);
});

it('adds a staple that the user unchecked before an edit', async () => {
  await toggleRecipeIngredient(session, recipeId, 0);
  const edit = { recipeId, content: findRecipe(session, recipeId)!, photoKey: null };
  await saveRecipeEdit(session, edit, DEFAULT_DIET_SETTINGS);

  expect(await addMissingItems()).toContainEqual(
    expect.objectContaining({ name: 'sunflower oil' }),
  );
});

it('marks the ingredients of items that are checked concurrently', async () => {
  const items = await addMissingItems();

  await Promise.all(items.map((item) => toggleShoppingItem(session, item)));

  expect(findRecipe(session, recipeId)!.ingredients).toMatchObject(Array(4).fill({ have: true }));
});
