import { type Association, MIN_EPISODE_COUNT } from './associations';

const MIN_LIFT = 1.5;
/** A trigger with a higher share of the time cannot reach `MIN_LIFT`. */
export const MAX_ASSESSABLE_SHARE = 1 / MIN_LIFT;
const MAX_P_VALUE = 0.1;
const MAX_STRICT_P_VALUE = 0.025;
/** With fewer meals, the binomial test has too little time without the trigger to compare with. */
const MIN_COMPARISON_MEAL_COUNT = 15;
/** A staple is in at least this many meals within `STAPLE_PERIOD_DAYS`, or five a week. */
const MIN_STAPLE_MEAL_COUNT = 10;
const STAPLE_PERIOD_DAYS = 14;
const MAX_SMALL_DIARY_INGREDIENT_COUNT = 40;

export interface DiarySize {
  mealCount: number;
  /** The number of distinct ingredients. */
  ingredientCount: number;
}

function isStaple({ meals }: Association): boolean {
  return meals.some((firstMeal, index) => {
    const lastMeal = meals[index + MIN_STAPLE_MEAL_COUNT - 1];
    return lastMeal !== undefined && lastMeal.dayOffset - firstMeal.dayOffset < STAPLE_PERIOD_DAYS;
  });
}

/** True when the trigger precedes every episode and is no staple, which does so by chance. */
function isConsistent(association: Association, { mealCount }: DiarySize): boolean {
  const { precedesEveryEpisode, shortLagShare } = association;
  const isSparse = mealCount < MIN_COMPARISON_MEAL_COUNT && !isStaple(association);
  return precedesEveryEpisode && (isSparse || shortLagShare <= MAX_ASSESSABLE_SHARE);
}

/** Each episode has a reaction, so `MIN_EPISODE_COUNT` is also a lower bound of `coCount`. */
export function isReportable(association: Association, diarySize: DiarySize): boolean {
  const { episodeCount, lift, pValue } = association;
  if (episodeCount < MIN_EPISODE_COUNT || lift < MIN_LIFT) return false;
  return pValue <= MAX_P_VALUE || isConsistent(association, diarySize);
}

/**
 * Decides whether a reportable association can follow its symptom's first result. False positives
 * grow with the number of triggers tested, so tags and large diaries have a stricter limit.
 */
export function canBeSecondary(association: Association, diarySize: DiarySize): boolean {
  if (association.pValue <= MAX_STRICT_P_VALUE) return true;
  if (association.trigger.isTag) return false;
  return (
    diarySize.ingredientCount <= MAX_SMALL_DIARY_INGREDIENT_COUNT ||
    isConsistent(association, diarySize)
  );
}
