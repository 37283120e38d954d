import type { FodmapGroup } from '@platesift/domain/records';
import type { IllustrationName } from '@/components/illustrations/Illustration';

export const FODMAP_ILLUSTRATIONS: Record<FodmapGroup, IllustrationName> = {
  fructans: 'onion',
  gos: 'peas',
  lactose: 'milk',
  fructose: 'apple',
  sorbitol: 'cherries',
  mannitol: 'mushroom',
};
