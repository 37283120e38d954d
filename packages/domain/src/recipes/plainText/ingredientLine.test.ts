import { describe, expect, it } from 'vitest';
import { formatIngredientLine, splitIngredientLine } from './ingredientLine';

describe('splitIngredientLine', () => {
  it.each([
    ['1½ cups of milk', '1½ cups', 'milk'],
    ['1 1/2 tsp. salt', '1 1/2 tsp.', 'salt'],
    ['1,5 kg  potatoes', '1,5 kg', 'potatoes'],
    ['2-3 large carrots', '2-3', 'large carrots'],
    ['2 x 400g tins chopped tomatoes', '2 x 400g tins', 'chopped tomatoes'],
    ['1 can (400 g) chickpeas', '1 can (400 g)', 'chickpeas'],
    ['1 cup (240 ml) water', '1 cup (240 ml)', 'water'],
    ['500g/1lb 2oz beef mince', '500g/1lb 2oz', 'beef mince'],
    ['1 heaped tbsp cocoa', '1 heaped tbsp', 'cocoa'],
    ['a pinch of salt', 'a pinch', 'salt'],
    ['half a lemon', 'half a', 'lemon'],
    ['2 garlic cloves', '2', 'garlic cloves'],
    ['4 cloves', '4', 'cloves'],
    ['Rice: 200 g', '200 g', 'Rice'],
    ['eggs x6', 'x6', 'eggs'],
  ])('splits "%s"', (line, qty, name) => {
    expect(splitIngredientLine(line)).toEqual({ qty, name });
  });

  it.each([
    'Salt and pepper',
    '00 flour',
    '70% dark chocolate',
    'a few basil leaves',
    'five spice',
    'flour type 55',
    '1/0 cup milk',
    '200 g',
  ])('keeps "%s" as written', (line) => {
    expect(splitIngredientLine(line)).toEqual({ qty: '', name: line });
  });
});

describe('formatIngredientLine', () => {
  it.each([
    { qty: 'to taste', name: 'salt' },
    { qty: '2 large', name: 'eggs' },
    { qty: '1', name: 'pound cake' },
  ])('writes $qty $name so that it is read back unchanged', (ingredient) => {
    expect(splitIngredientLine(formatIngredientLine(ingredient))).toEqual(ingredient);
  });
});
