import { RICE_SAFETY_STEP } from '../sharedSteps';
import { NUTS_AND_SEEDS, SWEETENERS } from '../slots/cupboard';
import { BAKING_FRUITS, DESSERT_FRUITS } from '../slots/fruits';
import type { RecipeTemplate } from '../template';

export const DESSERTS: RecipeTemplate[] = [
  {
    id: 'fruit-salad',
    title: 'Fresh fruit salad[ with {mint}]',
    servings: 2,
    baseMinutes: 15,
    required: { fruit: { ...DESSERT_FRUITS, maxCount: 4 }, sweetener: SWEETENERS },
    optional: { lime: '½', mint: '2 sprigs', 'orange-juice': '4 tbsp', yoghurt: '4 tbsp' },
    steps: [
      '{fruit.preparation}',
      'Toss gently in a bowl with the {sweetener,orange-juice}. [Squeeze over the {lime}.] Leave for 5 minutes, until juicy.',
      '[Tear over the {mint}.] [Serve with the {yoghurt}.]',
    ],
  },
  {
    id: 'baked-fruit',
    title: 'Cinnamon-baked {fruit.names}',
    servings: 2,
    baseMinutes: 35,
    required: { fruit: BAKING_FRUITS, sweetener: SWEETENERS, cinnamon: '½ tsp' },
    optional: {
      butter: '15 g',
      nuts: NUTS_AND_SEEDS,
      raisin: '20 g',
      orange: '1',
      yoghurt: '4 tbsp',
    },
    steps: [
      'Heat the oven to 190°C. {fruit.preparation}',
      'Arrange in a small baking dish with a splash of water[ and the juice of the {orange}]. Top with the {sweetener,cinnamon,butter,raisin}.',
      'Bake for 25 minutes, basting once, until soft. [Serve with the {yoghurt,nuts}.]',
    ],
  },
  {
    id: 'rice-pudding',
    title: 'Stovetop rice pudding[ with {jam}]',
    servings: 3,
    baseMinutes: 40,
    required: { 'risotto-rice': '100 g', milk: '750 ml', sugar: '2 tbsp', cinnamon: '½ tsp' },
    optional: { jam: '3 tbsp', butter: '15 g', raisin: '40 g' },
    steps: [
      'Bring the {risotto-rice,milk,sugar,cinnamon} to a gentle simmer in a heavy pan.',
      'Cook over a low heat for 35 minutes, stirring often, until thick and soft. [Stir in the {butter,raisin}.] [Top with the {jam}.]',
      RICE_SAFETY_STEP,
    ],
  },
  {
    id: 'baked-custard',
    title: 'Baked custard pots[ with {berries.names}]',
    servings: 4,
    baseMinutes: 50,
    required: { egg: '3', milk: '500 ml', sugar: '50 g', nutmeg: '1 pinch' },
    optional: { berries: '200 g', 'vanilla-extract': '1 tsp' },
    steps: [
      'Heat the oven to 160°C. Warm the {milk} until steaming.',
      'Whisk the {egg,sugar,vanilla-extract}, then slowly whisk in the {milk}. Strain into ramekins and sprinkle with the {nutmeg}.',
      'Stand them in a roasting tin, pour hot water halfway up their sides and bake for 35 minutes, until set with a slight wobble.',
      'Serve warm or chilled[, with the {berries}].',
    ],
  },
  {
    id: 'almond-crumble',
    title: '{fruit} and almond crumble',
    servings: 4,
    baseMinutes: 45,
    required: {
      fruit: BAKING_FRUITS,
      'ground-almonds': '150 g',
      butter: '50 g',
      sugar: '60 g',
      cinnamon: '1 tsp',
    },
    optional: { berries: '150 g' },
    steps: [
      'Heat the oven to 180°C. {fruit.preparation} Toss in a baking dish with the {berries,cinnamon} and a third of the {sugar}.',
      'Rub the {butter} into the {ground-almonds} and the rest of the {sugar} until it clumps.',
      'Scatter over the fruit and bake for 30–35 minutes, until golden and bubbling. Cover with foil if it browns early.',
    ],
  },
];
