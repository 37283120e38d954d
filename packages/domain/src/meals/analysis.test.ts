import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getAllFoods } from '../foods';
import { analysisFieldsSchema, macrosSchema, MAX_INGREDIENT_COUNT } from '../records';
import { analyzeMealText, parseMealIngredients } from './analysis';
import { assessMealIngredients } from './risk';

it('analyzes pasta with pesto', () => {
  const analysis = analyzeMealText('pasta with pesto');

  expect(analysis.glutenRisk).toBe('high');
  expect(analysis.riskReasons[0]).toBe('Pasta: usually made with wheat, which contains gluten.');
  expect(analysis.macros?.kcal).toBeGreaterThan(0);
});

describe('gluten risk of a text', () => {
  it.each([
    'wheat',
    'barley',
    'rye',
    'spelt',
    'kamut',
    'triticale',
    'malt',
    "brewer's yeast",
    'brewer’s yeast',
    'brewers yeast',
    "brewers' dried yeast",
    'semolina',
    'durum',
    'farina',
    'couscous',
    'seitan',
  ])('is high for the keyword "%s", alone or in a dish', (keyword) => {
    expect(analyzeMealText(keyword).glutenRisk).toBe('high');
    expect(analyzeMealText(`smoothie with ${keyword}`).glutenRisk).toBe('high');
  });

  it.each([
    'breaded haddock',
    'battered sausage',
    'prawn tempura',
    'herb-crusted salmon',
    'beans on toast',
    'halloumi in a bun',
    'chicken kiev',
    'beef wellington',
    'tuna melt',
    'two ginger nuts',
    'tuna and corn pasta',
    'spagetti',
    '🥗🍕',
    'cream of mushroom',
    'toasted ham and cheese',
    'crossiant',
    'Cinnabon',
    'methi thepla',
    'crisp sambo',
    'lamington',
  ])('is high for the gluten food in "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('high');
  });

  it.each([
    'gluten free pasta and garlic bread',
    'gf pasta garlic bread',
    'pasta, not gluten free',
    'non-GF toast',
    'my gf made pasta',
    'me and my gf had pasta',
    'gf ordered pizza',
    'cake from the gf',
    'wheat-free bread',
    'pizza, no gf option',
    'half gf half regular pasta',
    'burger with GF toast',
    'pasta with pesto (GF)',
    'gluten-free barley',
  ])('is high for the food outside the claim in "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('high');
  });

  it.each([
    'no-egg pancakes',
    'tea no sugar cookie',
    'pizza without the crust',
    'sandwich and salad, no bread',
    'coffee no milk and toast',
  ])('is high for the food outside the negation in "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('high');
  });

  it.each([
    'porridge with banana',
    'oat latte',
    'chicken stir fry with soy sauce',
    'sausages and mash with gravy',
    'crispy tofu',
    'fried haddock',
    'haddock, fried',
    'meat-free mince',
    'jacket potato with chilli',
    'stuffed mushrooms',
    'burger, no bun',
    'black bean beef',
    'salt and pepper tofu',
    'fried halloumi',
    'chicken in white wine',
    'chicken flavour rice',
    'creamy mushrooms',
    'braised steak',
    'frozen roast potatoes',
    'rotisserie chicken',
    'corn tortillas',
    'chilli with lime and sour cream',
    'jacket potato with chilli and coriander',
    'GF toast fried haddock',
    'liver and onions',
    'rice, fried',
    'peanuts, dry roasted',
    'coconut prawns',
    'parmesan chicken',
    'honey pork',
    'chilli fish',
    'fried banana',
    'tinned mince',
    'jowar roti',
  ])('is possible for "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('possible');
  });

  it.each([
    '',
    "lunch at mum's",
    'zorblax surprise',
    'salmon coulibiac',
    'lemon slice',
    'salad and 🍱',
    'tuna on brown',
    'brown with butter',
    'eggs on 2 slices',
    'coconog',
    "tea at mum's",
    'ate at the pub, then a cider',
    'plum crisp',
    'an apple and a Starbucks',
    'rice и пельмени',
    'coffee and a snack',
    'tea and a slice',
    'coffee and a snack at work',
    'steak and a pint',
    'corn crunchies',
    'ordered GF pizza, got regular',
    'onion flavoured rings',
    'maybe gluten free pasta',
  ])('is unknown for "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('unknown');
  });

  it.each([
    'two boiled eggs and half an avocado',
    'GF toast',
    'toast (gluten-free)',
    'ham sandwich on gluten free bread',
    'rice instead of pasta',
    'stir fry with tamari',
    'rice noodles with prawns and lime',
    'pan-fried salmon',
    'prawns with garlic and chilli',
    'gluten and dairy free brownie',
    'chiken and brocolli',
    'For lunch, I had a jacket potato with cheddar',
    'ginger ale',
    '🥚🥚🥑 and ☕️ 😋',
    'um so I had a g&t',
    'Costa latte on the train',
    'Schär bread',
    'GF creamy mushroom pasta',
    'GF fried haddock',
    'beef with black beans',
    'fried eggs and tomatoes',
    'tea at 4',
    'chicjen and avacado',
    'grilled prawns with chilli',
    'small latte to go',
  ])('is low for "%s"', (text) => {
    expect(analyzeMealText(text).glutenRisk).toBe('low');
  });
});

it('keeps the risk when there are more than MAX_INGREDIENT_COUNT ingredients', () => {
  const unknownWords = Array.from({ length: 600 }, (_, index) =>
    String.fromCharCode(0x4e00 + index),
  );

  const analysis = analyzeMealText(`${unknownWords.join(',')}, Weizenmehl`);

  expect(analysis.ingredients).toHaveLength(MAX_INGREDIENT_COUNT);
  expect(analysis.glutenRisk).toBe('high');
});

describe('properties', () => {
  const options = { seed: 20_270_108, numRuns: 300 };
  const wordArbitrary = fc.oneof(
    fc.constantFrom(...getAllFoods().map(({ name }) => name)),
    fc.constantFrom(
      'no',
      'gf',
      'with',
      'and',
      'or',
      'on',
      ',',
      '(',
      'a',
      'half',
      'kg',
      '1/0',
      '9'.repeat(400),
    ),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );
  const textArbitrary = fc.array(wordArbitrary, { maxLength: 12 }).map((words) => words.join(' '));

  it('returns storable fields for any text', () => {
    const schema = analysisFieldsSchema
      .pick({ ingredients: true, glutenRisk: true, riskReasons: true })
      .extend({ macros: macrosSchema.nullable() });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(schema.safeParse(analyzeMealText(text)).error).toBeUndefined();
      }),
      options,
    );
  });

  it('gives a text the risk of its ingredients', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(analyzeMealText(text)).toMatchObject(
          assessMealIngredients(parseMealIngredients(text)),
        );
      }),
      options,
    );
  });

  it('is high after adding a sentence with bread to any text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(analyzeMealText(`${text}. Bread`).glutenRisk).toBe('high');
      }),
      options,
    );
  });
});
