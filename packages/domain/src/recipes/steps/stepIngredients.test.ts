import { describe, expect, it } from 'vitest';
import { createRecipe } from '../test/createRecipe';
import { findStepIngredients } from './stepIngredients';

const recipe = createRecipe([
  '4 eggs',
  '1 onion, sliced',
  '40 g cheddar',
  '1 tbsp olive oil',
  'salt',
  '200 g gluten-free pasta',
]);

describe('findStepIngredients', () => {
  it.each([
    ['Fry the onions in the olive oil.', ['onion, sliced', 'olive oil']],
    ['Scatter over the cheese.', ['cheddar']],
    ['Beat the eggs with the salt.', ['eggs']],
    ['Drain the pasta.', ['gluten-free pasta']],
    ['Heat the grill.', []],
  ])('finds in "%s" the ingredients %j', (step, expectedNames) => {
    expect(findStepIngredients(recipe, step).map(({ name }) => name)).toEqual(expectedNames);
  });
});
