import type { SlotDefinition } from '../template';

export const STIR_FRY_PROTEINS: SlotDefinition = {
  options: [
    {
      foodIds: ['chicken-breast', 'chicken-thigh', 'chicken', 'turkey'],
      qty: '300 g',
      preparation: 'Cut the {} into thin, boneless strips. Wash your hands and the board.',
      minutes: 7,
      safety: 'until no pink remains (75°C)',
    },
    {
      foodIds: ['rotisserie-chicken'],
      qty: '250 g',
      preparation: 'Shred the {}, discarding the skin and bones.',
      minutes: 4,
      safety: 'until steaming hot with no pink left',
    },
    {
      foodIds: ['steak', 'beef', 'lamb'],
      qty: '300 g',
      preparation: 'Cut the {} into thin strips across the grain. Wash your hands and the board.',
      minutes: 3,
      safety: 'until browned all over',
    },
    {
      foodIds: ['pork-tenderloin', 'pork-chop', 'pork', 'meat'],
      qty: '300 g',
      preparation: 'Cut the {} into thin, boneless strips. Wash your hands and the board.',
      minutes: 6,
      safety: 'until cooked through with no pink left',
    },
    {
      foodIds: ['prawn'],
      qty: '250 g',
      preparation: 'Peel the {} if needed and pat dry.',
      minutes: 4,
      safety: 'until pink and opaque',
    },
    {
      foodIds: ['tofu'],
      qty: '300 g',
      preparation: 'Press the {} dry and cut into cubes.',
      minutes: 7,
      safety: 'until golden',
    },
  ],
};

export const MINCED_MEATS: SlotDefinition = {
  options: [
    {
      foodIds: ['beef-mince', 'pork-mince', 'lamb-mince', 'turkey-mince', 'chicken-mince'],
      qty: '250 g',
    },
  ],
};

export const STEWING_MEATS: SlotDefinition = {
  options: [
    { foodIds: ['stewing-beef', 'beef', 'meat'], qty: '350 g', minutes: 105 },
    { foodIds: ['lamb', 'pork', 'venison'], qty: '350 g', minutes: 75 },
    { foodIds: ['chicken-thigh', 'chicken'], qty: '350 g', minutes: 10 },
  ],
};

export const CURED_MEATS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'bacon',
        'ham',
        'gammon',
        'corned-beef',
        'luncheon-meat',
        'gluten-free-sausage',
        'sausage',
        'frankfurter',
      ],
      qty: '100 g',
    },
    { foodIds: ['chorizo', 'salami'], qty: '60 g' },
  ],
};

export const FISH_FILLETS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'salmon',
        'trout',
        'cod',
        'haddock',
        'pollock',
        'smoked-haddock',
        'halibut',
        'white-fish',
        'fish',
      ],
      qty: '280 g',
      minutes: 12,
    },
    { foodIds: ['sea-bass', 'tilapia', 'snapper', 'mackerel'], qty: '280 g', minutes: 9 },
  ],
};

export const READY_TO_EAT_FISH: SlotDefinition = {
  options: [
    { foodIds: ['tuna', 'tinned-salmon'], qty: '150 g', preparation: 'Drain and flake the {}.' },
    {
      foodIds: ['smoked-mackerel'],
      qty: '150 g',
      preparation: 'Skin and flake the {}, checking for bones.',
    },
    { foodIds: ['smoked-salmon'], qty: '100 g', preparation: 'Tear the {} into strips.' },
    {
      foodIds: ['sardine'],
      qty: '150 g',
      preparation:
        'Drain tinned {}, or grill fresh ones until opaque, and break into boneless pieces.',
    },
  ],
};

export const TINNED_BEANS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'chickpeas',
        'cannellini-beans',
        'butter-beans',
        'black-beans',
        'kidney-beans',
        'pinto-beans',
        'tinned-lentils',
        'beans',
      ],
      qty: '400 g tin',
      preparation: 'Drain and rinse the {}.',
    },
  ],
};

export const CHILI_BEANS: SlotDefinition = {
  options: [
    {
      foodIds: [
        'kidney-beans',
        'black-beans',
        'pinto-beans',
        'black-eyed-beans',
        'cannellini-beans',
        'beans',
      ],
      qty: '400 g tin',
      preparation: 'Drain and rinse the {}.',
    },
  ],
};

export const SALAD_CHEESES: SlotDefinition = {
  options: [
    {
      foodIds: ['feta', 'goats-cheese', 'blue-cheese', 'mozzarella', 'brie', 'cheddar', 'cheese'],
      qty: '80 g',
    },
  ],
};
