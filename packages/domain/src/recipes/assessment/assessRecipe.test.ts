import { describe, expect, it } from 'vitest';
import { DEFAULT_DIET_SETTINGS as settings, MAX_RECIPE_TEXT_LENGTH } from '../../records';
import { createRecipe } from '../test/createRecipe';
import { assessRecipe } from './assessRecipe';
import { applySubstitution } from './substitution';

describe('assessRecipe', () => {
  it.each([
    ['200 g plain flour', 'contains'],
    ['50 g butter, plus flour for dusting', 'contains'],
    ['rice or couscous', 'contains'],
    ['plain or gluten-free flour', 'contains'],
    ['pasta (gluten-free if needed)', 'contains'],
    ['2 tbsp hoisin sauce', 'contains'],
    ['1 tbsp soy sauce', 'may_contain'],
    ['50 g oats', 'may_contain'],
    ['1 sachet Zorblax', 'unknown'],
    ['rice, Zorblax', 'unknown'],
    ['cream and crushed Zorblax', 'unknown'],
    ['200 g gluten-free spaghetti', 'no_gluten_ingredients'],
    ['100 g buckwheat flour', 'no_gluten_ingredients'],
    ['salt and freshly ground black pepper', 'no_gluten_ingredients'],
    ['2 carrots, peeled and cut into batons', 'no_gluten_ingredients'],
    ['200 g kale, tough stems removed', 'no_gluten_ingredients'],
    ['50 g fried onions', 'may_contain'],
    ['1 jalapeño, seeds and ribs removed', 'no_gluten_ingredients'],
    ['1 cup long-grain white rice', 'no_gluten_ingredients'],
    ['2 celery ribs', 'no_gluten_ingredients'],
    ['300 g risotto rice, such as arborio', 'no_gluten_ingredients'],
    ['For the sauce:', 'no_gluten_ingredients'],
  ])('assesses "%s" as %s', (line, outcome) => {
    expect(assessRecipe(createRecipe(['2 eggs', line]), settings).outcome).toBe(outcome);
  });

  it('does not reassure about a recipe without ingredients', () => {
    expect(assessRecipe(createRecipe([]), settings).outcome).toBe('unknown');
  });

  it.each([
    [false, 'may_contain'],
    [true, 'no_gluten_ingredients'],
  ])(
    'with eatsGlutenFreeOats %s, assesses gluten-free oats as %s',
    (eatsGlutenFreeOats, outcome) => {
      const recipe = createRecipe(['50 g gluten-free oats']);

      expect(assessRecipe(recipe, { ...settings, eatsGlutenFreeOats }).outcome).toBe(outcome);
    },
  );

  it('says which labels to check', () => {
    const recipe = createRecipe(['4 sausages', '500 ml stock', '2 tbsp barbecue sauce']);

    expect(assessRecipe(recipe, settings).note).toBe(
      'No gluten ingredients. Check the label on the sausages, stock and barbecue sauce.',
    );
  });

  it.each([
    ['Dust with flour.', 'flour'],
    ['Butter and flour the tin.', 'flour'],
    ['Pile into rolls.', 'rolls'],
    ['Turn out onto a floured board.', 'floured'],
    ['Serve with crusty bread.', 'bread'],
    ['Pile onto hot toast.', 'toast'],
    ['Serve with butter and crackers.', 'crackers'],
    ['Roll in the breadcrumbs.', 'breadcrumbs'],
    ['Add a splash of beer.', 'beer'],
    ['Crush the digestives and stir in.', 'digestives'],
    ['Stir in the triticale.', 'triticale'],
  ])('finds the gluten that only the step "%s" names', (step, name) => {
    const recipe = createRecipe(['2 eggs', '50 g almond flour'], {
      steps: ['Beat the eggs.', step],
    });

    expect(assessRecipe(recipe, settings).note).toBe(`Contains gluten: ${name} (step 2).`);
  });

  it.each([
    'Sift the flour.',
    'Boil the spaghetti.',
    'Toast the seeds, then crumble over the feta.',
    'Roll out the dough and cover with plastic wrap.',
    'Pour the batter into a loaf tin and let the cake cool.',
    'Blend to a paste.',
    'Rub in the butter until it resembles fine breadcrumbs.',
    'Melt the butter before it turns bitter.',
    'Serve with gluten-free bread.',
  ])('finds no gluten in the step "%s"', (step) => {
    const recipe = createRecipe(['100 g rice flour', '200 g gluten-free pasta'], { steps: [step] });

    expect(assessRecipe(recipe, settings).findings).toEqual([]);
  });

  it('does not take an accompaniment for a listed gluten-free food of another name', () => {
    const recipe = createRecipe(['2 gluten-free wraps'], { steps: ['Serve with naan.'] });

    expect(assessRecipe(recipe, settings).outcome).toBe('contains');
  });

  it('keeps the note within the stored length', () => {
    const lines = Array.from(
      { length: 100 },
      (_, index) => `${'z'.repeat(index + 1)} ${'q'.repeat(90)}`,
    );

    expect(assessRecipe(createRecipe(lines), settings).note.length).toBeLessThan(
      MAX_RECIPE_TEXT_LENGTH,
    );
  });
});

describe('applySubstitution', () => {
  it.each([
    ['2 tbsp soy sauce', 'Add the soy sauce.', 'tamari', 'Add the tamari.'],
    [
      '200 g plain flour, sifted',
      'Fold in the flour.',
      'gluten-free plain flour, sifted',
      'Fold in the gluten-free plain flour.',
    ],
    [
      '200 g spaghetti',
      'Drain the pasta.',
      'gluten-free spaghetti',
      'Drain the gluten-free spaghetti.',
    ],
    ['200 g penne', 'Drain the penne.', 'gluten-free penne', 'Drain the gluten-free penne.'],
    ['50 g panko breadcrumbs', 'Add the rice flour.', 'gluten-free panko', 'Add the rice flour.'],
    ['100 g couscous', 'Couscous cooks quickly.', 'quinoa', 'Quinoa cooks quickly.'],
    [
      '1 litre chicken stock',
      'Add the stock.',
      'gluten-free chicken stock',
      'Add the gluten-free chicken stock.',
    ],
    ['200 g wheat flour', 'Add the flour.', 'gluten-free flour', 'Add the gluten-free flour.'],
    ['2 eggs', 'Dust with flour.', 'eggs', 'Dust with gluten-free flour.'],
    [
      '200 g flour',
      'Roll on a floured board.',
      'gluten-free flour',
      'Roll on a gluten-free floured board.',
    ],
  ])('replaces the gluten in "%s" and "%s"', (line, step, expectedName, expectedStep) => {
    const recipe = createRecipe([line], { steps: [step] });

    const edited = {
      ...recipe,
      ...applySubstitution(recipe, assessRecipe(recipe, settings).findings[0]!),
    };

    expect(edited).toMatchObject({ ingredients: [{ name: expectedName }], steps: [expectedStep] });
    expect(assessRecipe(edited, settings).findings).toEqual([]);
  });

  it.each(['50 g oats', '200 g seitan'])('offers no substitute for "%s"', (line) => {
    expect(assessRecipe(createRecipe([line]), settings).findings).toMatchObject([
      { substitute: null },
    ]);
  });
});
