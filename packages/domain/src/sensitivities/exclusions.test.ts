import { describe, expect, it } from 'vitest';
import { getFood, resolveFoodName } from '../foods';
import {
  COMMON_EXCLUDED_INGREDIENTS,
  findExcludedIngredients,
  findExcludedLabelIngredients,
} from './exclusions';

function createSettings(name: string) {
  return { excludedIngredients: [{ name }] };
}

describe('findExcludedIngredients', () => {
  it.each([
    ['milk', 'cheddar'],
    ['milk', 'butter'],
    ['Dairy', 'pizza'],
    ['milk', 'lactose-free ice cream'],
    ['milk', 'casein concentrate'],
    ['soya', 'tofu'],
    ['nuts', 'pesto'],
    ['pork', 'bacon'],
    ['chocolate', 'chocolate cake'],
    ['onions', 'shallot'],
    ['tomatoes', 'ketchup'],
    ['wheat', 'pasta'],
    ['oats', 'flapjack'],
    ['lactose', 'yoghurt'],
    ['onion family', 'leek'],
    ['Quandongs', 'quandong relish'],
  ])('matches %s in %s', (excludedName, name) => {
    const matches = findExcludedIngredients([resolveFoodName(name)], createSettings(excludedName));

    expect(matches).toEqual([{ excludedIngredient: { name: excludedName }, names: [name] }]);
  });

  it.each([
    ['milk', 'coconut milk'],
    ['milk', 'peanut butter'],
    ['milk', 'dairy-free ice cream'],
    ['milk', 'gluten and dairy free brownie'],
    ['egg', 'vegan mayo'],
    ['lactose', 'lactose free ice cream'],
    ['butter', 'butter beans'],
    ['egg', 'eggplant'],
    ['nuts', 'nutmeg'],
    ['cheese', 'milk'],
    ['wheat', 'GF bagel'],
    ['lactose', 'lactose-free milk'],
    ['gluten', 'gluten-free pasta'],
  ])('does not match %s in %s', (excludedName, name) => {
    expect(findExcludedIngredients([resolveFoodName(name)], createSettings(excludedName))).toEqual(
      [],
    );
  });
});

describe('findExcludedLabelIngredients', () => {
  it.each([
    ['milk', 'Sugar, WHEY powder, casein, cheese, butter', ['WHEY', 'casein', 'cheese', 'butter']],
    ['milk', 'Coconut milk, cocoa butter. Milk-free.', []],
    ['milk', 'Cocoa, butter', ['butter']],
    ['milk', 'Sucre, beurre de cacao, lactosérum. Sans lait.', ['lactosérum']],
    ['milk', 'Kakaobutter, Vollmilchpulver, Milchsäure, Kokosmilch', ['Vollmilchpulver']],
    ['milk', 'Leche de coco, queso', ['queso']],
    ['milk', 'Burro di cacao, latte intero', ['latte']],
    ['milk', 'Pindakaas, melkpoeder, lactosevrij', ['melkpoeder']],
    ['egg', 'Egg free range, salt', ['Egg']],
    ['butter', 'Cocoa butter, butter', ['butter']],
    ['coconut', 'Coconut milk', ['Coconut milk']],
    ['courgette', 'Zucchini, salt', ['Zucchini']],
    ['carob bean', 'Carob beans, carob, beans', ['Carob beans']],
    ['pea', 'Peanuts, pears', []],
    ['nuts', 'Rice. May contain hazelnuts.', ['hazelnuts']],
  ])('finds %s in "%s"', (excludedName, text, expectedWords) => {
    const ranges = findExcludedLabelIngredients(text, createSettings(excludedName)).flatMap(
      (match) => match.ranges,
    );

    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedWords);
  });
});

it('offers common exclusions whose ids are in the catalog', () => {
  expect(COMMON_EXCLUDED_INGREDIENTS.filter(({ foodId }) => foodId && !getFood(foodId))).toEqual(
    [],
  );
});
