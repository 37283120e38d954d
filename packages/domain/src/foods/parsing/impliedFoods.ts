import { type Food, getComponents, getFood, isKindOfFood } from '../catalog';
import type { FoodCategory } from '../categories';
import type { FoodTerm, Term } from './terms';

/** Any of `modifiers` adds `impliedFoodId` to a food of `categories`, or a kind of `foodIds`. */
interface Implication {
  modifiers: string[];
  categories?: FoodCategory[];
  foodIds?: string[];
  impliedFoodId: string;
}

const MEAT_AND_FISH: FoodCategory[] = ['meat', 'curedMeat', 'fish', 'shellfish'];

const IMPLICATIONS: Implication[] = [
  {
    modifiers: ['fried', 'crunchy', 'crisp'],
    categories: [...MEAT_AND_FISH, 'cheese'],
    foodIds: ['tofu', 'onion', 'mushroom', 'courgette', 'aubergine', 'cauliflower', 'sweetcorn'],
    impliedFoodId: 'crispy-coating',
  },
  { modifiers: ['fried'], foodIds: ['banana', 'pineapple'], impliedFoodId: 'crispy-coating' },
  { modifiers: ['coconut'], categories: ['shellfish'], impliedFoodId: 'crispy-coating' },
  { modifiers: ['parmesan'], categories: ['meat', 'fish'], impliedFoodId: 'crispy-coating' },
  { modifiers: ['fried'], foodIds: ['rice'], impliedFoodId: 'soy-sauce' },
  { modifiers: ['frozen'], foodIds: ['roast-potato'], impliedFoodId: 'crispy-coating' },
  {
    modifiers: ['vegan', 'vegetarian', 'veggie', 'meatless', 'meat free', 'plant based'],
    categories: MEAT_AND_FISH,
    impliedFoodId: 'meat-substitute',
  },
  {
    modifiers: ['spicy', 'savoury', 'savory', 'flavour', 'flavor', 'flavoured', 'flavored'],
    categories: ['meat', 'fish', 'shellfish', 'grains', 'nutsAndSeeds', 'snacks'],
    impliedFoodId: 'seasoning-mix',
  },
  {
    modifiers: ['smoked', 'dry roasted'],
    categories: ['nutsAndSeeds'],
    impliedFoodId: 'seasoning-mix',
  },
  { modifiers: ['smoked', 'spicy', 'braised'], foodIds: ['tofu'], impliedFoodId: 'marinade' },
  { modifiers: ['braised', 'stewed'], categories: ['meat'], impliedFoodId: 'gravy' },
  { modifiers: ['tinned', 'canned'], foodIds: ['beef-mince'], impliedFoodId: 'gravy' },
  { modifiers: ['creamy'], categories: MEAT_AND_FISH, impliedFoodId: 'sauce' },
  {
    modifiers: ['creamy', 'cheesy'],
    foodIds: ['mushroom', 'leek', 'spinach', 'broccoli', 'cauliflower', 'vegetables'],
    impliedFoodId: 'sauce',
  },
  // Takeaway dishes are named after their sauce: "black bean beef", "salt and pepper tofu".
  {
    modifiers:
      'black bean, oyster, sesame, peanut, cashew, pepper, chilli, chili, ginger, orange, mango, pineapple, plum, honey, palak, methi'.split(
        ', ',
      ),
    categories: ['meat', 'shellfish'],
    foodIds: ['tofu', 'paneer'],
    impliedFoodId: 'sauce',
  },
  {
    modifiers: ['chilli', 'chili'],
    categories: ['fish'],
    foodIds: ['potato'],
    impliedFoodId: 'sauce',
  },
  { modifiers: ['in'], foodIds: ['wine', 'cider', 'black-beans'], impliedFoodId: 'sauce' },
];

const MODIFIERS = new Set(IMPLICATIONS.flatMap(({ modifiers }) => modifiers));

function appliesToFood(implication: Implication, food: Food): boolean {
  const { categories = [], foodIds = [] } = implication;
  return (
    categories.includes(food.category) ||
    foodIds.some((id) => isKindOfFood(food.id, id)) ||
    getComponents(food).some((component) => appliesToFood(implication, component))
  );
}

function applyModifier(term: FoodTerm, modifier: string): void {
  for (const implication of IMPLICATIONS) {
    if (!implication.modifiers.includes(modifier) || !appliesToFood(implication, term.food))
      continue;
    const food = getFood(implication.impliedFoodId);
    if (food && !term.impliedFoods.includes(food)) term.impliedFoods.push(food);
  }
}

/** Fills `impliedFoods` from the modifiers before a food, or after it as in "cod, fried". */
export function addImpliedFoods(terms: Term[]): void {
  const modifiers = new Set<string>();
  let previousFoodTerm: FoodTerm | undefined;
  terms.forEach((term, index) => {
    if (term.kind === 'connector') modifiers.clear();
    if (term.kind === 'food') {
      for (const modifier of modifiers) applyModifier(term, modifier);
      previousFoodTerm = term;
    }
    if (!MODIFIERS.has(term.text)) return;

    modifiers.add(term.text);
    const nextKind = terms[index + 1]?.kind;
    const isPostfix =
      term.kind === 'descriptor' && nextKind !== 'food' && nextKind !== 'descriptor';
    if (isPostfix && previousFoodTerm) applyModifier(previousFoodTerm, term.text);
  });
}
