import { findFoodsInText, type Food, scanTerms } from '../../foods';
import type { TextRange } from '../../text';

export interface FoodMention extends TextRange {
  food: Food;
  text: string;
}

/** Returns the foods in `text` that can contain gluten and are not described as gluten-free. */
export function findGlutenFoodMentions(text: string): FoodMention[] {
  const mentions: FoodMention[] = [];
  let hasClaim = false;
  for (const term of scanTerms(text)) {
    if (term.kind === 'food' && term.food.glutenClass !== 'none' && !hasClaim) {
      const { food, start, end } = term;
      mentions.push({ food, start, end, text: text.slice(start, end) });
    }
    hasClaim = term.kind === 'gluten_free' || (hasClaim && term.kind !== 'connector');
  }
  // `scanTerms` corrects spelling, which in a method would read "paste" as "pasta".
  return mentions.filter((mention) => findFoodsInText(mention.text).includes(mention.food));
}
