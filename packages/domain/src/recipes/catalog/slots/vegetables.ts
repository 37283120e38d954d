import type { SlotDefinition } from '../template';

export const LEAFY_GREENS: SlotDefinition = {
  options: [
    { foodIds: ['spinach'], qty: '100 g', preparation: 'Wash the {}.', minutes: 2 },
    {
      foodIds: ['kale', 'chard', 'spring-greens'],
      qty: '100 g',
      preparation: 'Wash and shred the {}, discarding any tough stalks.',
      minutes: 4,
    },
    {
      foodIds: ['pak-choi', 'chinese-leaf'],
      qty: '150 g',
      preparation: 'Wash and slice the {}.',
      minutes: 3,
    },
    {
      foodIds: ['savoy-cabbage', 'cabbage'],
      qty: '120 g',
      preparation: 'Finely shred the {}.',
      minutes: 6,
    },
  ],
};

export const STIR_FRY_VEGETABLES: SlotDefinition = {
  maxCount: 3,
  options: [
    {
      foodIds: ['broccoli', 'cauliflower'],
      qty: '300 g',
      preparation: 'Cut the {} into small florets.',
      minutes: 5,
    },
    { foodIds: ['bell-pepper'], qty: '300 g', preparation: 'Deseed and slice the {}.', minutes: 5 },
    { foodIds: ['carrot'], qty: '240 g', preparation: 'Cut the {} into matchsticks.', minutes: 5 },
    {
      foodIds: ['green-beans', 'asparagus', 'baby-corn'],
      qty: '240 g',
      preparation: 'Trim and halve the {}.',
      minutes: 5,
    },
    {
      foodIds: ['mushroom', 'courgette', 'cabbage', 'savoy-cabbage', 'brussels-sprout', 'celery'],
      qty: '300 g',
      preparation: 'Thinly slice the {}.',
      minutes: 5,
    },
    {
      foodIds: ['stir-fry-vegetables', 'vegetables'],
      qty: '300 g',
      preparation: 'Cut the {} into thin, even pieces.',
      minutes: 5,
    },
    {
      foodIds: ['pak-choi', 'chinese-leaf', 'kale', 'spring-greens'],
      qty: '240 g',
      preparation: 'Wash and slice the {}.',
      minutes: 3,
    },
    {
      foodIds: ['peas', 'mangetout', 'sweetcorn', 'edamame', 'bean-sprouts', 'spinach'],
      qty: '180 g',
      minutes: 3,
    },
  ],
};

export const PAN_VEGETABLES: SlotDefinition = {
  maxCount: 2,
  options: [
    {
      foodIds: ['mushroom', 'courgette'],
      qty: '240 g',
      preparation: 'Thinly slice the {}.',
      minutes: 6,
    },
    { foodIds: ['bell-pepper'], qty: '240 g', preparation: 'Deseed and dice the {}.', minutes: 6 },
    {
      foodIds: ['leek', 'asparagus'],
      qty: '200 g',
      preparation: 'Trim, rinse and slice the {}.',
      minutes: 6,
    },
    {
      foodIds: ['broccoli'],
      qty: '200 g',
      preparation: 'Chop the {} into very small florets.',
      minutes: 6,
    },
    { foodIds: ['tomato', 'cherry-tomato'], qty: '240 g', preparation: 'Chop the {}.', minutes: 3 },
    {
      foodIds: ['spinach', 'kale'],
      qty: '120 g',
      preparation: 'Wash and shred the {}.',
      minutes: 3,
    },
    { foodIds: ['peas', 'sweetcorn'], qty: '160 g', minutes: 3 },
  ],
};

export const SPRING_VEGETABLES: SlotDefinition = {
  maxCount: 2,
  options: [
    {
      foodIds: ['asparagus', 'green-beans'],
      qty: '200 g',
      preparation: 'Trim the {} and cut into short lengths.',
    },
    { foodIds: ['courgette', 'leek'], qty: '240 g', preparation: 'Wash and thinly slice the {}.' },
    { foodIds: ['broccoli'], qty: '200 g', preparation: 'Chop the {} into very small florets.' },
    { foodIds: ['peas', 'spinach'], qty: '160 g' },
  ],
};

export const SIMMERING_VEGETABLES: SlotDefinition = {
  maxCount: 3,
  options: [
    {
      foodIds: ['potato', 'sweet-potato', 'butternut-squash', 'pumpkin'],
      qty: '480 g',
      preparation: 'Peel and dice the {}.',
      minutes: 18,
    },
    {
      foodIds: ['cauliflower'],
      qty: '480 g',
      preparation: 'Cut the {} into small florets.',
      minutes: 12,
    },
    { foodIds: ['aubergine'], qty: '420 g', preparation: 'Cube the {}.', minutes: 18 },
    {
      foodIds: ['carrot', 'parsnip', 'swede', 'turnip'],
      qty: '360 g',
      preparation: 'Peel and dice the {}.',
      minutes: 18,
    },
    {
      foodIds: ['cabbage', 'savoy-cabbage'],
      qty: '360 g',
      preparation: 'Shred the {}.',
      minutes: 12,
    },
    {
      foodIds: ['bell-pepper', 'courgette', 'mushroom', 'green-beans', 'okra'],
      qty: '360 g',
      preparation: 'Trim and chop the {}.',
      minutes: 12,
    },
    {
      foodIds: ['bitter-gourd'],
      qty: '300 g',
      preparation: 'Deseed and thinly slice the {}, then rub with salt and rinse.',
      minutes: 12,
    },
    {
      foodIds: ['vegetables'],
      qty: '480 g',
      preparation: 'Cut the {} into small, even pieces.',
      minutes: 12,
    },
    {
      foodIds: ['broccoli'],
      qty: '360 g',
      preparation: 'Cut the {} into small florets.',
      minutes: 5,
    },
    { foodIds: ['peas', 'sweetcorn', 'spinach'], qty: '240 g', minutes: 5 },
  ],
};

export const ROOT_VEGETABLES: SlotDefinition = {
  maxCount: 3,
  options: [
    {
      foodIds: ['potato', 'carrot', 'parsnip', 'sweet-potato', 'swede', 'turnip', 'celeriac'],
      qty: '540 g',
      preparation: 'Peel the {} and cut into chunks.',
    },
    {
      foodIds: ['butternut-squash', 'pumpkin'],
      qty: '540 g',
      preparation: 'Peel, deseed and cube the {}.',
    },
    { foodIds: ['new-potato'], qty: '540 g', preparation: 'Halve the {}.' },
  ],
};

export const SOUP_ROOTS: SlotDefinition = {
  maxCount: 2,
  options: [
    {
      foodIds: [
        'butternut-squash',
        'pumpkin',
        'carrot',
        'sweet-potato',
        'parsnip',
        'celeriac',
        'beetroot',
      ],
      qty: '400 g',
    },
  ],
};

export const ROASTING_VEGETABLES: SlotDefinition = {
  maxCount: 3,
  options: [
    {
      foodIds: ['courgette', 'aubergine'],
      qty: '420 g',
      preparation: 'Cut the {} into bite-sized pieces.',
    },
    { foodIds: ['bell-pepper'], qty: '360 g', preparation: 'Deseed and slice the {}.' },
    {
      foodIds: ['broccoli', 'cauliflower'],
      qty: '420 g',
      preparation: 'Cut the {} into small florets.',
    },
    {
      foodIds: ['tomato', 'cherry-tomato', 'mushroom', 'brussels-sprout'],
      qty: '360 g',
      preparation: 'Halve the {}.',
    },
    { foodIds: ['asparagus', 'green-beans'], qty: '300 g', preparation: 'Trim the {}.' },
    { foodIds: ['fennel'], qty: '360 g', preparation: 'Thinly slice the {}.' },
  ],
};

export const SIDE_VEGETABLES: SlotDefinition = {
  options: [
    {
      foodIds: ['green-beans', 'asparagus', 'mangetout'],
      qty: '160 g',
      preparation: 'Trim the {}.',
      minutes: 4,
    },
    {
      foodIds: ['broccoli', 'cauliflower'],
      qty: '200 g',
      preparation: 'Cut the {} into florets.',
      minutes: 4,
    },
    {
      foodIds: ['cabbage', 'savoy-cabbage', 'kale', 'spring-greens'],
      qty: '200 g',
      preparation: 'Shred the {}.',
      minutes: 4,
    },
    {
      foodIds: ['brussels-sprout'],
      qty: '200 g',
      preparation: 'Trim and halve the {}.',
      minutes: 6,
    },
    { foodIds: ['peas', 'sweetcorn'], qty: '160 g', preparation: 'Weigh out the {}.', minutes: 3 },
    { foodIds: ['carrot'], qty: '200 g', preparation: 'Peel and slice the {}.', minutes: 6 },
  ],
};

export const COOKING_TOMATOES: SlotDefinition = {
  options: [
    { foodIds: ['tinned-tomatoes', 'passata'], qty: '400 g' },
    { foodIds: ['tomato', 'cherry-tomato'], qty: '400 g', preparation: 'Roughly chop the {}.' },
  ],
};
