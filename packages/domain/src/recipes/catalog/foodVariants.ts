const HARD_CHEESE_IDS = ['cheddar', 'gouda', 'swiss-cheese', 'provolone', 'cheese'];
const OIL_IDS = ['vegetable-oil', 'rapeseed-oil', 'sunflower-oil', 'olive-oil'];

/**
 * Foods that can replace the key's food in the same amount and with the same steps. The recipe then
 * names the replacement. The food catalog's `parentId` cannot serve: it relates crisps to potato.
 */
export const ALTERNATIVE_FOOD_IDS: Record<string, string[]> = {
  apple: ['pear'],
  bacon: ['ham'],
  berries: ['blueberry', 'raspberry', 'strawberry', 'blackberry'],
  broccoli: ['cauliflower'],
  butter: ['ghee', 'margarine'],
  'butternut-squash': ['pumpkin', 'sweet-potato'],
  cabbage: ['savoy-cabbage', 'red-cabbage', 'chinese-leaf'],
  cheddar: [...HARD_CHEESE_IDS, 'mozzarella'],
  'chicken-breast': ['chicken-thigh', 'chicken'],
  'chicken-thigh': ['chicken-leg', 'chicken-drumstick', 'chicken-breast', 'chicken'],
  chilli: ['jalapeno'],
  'corn-tortilla': ['gluten-free-wrap', 'tortilla-wrap'],
  'cream-cheese': ['mascarpone', 'creme-fraiche', 'ricotta'],
  'dijon-mustard': ['wholegrain-mustard', 'mustard'],
  'double-cream': ['single-cream', 'cream', 'creme-fraiche'],
  feta: ['goats-cheese'],
  'gluten-free-bread': ['bread', 'wholemeal-bread', 'sourdough'],
  'gluten-free-flour': ['buckwheat-flour', 'rice-flour', 'flour'],
  'gluten-free-oats': ['oats'],
  'gluten-free-pasta': ['pasta', 'spaghetti'],
  'gluten-free-sausage': ['sausage'],
  'gluten-free-stock': ['vegetable-stock', 'chicken-stock', 'stock'],
  'green-lentils': ['lentils'],
  ham: ['prosciutto'],
  honey: ['maple-syrup', 'syrup'],
  'hot-sauce': ['sriracha'],
  'lamb-chop': ['lamb'],
  lemon: ['lime'],
  lime: ['lemon'],
  milk: [
    'whole-milk',
    'skimmed-milk',
    'low-fat-milk',
    'lactose-free-milk',
    'soya-milk',
    'almond-milk',
    'oat-milk',
  ],
  'olive-oil': OIL_IDS,
  onion: ['red-onion', 'shallot'],
  'orange-juice': ['apple-juice', 'juice'],
  parmesan: HARD_CHEESE_IDS,
  'pork-chop': ['pork-tenderloin', 'pork'],
  potato: ['new-potato'],
  'red-lentils': ['lentils'],
  'red-onion': ['shallot', 'onion'],
  rice: ['basmati-rice'],
  'rice-noodles': ['glass-noodles', 'noodles', 'egg-noodles'],
  'soured-cream': ['creme-fraiche', 'greek-yoghurt', 'yoghurt'],
  steak: ['beef'],
  sugar: ['brown-sugar'],
  tamari: ['coconut-aminos', 'soy-sauce'],
  tomato: ['cherry-tomato'],
  'vegetable-oil': OIL_IDS,
  vinegar: ['white-wine-vinegar', 'cider-vinegar', 'red-wine-vinegar', 'rice-vinegar'],
  watermelon: ['melon'],
  yoghurt: ['greek-yoghurt', 'lactose-free-yoghurt', 'soya-yoghurt'],
};

/** Foods that a recipe names in the plural when it gives their weight: "300 g potatoes". */
export const PLURAL_FOOD_IDS = new Set(
  `almond anchovy apple apricot banana bell-pepper blackberry blueberry brussels-sprout carrot cashew cherry
  cherry-tomato chicken-drumstick chicken-leg chicken-thigh clementine courgette fig frankfurter
  gherkin gluten-free-sausage grape hazelnut lamb-chop leek mushroom mussel nectarine new-potato olive
  orange parsnip peach peanut pear pecan pine-nut plum pork-chop potato prawn radish raisin
  raspberry sardine sausage strawberry sweet-potato tomato turnip walnut`.split(/\s+/),
);

/** The name in a title, where it is not the singular of the food's name. */
export const TITLE_NAMES: Record<string, string> = {
  'beef-mince': 'beef',
  'bell-pepper': 'pepper',
  'chicken-breast': 'chicken',
  'chicken-mince': 'chicken',
  'chicken-thigh': 'chicken',
  'gluten-free-sausage': 'sausage',
  'lamb-mince': 'lamb',
  'pork-chop': 'pork',
  'pork-mince': 'pork',
  'pork-tenderloin': 'pork',
  'rotisserie-chicken': 'chicken',
  'spring-greens': 'spring greens',
  steak: 'beef',
  'stewing-beef': 'beef',
  'stir-fry-vegetables': 'vegetable',
  'tinned-lentils': 'lentil',
  'tinned-salmon': 'salmon',
  'turkey-mince': 'turkey',
};
