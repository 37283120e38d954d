import { uniq } from 'es-toolkit';
import type { DietSettings, FoodReference } from '../records';
import type { TextRange } from '../text';
import {
  createExclusionRule,
  type ExclusionRule,
  isOutsideFamily,
  matchesTraits,
} from './exclusionRules';
import { findLabelMentions } from './labelMentions';
import { getIngredientTraits } from './traits';
import { describeRanges, findPhraseRanges, type LabelMatches, splitClauses } from './words';

export interface ExclusionMatch {
  excludedIngredient: FoodReference;
  /** The ingredients that are or contain `excludedIngredient`. */
  names: string[];
}

type LabelExclusionMatch = ExclusionMatch & LabelMatches;

type ExclusionSettings = Pick<DietSettings, 'excludedIngredients'>;

export const COMMON_EXCLUDED_INGREDIENTS: FoodReference[] = [
  { foodId: 'milk', name: 'milk' },
  { foodId: 'egg', name: 'egg' },
  { name: 'soya' },
  { foodId: 'nuts', name: 'nuts' },
  { foodId: 'peanut', name: 'peanuts' },
  { foodId: 'sesame-seeds', name: 'sesame' },
  { foodId: 'fish', name: 'fish' },
  { foodId: 'seafood', name: 'shellfish' },
  { foodId: 'onion', name: 'onion' },
  { foodId: 'garlic', name: 'garlic' },
  { foodId: 'sweetcorn', name: 'corn' },
  { foodId: 'oats', name: 'oats' },
  { foodId: 'chilli', name: 'chilli' },
  { name: 'caffeine' },
  { name: 'alcohol' },
];

/** Parses `text` once. The result finds a rule's matches by meaning and by the rule's own words. */
function createTextMatcher(text: string): (rule: ExclusionRule) => TextRange[] {
  const clauses = splitClauses(text);
  const mentions = findLabelMentions(text);
  const mentionsByStart = new Map(mentions.map((mention) => [mention.start, mention]));
  const mentionsByEnd = new Map(mentions.map((mention) => [mention.end, mention]));

  return (rule) => {
    const wordRanges = rule.phrases
      .flatMap((stems) => findPhraseRanges(clauses, stems))
      .filter(({ start, end }) => {
        const mention = mentionsByStart.get(start) ?? mentionsByEnd.get(end);
        if (!mention || mention.end - mention.start <= end - start) return true;
        return !isOutsideFamily(rule, mention) && !matchesTraits(rule, mention);
      });
    return [...mentions.filter((mention) => matchesTraits(rule, mention)), ...wordRanges];
  };
}

function createIngredientMatcher(ingredient: FoodReference): (rule: ExclusionRule) => boolean {
  const traits = getIngredientTraits(ingredient);
  const findRanges = createTextMatcher(ingredient.name);
  return (rule) => {
    if (matchesTraits(rule, traits)) return true;
    const isRuledOut = traits.food && (rule.fodmapGroup ?? isOutsideFamily(rule, traits));
    return !isRuledOut && findRanges(rule).length > 0;
  };
}

export function findExcludedIngredients(
  ingredients: FoodReference[],
  { excludedIngredients }: ExclusionSettings,
): ExclusionMatch[] {
  if (excludedIngredients.length === 0) return [];
  const matchers = ingredients.map((ingredient) => ({
    name: ingredient.name,
    matchesRule: createIngredientMatcher(ingredient),
  }));
  return excludedIngredients.flatMap((excludedIngredient) => {
    const rule = createExclusionRule(excludedIngredient);
    const names = matchers.filter(({ matchesRule }) => matchesRule(rule)).map(({ name }) => name);
    return names.length > 0 ? { excludedIngredient, names: uniq(names) } : [];
  });
}

/** Also matches inside "may contain" advisories. */
export function findExcludedLabelIngredients(
  text: string,
  { excludedIngredients }: ExclusionSettings,
): LabelExclusionMatch[] {
  if (excludedIngredients.length === 0) return [];
  const findRanges = createTextMatcher(text);
  return excludedIngredients.flatMap((excludedIngredient) => {
    const ranges = findRanges(createExclusionRule(excludedIngredient));
    return ranges.length > 0 ? { excludedIngredient, ...describeRanges(text, ranges) } : [];
  });
}
