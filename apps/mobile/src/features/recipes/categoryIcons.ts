import {
  getRecipeCategory,
  type RecipeCategory,
  type RecipeContent,
} from '@platesift/domain/recipes';
import type { IconName } from '@/components/media/Icon';
import type { Tone } from '@/theme/colors';

interface CategoryIcon {
  icon: IconName;
  tone: Tone;
}

const ICON_BY_CATEGORY: Record<RecipeCategory, CategoryIcon> = {
  eggs: { icon: 'egg-fried', tone: 'warning' },
  breakfast: { icon: 'coffee-outline', tone: 'warning' },
  soup: { icon: 'bowl-mix-outline', tone: 'accent' },
  salad: { icon: 'leaf', tone: 'primary' },
  curry: { icon: 'pot-steam-outline', tone: 'accent' },
  rice: { icon: 'rice', tone: 'primary' },
  noodles: { icon: 'noodles', tone: 'neutral' },
  pasta: { icon: 'pasta', tone: 'warning' },
  fish: { icon: 'fish', tone: 'neutral' },
  poultry: { icon: 'food-drumstick-outline', tone: 'accent' },
  meat: { icon: 'food-steak', tone: 'accent' },
  vegetables: { icon: 'carrot', tone: 'primary' },
  dessert: { icon: 'cupcake', tone: 'accent' },
  other: { icon: 'silverware-fork-knife', tone: 'neutral' },
};

export function getCategoryIcon(recipe: RecipeContent): CategoryIcon {
  return ICON_BY_CATEGORY[getRecipeCategory(recipe)];
}
