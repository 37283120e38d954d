import type { FodmapGroup } from '../../records';

/** The `foodId` of an excluded ingredient, or its normalized name if it has no `foodId`. */
type IngredientKey =
  | 'milk'
  | 'egg'
  | 'peanut'
  | 'nuts'
  | 'soya'
  | 'sesame-seeds'
  | 'fish'
  | 'seafood'
  | 'meat'
  | 'onion'
  | 'garlic'
  | 'pulses'
  | 'sweetcorn'
  | 'chilli'
  | 'oats'
  | 'caffeine'
  | 'alcohol'
  | 'tomato'
  | 'mushroom'
  | 'celery'
  | 'mustard';

/** The text of the dining card in one language. */
export interface Phrasebook {
  /** In the language itself. */
  languageName: string;
  title: string;
  celiacDisease: string;
  strictDiet: string;
  reducingGluten: string;
  glutenSources: string;
  noOats: string;
  glutenFreeOatsOnly: string;
  crossContamination: string;
  ibs: string;
  /** Followed by a list of `fodmapFoods`. */
  fodmapIntroduction: string;
  /** Followed by a list of `ingredients`. */
  exclusionIntroduction: string;
  question: string;
  fodmapFoods: Record<FodmapGroup, string>;
  ingredients: Record<IngredientKey, string>;
}
