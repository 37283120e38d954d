import { act, screen } from '@testing-library/react-native';
import {
  FRITTATA,
  listRecipes,
  renderRecipeDetail,
  renderRecipesTab,
} from '../../../test/recipeSteps';
import { enterText, pressButton } from '../../../test/userSteps';

const PASTED_TEXT = `Fried rice

• 1,5 kg rice
• 1½ tbsp soy sauce

1. Fry the rice with the soy sauce.`;

async function pasteRecipe(text: string) {
  await pressButton('Add a recipe');
  await pressButton(/^Paste a recipe/);
  await enterText('Recipe text', text);
  await pressButton('Check recipe');
}

async function renderEditedRecipe() {
  const app = await renderRecipeDetail(FRITTATA);
  await pressButton('More options');
  await pressButton('Edit recipe');
  await enterText('Title', 'Sunday frittata');
  return app;
}

describe('a pasted recipe', () => {
  it('is saved with its substitution', async () => {
    const app = await renderRecipesTab();
    await pasteRecipe(PASTED_TEXT);

    await pressButton('Use tamari');
    expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('tamari');
    await pressButton('Save recipe');

    await screen.findByText('Start cooking');
    expect(listRecipes(app.session)).toMatchObject([
      {
        title: 'Fried rice',
        ingredients: [{ name: 'rice' }, { name: 'tamari' }],
        steps: ['Fry the rice with the tamari.'],
      },
    ]);
  });

  it('stays in the field when it is refused', async () => {
    await renderRecipesTab();
    const text = `Omelette\nIngredients\n${'1 egg\n'.repeat(101)}`;

    await pasteRecipe(text);

    expect(screen.getByText('A recipe can have up to 100 ingredients.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recipe text').props.value).toBe(text);
  });

  it('is discarded only after a confirmation', async () => {
    const app = await renderRecipesTab();
    await pasteRecipe(PASTED_TEXT);

    await pressButton('Back');
    await app.device.dialogs.pressButton('Discard');

    expect(screen.getByText('Saved recipes appear here.')).toBeOnTheScreen();
  });
});

describe('the recipe editor', () => {
  it('shows the errors of an empty form', async () => {
    await renderRecipesTab();
    await pressButton('Add a recipe');
    await pressButton(/^Write a recipe/);

    await pressButton('Save recipe');

    expect(await screen.findByText('Give the recipe a title.')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one ingredient.')).toBeOnTheScreen();
  });

  it('updates the edited record', async () => {
    const app = await renderEditedRecipe();
    await pressButton('Move step 2 up');

    await pressButton('Save recipe');

    await screen.findByRole('heading', { name: 'Sunday frittata' });
    expect(listRecipes(app.session)).toMatchObject([
      { createdAt: FRITTATA.createdAt, steps: [FRITTATA.steps[1], FRITTATA.steps[0]] },
    ]);
  });

  it('checks an added ingredient for gluten', async () => {
    await renderEditedRecipe();

    await pressButton('Add ingredient');
    await enterText('Ingredient 3', 'couscous');

    expect(await screen.findByText('Contains gluten: couscous.')).toBeOnTheScreen();
  });

  it('keeps the input when leaving is not confirmed', async () => {
    const app = await renderEditedRecipe();

    await pressButton('Back');
    await app.device.dialogs.pressButton('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunday frittata');
  });

  it('keeps the input when the write fails', async () => {
    const app = await renderEditedRecipe();
    app.device.storage.remainingWriteCount = 0;

    await pressButton('Save recipe');

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Sunday frittata');
  });

  it('creates a new record when the edited one was deleted', async () => {
    const app = await renderEditedRecipe();
    const deletedId = listRecipes(app.session)[0]!.id;
    await act(() => app.session.records.deleteRecords('recipes', [deletedId]));

    await pressButton('Save recipe');

    await screen.findByRole('heading', { name: 'Sunday frittata' });
    expect(listRecipes(app.session)[0]!.id).not.toBe(deletedId);
  });

  it('adds a photo', async () => {
    await renderRecipeDetail(FRITTATA);
    await pressButton('Add a note or photo');
    await pressButton('Add a photo');
    await pressButton('Choose from library');

    await pressButton('Save recipe');

    await screen.findByText('Start cooking');
    expect(screen.getByLabelText('Your photo of this dish')).toBeOnTheScreen();
  });
});
