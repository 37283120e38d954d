import { millisecondsInDay } from 'date-fns/constants';
import { intersection, orderBy, partition } from 'es-toolkit';
import type { LabelOutcome, ProductResponse } from '../contracts/labels';
import { assessLabelText, getSeverityRank, isWarning, type LabelOptions } from '../gluten';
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
  /** The requesting account. Its own submission needs no second account. */
  viewerId: string | null;
  nowMs: number;
}

interface Report extends ProductSubmission {
  /** `ingredientsText` with the confirmed claim, which the phone assesses again. */
  sharedText: string;
  /** With default settings. */
  outcome: LabelOutcome;
}

/** Recipes change, so an older submission can warn but cannot reassure. */
export const RECENT_SUBMISSION_AGE_MS = 365 * millisecondsInDay;

const CLAIM_LINE = 'Gluten-free.\n';
const MIN_AGREEING_ACCOUNT_COUNT = 2;

/** Everything on a viewer's phone that can lift a warning from the shared text. */
export const VIEWER_OPTIONS = [false, true].flatMap((eatsGlutenFreeOats) =>
  [false, true].map((hasConfirmedClaim) => ({
    settings: { ...DEFAULT_DIET_SETTINGS, eatsGlutenFreeOats },
    hasConfirmedClaim,
  })),
);

/** Assesses `text` as a viewer's phone does. */
function getSharedOutcome(text: string, options: LabelOptions): LabelOutcome {
  return assessLabelText(text, { ...options, source: 'product_record' }).outcome;
}

/** The response has no field for a confirmed claim, so it becomes the first line of the text. */
function getSharedText({ ingredientsText, hasConfirmedClaim }: ProductSubmission): string {
  const claimedText = CLAIM_LINE + ingredientsText;
  const addsOnlyClaim =
    hasConfirmedClaim &&
    claimedText.length <= MAX_LABEL_TEXT_LENGTH &&
    !ingredientsText.startsWith(CLAIM_LINE) &&
    getSharedOutcome(claimedText, {}) === getSharedOutcome(ingredientsText, { hasConfirmedClaim });
  return addsOnlyClaim ? claimedText : ingredientsText;
}

/** Returns the readable submissions, in their order. */
function createReports(submissions: ProductSubmission[]): Report[] {
  return submissions.flatMap((submission) => {
    const sharedText = getSharedText(submission);
    const outcome = getSharedOutcome(sharedText, { incompleteCause: submission.incompleteCause });
    return outcome === 'unreadable' ? [] : { ...submission, sharedText, outcome };
  });
}

/** False for an unreadable label, which must not replace the account's earlier submission. */
export function isUsableSubmission({
  ingredientsText,
  incompleteCause,
}: Pick<ProductSubmission, 'ingredientsText' | 'incompleteCause'>): boolean {
  return getSharedOutcome(ingredientsText, { incompleteCause }) !== 'unreadable';
}

/** Returns the reports that no other exceeds in severity, in their order. */
function findMostSevere(reports: Report[], getOutcome: (report: Report) => LabelOutcome): Report[] {
  const ranks = reports.map((report) => getSeverityRank(getOutcome(report)));
  const maxRank = Math.max(...new Set(ranks));
  return reports.filter((_, index) => ranks[index] === maxRank);
}

/** Returns the `candidates` that remain the most severe whatever a viewer's options lift. */
function findMostSevereForAllViewers(candidates: Report[], reports: Report[]): Report[] {
  if (candidates[0]?.outcome !== 'may_contain') return candidates;
  return VIEWER_OPTIONS.map((options) =>
    findMostSevere(reports, ({ sharedText, incompleteCause }) =>
      getSharedOutcome(sharedText, { ...options, incompleteCause }),
    ),
  ).reduce((remaining, mostSevere) => intersection(remaining, mostSevere), candidates);
}

/**
 * True if the viewer, or two other accounts, read a whole list. A deleted account never counts,
 * since its owner could register again and agree with themselves.
 */
function hasEnoughReaders(reports: Report[], viewerId: string | null): boolean {
  const completeReports = reports.filter((report) => report.incompleteCause === null);
  const accountIds = new Set(completeReports.flatMap((report) => report.submitterId ?? []));
  return (
    accountIds.size >= MIN_AGREEING_ACCOUNT_COUNT || (viewerId !== null && accountIds.has(viewerId))
  );
}

function hasConflict(reports: Report[]): boolean {
  const outcomes = new Set(reports.map((report) => report.outcome));
  // One report with the claim from the front of the pack and one without it do not conflict.
  return outcomes.size > 1 && reports.some((report) => isWarning(report.outcome));
}

/** Derives the shared record that `viewerId` sees, or null if no submission is readable. */
export function deriveProductRecord({
  barcode,
  submissions,
  viewerId,
  nowMs,
}: ProductRecordInput): ProductResponse | null {
  const newestFirst = orderBy(submissions, ['submittedAt'], ['desc']);
  const [recentSubmissions, outdatedSubmissions] = partition(
    newestFirst,
    ({ submittedAt }) => nowMs - submittedAt <= RECENT_SUBMISSION_AGE_MS,
  );
  const recentReports = createReports(recentSubmissions);
  const isOutdated = recentReports.length === 0;
  const reports = isOutdated ? createReports(outdatedSubmissions).slice(0, 1) : recentReports;

  const candidates = findMostSevere(reports, (report) => report.outcome);
  const [agreedReport] = findMostSevereForAllViewers(candidates, reports);
  const selectedReport = agreedReport ?? candidates[0];
  const [newestReport] = reports;
  if (!selectedReport || !newestReport) return null;

  // The cause is also set beside a warning, because the viewer's oats setting may lift the warning.
  const isConfirmed = agreedReport !== undefined && hasEnoughReaders(reports, viewerId);
  const recentCause = isConfirmed ? selectedReport.incompleteCause : 'unconfirmed_record';
  const { verdict, incompleteCause } = assessLabelText(selectedReport.sharedText, {
    source: 'product_record',
    incompleteCause: isOutdated ? 'outdated_record' : recentCause,
  });
  return {
    barcode,
    name: newestFirst.find(({ name }) => name !== '')?.name ?? '',
    ingredientsText: selectedReport.sharedText,
    verdict,
    incompleteCause,
    sourceScanCount: reports.length,
    hasConflict: hasConflict(reports),
    updatedAt: newestReport.submittedAt,
  };
}
