import { pick } from 'es-toolkit';
import type { LabelOutcome } from '../contracts/labels';
import { assessLabelText, getSeverityRank, isWarning, type LabelOptions } from '../gluten';
import { VIEWER_OPTIONS } from '../products';
import type { ProductRecordSummary, ProductScanFields } from '../records';

/** A label's text from either the user's own scan or the shared record. */
interface Report extends Pick<ProductScanFields, 'ingredientsText' | 'incompleteCause'> {
  hasConfirmedClaim?: boolean;
}

export type SharedReport = Report & ProductRecordSummary;

function getOutcome(report: Report, viewerOptions: LabelOptions): LabelOutcome {
  return assessLabelText(report.ingredientsText, {
    settings: viewerOptions.settings,
    source: 'product_record',
    incompleteCause: report.incompleteCause,
    hasConfirmedClaim: report.hasConfirmedClaim || viewerOptions.hasConfirmedClaim,
  }).outcome;
}

/** True if `report` gives a more severe warning than `otherReport` under any settings or claim. */
export function hasAdditionalWarning(report: Report, otherReport: Report): boolean {
  return VIEWER_OPTIONS.some((options) => {
    const outcome = getOutcome(report, options);
    return (
      isWarning(outcome) &&
      getSeverityRank(outcome) > getSeverityRank(getOutcome(otherReport, options))
    );
  });
}

/** Returns the summary of `sharedReport` to store with `userReport`, which the server may not have seen yet. */
export function summarizeProductRecord(
  sharedReport: SharedReport,
  userReport: Report,
): ProductRecordSummary {
  const areReadable = [sharedReport, userReport].every(
    (report) => getOutcome(report, {}) !== 'unreadable',
  );
  const differsFromUserReport =
    areReadable &&
    (hasAdditionalWarning(sharedReport, userReport) ||
      hasAdditionalWarning(userReport, sharedReport));
  return {
    ...pick(sharedReport, ['verdict', 'sourceScanCount', 'updatedAt']),
    hasConflict: sharedReport.hasConflict || differsFromUserReport,
  };
}

/** Returns the shared record as it was stored with `scan`. */
export function getStoredReport(scan: ProductScanFields): SharedReport | null {
  if (!scan.productRecord) return null;
  const { ingredientsText } = scan;
  const { incompleteCause } = assessLabelText(ingredientsText, scan);
  return { ...scan.productRecord, ingredientsText, incompleteCause };
}
