import { maxBy, pick } from 'es-toolkit';
import type { ProductResponse } from '../contracts/labels';
import { getSeverityRank, isWarning } from '../gluten';
import { deriveProductRecord, RECENT_SUBMISSION_AGE_MS } from '../products';
import { productRecordSummarySchema, type ProductScanFields } from '../records';
import { addStoredAssessment, createEmptyReading } from './labelScans';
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

/** Derives the record that the server would return if the user were the only submitter. */
function deriveOwnReport({ barcode, scans, nowMs }: BarcodeScanInput): SharedReport | null {
  const scan = findOwnReading(scans, barcode);
  if (!scan) return null;
  const submission = { ...scan, name: '', submitterId: VIEWER_ID, submittedAt: scan.scannedAt };
  return deriveProductRecord({ barcode, submissions: [submission], viewerId: VIEWER_ID, nowMs });
}

function findLastKnownReport({ barcode, scans, nowMs }: BarcodeScanInput): SharedReport | null {
  const reports = findBarcodeScans(scans, barcode).flatMap((scan) => getStoredReport(scan) ?? []);
  const report = maxBy(reports, ({ updatedAt }) => updatedAt);
  if (!report) return null;
  const isOutdated = nowMs - report.updatedAt > RECENT_SUBMISSION_AGE_MS;
  return isOutdated ? { ...report, incompleteCause: 'outdated_record' } : report;
}

/** The user's own reading can confirm a product or add a warning, but never removes one. */
function mergeReports(shared: SharedReport, own: SharedReport): SharedReport {
  if (own.incompleteCause === 'outdated_record' && own.updatedAt < shared.updatedAt) return shared;

  const needsConfirmation = !isWarning(shared.verdict) && shared.incompleteCause !== null;
  const selected = needsConfirmation || hasAdditionalWarning(own, shared) ? own : shared;
  const warnings = [shared.verdict, own.verdict].filter(isWarning);
  return {
    ...selected,
    ...summarizeProductRecord(shared, own),
    verdict: maxBy(warnings, getSeverityRank) ?? selected.verdict,
    updatedAt: Math.max(shared.updatedAt, own.updatedAt),
  };
}

/** Resolves a barcode from the server's answer and the user's earlier scans. */
export function createBarcodeScan(input: BarcodeScanInput): ProductScanFields {
  const { barcode, lookup, scans, nowMs } = input;
  const isUnavailable = lookup.status === 'unavailable';
  const product = lookup.status === 'found' ? lookup.product : null;
  const shared = isUnavailable ? findLastKnownReport(input) : product;
  const own = deriveOwnReport(input);
  const report = shared && own ? mergeReports(shared, own) : (shared ?? own);
  const namedScan = findBarcodeScans(scans, barcode).find((scan) => scan.productName !== null);

  return addStoredAssessment({
    ...createEmptyReading(isUnavailable ? 'not_read' : 'unknown_product'),
    ...(report && pick(report, ['ingredientsText', 'incompleteCause'])),
    barcode,
    productName: namedScan?.productName || product?.name || null,
    productRecord: report && productRecordSummarySchema.parse(report),
    source: 'product_record',
    labelPhotoKeys: [],
    hasConfirmedClaim: false,
    scannedAt: nowMs,
  });
}
