import { act, screen } from '@testing-library/react-native';
import { listRecipes, renderPantry, suggestMeal } from '../recipeSteps';
import type { TestApp } from '../renderApp';
import { openTab, pressButton } from '../userSteps';

async function saveGeneratedRecipe() {
  const title = await suggestMeal();
  await pressButton('Save recipe');
  await screen.findByText('Recipe saved');
  await pressButton('Back');
  await pressButton('Back');
  return title;
}

async function deleteRecipe(app: TestApp, title: string) {
  await pressButton(`Options for ${title}`);
  await pressButton('Delete recipe');
  await app.device.dialogs.pressButton('Delete');
  await screen.findByText('Recipe deleted');
}

describe('a generated recipe that is saved and then deleted', () => {
  it('is absent after a restart', async () => {
    const app = await renderPantry();
    await deleteRecipe(app, await saveGeneratedRecipe());

    await app.restartApp();
    await act(() => app.session.sync.requestRun());
    await openTab('Recipes');

    expect(await screen.findByText('Saved recipes appear here.')).toBeOnTheScreen();
    expect(listRecipes(app.session)).toEqual([]);
  });

  it('is deleted from a second device', async () => {
    const app = await renderPantry();
    const title = await saveGeneratedRecipe();
    await act(() => app.session.sync.requestRun());
    const secondSession = await app.signInSecondDevice();
    expect(listRecipes(secondSession)).toMatchObject([{ title }]);

    await deleteRecipe(app, title);
    await act(() => app.session.sync.requestRun());
    await secondSession.sync.requestRun();

    expect(listRecipes(secondSession)).toEqual([]);
  });
});
