import {
  type Exposure,
  getDelaysMs,
  isWithinLag,
  LONG_LAG_MS,
  type Meal,
  SHORT_LAG_MS,
} from './exposures';
import { getBinomialTail } from './statistics';
import type { SymptomHistory } from './symptoms';

export const MIN_EPISODE_COUNT = 3;
const MIN_LIFT = 1.5;
/** A trigger with a higher share of the time cannot reach `MIN_LIFT`. */
export const MAX_ASSESSABLE_SHARE = 1 / MIN_LIFT;
const MAX_P_VALUE = 0.1;
/** With fewer meals, the binomial test has too little time without the trigger to compare with. */
const MIN_COMPARISON_MEAL_COUNT = 15;

/** The evidence for one pair of a trigger and a symptom. */
export interface Association extends Exposure {
  /** The number of reactions within `LONG_LAG_MS` after one of `meals`. */
  coCount: number;
  lift: number;
  pValue: number;
  /** True when the trigger is no daily staple and precedes every episode within `SHORT_LAG_MS`. */
  isConsistent: boolean;
  /** True when the evidence is sufficient to show the pair. */
  isReportable: boolean;
}

function isUsuallyFollowedByEpisode({ meals }: Exposure, episodeTimes: number[]): boolean {
  const followedMeals = meals.filter(({ occurredAt }) =>
    episodeTimes.some((onsetAt) => isWithinLag(onsetAt - occurredAt, SHORT_LAG_MS)),
  );
  return followedMeals.length > meals.length / 2;
}

/** Returns false for a daily staple, which precedes every episode by chance. */
function isDistinctive(exposure: Exposure, episodeTimes: number[], mealCount: number): boolean {
  if (exposure.shortLagShare <= MAX_ASSESSABLE_SHARE) return true;
  return (
    mealCount < MIN_COMPARISON_MEAL_COUNT && isUsuallyFollowedByEpisode(exposure, episodeTimes)
  );
}

/** Tests each of `exposures` against one symptom. Returns [] if it has too few episodes. */
export function testAssociations(
  { reactions, episodeTimes }: SymptomHistory,
  exposures: Exposure[],
  allMeals: Meal[],
): Association[] {
  if (episodeTimes.length < MIN_EPISODE_COUNT) return [];

  const onsetTimes = reactions.map(({ occurredAt }) => occurredAt);
  const countEpisodes = (meals: Meal[], lagMs: number): number =>
    getDelaysMs(meals, episodeTimes, lagMs).length;
  const shortLagTrialCount = countEpisodes(allMeals, SHORT_LAG_MS);
  const longLagTrialCount = countEpisodes(allMeals, LONG_LAG_MS);

  return exposures.map((exposure) => {
    const shortLagCount = countEpisodes(exposure.meals, SHORT_LAG_MS);
    const longLagCount = countEpisodes(exposure.meals, LONG_LAG_MS);
    const tails = [
      getBinomialTail(shortLagCount, shortLagTrialCount, exposure.shortLagShare),
      getBinomialTail(longLagCount, longLagTrialCount, exposure.longLagShare),
    ];
    // Bonferroni correction for taking the better of two lags.
    const pValue = Math.min(1, tails.length * Math.min(...tails));

    const coCount = getDelaysMs(exposure.meals, onsetTimes, LONG_LAG_MS).length;
    const { baselineProbability } = exposure;
    const lift = baselineProbability === 0 ? 0 : coCount / reactions.length / baselineProbability;

    // Each episode has a reaction, so `MIN_EPISODE_COUNT` is also a lower bound of `coCount`.
    const meetsThresholds = longLagCount >= MIN_EPISODE_COUNT && lift >= MIN_LIFT;
    const isConsistent =
      shortLagCount === episodeTimes.length &&
      isDistinctive(exposure, episodeTimes, allMeals.length);
    const isReportable = meetsThresholds && (pValue <= MAX_P_VALUE || isConsistent);
    return { ...exposure, coCount, lift, pValue, isConsistent, isReportable };
  });
}
