import type { FodmapGroup } from '../../records';

export type TranslatedFoodId =
  | 'milk'
  | 'egg'
  | 'peanuts'
  | 'nuts'
  | 'soy'
  | 'sesame'
  | 'fish'
  | 'shellfish'
  | 'meat'
  | 'onion'
  | 'garlic'
  | 'legumes'
  | 'corn'
  | 'chili'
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
  ingredients: Record<TranslatedFoodId, string>;
}
