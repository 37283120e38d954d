import { sum } from 'es-toolkit';
import type { ReadFailure } from './venueReader';

type SkipReason = ReadFailure | 'repeated in the file';

export interface ImportCounts {
  added: number;
  updated: number;
  pruned: number;
  skipped: Partial<Record<SkipReason, number>>;
}

export function countSkip({ skipped }: ImportCounts, reason: SkipReason): void {
  skipped[reason] = (skipped[reason] ?? 0) + 1;
}

export function formatSkipCounts({ skipped }: ImportCounts): string[] {
  return Object.entries(skipped)
    .map(([reason, count]) => `  ${reason}: ${count}`)
    .toSorted();
}

export function formatImportCounts(counts: ImportCounts): string {
  return [
    `Added: ${counts.added}`,
    `Updated: ${counts.updated}`,
    `Pruned: ${counts.pruned}`,
    `Skipped: ${sum(Object.values(counts.skipped))}`,
    ...formatSkipCounts(counts),
  ].join('\n');
}
