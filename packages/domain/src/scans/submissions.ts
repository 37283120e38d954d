import { millisecondsInDay } from 'date-fns/constants';
import { orderBy } from 'es-toolkit';
import { assessLabelText } from '../gluten';
import type { ProductScanFields } from '../records';

/** The server dates a submission on arrival, so an older scan would pass as a current recipe. */
const MAX_SUBMISSION_DELAY_MS = 30 * millisecondsInDay;

type OwnReading = ProductScanFields & { source: 'ocr' | 'typed' };

function isUsableOwnReading(scan: ProductScanFields): scan is OwnReading {
  if (scan.source === 'product_record') return false;
  return assessLabelText(scan.ingredientsText, scan).outcome !== 'unreadable';
}

/** Returns the scans of `barcode`, the newest first. */
export function findBarcodeScans<Scan extends ProductScanFields>(
  scans: Scan[],
  barcode: string,
): Scan[] {
  const matches = scans.filter((scan) => scan.barcode === barcode);
  return orderBy(matches, ['scannedAt'], ['desc']);
}

/** Returns the newest readable label that the user photographed or typed for `barcode`. */
export function findOwnReading(
  scans: ProductScanFields[],
  barcode: string,
): OwnReading | undefined {
  return findBarcodeScans(scans, barcode).find(isUsableOwnReading);
}

/** True if `scan` is complete, and is the newest reading of its barcode among `scans`. */
export function isSubmittable(
  scan: ProductScanFields,
  scans: ProductScanFields[],
  nowMs: number,
): scan is ProductScanFields & { barcode: string } {
  return (
    scan.barcode !== null &&
    scan.incompleteCause === null &&
    nowMs - scan.scannedAt <= MAX_SUBMISSION_DELAY_MS &&
    scan === findOwnReading(scans, scan.barcode)
  );
}
