import { groupBy, maxBy, orderBy, pick } from 'es-toolkit';
import type { ProductResponse } from '../contracts/labels';
import { getSeverityRank, isWarning } from '../gluten';
import { deriveProductRecord, RECENT_SUBMISSION_AGE_MS } from '../products';
import {
  type ProductRecordSummary,
  productRecordSummarySchema,
  type ProductScanFields,
} from '../records';
import { addStoredAssessment, createEmptyReading } from './labelScans';
import { canConfirmList } from './nextActions';
import {
  getStoredReport,
  hasAdditionalWarning,
  type SharedReport,
  summarizeProductRecord,
} from './reports';
import { findBarcodeScans, findOwnReading } from './submissions';

export type ProductLookup =
  { status: 'found'; product: ProductResponse } | { status: 'not_found' | 'unavailable' };

interface BarcodeScanInput {
  barcode: string;
  lookup: ProductLookup;
  /** All of the user's earlier scans. */
  scans: ProductScanFields[];
  nowMs: number;
}

const VIEWER_ID = 'viewer';

function isOutdated({ updatedAt }: ProductRecordSummary, nowMs: number): boolean {
  return nowMs - updatedAt > RECENT_SUBMISSION_AGE_MS;
}

/** Derives the record that the server would return if the user were the only submitter. */
function deriveOwnReport({ barcode, scans, nowMs }: BarcodeScanInput): SharedReport | null {
  const scan = findOwnReading(scans, barcode);
  if (!scan) return null;
  const submission = { ...scan, name: '', submitterId: VIEWER_ID, submittedAt: scan.scannedAt };
  return deriveProductRecord({ barcode, submissions: [submission], viewerId: VIEWER_ID, nowMs });
}

function findLastKnownReport({ barcode, scans, nowMs }: BarcodeScanInput): SharedReport | null {
  // Among scans with the same record, only a lookup has the shared text.
  const [scan] = orderBy(
    findBarcodeScans(scans, barcode),
    [
      ({ productRecord }) => productRecord?.updatedAt ?? 0,
      ({ source }) => source === 'product_record',
    ],
    ['desc', 'desc'],
  );
  const report = scan && getStoredReport(scan);
  if (!report) return null;
  return isOutdated(report, nowMs) ? { ...report, incompleteCause: 'outdated_record' } : report;
}

/** The user's own reading can confirm a product or add a warning, but never removes one. */
function mergeReports(sharedReport: SharedReport, userReport: SharedReport): SharedReport {
  if (
    userReport.incompleteCause === 'outdated_record' &&
    userReport.updatedAt < sharedReport.updatedAt
  )
    return sharedReport;

  const needsConfirmation =
    !isWarning(sharedReport.verdict) && sharedReport.incompleteCause !== null;
  const selectedReport =
    needsConfirmation || hasAdditionalWarning(userReport, sharedReport) ? userReport : sharedReport;
  const warnings = [sharedReport.verdict, userReport.verdict].filter(isWarning);
  return {
    ...selectedReport,
    ...summarizeProductRecord(sharedReport, userReport),
    verdict: maxBy(warnings, getSeverityRank) ?? selectedReport.verdict,
    updatedAt: Math.max(sharedReport.updatedAt, userReport.updatedAt),
  };
}

function resolveReport(input: BarcodeScanInput): SharedReport | null {
  const { lookup } = input;
  const product = lookup.status === 'found' ? lookup.product : null;
  const sharedReport = lookup.status === 'unavailable' ? findLastKnownReport(input) : product;
  const userReport = deriveOwnReport(input);
  return sharedReport && userReport
    ? mergeReports(sharedReport, userReport)
    : (sharedReport ?? userReport);
}

/** Resolves a barcode from the server's answer and the user's earlier scans. */
export function createBarcodeScan(input: BarcodeScanInput): ProductScanFields {
  const { barcode, lookup, scans, nowMs } = input;
  const report = resolveReport(input);
  const sharedName = lookup.status === 'found' ? lookup.product.name : null;
  const namedScan = findBarcodeScans(scans, barcode).find((scan) => scan.productName !== null);

  return addStoredAssessment({
    ...createEmptyReading(lookup.status === 'unavailable' ? 'not_read' : 'unknown_product'),
    ...(report && pick(report, ['ingredientsText', 'incompleteCause'])),
    barcode,
    productName: namedScan?.productName || sharedName || null,
    productRecord: report && productRecordSummarySchema.parse(report),
    source: 'product_record',
    labelPhotoKeys: [],
    hasConfirmedClaim: false,
    scannedAt: nowMs,
  });
}

/** Returns the user's photo that awaits reading or confirmation, if a lookup's result is unknown. */
export function findUnfinishedScan<Scan extends ProductScanFields>(
  { barcode, verdict, incompleteCause }: ProductScanFields,
  scans: Scan[],
): Scan | undefined {
  if (barcode === null || incompleteCause === null || isWarning(verdict)) return undefined;
  const scan = findBarcodeScans(scans, barcode).find(({ source }) => source !== 'product_record');
  if (!scan?.incompleteCause) return undefined;
  return scan.incompleteCause === 'not_read' || canConfirmList(scan) ? scan : undefined;
}

function expireLookup<Scan extends ProductScanFields>(scan: Scan, nowMs: number): Scan {
  const { source, productRecord } = scan;
  const isExpired =
    source === 'product_record' && productRecord && isOutdated(productRecord, nowMs);
  return isExpired ? { ...scan, incompleteCause: 'outdated_record' } : scan;
}

/** `scans` are all the scans that have the barcode of `scan`. */
function addLatestWarning<Scan extends ProductScanFields>(
  scan: Scan,
  scans: Scan[],
  nowMs: number,
): Scan {
  const { barcode, verdict, ingredientsText } = scan;
  const isOtherWarning = (otherScan: Scan): boolean =>
    isWarning(otherScan.verdict) &&
    (otherScan.verdict !== verdict || otherScan.ingredientsText !== ingredientsText);
  if (barcode === null || verdict === 'contains' || !scans.some(isOtherWarning)) return scan;

  const report = resolveReport({ barcode, lookup: { status: 'unavailable' }, scans, nowMs });
  if (!report || !isWarning(report.verdict)) return scan;
  const productRecord = summarizeProductRecord(report, scan);
  return productRecord.hasConflict ? { ...scan, productRecord } : scan;
}

/**
 * Returns `scans` as screens show them at `nowMs`. A lookup stops reassuring when its record is
 * outdated, and any scan does when the last known report for its barcode is a warning.
 */
export function refreshScans<Scan extends ProductScanFields>(scans: Scan[], nowMs: number): Scan[] {
  const barcodeGroups = Object.values(groupBy(scans, ({ barcode }) => barcode ?? ''));
  return barcodeGroups.flatMap((group) =>
    group.map((scan) => addLatestWarning(expireLookup(scan, nowMs), group, nowMs)),
  );
}
