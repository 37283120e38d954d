import { describe, expect, it } from 'vitest';
import { toggleIngredient } from './content';
import { recipeFormSchema, toRecipeContent, toRecipeFormValues } from './form';
import { createRecipe } from './test/createRecipe';

const recipe = createRecipe(['2 eggs', '100 g rice'], { steps: ['Boil.'], templateId: 'kedgeree' });
const values = toRecipeFormValues(recipe);

describe('recipeFormSchema', () => {
  it.each([
    [{ title: '  ' }, ['title'], 'Give the recipe a title.'],
    [{ servings: '2.5' }, ['servings'], 'Servings must be a whole number from 1 to 100.'],
    [{ minutes: 'soon' }, ['minutes'], 'Give the time in minutes, from 1 to 10,000.'],
    [{ ingredients: [{ qty: '', name: ' ' }] }, ['ingredients'], 'Add at least one ingredient.'],
    [
      { ingredients: [{ qty: '2', name: '' }] },
      ['ingredients', 0, 'name'],
      'Say what this is an amount of.',
    ],
  ])('rejects %j', (changes, path, message) => {
    const { error } = recipeFormSchema.safeParse({ ...values, ...changes });

    expect(error?.issues[0]).toMatchObject({ path, message });
  });
});

describe('toRecipeContent', () => {
  it('returns an unedited recipe unchanged', () => {
    const previous = { ...recipe, ingredients: toggleIngredient(recipe, 1) };

    expect(toRecipeContent(values, previous)).toEqual(previous);
  });

  it.each([
    [{ notes: 'More pepper.' }, 'kedgeree'],
    [{ steps: [{ text: 'Simmer.' }] }, null],
  ])('after the edit %j, has the templateId %s', (changes, expectedTemplateId) => {
    expect(toRecipeContent({ ...values, ...changes }, recipe).templateId).toBe(expectedTemplateId);
  });

  it('drops blank rows', () => {
    const content = toRecipeContent({ ...toRecipeFormValues(), title: 'Soup' });

    expect(content).toMatchObject({ ingredients: [], steps: [] });
  });

  it('resolves a renamed ingredient again', () => {
    const content = toRecipeContent(
      { ...values, ingredients: [{ qty: '', name: '100 g couscous' }] },
      recipe,
    );

    expect(content.ingredients).toEqual([
      { foodId: 'couscous', name: 'couscous', qty: '100 g', have: false },
    ]);
  });

  it.each([
    ['', null],
    [' 45 ', 45],
    ['1 hr 30 min', 90],
  ])('reads the time "%s" as %s', (minutes, expected) => {
    expect(toRecipeContent({ ...values, minutes }).minutes).toBe(expected);
  });
});
