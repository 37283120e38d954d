import { act, screen } from '@testing-library/react-native';
import { parseRecipeFields } from '../../../test/recipeFields';
import { FRITTATA, listRecipes, renderRecipeDetail, STIR_FRY } from '../../../test/recipeSteps';
import type { TestApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/userSteps';

function listEntries(app: TestApp) {
  return [...app.session.records.state.getState().entries.records.values()];
}

describe('Recipe Detail', () => {
  it('shows the gluten note and the disclaimer', async () => {
    await renderRecipeDetail(FRITTATA);

    expect(screen.getByText('No gluten ingredients.')).toBeOnTheScreen();
    expect(screen.getByText(/Always check the packaging.*not medical advice/)).toBeOnTheScreen();
  });

  it.each([
    ['Increase servings', /450 g/],
    ['US units', / oz/],
  ])('changes the amounts after "%s"', async (buttonName, expectedAmount) => {
    await renderRecipeDetail(FRITTATA);

    await pressButton(buttonName);

    expect(screen.getByRole('checkbox', { name: /Potatoes/ })).toHaveTextContent(expectedAmount);
  });

  it('stores a toggled ingredient with its unscaled amount', async () => {
    const app = await renderRecipeDetail(FRITTATA);
    await pressButton('Increase servings');

    await pressControl('checkbox', /Eggs/);

    expect(screen.getByText('Ingredients · you have 1 of 2')).toBeOnTheScreen();
    expect(listRecipes(app.session)[0]!.ingredients[0]).toMatchObject({ qty: '4', have: true });
  });

  it('substitutes an ingredient in one press', async () => {
    await renderRecipeDetail(STIR_FRY);

    await pressButton('Use tamari');

    expect(screen.getByText(/^No gluten ingredients/)).toBeOnTheScreen();
    expect(screen.getByText(/add the honey and tamari/)).toBeOnTheScreen();
  });

  it('shares the displayed amounts', async () => {
    const app = await renderRecipeDetail(FRITTATA);
    await pressButton('Decrease servings');

    await pressButton('More options');
    await pressButton('Share as text');

    expect(app.device.exporter.shareText).toHaveBeenCalledWith(
      expect.stringContaining('- 2 eggs\n- 150 g potatoes'),
    );
  });

  it('logs a meal with the ingredients and macros, without requesting an analysis', async () => {
    const app = await renderRecipeDetail(FRITTATA);

    await pressButton('I cooked this');

    expect(listEntries(app)).toMatchObject([
      {
        type: 'meal',
        text: 'Frittata',
        confirmedIngredients: [{ foodId: 'egg' }, { foodId: 'potato' }],
        copiedMacros: { kcal: expect.any(Number) },
        analysisRequestId: null,
      },
    ]);
  });

  it('asks before logging the meal twice', async () => {
    const app = await renderRecipeDetail(FRITTATA);
    await pressButton('I cooked this');

    await pressButton('I cooked this');
    await app.device.dialogs.pressButton('Cancel');

    expect(listEntries(app)).toHaveLength(1);
  });

  it('reports that the open recipe was deleted', async () => {
    const app = await renderRecipeDetail(FRITTATA);

    await act(() =>
      app.session.records.deleteRecords('recipes', [listRecipes(app.session)[0]!.id]),
    );

    expect(screen.getByText('This recipe is no longer here')).toBeOnTheScreen();
  });
});

describe('the profile’s effect on Recipe Detail', () => {
  it.each([
    [true, /^No gluten ingredients/],
    [false, /^May contain gluten: gluten-free oats/],
  ])(
    'assesses gluten-free oats by eatsGlutenFreeOats %s',
    async (eatsGlutenFreeOats, expectedNote) => {
      const porridge = parseRecipeFields('Porridge\nIngredients\n50 g gluten-free oats');

      await renderRecipeDetail(porridge, { profile: { eatsGlutenFreeOats } });

      expect(screen.getByText(expectedNote)).toBeOnTheScreen();
    },
  );

  it('notes only the selected FODMAP groups', async () => {
    await renderRecipeDetail(STIR_FRY, { profile: { hasIbs: true, fodmapGroups: ['fructose'] } });

    expect(screen.getByText(/Fructose in honey/)).not.toHaveTextContent(/garlic/);
  });

  it('notes an excluded ingredient', async () => {
    await renderRecipeDetail(FRITTATA, {
      profile: { excludedIngredients: [{ foodId: 'egg', name: 'egg' }] },
    });

    expect(screen.getByText('On your avoid list')).toBeOnTheScreen();
  });

  it.each([
    [false, 1],
    [true, 0],
  ])('with hideCalories %s, shows %i calorie figures', async (hideCalories, expectedCount) => {
    await renderRecipeDetail(FRITTATA, { profile: { hideCalories } });

    expect(screen.queryAllByText(/kcal/)).toHaveLength(expectedCount);
  });
});
