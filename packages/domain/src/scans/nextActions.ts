import { assessLabelText, assessScan, type LabelAssessment, type ScanInput } from '../gluten';
import type { DietSettings } from '../records';

export type NextAction =
  'repeat_lookup' | 'repeat_reading' | 'photograph' | 'retake' | 'confirm' | 'edit' | 'type';

/** True if the user's own text has an ingredient list that only awaits their confirmation. */
export function canConfirmList({ ingredientsText, source, incompleteCause }: ScanInput): boolean {
  // Confirming a shared text would make one careless tap the second account that agrees with it.
  if (source === 'product_record' || incompleteCause === null) return false;
  return assessLabelText(ingredientsText, { source }).incompleteCause === null;
}

/** True if a claim elsewhere on the packet would make `scan` likely free, or can be withdrawn. */
export function canConfirmClaim(scan: ScanInput, settings: DietSettings): boolean {
  const isLikelyFree = (hasConfirmedClaim: boolean): boolean =>
    assessScan({ ...scan, hasConfirmedClaim }, settings).outcome === 'likely_free';
  return scan.hasConfirmedClaim || (isLikelyFree(true) && !isLikelyFree(false));
}

/** Returns the action that can resolve an unread or unknown scan, or null if it needs none. */
export function getNextAction(
  scan: ScanInput,
  { outcome, incompleteCause }: LabelAssessment,
  canRequestRetake: boolean,
): NextAction | null {
  const isLookup = scan.source === 'product_record';
  if (incompleteCause === 'not_read') return isLookup ? 'repeat_lookup' : 'repeat_reading';
  if (outcome !== 'unreadable') return null;
  if (isLookup) return 'photograph';
  if (scan.source === 'typed') return 'edit';

  const isIllegible =
    scan.ingredientsText === '' || incompleteCause === 'no_text' || incompleteCause === 'illegible';
  if (isIllegible && canRequestRetake) return 'retake';
  return canConfirmList(scan) ? 'confirm' : 'type';
}
