import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import { assessScan } from '@platesift/domain/gluten';
import type { DietSettings } from '@platesift/domain/records';
import { refreshScans } from '@platesift/domain/scans';
import { normalizeText, tokenizeWords } from '@platesift/domain/text';
import { memoize, orderBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { Scan } from './scanRecords';

interface ScanFilter {
  query: string;
  outcome: LabelOutcome | null;
}

/** Each version of a scan is assessed at most once, when it is first shown or filtered. */
const getOutcomeCache = memoizeOne((settings: DietSettings) =>
  memoize((scan: Scan) => assessScan(scan, settings).outcome),
);

export function getScanOutcome(scan: Scan, settings: DietSettings): LabelOutcome {
  return getOutcomeCache(settings)(scan);
}

/** Returns the scans as screens show them at `nowMs`, the newest first. */
export const selectScanHistory = memoizeOne(
  (scans: ReadonlyMap<string, Scan>, nowMs: number): Scan[] =>
    orderBy(refreshScans([...scans.values()], nowMs), ['scannedAt'], ['desc']),
);

const createSearchTexts = memoizeOne((scans: Scan[]) =>
  scans.map(({ productName, barcode, ingredientsText }) =>
    normalizeText([productName, barcode, ingredientsText].join(' ')),
  ),
);

function searchScans(scans: Scan[], query: string): Scan[] {
  const words = tokenizeWords(query);
  if (words.length === 0) return scans;
  const searchTexts = createSearchTexts(scans);
  return scans.filter((_, index) => words.every(({ text }) => searchTexts[index]?.includes(text)));
}

/** Returns the scans with `outcome` that contain every word of `query`. */
export function filterScans(
  scans: Scan[],
  { query, outcome }: ScanFilter,
  settings: DietSettings,
): Scan[] {
  const matches = searchScans(scans, query);
  return outcome ? matches.filter((scan) => getScanOutcome(scan, settings) === outcome) : matches;
}
