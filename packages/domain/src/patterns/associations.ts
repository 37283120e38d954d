import { type Exposure, getDelaysMs, LONG_LAG_MS, type Meal, SHORT_LAG_MS } from './exposures';
import { getBinomialTail } from './statistics';
import type { SymptomHistory } from './symptoms';

export const MIN_EPISODE_COUNT = 3;

/** The evidence for one pair of a trigger and a symptom. */
export interface Association extends Exposure {
  /** The number of reactions within `LONG_LAG_MS` after one of `meals`. */
  coCount: number;
  /** The same count for episodes. */
  episodeCount: number;
  lift: number;
  pValue: number;
  /** True when every episode starts within `SHORT_LAG_MS` after one of `meals`. */
  precedesEveryEpisode: boolean;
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

    return {
      ...exposure,
      coCount,
      episodeCount: longLagCount,
      lift,
      pValue,
      precedesEveryEpisode: shortLagCount === episodeTimes.length,
    };
  });
}
