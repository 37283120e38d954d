import type { SlotDefinition } from '../template';

export const SALAD_LEAVES: SlotDefinition = {
  options: [
    { foodIds: ['lettuce', 'chicory'], qty: '120 g', preparation: 'Wash, dry and tear the {}.' },
    {
      foodIds: ['salad-leaves', 'salad', 'rocket', 'watercress', 'spinach'],
      qty: '80 g',
      preparation: 'Wash and dry the {}.',
    },
  ],
};

export const SALAD_VEGETABLES: SlotDefinition = {
  maxCount: 3,
  options: [
    {
      foodIds: ['tomato', 'cucumber'],
      qty: '300 g',
      preparation: 'Cut the {} into bite-sized pieces.',
    },
    { foodIds: ['cherry-tomato'], qty: '240 g', preparation: 'Halve the {}.' },
    { foodIds: ['avocado'], qty: '240 g', preparation: 'Peel, stone and slice the {}.' },
    { foodIds: ['bell-pepper'], qty: '240 g', preparation: 'Deseed and dice the {}.' },
    {
      foodIds: ['sweetcorn'],
      qty: '150 g',
      preparation: 'Drain the {} if tinned, or else boil briefly and cool.',
    },
    { foodIds: ['radish', 'celery', 'fennel'], qty: '150 g', preparation: 'Thinly slice the {}.' },
    {
      foodIds: ['carrot', 'beetroot'],
      qty: '180 g',
      preparation: 'Peel and coarsely grate the {}.',
    },
  ],
};

export const SLAW_VEGETABLES: SlotDefinition = {
  maxCount: 2,
  options: [
    {
      foodIds: [
        'carrot',
        'apple',
        'bell-pepper',
        'cucumber',
        'celery',
        'fennel',
        'radish',
        'kohlrabi',
      ],
      qty: '200 g',
    },
  ],
};

export const SOFT_HERBS: SlotDefinition = {
  options: [
    { foodIds: ['parsley', 'chives', 'dill', 'basil', 'coriander', 'herbs'], qty: '1 handful' },
  ],
};
