import type { Food } from '../catalog';
import type { FoodUnit } from '../portions';

/** How a phrase relates to the one before it. */
export type Connector =
  'sentence' | 'comma' | 'and' | 'or' | 'with' | 'on' | 'made_with' | 'without';

export type Lexeme =
  | { kind: 'food'; food: Food }
  | { kind: 'number'; value: number }
  /** `isShape`: after a food, the word can name another product, as in "lemon slice". */
  | { kind: 'unit'; unit: FoodUnit; isShape?: boolean }
  | { kind: 'size'; factor: number }
  | { kind: 'connector'; connector: Connector }
  | { kind: 'article' | 'determiner' | 'preposition' }
  /** Describes a named food, or stands for an unnamed one: "roast lamb", "a roast". */
  | { kind: 'generic' }
  | { kind: 'gluten_free' | 'uncooked' | 'flavor' | 'descriptor' | 'stop_word' | 'unknown' };

type GrammarEntry = [phrases: string, lexeme: Lexeme];

const NUMBERS: [string, number][] = [
  ['⅛', 1 / 8],
  ['¼, quarter, one quarter', 1 / 4],
  ['⅓, third, one third', 1 / 3],
  ['½, half, one half, and a half', 1 / 2],
  ['⅔, two thirds', 2 / 3],
  ['¾, three quarters', 3 / 4],
  ['one', 1],
  ['two, couple, pair', 2],
  ['three, few, several', 3],
  ['four', 4],
  ['five', 5],
  ['six, half a dozen', 6],
  ['seven', 7],
  ['eight', 8],
  ['nine', 9],
  ['ten', 10],
  ['eleven', 11],
  ['twelve, dozen', 12],
  ['fifteen', 15],
  ['twenty', 20],
  ['thirty', 30],
  ['forty', 40],
  ['fifty', 50],
  ['hundred', 100],
];

const UNITS: [string, FoodUnit][] = [
  ['g, gr, gram, gramme', 'g'],
  ['kg, kilo, kilogram', 'kg'],
  ['oz, ounce', 'oz'],
  ['lb, lbs, pound', 'lb'],
  ['ml, millilitre, milliliter', 'ml'],
  ['l, litre, liter', 'l'],
  ['tsp, teaspoon, drizzle, squeeze, dash', 'tsp'],
  ['tbsp, tablespoon, spoon, spoonful, dollop, glug', 'tbsp'],
  ['fl oz, floz, fluid ounce', 'fl_oz'],
  ['cup, mug', 'cup'],
  ['pint', 'pint'],
  ['piece, fillet, filet, link, stalk, head, ear, pat', 'piece'],
  ['rasher, round of', 'slice'],
  ['serving, portion, plate, helping, order, side of', 'serving'],
  ['can, tin', 'can'],
  ['bottle', 'bottle'],
  ['glass', 'glass'],
  ['bowl', 'bowl'],
  ['packet, pack, package, bag, pouch, sachet, pot, tub, jar, carton, container, box', 'packet'],
  ['handful', 'handful'],
  ['pinch, sprinkle of, sprinkling', 'pinch'],
  ['bunch', 'bunch'],
  ['sprig', 'sprig'],
  ['knob', 'knob'],
  ['splash, sip', 'splash'],
  ['scoop', 'scoop'],
  ['shot', 'shot'],
  ['mouthful', 'bite'],
];

const SHAPES: [string, FoodUnit][] = [
  ['slice', 'slice'],
  ['bar', 'packet'],
  ['stick, square, ball, finger, ring, strip, wedge', 'piece'],
  ['bite', 'bite'],
];

const SIZES: [string, number][] = [
  ['mini, miniature, tiny, fun size, bite size', 0.4],
  ['small, little, bit of, snack size, personal', 0.7],
  ['large, big, generous, heaped, heaping', 1.3],
  ['extra large, huge, massive, giant, jumbo, king size, double', 1.7],
];

const CONNECTORS: [string, Connector][] = [
  ['., ;, !, •, …, then, followed by', 'sentence'],
  [',, (, ), [, ], /, –, —,  - ', 'comma'],
  ['and, n, +, plus, as well as, alongside, along with, together with', 'and'],
  ['accompanied by, complemented by, paired with, down with', 'and'],
  ['or, nor, such as', 'or'],
  ['with, w/, w', 'with'],
  ['on, in, into, over, onto, inside', 'on'],
  ['made with, made of, made from, prepared with, using, including, containing', 'made_with'],
  ['filled with, packed with, loaded with, which included', 'made_with'],
  ['no, without, w/o, minus, hold the, instead of, but no, but without', 'without'],
];

/** "Egg-free" does not mention egg as an ingredient. "Wheat-free" is not a gluten-free claim. */
const FREE_FROM_SUBJECTS =
  'dairy milk lactose egg nut peanut soy soya sugar fat oil salt caffeine alcohol wheat grain onion garlic yeast';

const OTHER_ENTRIES: GrammarEntry[] = [
  ['gluten free, glutenfree, gf, g/f, free from gluten', { kind: 'gluten_free' }],
  ['gluten free version, gluten free option, gf version, gf option', { kind: 'gluten_free' }],
  ['gluten and dairy free, gluten and wheat free', { kind: 'gluten_free' }],
  ['dairy and gluten free, wheat and gluten free', { kind: 'gluten_free' }],
  // Schär makes only gluten-free products.
  ['schar', { kind: 'gluten_free' }],
  ['a, an, another', { kind: 'article' }],
  ['the, any, some, added, extra', { kind: 'determiner' }],
  ['for, at, during, as, after, before, to, from, by', { kind: 'preposition' }],
  ['breakfast, brunch, lunch, dinner, supper, snack, meal, treat, drink', { kind: 'generic' }],
  ['roast, regular, crisp, ate at, eating at, starbucks, costa, dunkin', { kind: 'generic' }],
  ['tesco, sainsburys, asda, aldi, lidl, morrisons, waitrose, trader joes', { kind: 'generic' }],
  ['innocent, tropicana, chobani, kerrygold, amul', { kind: 'generic' }],
  // Here "gf" can mean girlfriend, and "tea" is the evening meal.
  ['my gf, his gf, her gf, gf cooked, gf baked, for tea, had like', { kind: 'stop_word' }],
  [
    'long grain, medium grain, short grain, to go, on the go, on the rocks, on the barbie',
    { kind: 'descriptor' },
  ],
  ['raw, uncooked, dry, dried', { kind: 'uncooked' }],
  ['flavour, flavor, flavoured, flavored', { kind: 'flavor' }],
  [
    'meat free, plant based, non dairy, zero sugar, home made, at least, see note',
    { kind: 'descriptor' },
  ],
  [
    'pan fried, air fried, dry roasted, free range, corn fed, grass fed, low fat, low carb',
    { kind: 'descriptor' },
  ],
  [
    'low sugar, reduced sugar, low salt, reduced salt, low fodmap, on the side',
    { kind: 'descriptor' },
  ],
  [
    'on top, at home, ready to eat, ready to drink, room temperature, bone in, on the bone',
    { kind: 'descriptor' },
  ],
];

/** Returns each phrase that is not a food name, with its lexeme. */
export function getGrammarEntries(): GrammarEntry[] {
  const entries = [
    ...NUMBERS.map(([text, value]): GrammarEntry => [text, { kind: 'number', value }]),
    ...UNITS.map(([text, unit]): GrammarEntry => [text, { kind: 'unit', unit }]),
    ...SHAPES.map(([text, unit]): GrammarEntry => [text, { kind: 'unit', unit, isShape: true }]),
    ...SIZES.map(([text, factor]): GrammarEntry => [text, { kind: 'size', factor }]),
    ...CONNECTORS.map(([text, connector]): GrammarEntry => [
      text,
      { kind: 'connector', connector },
    ]),
    ...FREE_FROM_SUBJECTS.split(' ').map((word): GrammarEntry => [
      `${word} free`,
      { kind: 'descriptor' },
    ]),
    ...OTHER_ENTRIES,
  ];
  return entries.flatMap(([phrases, lexeme]) =>
    phrases.split(', ').map((phrase): GrammarEntry => [phrase, lexeme]),
  );
}
