import { expect, it } from 'vitest';
import { getFood, getMacros, sumMacros } from '../foods';
import { analyzeMealText } from './analysis';

it.each<[string, Record<string, number>]>([
  ['two eggs', { egg: 100 }],
  ['half an avocado', { avocado: 75 }],
  ['a bowl of 200g rice', { rice: 200 }],
  ['a piece of 10-12 inch pizza', { pizza: 110 }],
  ['200g rice', { rice: 200 }],
  ['rice (200 g)', { rice: 200 }],
  ['two hundred grams of rice', { rice: 200 }],
  ['1,5 cups milk', { milk: 360 }],
  ['1 1/2 cups milk', { milk: 360 }],
  ['1½ cups of 2% milk', { milk: 360 }],
  ['one and a half bananas', { banana: 180 }],
  ['2-3 eggs', { egg: 125 }],
  ['eggs x3', { egg: 150 }],
  ['a banana at 10', { banana: 120 }],
  ['a large bowl of soup', { soup: 390 }],
  ['a couple of digestives', { biscuit: 26 }],
  ['2 eggs 1 slice of toast', { egg: 100, toast: 27 }],
  ['chicken rice broccoli', { chicken: 120, rice: 160, broccoli: 80 }],
  ['chicken curry with rice', { curry: 300, rice: 160 }],
  ['300g chicken and bean burrito', { burrito: 300 }],
  ['a slice of pizza with ham and olives, and a cola', { pizza: 110, cola: 350 }],
  ['tea with milk', { tea: 250, milk: 30 }],
  ['latte with oat milk', { latte: 300 }],
  ['tea with a glass of milk', { tea: 250, milk: 250 }],
  ['3 egg omelette', { omelette: 180 }],
  ['a bar of chocolate', { chocolate: 40 }],
  ['soup with bread', { soup: 300, bread: 60 }],
])('weighs "%s"', (text, gramsByFoodId) => {
  const items = Object.entries(gramsByFoodId).map(([id, grams]) => getMacros(getFood(id)!, grams));

  expect(analyzeMealText(text).macros).toEqual(sumMacros(items));
});

it('uses the dry figures for uncooked rice', () => {
  expect(analyzeMealText('100g uncooked rice').macros?.kcal).toBe(365);
});

it.each(['', 'zorblax surprise', 'zorblax and water', '99999 kg of butter'])(
  'has no estimate for "%s"',
  (text) => {
    expect(analyzeMealText(text).macros).toBeNull();
  },
);
