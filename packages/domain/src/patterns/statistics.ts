import { memoize, range, sumBy } from 'es-toolkit';
import { gammaln } from 'simple-statistics';

const getLogFactorial = memoize((count: number) => gammaln(count + 1));

/** Returns P(X >= `successCount`) for X ~ Binomial(`trialCount`, `probability`). */
export function getBinomialTail(
  successCount: number,
  trialCount: number,
  probability: number,
): number {
  if (successCount === 0 || probability >= 1) return 1;
  // Logarithms keep each term finite when `trialCount` is in the hundreds.
  return sumBy(range(successCount, trialCount + 1), (count) =>
    Math.exp(
      getLogFactorial(trialCount) -
        getLogFactorial(count) -
        getLogFactorial(trialCount - count) +
        count * Math.log(probability) +
        (trialCount - count) * Math.log1p(-probability),
    ),
  );
}

/** Returns the largest of `pValues` that Benjamini-Hochberg accepts, or -Infinity if none. */
export function getDiscoveryThreshold(pValues: number[], falseDiscoveryRate: number): number {
  const threshold = [...pValues]
    .sort((first, second) => first - second)
    .findLast((pValue, index) => pValue <= (falseDiscoveryRate * (index + 1)) / pValues.length);
  return threshold ?? -Infinity;
}
