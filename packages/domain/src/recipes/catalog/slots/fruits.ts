import type { SlotDefinition } from '../template';

export const DESSERT_FRUITS: SlotDefinition = {
  maxCount: 3,
  options: [
    { foodIds: ['banana', 'kiwi'], qty: '360 g', preparation: 'Peel and slice the {}.' },
    { foodIds: ['strawberry'], qty: '360 g', preparation: 'Hull and halve the {}.' },
    {
      foodIds: ['blueberry', 'raspberry', 'blackberry', 'berries'],
      qty: '300 g',
      preparation: 'Rinse the {}.',
    },
    {
      foodIds: ['peach', 'nectarine', 'plum', 'apricot', 'cherry'],
      qty: '360 g',
      preparation: 'Stone and slice the {}.',
    },
    {
      foodIds: ['mango', 'pineapple', 'melon', 'watermelon', 'papaya'],
      qty: '480 g',
      preparation: 'Cut the flesh of the {} into cubes.',
    },
    { foodIds: ['apple', 'pear'], qty: '360 g', preparation: 'Core and thinly slice the {}.' },
    {
      foodIds: ['orange', 'clementine', 'grapefruit'],
      qty: '480 g',
      preparation: 'Peel and segment the {}.',
    },
    { foodIds: ['grape', 'fig'], qty: '300 g', preparation: 'Quarter the {}.' },
    { foodIds: ['fruit'], qty: '360 g', preparation: 'Cut the {} into bite-sized pieces.' },
  ],
};

export const SMOOTHIE_FRUITS: SlotDefinition = {
  maxCount: 3,
  options: [
    { foodIds: ['banana', 'kiwi'], qty: '300 g', preparation: 'Peel and slice the {}.' },
    { foodIds: ['strawberry'], qty: '300 g', preparation: 'Hull the {}.' },
    {
      foodIds: ['blueberry', 'raspberry', 'blackberry', 'berries'],
      qty: '240 g',
      preparation: 'Rinse the {}.',
    },
    {
      foodIds: ['mango', 'pineapple', 'peach', 'nectarine', 'pear', 'fruit'],
      qty: '300 g',
      preparation: 'Chop the flesh of the {}.',
    },
  ],
};

export const BAKING_FRUITS: SlotDefinition = {
  maxCount: 2,
  options: [
    { foodIds: ['apple', 'pear'], qty: '360 g', preparation: 'Core the {} and cut into wedges.' },
    {
      foodIds: ['plum', 'peach', 'nectarine', 'apricot'],
      qty: '360 g',
      preparation: 'Halve and stone the {}.',
    },
  ],
};

export const SALAD_FRUITS: SlotDefinition = {
  maxCount: 2,
  options: [
    { foodIds: ['apple', 'pear'], qty: '200 g', preparation: 'Core and thinly slice the {}.' },
    { foodIds: ['grape', 'strawberry', 'fig'], qty: '160 g', preparation: 'Quarter the {}.' },
    { foodIds: ['peach', 'nectarine'], qty: '200 g', preparation: 'Stone and slice the {}.' },
    { foodIds: ['orange', 'clementine'], qty: '240 g', preparation: 'Peel and segment the {}.' },
  ],
};
