import fc from 'fast-check';
import { assert, describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS, recipeFieldsSchema } from '../../records';
import { createRecipeFields } from '../recipeFields';
import { scaleRecipe } from '../scaling';
import { createRecipe } from '../test/createRecipe';
import { formatRecipeText } from './formatRecipeText';
import { parseRecipeText } from './parseRecipeText';

function parseRecipe(text: string) {
  const result = parseRecipeText(text);
  assert(result.success);
  return result.recipe;
}

describe('parseRecipeText', () => {
  it.each([
    [
      'headings and bullets',
      'Omelette\nIngredients\n• 2 eggs\n• salt\nMethod\n1. Beat the eggs.\n2. Cook 2 minutes.',
    ],
    ['no headings', 'Omelette\n2 eggs\nsalt\nBeat the eggs.\nCook 2 minutes.'],
    [
      'blank lines and CRLF',
      '\r\n Omelette \r\n\r\n2 eggs\r\n\r\nsalt\r\n\r\nBeat the eggs.\r\n\r\nCook 2 minutes.\r\n',
    ],
    [
      'Markdown',
      '# Omelette\n## Ingredients\n* 2 eggs\n- [ ] salt\n---\n**Directions:**\n1) Beat the eggs.\n2) Cook 2 minutes.',
    ],
    ['numbered ingredients', 'Omelette\n1. 2 eggs\n2. salt\n\n1 Beat the eggs.\n2 Cook 2 minutes.'],
    [
      'step labels',
      'Omelette\nINGREDIENTS:\n▢2 eggs\n▢salt\nSTEP 1\nBeat the eggs.\nStep 2: Cook 2 minutes.',
    ],
    [
      'inline headings',
      'Omelette\nIngredients: 2 eggs, salt\nMethod: Beat the eggs.\nCook 2 minutes.',
    ],
    ['a wrapped step', 'Omelette\n2 eggs\nsalt\n1. Beat the\neggs.\n2. Cook 2 minutes.'],
    [
      'an amount on its own line',
      'Omelette\nIngredients\n2\neggs\nsalt\nMethod\nBeat the eggs.\nCook 2 minutes.',
    ],
  ])('reads a recipe with %s', (_, text) => {
    expect(parseRecipe(text)).toEqual(
      createRecipe(['2 eggs', 'salt'], {
        title: 'Omelette',
        minutes: null,
        steps: ['Beat the eggs.', 'Cook 2 minutes.'],
      }),
    );
  });

  it.each([
    ['Serves 4', 4, null],
    ['Servings: 6 | Prep: 10 mins | Cook: 1 hr 5 mins', 6, 75],
    ['Prep time 10 minutes\nCook time 20 minutes\nTotal time 45 minutes\n3 portions', 3, 45],
    ['Ingredients (for 4 people)', 4, null],
  ])('reads the servings and time from "%s"', (line, servings, minutes) => {
    expect(parseRecipe(`Soup\n${line}\n2 leeks`)).toMatchObject({
      servings,
      minutes,
      notes: '',
      ingredients: [{ name: 'leeks' }],
    });
  });

  it('keeps an introduction and a serving range in the notes', () => {
    const recipe = parseRecipe('Soup\nFrom my aunt.\nServes 4-6\nIngredients\n2 leeks');

    expect(recipe).toMatchObject({ servings: 4, notes: 'From my aunt.\nServes 4-6' });
  });

  it('does not take the first ingredient for a title', () => {
    expect(parseRecipe('2 eggs\n100 g cheese')).toMatchObject({
      title: '',
      ingredients: [{ name: 'eggs' }, { name: 'cheese' }],
    });
  });

  it('keeps a long first line with an amount among the ingredients', () => {
    const recipe = parseRecipe(
      'Stew\nA handful of plain flour, seasoned well with salt and pepper\n500 g beef',
    );

    expect(recipe.ingredients).toHaveLength(2);
  });

  it.each([
    ['no_recipe', ' \n '],
    ['text_too_long', 'a'.repeat(250_001)],
    ['text_too_long', 'a\n'.repeat(2501)],
    ['title_too_long', `${'a'.repeat(121)}\n2 eggs`],
    ['invalid_servings', 'Soup\nServes 101\n2 eggs'],
    ['invalid_time', 'Soup\nTotal time: 500 hours\n2 eggs'],
    ['too_many_ingredients', '2 eggs\n'.repeat(101)],
    ['ingredient_too_long', `Ingredients\n2 ${'a'.repeat(201)}`],
    ['too_many_steps', `Method\n${'Stir.\n'.repeat(101)}`],
    ['step_too_long', `Method\n${'a'.repeat(2001)}`],
    ['notes_too_long', `2 eggs\nNotes\n${'a'.repeat(2001)}`],
  ])('reports %s', (errorCode, text) => {
    expect(parseRecipeText(text)).toMatchObject({ success: false, errorCode });
  });

  it.each(['Leek soup', '3 bean chilli', '10 minute noodles', 'Notes', 'Ingredients: a surprise'])(
    'reads a shared recipe titled "%s" back unchanged',
    (title) => {
      const recipe = createRecipe(['For the base', '1½ kg leeks, sliced', 'salt'], {
        title,
        servings: 6,
        minutes: 75,
        steps: ['2 pans are needed.', 'Cook 10 minutes'],
        notes: 'Serves 8 as a starter.\n\nIngredients\n- can be frozen',
      });

      expect(parseRecipe(formatRecipeText(recipe))).toEqual(recipe);
    },
  );
});

describe('parseRecipeText with generated input', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      '\n',
      '\n',
      '\n\n',
      ' ',
      '- ',
      '1. ',
      '1½',
      '1,5 kg',
      '2-3',
      '2 x 400g tins',
      '0',
      '1/0',
      '(',
      ')',
      ' · ',
      ':',
      ', ',
    ),
    fc.constantFrom(
      'Ingredients',
      'Method',
      'Notes',
      'Serves 4',
      '20 min',
      'Stir',
      'flour',
      ' marker ',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const pastedText = fc
    .array(fragment, { minLength: 5, maxLength: 40 })
    .map((parts) => parts.join(''));
  const parameters = { seed: 5, numRuns: 400 };

  it('returns a recipe that can be stored and scaled, or an error', () => {
    const property = fc.property(pastedText, (text) => {
      const result = parseRecipeText(text);
      fc.pre(result.success);
      const fields = createRecipeFields(
        { ...result.recipe, title: 'Title' },
        { settings: DEFAULT_DIET_SETTINGS, nowMs: 0 },
      );

      expect(recipeFieldsSchema.safeParse(fields).error).toBeUndefined();
      expect(formatRecipeText(scaleRecipe(fields, { servings: 7, unitSystem: 'us' }))).not.toMatch(
        /NaN|Infinity/,
      );
    });

    fc.assert(property, parameters);
  });

  it('drops no word', () => {
    const property = fc.property(pastedText, (text) => {
      const result = parseRecipeText(text);
      fc.pre(result.success);

      expect(formatRecipeText(result.recipe).match(/marker/g)).toEqual(text.match(/marker/g));
    });

    fc.assert(property, parameters);
  });
});

it.each([
  ['Flour\nEggs\nMix well.', ['Flour', 'Eggs']],
  ['Salad\n🔸 100 g bulgur\n✔️ 3 tomatoes\nMix well.', ['bulgur', 'tomatoes']],
])('finds every ingredient of %j', (text, expectedNames) => {
  expect(parseRecipeText(text)).toMatchObject({
    recipe: { ingredients: expectedNames.map((name) => ({ name })) },
  });
});
