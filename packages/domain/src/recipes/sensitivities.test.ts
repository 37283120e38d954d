import { describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS as settings } from '../records';
import { getRecipeSensitivities } from './sensitivities';
import { createRecipe } from './test/createRecipe';

const recipe = createRecipe(['1 onion', 'oil or butter']);

describe('getRecipeSensitivities', () => {
  it('notes the FODMAP groups that a user with IBS chose', () => {
    const { fodmapNotes } = getRecipeSensitivities(recipe, {
      ...settings,
      hasIbs: true,
      fodmapGroups: ['fructans'],
    });

    expect(fodmapNotes).toEqual([{ group: 'fructans', names: ['onion'] }]);
  });

  it('finds an excluded ingredient inside a line with two foods', () => {
    const milk = { foodId: 'milk', name: 'milk' };

    const { excludedIngredients } = getRecipeSensitivities(recipe, {
      ...settings,
      excludedIngredients: [milk],
    });

    expect(excludedIngredients).toEqual([{ excludedIngredient: milk, names: ['butter'] }]);
  });
});
