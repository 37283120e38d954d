import { describe, expect, it } from 'vitest';
import { toggleIngredient } from '../recipes';
import { createRecipe } from '../recipes/test/createRecipe';
import type { ShoppingItem } from '../records';
import {
  addMissingIngredients,
  addShoppingLine,
  markPurchasedIngredients,
  shoppingLineSchema,
  type ShoppingListChanges,
} from './additions';
import { formatShoppingListText, sortShoppingItems } from './listing';

function toItems({ created }: ShoppingListChanges): ShoppingItem[] {
  return created.map((fields) => ({ ...fields, id: fields.name, updatedAt: 0, mutationId: '' }));
}

function createItem(line: string, fields: Partial<ShoppingItem> = {}): ShoppingItem {
  return { ...toItems(addShoppingLine([], line, 0))[0]!, ...fields };
}

describe('addShoppingLine', () => {
  it.each([
    ['1 lemon', '2 Lemons', '3', 'lemons'],
    ['600 g potatoes', '1,5 kg potatoes', '2.1 kg', 'potatoes'],
    ['1 tbsp honey', '3 tsp honey', '2 tbsp', 'honey'],
    ['200 g beef', '1 lb beef', '650 g', 'beef'],
    ['400g tin chickpeas', '2 x 400 g tins chickpeas', '3 x 400 g tins', 'chickpeas'],
    ['2 onions', '1 large onion, finely chopped', '3', 'onions'],
    ['2 carrots', '300 g carrots', '2 + 300 g', 'carrots'],
    ['1 lemon, to serve', '2 lemons', '3', 'lemons'],
    ['milk', 'milk 2l', '2l', 'milk'],
  ])('merges "%s" and "%s" as %s', (firstLine, secondLine, qty, name) => {
    expect(addShoppingLine([createItem(firstLine)], secondLine, 1)).toMatchObject({
      created: [],
      updated: [{ fields: { qty, name } }],
    });
  });

  it.each([
    ['soy sauce', 'gluten-free soy sauce'],
    ['bread', 'bread, sliced, gluten-free'],
    ['penne', 'macaroni'],
    ['1 red pepper', '1 green pepper'],
  ])('keeps "%s" and "%s" apart', (firstLine, secondLine) => {
    expect(addShoppingLine([createItem(firstLine)], secondLine, 1).created).toHaveLength(1);
  });

  it('does not merge into a checked item', () => {
    const items = [createItem('1 lemon', { isChecked: true })];

    expect(addShoppingLine(items, '2 lemons', 1)).toMatchObject({
      created: [{ qty: '2' }],
      updated: [],
    });
  });

  it('rejects a blank line', () => {
    expect(shoppingLineSchema.safeParse(' ').error?.issues[0]?.message).toBe(
      'Type what you need to buy.',
    );
  });
});

describe('addMissingIngredients', () => {
  const recipe = createRecipe(['2 eggs', '50 g butter', 'For the topping:', '25 g butter']);

  it('adds each ingredient that the user lacks once', () => {
    const changes = addMissingIngredients(
      [],
      { ...recipe, ingredients: toggleIngredient(recipe, 0) },
      7,
    );

    expect(changes.created).toEqual([
      {
        foodId: 'butter',
        name: 'butter',
        qty: '75 g',
        recipeTitle: 'Test dish',
        isChecked: false,
        createdAt: 7,
      },
    ]);
  });

  it('adds nothing when repeated for the same recipe', () => {
    const items = toItems(addMissingIngredients([], recipe, 0));

    expect(addMissingIngredients(items, recipe, 1)).toEqual({ created: [], updated: [] });
  });

  it('names both recipes on a merged item', () => {
    const items = toItems(addMissingIngredients([], recipe, 0));

    const { updated } = addMissingIngredients(
      items,
      createRecipe(['3 eggs'], { title: 'Omelette' }),
      1,
    );

    expect(updated).toMatchObject([
      { id: 'eggs', fields: { qty: '5', recipeTitle: 'Test dish · Omelette' } },
    ]);
  });
});

describe('shopping list order', () => {
  const items = [
    createItem('rice', { isChecked: true }),
    createItem('salt', { createdAt: 2 }),
    createItem('2 lemons', { createdAt: 1 }),
  ];

  it('puts unchecked items first, oldest first', () => {
    expect(sortShoppingItems(items).map(({ name }) => name)).toEqual(['lemons', 'salt', 'rice']);
  });

  it('shares only the unchecked items', () => {
    expect(formatShoppingListText(items)).toBe('Shopping list\n- lemons: 2\n- salt');
  });
});

describe('markPurchasedIngredients', () => {
  const recipe = createRecipe(['2 lemons, to serve', '2 eggs'], { title: 'Pancakes' });

  it.each([
    [{ recipeTitle: 'Soup · Pancakes', isChecked: true }, [true, false]],
    [{ recipeTitle: 'Pancakes', isChecked: false }, [false, false]],
    [{ recipeTitle: 'Soup', isChecked: true }, [false, false]],
  ])('for an item with %j sets have to %j', (fields, expected) => {
    const ingredients = markPurchasedIngredients(recipe, createItem('1 lemon', fields));

    expect(ingredients.map(({ have }) => have)).toEqual(expected);
  });
});
