import { expect, it } from 'vitest';
import { grantPremium } from '../../../test/accountState';
import { createChange, createChanges, createEdit, createTombstone } from '../../../test/records';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer();

async function pushOutcomes(user, changes) {
  const { results } = await user.syncChanges(changes);
  return results.map((result) => result.code ?? result.status);
}

/** The recipes are saved under Premium, which then lapses. */
async function createFreeUser(savedRecipeCount) {
  const user = await server.signIn();
  const recipes = createChanges('recipes', savedRecipeCount);
  await grantPremium(server.database, user.id);
  await user.syncChanges(recipes);
  await grantPremium(server.database, user.id, Date.now());
  return { user, recipes };
}

it('rejects only the saves past the fifth', async () => {
  const { user } = await createFreeUser(4);
  const changes = [...createChanges('recipes', 2), createChange('recipes', { saved: false })];

  const outcomes = await pushOutcomes(user, changes);

  expect(outcomes).toEqual(['accepted', 'recipe_limit_reached', 'accepted']);
});

it('keeps the unsaved version of a recipe whose save is rejected', async () => {
  const { user } = await createFreeUser(5);
  const unsavedRecipe = createChange('recipes', { saved: false });
  await user.syncChanges([unsavedRecipe]);

  await user.syncChanges([createEdit(unsavedRecipe, { saved: true })]);

  expect((await user.syncChanges()).changes).toContainEqual(unsavedRecipe);
});

it.each([
  ['deletion', createTombstone],
  ['unsave', (recipe) => createEdit(recipe, { saved: false })],
])('counts a later %s in the same batch first', async (_name, createRemoval) => {
  const { user, recipes } = await createFreeUser(5);

  const outcomes = await pushOutcomes(user, [createChange('recipes'), createRemoval(recipes[0])]);

  expect(outcomes).toEqual(['accepted', 'accepted']);
});

it('does not count an unsave that is superseded', async () => {
  const { user, recipes } = await createFreeUser(5);
  const staleUnsave = createEdit(recipes[0], { saved: false }, recipes[0].updatedAt - 1);

  const outcomes = await pushOutcomes(user, [staleUnsave, createChange('recipes')]);

  expect(outcomes).toEqual(['superseded', 'recipe_limit_reached']);
});

it('keeps every saved recipe editable after Premium lapses', async () => {
  const { user, recipes } = await createFreeUser(7);
  const edits = recipes.map((recipe) => createEdit(recipe, { notes: 'More pepper' }));

  await user.syncChanges(edits);

  expect((await user.syncChanges()).changes).toEqual(edits);
});

it('accepts a rejected save after a purchase', async () => {
  const { user } = await createFreeUser(5);
  const recipe = createChange('recipes');
  await user.syncChanges([recipe]);

  await grantPremium(server.database, user.id);

  expect(await pushOutcomes(user, [recipe])).toEqual(['accepted']);
});

it('accepts one of ten parallel saves when one is left', async () => {
  const { user } = await createFreeUser(4);

  await Promise.all(createChanges('recipes', 10).map((recipe) => user.syncChanges([recipe])));

  expect((await user.syncChanges()).changes).toHaveLength(5);
});
