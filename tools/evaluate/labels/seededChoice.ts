import { createHash } from 'node:crypto';

const SEED = 'platesift-1';

/** Returns a number in [0, 1) that depends only on `key`, so results do not depend on row order. */
export function getSeededFraction(key: string): number {
  return createHash('sha256').update(`${SEED}:${key}`).digest().readUInt32BE() / 2 ** 32;
}

export function chooseSeeded<Item>(items: readonly Item[], key: string): Item {
  const item = items[Math.floor(getSeededFraction(key) * items.length)];
  if (item === undefined) throw new Error(`items is empty for key "${key}"`);
  return item;
}
