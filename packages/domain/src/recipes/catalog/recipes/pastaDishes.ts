import { BOIL_PASTA_STEP } from '../sharedSteps';
import { NUTS_AND_SEEDS } from '../slots/cupboard';
import { MINCED_MEATS } from '../slots/proteins';
import { SOFT_HERBS } from '../slots/salad';
import { COOKING_TOMATOES, PAN_VEGETABLES, SPRING_VEGETABLES } from '../slots/vegetables';
import type { RecipeTemplate } from '../template';

export const PASTA_DISHES: RecipeTemplate[] = [
  {
    id: 'bolognese',
    title: '{mince} bolognese',
    servings: 4,
    baseMinutes: 50,
    required: {
      mince: MINCED_MEATS,
      tomatoes: COOKING_TOMATOES,
      'gluten-free-pasta': '350 g',
      'olive-oil': '1 tbsp',
      oregano: '2 tsp',
    },
    optional: {
      onion: '1',
      carrot: '2',
      celery: '1 stick',
      garlic: '2 cloves',
      'tomato-puree': '2 tbsp',
      'red-wine': '100 ml',
      parmesan: '40 g',
    },
    steps: [
      '[Finely chop the {onion,carrot,celery,garlic}.] {tomatoes.preparation} Brown the {mince} in the {olive-oil} for 7 minutes, breaking it up, until no pink remains.',
      '[Add the {onion,carrot,celery,garlic} and cook for {onion,carrot,celery,garlic.softeningTime}.] Stir in the {tomatoes,tomato-puree,red-wine,oregano}. Simmer for 30 minutes, adding water if it gets dry.',
      BOIL_PASTA_STEP,
      'Season the sauce with {seasoning} and toss with the pasta, loosening it with the saved water. [Grate over the {parmesan}.]',
    ],
  },
  {
    id: 'tomato-pasta',
    title: 'Tomato[ and {basil}] pasta',
    servings: 2,
    baseMinutes: 25,
    required: {
      'gluten-free-pasta': '180 g',
      tomatoes: COOKING_TOMATOES,
      'olive-oil': '3 tbsp',
      oregano: '½ tsp',
    },
    optional: {
      garlic: '2 cloves',
      chilli: '1',
      basil: '1 handful',
      olive: '40 g',
      capers: '1 tbsp',
      anchovy: '20 g',
      parmesan: '30 g',
    },
    steps: [
      '{tomatoes.preparation} Warm the {olive-oil} in a wide pan. [Slice in the {garlic,chilli,anchovy} and sizzle for 1 minute.]',
      'Add the {tomatoes,olive,capers,oregano} and simmer for 15 minutes, until thick. Season with {seasoning}.',
      BOIL_PASTA_STEP,
      'Toss the pasta in the sauce with a splash of the saved water. [Tear in the {basil}.] [Grate over the {parmesan}.]',
    ],
  },
  {
    id: 'carbonara',
    title: 'Carbonara',
    servings: 2,
    baseMinutes: 20,
    required: {
      'gluten-free-pasta': '180 g',
      bacon: '100 g',
      egg: '2',
      parmesan: '50 g',
      'olive-oil': '1 tsp',
    },
    optional: { garlic: '1 clove' },
    steps: [
      'The eggs are only lightly set, so use pasteurised ones for anyone pregnant, very young or frail.',
      'Chop the {bacon} and fry in the {olive-oil} for 6 minutes, until crisp and cooked through. [Crush in the {garlic}.] Grate the {parmesan}, beat with the {egg} and season lightly with {seasoning}.',
      BOIL_PASTA_STEP,
      'Toss the pasta with the {bacon}. On the lowest heat, add the egg mixture and a splash of the saved water, and stir for 1 minute, until hot and thick.',
    ],
  },
  {
    id: 'prawn-pasta',
    title: 'Lemon prawn[ and {vegetables}] pasta',
    servings: 2,
    baseMinutes: 20,
    required: { 'gluten-free-pasta': '180 g', prawn: '200 g', lemon: '1', 'olive-oil': '3 tbsp' },
    optional: {
      vegetables: { ...SPRING_VEGETABLES, maxCount: 1 },
      garlic: '2 cloves',
      'chilli-flakes': '1 pinch',
      parsley: '1 handful',
    },
    steps: [
      BOIL_PASTA_STEP,
      '[{vegetables.preparation}] [Chop the {garlic,parsley}.] While the pasta boils, heat the {olive-oil} in a wide pan[ and cook the {vegetables} for 3 minutes].',
      'Peel the {prawn} if needed. Add to the pan[ with the {garlic,chilli-flakes}] and fry for 4 minutes, until pink and opaque.',
      'Toss in the {gluten-free-pasta,parsley} with the juice of the {lemon} and a splash of the saved water. Season with {seasoning}.',
    ],
  },
  {
    id: 'creamy-pasta',
    title: 'Creamy {vegetables.pair} pasta',
    servings: 2,
    baseMinutes: 15,
    required: {
      'gluten-free-pasta': '180 g',
      vegetables: PAN_VEGETABLES,
      'cream-cheese': '100 g',
      'olive-oil': '1 tbsp',
    },
    optional: { garlic: '2 cloves', ham: '80 g', parmesan: '20 g', herbs: SOFT_HERBS },
    steps: [
      BOIL_PASTA_STEP,
      '{vegetables.preparation} While the pasta boils, heat the {olive-oil} in a wide pan and fry {vegetables.sequence}. [Chop the {garlic,ham} and stir in for 1 minute.]',
      'Add the {cream-cheese} and enough of the saved water to make a smooth sauce.',
      'Toss in the pasta and season with {seasoning}. [Grate over the {parmesan}.] [Snip over the {herbs}.]',
    ],
  },
  {
    id: 'tuna-pasta-bake',
    title: 'Tuna pasta bake',
    servings: 4,
    baseMinutes: 40,
    required: {
      'gluten-free-pasta': '300 g',
      tuna: '240 g',
      tomatoes: COOKING_TOMATOES,
      cheddar: '120 g',
      'olive-oil': '1 tbsp',
      'mixed-herbs': '2 tsp',
    },
    optional: { onion: '1', 'bell-pepper': '1', sweetcorn: '150 g' },
    steps: [
      'Heat the oven to 200°C. {tomatoes.preparation} Warm the {olive-oil} in a wide pan. [Chop the {onion,bell-pepper} and soften for 5 minutes.]',
      'Add the {tomatoes,mixed-herbs}, simmer for 10 minutes and season with {seasoning}.',
      'Meanwhile, boil the {gluten-free-pasta} in fresh water for 6 minutes, so that it is still firm, and drain.',
      'Drain the {tuna} and fold into the sauce with the {gluten-free-pasta,sweetcorn}. Tip into a baking dish, grate over the {cheddar} and bake for 15 minutes, until bubbling.',
    ],
  },
  {
    id: 'macaroni-cheese',
    title: 'Stovetop cheesy pasta[ with {vegetables.names}]',
    servings: 2,
    baseMinutes: 20,
    required: {
      'gluten-free-pasta': '180 g',
      cheddar: '120 g',
      milk: '300 ml',
      cornflour: '1 tbsp',
    },
    optional: {
      vegetables: { ...SPRING_VEGETABLES, factor: 0.75, maxCount: 1 },
      'dijon-mustard': '1 tsp',
      butter: '15 g',
    },
    steps: [
      '[{vegetables.preparation}] Boil the {gluten-free-pasta} in fresh water for 9 minutes, or as the packet says. [Add the {vegetables} for the last 3 minutes.] Drain.',
      'Whisk the {cornflour} into the cold {milk}. Bring to a simmer[ with the {butter,dijon-mustard}] and stir for 2 minutes, until thick.',
      'Off the heat, grate in the {cheddar} and stir until smooth. Season with {seasoning} and fold everything together.',
    ],
  },
  {
    id: 'pesto-pasta',
    title: 'Pesto pasta with {vegetables.names}',
    servings: 2,
    baseMinutes: 15,
    required: {
      'gluten-free-pasta': '180 g',
      pesto: '4 tbsp',
      vegetables: PAN_VEGETABLES,
      'olive-oil': '1 tbsp',
    },
    optional: { parmesan: '20 g', nuts: NUTS_AND_SEEDS },
    steps: [
      BOIL_PASTA_STEP,
      '{vegetables.preparation} While the pasta boils, heat the {olive-oil} in a wide pan and fry {vegetables.sequence}.',
      'Off the heat, toss with the pasta, the {pesto} and a splash of the saved water. [Grate over the {parmesan}.] [Scatter with the {nuts}.]',
    ],
  },
];
