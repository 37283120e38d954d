import { type FoodCategory, getFood } from '../foods';
import { normalizeText } from '../text';
import type { RecipeContent } from './content';

/** In order of precedence: a "chicken noodle soup" is a soup. */
const TITLE_PATTERNS = [
  [
    'dessert',
    /\b(?:cake|brownies?|cookies?|biscuits?|crumble|pudding|custard|cheesecake|muffins?|mousse|ice cream|fruit salad|cinnamon-baked)\b/,
  ],
  ['soup', /\b(?:soup|broth|chowder|stew|casserole|gazpacho|pho)\b/],
  ['curry', /\b(?:curry|dh?al|korma|keema|chilli$|chili$|con carne|tagine|gobi)\b/],
  ['salad', /^(?!.* with .* (?:salad|slaw)$).*(?:salad|slaw)\b/],
  ['noodles', /\b(?:noodles?|pad thai|stir.fr(?:y|ied)|ramen)\b/],
  ['pasta', /\b(?:pasta|spaghetti|lasagn[ae]|bolognese|carbonara|macaroni|gnocchi)\b/],
  ['rice', /\b(?:rice|risotto|paella|pila[uf]|biryani|kedgeree)\b/],
  [
    'breakfast',
    /\b(?:pancakes|porridge|granola|bircher|smoothie|waffles?|toast|eggy bread|chia|yog?h?o?urt bowl)\b/,
  ],
  ['eggs', /\b(?:eggs?|omelet(?:te)?|frittata|shakshuka|quiche)\b/],
] as const;

export type RecipeCategory =
  (typeof TITLE_PATTERNS)[number][0] | 'fish' | 'poultry' | 'meat' | 'vegetables' | 'other';

/** In order of precedence. */
const FOOD_CATEGORIES: [RecipeCategory, FoodCategory[]][] = [
  ['fish', ['fish', 'shellfish']],
  ['meat', ['meat', 'curedMeat']],
  ['vegetables', ['vegetables', 'rootVegetables', 'leafyVegetables', 'pulses']],
];

/** Selects the recipe's icon, by the dish in its title or else by its main ingredient. */
export function getRecipeCategory({ title, ingredients }: RecipeContent): RecipeCategory {
  const normalizedTitle = normalizeText(title);
  const titleEntry = TITLE_PATTERNS.find(([, pattern]) => pattern.test(normalizedTitle));
  if (titleEntry) return titleEntry[0];

  const foods = ingredients.flatMap(({ foodId }) => getFood(foodId) ?? []);
  if (
    foods.some(({ id, category }) => category === 'meat' && /^(?:chicken|turkey|duck)/.test(id))
  ) {
    return 'poultry';
  }
  const foodEntry = FOOD_CATEGORIES.find(([, categories]) =>
    foods.some(({ category }) => categories.includes(category)),
  );
  return foodEntry?.[0] ?? 'other';
}
