import { expect, it } from 'vitest';
import { getBinomialTail, getDiscoveryThreshold } from './statistics';

it.each([
  [0, 5, 0.3, 1],
  [4, 4, 0.5, 1 / 16],
  [8, 10, 0.5, 56 / 1024],
  [3, 3, 1, 1],
  [1, 3, 0, 0],
  [1, 360, 0.99, 1],
])(
  'computes P(X >= %i) for %i trials with probability %d',
  (successCount, trialCount, probability, expected) => {
    expect(getBinomialTail(successCount, trialCount, probability)).toBeCloseTo(expected, 9);
  },
);

it.each([
  [[0.9, 0.04, 0.045, 0.5], 0.045],
  [[0.9, 0.04, 0.2, 0.5], -Infinity],
  [[], -Infinity],
])('finds the Benjamini-Hochberg threshold of %j', (pValues, expected) => {
  expect(getDiscoveryThreshold(pValues, 0.1)).toBe(expected);
});
