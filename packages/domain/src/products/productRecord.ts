import { millisecondsInDay } from 'date-fns/constants';
import { orderBy, sum, zip } from 'es-toolkit';
import type { LabelOutcome, ProductResponse } from '../contracts/labels';
import { assessLabelText, getSeverityRank, isWarning } from '../gluten';
import { DEFAULT_DIET_SETTINGS, type IncompleteCause, MAX_LABEL_TEXT_LENGTH } from '../records';

/** One account's reading of a product's label. */
export interface ProductSubmission {
  /** Null after the account was deleted. */
  submitterId: string | null;
  name: string;
  ingredientsText: string;
  source: 'ocr' | 'typed';
  incompleteCause: IncompleteCause | null;
  hasConfirmedClaim: boolean;
  submittedAt: number;
}

interface ProductRecordInput {
  barcode: string;
  submissions: ProductSubmission[];
  /** The account that asks. Its own submission needs no second account. */
  viewerId: string | null;
  nowMs: number;
}

interface Report extends ProductSubmission {
  /** `ingredientsText` with the confirmed claim, which the phone assesses again. */
  sharedText: string;
  /** With default settings. */
  outcome: LabelOutcome;
  /** The outcome's severity rank under each of `VIEWER_OPTIONS`. */
  severityRanks: number[];
}

const CLAIM_LINE = 'Gluten-free.\n';
const MAX_SUBMISSION_AGE_MS = 365 * millisecondsInDay;
const MIN_AGREEING_ACCOUNT_COUNT = 2;

/** Everything on a viewer's phone that can lift a warning from the shared text. */
const VIEWER_OPTIONS = [false, true].flatMap((eatsGlutenFreeOats) =>
  [false, true].map((hasConfirmedClaim) => ({
    settings: { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats },
    hasConfirmedClaim,
  })),
);

function getSharedText({ ingredientsText, hasConfirmedClaim }: ProductSubmission): string {
  const needsClaimLine =
    hasConfirmedClaim &&
    ingredientsText.length + CLAIM_LINE.length <= MAX_LABEL_TEXT_LENGTH &&
    !assessLabelText(ingredientsText).hasGlutenFreeClaim;
  return needsClaimLine ? CLAIM_LINE + ingredientsText : ingredientsText;
}

function createReport(submission: ProductSubmission): Report {
  const sharedText = getSharedText(submission);
  const options = {
    source: 'product_record',
    incompleteCause: submission.incompleteCause,
  } as const;
  return {
    ...submission,
    sharedText,
    outcome: assessLabelText(sharedText, options).outcome,
    severityRanks: VIEWER_OPTIONS.map((viewerOptions) =>
      getSeverityRank(assessLabelText(sharedText, { ...options, ...viewerOptions }).outcome),
    ),
  };
}

/** False for an unreadable label, which must not replace the account's earlier submission. */
export function isUsableSubmission(
  submission: Pick<ProductSubmission, 'ingredientsText' | 'source' | 'incompleteCause'>,
): boolean {
  const { ingredientsText, source, incompleteCause } = submission;
  return assessLabelText(ingredientsText, { source, incompleteCause }).outcome !== 'unreadable';
}

/**
 * True if `selected` may reassure the viewer: no report is more severe under any viewer's options,
 * and the viewer or two existing accounts read a whole list. A deleted account never counts, since
 * its owner could register again and agree with themselves.
 */
function isConfirmed(selected: Report, reports: Report[], viewerId: string | null): boolean {
  const isMostSevere = reports.every((report) =>
    zip(report.severityRanks, selected.severityRanks).every(([rank, limit]) => rank <= limit),
  );
  const accountIds = new Set(
    reports.flatMap((report) =>
      report.incompleteCause === null ? (report.submitterId ?? []) : [],
    ),
  );
  const isOwnReading = viewerId !== null && accountIds.has(viewerId);
  return isMostSevere && (isOwnReading || accountIds.size >= MIN_AGREEING_ACCOUNT_COUNT);
}

function hasConflict(reports: Report[]): boolean {
  const outcomes = new Set(reports.map((report) => report.outcome));
  // One report with the claim from the front of the pack and one without it do not conflict.
  return outcomes.size > 1 && reports.some((report) => isWarning(report.outcome));
}

/** Derives the shared record that `viewerId` sees, or null if no submission is usable. */
export function deriveProductRecord({
  barcode,
  submissions,
  viewerId,
  nowMs,
}: ProductRecordInput): ProductResponse | null {
  const newestFirst = orderBy(submissions.filter(isUsableSubmission), ['submittedAt'], ['desc']);
  const recent = newestFirst.filter(
    ({ submittedAt }) => nowMs - submittedAt <= MAX_SUBMISSION_AGE_MS,
  );
  const reports = (recent.length > 0 ? recent : newestFirst.slice(0, 1)).map(createReport);
  const [newest] = reports;
  const [selected] = orderBy(
    reports,
    [(report) => getSeverityRank(report.outcome), (report) => sum(report.severityRanks)],
    ['desc', 'desc'],
  );
  if (!newest || !selected) return null;

  // The cause is also set beside a warning, because the viewer's oats setting may lift the warning.
  const recordCause = isConfirmed(selected, reports, viewerId) ? null : 'unconfirmed_record';
  const { verdict, incompleteCause } = assessLabelText(selected.sharedText, {
    source: 'product_record',
    incompleteCause:
      recent.length === 0 ? 'outdated_record' : (recordCause ?? selected.incompleteCause),
  });
  return {
    barcode,
    name: newestFirst.find(({ name }) => name !== '')?.name ?? '',
    ingredientsText: selected.sharedText,
    verdict,
    incompleteCause,
    sourceScanCount: reports.length,
    hasConflict: hasConflict(reports),
    updatedAt: newest.submittedAt,
  };
}
