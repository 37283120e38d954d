import { FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  FRITTATA,
  listRecipes,
  renderRecipeDetail,
  renderRecipesTab,
  STIR_FRY,
} from '../../../test/recipeSteps';
import { enterText, openTab, pressButton, pressControl, submitText } from '../../../test/userSteps';

function listCardTitles() {
  return screen
    .queryAllByLabelText(/^Options for /)
    .map(({ props }) => props.accessibilityLabel.replace('Options for ', ''));
}

describe('the recipe list', () => {
  it('is searched by ingredient', async () => {
    await renderRecipesTab([FRITTATA, STIR_FRY]);

    await enterText('Search saved recipes', ' Potato');

    expect(listCardTitles()).toEqual(['Frittata']);
  });

  it('keeps its filter after a restart', async () => {
    const app = await renderRecipesTab([FRITTATA, STIR_FRY]);
    await pressControl('checkbox', 'Vegetarian');

    await app.restartApp();
    await openTab('Recipes');

    expect(listCardTitles()).toEqual(['Frittata']);
  });

  it('keeps its sort order after a restart', async () => {
    const app = await renderRecipesTab([FRITTATA, { ...STIR_FRY, createdAt: 0 }]);
    await pressButton('Sort recipes');
    await pressControl('radio', 'A to Z');

    await app.restartApp();
    await openTab('Recipes');

    expect(listCardTitles()).toEqual(['Chicken stir-fry', 'Frittata']);
  });

  it('shows the gluten warning of a recipe on its card', async () => {
    await renderRecipesTab([STIR_FRY]);

    expect(screen.getByRole('button', { name: 'Chicken stir-fry' })).toHaveTextContent(
      /contains? gluten/i,
    );
  });

  it('keeps a swiped recipe when the deletion is not confirmed', async () => {
    const app = await renderRecipesTab([FRITTATA]);
    const card = screen.getByRole('button', { name: 'Frittata' });

    fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await app.device.dialogs.pressButton('Cancel');

    expect(listCardTitles()).toEqual(['Frittata']);
  });

  it('restores the user’s own recipe after it was unsaved', async () => {
    await renderRecipeDetail(FRITTATA);
    await pressButton('Unsave recipe');
    await pressButton('Back');
    expect(listCardTitles()).toEqual([]);

    await pressButton(/^Unsaved recipes/);
    await pressButton('Save again: Frittata');
    await pressButton('Back');

    expect(listCardTitles()).toEqual(['Frittata']);
  });
});

describe('saving a recipe past the free limit', () => {
  async function renderFilledEditor() {
    const app = await renderRecipesTab(Array(FREE_SAVED_RECIPE_LIMIT).fill(FRITTATA));
    await pressButton('Add a recipe');
    await pressButton(/^Write a recipe/);
    await enterText('Title', 'Boiled rice');
    await enterText('Ingredient 1', '200 g rice');
    return app;
  }

  it('keeps the input when the paywall is declined', async () => {
    const app = await renderFilledEditor();

    await pressButton('Save recipe');
    await pressButton('Close');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiled rice');
    expect(listRecipes(app.session)).toHaveLength(FREE_SAVED_RECIPE_LIMIT);
  });

  it('continues after a purchase', async () => {
    const app = await renderFilledEditor();

    await pressButton('Save recipe');
    await pressButton(/^Subscribe/);

    await screen.findByText('Start cooking');
    await act(() => app.session.sync.requestRun());
    expect(listRecipes(await app.signInSecondDevice())).toHaveLength(FREE_SAVED_RECIPE_LIMIT + 1);
  });

  it('keeps it on the device with an explanation when offline', async () => {
    const app = await renderFilledEditor();
    app.setConnected(false);

    await pressButton('Save recipe');
    await screen.findByText(/kept on this phone only/);
    app.setConnected(true);

    expect(await screen.findByText('Back it up with Premium')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Boiled rice' })).toBeOnTheScreen();
  });

  it('syncs it once another recipe is deleted', async () => {
    const app = await renderFilledEditor();
    app.setConnected(false);
    await pressButton('Save recipe');
    app.setConnected(true);
    await screen.findByText('Back it up with Premium');

    await act(() =>
      app.session.records.deleteRecords('recipes', [listRecipes(app.session)[0]!.id]),
    );

    await waitFor(() => expect(screen.queryAllByText('Back it up with Premium').length).toBe(0));
  });
});

describe('the shopping list', () => {
  async function renderShoppingList() {
    const app = await renderRecipeDetail(FRITTATA);
    await pressButton('Add 2 to shopping list');
    await pressButton('View');
    return app;
  }

  it('merges a typed item with an equal ingredient', async () => {
    await renderShoppingList();

    await submitText('Add an item', '2 eggs');

    expect(screen.getByRole('checkbox', { name: /Eggs/ })).toHaveTextContent(/6$/);
  });

  it('shares only the unchecked items', async () => {
    const app = await renderShoppingList();
    await pressControl('checkbox', /Eggs/);

    await pressButton('Share list');

    expect(app.device.exporter.shareText).toHaveBeenCalledWith('Shopping list\n- potatoes: 300 g');
  });

  it('deletes only the checked items', async () => {
    const app = await renderShoppingList();
    await pressControl('checkbox', /Eggs/);

    await pressButton('Clear ticked');
    await app.device.dialogs.pressButton('Remove');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Potatoes/);
  });
});
