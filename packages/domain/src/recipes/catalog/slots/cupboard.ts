import { RICE_SAFETY_STEP } from '../sharedSteps';
import type { SlotDefinition } from '../template';

export const SEASONING: SlotDefinition = {
  maxCount: 2,
  options: [{ foodIds: ['salt', 'black-pepper'], qty: '' }],
};

export const STOCK_OR_WATER: SlotDefinition = {
  options: [
    {
      foodIds: ['gluten-free-stock', 'vegetable-stock', 'chicken-stock', 'stock', 'water'],
      qty: '500 ml',
    },
  ],
};

export const DRESSING_ACIDS: SlotDefinition = {
  options: [
    { foodIds: ['lemon'], qty: '½', preparation: 'Squeeze the {} into a large bowl.' },
    { foodIds: ['lime'], qty: '1', preparation: 'Squeeze the {} into a large bowl.' },
    {
      foodIds: [
        'lemon-juice',
        'vinegar',
        'white-wine-vinegar',
        'red-wine-vinegar',
        'cider-vinegar',
        'balsamic-vinegar',
      ],
      qty: '1 tbsp',
      preparation: 'Pour the {} into a large bowl.',
    },
  ],
};

export const CREAMY_DRESSINGS: SlotDefinition = {
  options: [
    {
      foodIds: ['mayonnaise', 'greek-yoghurt', 'yoghurt', 'soured-cream', 'creme-fraiche'],
      qty: '3 tbsp',
    },
    { foodIds: ['olive-oil', 'vegetable-oil'], qty: '2 tbsp' },
  ],
};

export const COOKING_FATS: SlotDefinition = {
  options: [
    { foodIds: ['butter', 'ghee'], qty: '20 g' },
    { foodIds: ['olive-oil', 'vegetable-oil'], qty: '4 tsp' },
  ],
};

export const SWEETENERS: SlotDefinition = {
  options: [
    {
      foodIds: ['honey', 'maple-syrup', 'syrup', 'golden-syrup', 'sugar', 'brown-sugar'],
      qty: '1 tbsp',
    },
  ],
};

export const NUTS_AND_SEEDS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'almond',
        'walnut',
        'cashew',
        'pecan',
        'hazelnut',
        'peanut',
        'pine-nut',
        'nuts',
        'pumpkin-seeds',
        'sunflower-seeds',
        'seeds',
      ],
      qty: '25 g',
    },
  ],
};

export const SMOOTHIE_LIQUIDS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'milk',
        'whole-milk',
        'skimmed-milk',
        'lactose-free-milk',
        'kefir',
        'almond-milk',
        'soya-milk',
        'rice-milk',
        'oat-milk',
      ],
      qty: '300 ml',
    },
    { foodIds: ['orange-juice', 'apple-juice', 'juice', 'coconut-water'], qty: '250 ml' },
  ],
};

export const RICE: SlotDefinition = {
  options: [
    { foodIds: ['rice', 'basmati-rice'], qty: '150 g', minutes: 12, safety: RICE_SAFETY_STEP },
    { foodIds: ['brown-rice'], qty: '150 g', minutes: 25, safety: RICE_SAFETY_STEP },
  ],
};

export const SIDE_RICE: SlotDefinition = { ...RICE, isParallel: true };
