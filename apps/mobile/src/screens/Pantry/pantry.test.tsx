import { fireEvent, screen } from '@testing-library/react-native';
import { getRecipeTitle, listRecipes, renderPantry, suggestMeal } from '../../../test/recipeSteps';
import type { TestApp } from '../../../test/renderApp';
import { respondWithError } from '../../../test/runtime/fakes/FakeNetwork';
import { enterText, openTab, pressButton, pressControl, submitText } from '../../../test/userSteps';

function listItemNames() {
  return screen
    .queryAllByLabelText(/^Remove /)
    .map(({ props }) => props.accessibilityLabel.replace('Remove ', ''));
}

async function restartOnPantry(app: TestApp) {
  await app.restartApp();
  await openTab('Recipes');
  await pressButton('Cook with what you have');
}

describe('the pantry photo', () => {
  it('adds its ingredients to the typed ones', async () => {
    await renderPantry();
    await submitText('Add an ingredient', 'leek, eggs');

    await pressButton('Take a photo');

    await screen.findByText(/Spotted 3 ingredients/);
    expect(listItemNames()).toEqual(['Leek', 'Egg', 'Spinach', 'Potato']);
  });

  it('prompts for typing when it has no food', async () => {
    const app = await renderPantry();
    app.device.network.handleNextRequest('/ai/pantry', async () => ({
      status: 200,
      data: { ingredients: [] },
    }));

    await pressButton('Choose from library');

    expect(
      await screen.findByText('No food spotted. Type or tap what you have.'),
    ).toBeOnTheScreen();
  });

  it('is kept with the items after a failed request and a restart, and can be retried', async () => {
    const app = await renderPantry();
    const { handlerByUrl } = app.device.network;
    handlerByUrl.set('/ai/pantry', respondWithError(500, 'internal_error'));
    await submitText('Add an ingredient', 'leek');
    await pressButton('Take a photo');
    await screen.findByText(/having trouble/);

    handlerByUrl.clear();
    await restartOnPantry(app);
    await pressButton('Read the photo');

    await screen.findByText(/Spotted 3 ingredients/);
    expect(listItemNames()).toEqual(['Leek', 'Egg', 'Spinach', 'Potato']);
  });

  it('leaves typing available after the paywall is declined', async () => {
    await renderPantry({ usedCallCount: 10 });
    await pressButton('Take a photo');
    await pressButton('Close');
    await screen.findByText(/You can still add ingredients yourself/);

    await suggestMeal();

    expect(screen.getByText(/Uses 4 of your ingredients/)).toBeOnTheScreen();
  });
});

describe('the pantry items', () => {
  it('come from a typed list, the autocomplete and the common items', async () => {
    await renderPantry();

    await submitText('Add an ingredient', '2 Tomatoes, zorblax');
    await enterText('Add an ingredient', 'courg');
    await pressButton('Add courgette');
    await pressControl('checkbox', 'Carrot');

    expect(listItemNames()).toEqual(['Tomato', 'Zorblax', 'Courgette', 'Carrot']);
    expect(screen.getByText(/We don’t know “zorblax”/)).toBeOnTheScreen();
  });

  it('include text that was typed but not added', async () => {
    await renderPantry();
    await enterText('Add an ingredient', 'eggs, potatoes, spinach');

    await pressButton('Suggest a meal');

    expect(await screen.findByText(/Uses 3 of your ingredients/)).toBeOnTheScreen();
  });

  it('are kept with the typed text when the user declines to discard it', async () => {
    const { device } = await renderPantry();
    await suggestMeal('eggs, leek, feta');
    await pressButton('Back');
    await enterText('Add an ingredient', 'rice, peas');

    await pressButton('Back');
    await device.dialogs.pressButton('Keep editing');

    expect(screen.getByLabelText('Add an ingredient')).toHaveDisplayValue('rice, peas');
    expect(listItemNames()).toEqual(['Egg', 'Leek', 'Feta']);
  });

  it('start empty after a suggestion, with the previous items one press away', async () => {
    await renderPantry();
    await suggestMeal('eggs, leek, feta');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Cook with what you have');
    expect(listItemNames()).toEqual([]);

    await pressButton('All from last time');

    expect(listItemNames()).toEqual(['Egg', 'Leek', 'Feta']);
  });
});

describe('a suggestion', () => {
  it('uses a staple that was selected before a restart', async () => {
    const app = await renderPantry();
    await pressButton(/^Staples/);
    await submitText('Add a staple', 'cheddar');
    await restartOnPantry(app);

    await suggestMeal('eggs, potatoes, spinach');

    expect(screen.getByRole('checkbox', { name: /Cheddar/ })).toBeChecked();
  });

  it('is replaced by the nearest recipes when there are too few items', async () => {
    await renderPantry();
    await submitText('Add an ingredient', 'zorblax');

    await pressButton('Suggest a meal');

    await screen.findByText('Nearest recipes');
    expect(screen.getAllByText(/To buy: /)).toHaveLength(20);
  });

  it('is a different dish after Regenerate, and the same dish after going back', async () => {
    await renderPantry();
    const firstTitle = await suggestMeal();

    await pressButton('Regenerate');
    expect(getRecipeTitle()).not.toBe(firstTitle);
    await pressButton('Previous idea');

    expect(getRecipeTitle()).toBe(firstTitle);
  });

  it('opens from the list of all suggestions', async () => {
    await renderPantry();
    await suggestMeal();

    await pressButton(/^Idea 1 of/);
    fireEvent.press(screen.getAllByRole('button', { name: /of your ingredients/ })[2]!);

    expect(await screen.findByText(/^Idea 3 of/)).toBeOnTheScreen();
  });

  it('opens again on the next visit without being saved', async () => {
    await renderPantry();
    const title = await suggestMeal();
    await pressButton('Back');
    await pressButton('Back');

    await pressButton('Cook with what you have');
    await pressButton('Ideas from last time');
    await pressButton(title);

    expect(getRecipeTitle()).toBe(title);
  });

  it('can be saved after its last step in cook mode', async () => {
    const app = await renderPantry();
    const title = await suggestMeal();
    await pressButton('Start cooking');
    while (screen.queryByText('Next step')) await pressButton('Next step');
    await pressButton('Finish');

    await pressButton('Save this recipe');

    expect(listRecipes(app.session)).toMatchObject([{ title, saved: true }]);
  });

  it('supports the shopping list, logging and cook mode offline without creating a recipe record', async () => {
    const app = await renderPantry();
    app.setConnected(false);
    await suggestMeal();

    await pressControl('checkbox', /Eggs/);
    await pressButton(/to shopping list/);
    await screen.findByText('Added to your shopping list');
    await pressButton('I cooked this');
    await screen.findByText('Last cooked: Today');
    await pressButton('Start cooking');

    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
    expect(listRecipes(app.session)).toEqual([]);
  });

  it('is deleted on leaving if it was saved and then unsaved', async () => {
    const app = await renderPantry();
    await suggestMeal();
    await pressButton('Save recipe');
    await pressButton('Unsave recipe');

    await pressButton('Back');

    expect(listRecipes(app.session)).toEqual([]);
  });

  it('uses an item that is marked as gluten-free', async () => {
    await renderPantry();
    await submitText('Add an ingredient', 'pasta');
    await pressControl('switch', /Mine is gluten-free/);

    await suggestMeal('tomatoes, garlic, basil');

    expect(screen.getByRole('checkbox', { name: /Gluten-free pasta/ })).toBeChecked();
  });

  it('names the items that were left out because of gluten', async () => {
    await renderPantry();

    await suggestMeal('pasta, eggs, potatoes, spinach');

    expect(screen.getByText(/Left out because of gluten: pasta\./)).toBeOnTheScreen();
  });
});
