import { describe, expect, it } from 'vitest';
import type { UnitSystem } from './quantities/units';
import { scaleRecipe } from './scaling';
import { createRecipe } from './test/createRecipe';

function scaleLine(line: string, servings: number, unitSystem: UnitSystem = 'metric') {
  const [ingredient] = scaleRecipe(createRecipe([line], { servings: 4 }), {
    servings,
    unitSystem,
  }).ingredients;
  return `${ingredient!.qty} ${ingredient!.name}`.trim();
}

describe('scaleRecipe', () => {
  it.each([
    ['250 g rice', 3, '190 g rice'],
    ['600 g potatoes', 8, '1.2 kg potatoes'],
    ['1,5 kg potatoes', 2, '750 g potatoes'],
    ['1,000 g potatoes', 2, '500 g potatoes'],
    ['1½ tsp cumin', 8, '1 tbsp cumin'],
    ['1 tbsp oil', 2, '1½ tsp oil'],
    ['¼ tsp salt', 1, '1 pinch salt'],
    ['2-3 carrots', 8, '4–6 carrots'],
    ['3 eggs', 2, '2 eggs'],
    ['2 eggs', 1, '1 egg'],
    ['1 chilli', 8, '2 chillies'],
    ['1 onion, sliced', 8, '2 onions, sliced'],
    ['small bunch of parsley', 8, '2 small bunches parsley'],
    ['1 onion', 2, '½ onion'],
    ['3 cloves garlic', 1, '1 clove garlic'],
    ['2 x 400g tins tomatoes', 2, '1 x 400 g tin tomatoes'],
    ['200g/7oz rice', 8, '400 g rice'],
    ['Juice of 1 lemon', 2, '½ lemon (juice)'],
    ['salt, to taste', 8, 'salt, to taste'],
  ])('scales "%s" from 4 to %i servings as "%s"', (line, servings, expected) => {
    expect(scaleLine(line, servings)).toBe(expected);
  });

  it.each([
    ['450 g beef', 'us', '1 lb beef'],
    ['100 g feta', 'us', '3½ oz feta'],
    ['2 g yeast', 'us', '2 g yeast'],
    ['160 ml milk', 'us', '⅔ cup milk'],
    ['30 ml oil', 'us', '2 tbsp oil'],
    ['400g tin chickpeas', 'us', '1 x 14 oz tin chickpeas'],
    ['1 1/2 cups milk', 'metric', '360 ml milk'],
    ['1 lb 2 oz beef', 'metric', '510 g beef'],
    ['1 (14 oz) can tomatoes', 'metric', '1 x 400 g tin tomatoes'],
    ['1 cup (2 sticks) butter', 'metric', '225 g butter'],
    ['2 cups brown sugar', 'metric', '440 g brown sugar'],
    ['1 pint milk', 'metric', '1 pint milk'],
  ] as const)('converts "%s" to %s as "%s"', (line, unitSystem, expected) => {
    expect(scaleLine(line, 4, unitSystem)).toBe(expected);
  });

  it('does not round an amount that is neither scaled nor converted', () => {
    expect(scaleLine('113g butter', 4)).toBe('113g butter');
  });

  it.each([
    ['Heat the oven to 200C.', 'metric', 'Heat the oven to 200°C/400°F.'],
    ['Bake at 350 degrees F.', 'us', 'Bake at 350°F/180°C.'],
    ['Roast at 180-200°C.', 'metric', 'Roast at 180–200°C/350–400°F.'],
    ['Cook to 75°C.', 'us', 'Cook to 167°F/75°C.'],
    ['Heat to 200°C (400°F).', 'us', 'Heat to 200°C (400°F).'],
    ['Heat to 200C/180C fan.', 'metric', 'Heat to 200°C (400°F)/180°C (350°F) fan.'],
    ['Use a 20 cm tin.', 'us', 'Use a 20 cm tin.'],
  ] as const)('gives both temperature scales for "%s" in %s', (step, unitSystem, expected) => {
    const recipe = createRecipe([], { steps: [step] });

    expect(scaleRecipe(recipe, { servings: 2, unitSystem }).steps).toEqual([expected]);
  });
});
