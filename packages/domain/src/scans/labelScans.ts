import { assessScan, getSeverityRank, getStoredAssessment } from '../gluten';
import { DEFAULT_DIET_SETTINGS, type IncompleteCause, type ProductScanFields } from '../records';
import { getStoredReport, hasAdditionalWarning, summarizeProductRecord } from './reports';

export type LabelReading = Pick<
  ProductScanFields,
  'ingredientsText' | 'incompleteCause' | 'uncertainRanges'
>;

type UnassessedScan = Omit<ProductScanFields, 'ingredients' | 'flagged' | 'verdict'>;
type NewLabel = LabelReading & Pick<ProductScanFields, 'source' | 'labelPhotoKeys' | 'scannedAt'>;
type MarkedText = Pick<ProductScanFields, 'ingredientsText' | 'uncertainRanges'>;

export function createEmptyReading(incompleteCause: IncompleteCause): LabelReading {
  return { ingredientsText: '', incompleteCause, uncertainRanges: [] };
}

export function addStoredAssessment(scan: UnassessedScan): ProductScanFields {
  return { ...scan, ...getStoredAssessment(assessScan(scan, DEFAULT_DIET_SETTINGS)) };
}

/** A whole list in one photo may lack the advisory that the user photographed or typed before. */
function omitsPreviousWarning(label: NewLabel, previous: ProductScanFields): boolean {
  return (
    label.source === 'ocr' &&
    previous.source !== 'product_record' &&
    hasAdditionalWarning(previous, label)
  );
}

/** `previous` is an earlier scan of the same product, whose barcode, name and record carry over. */
export function createLabelScan(label: NewLabel, previous?: ProductScanFields): ProductScanFields {
  const sharedReport = previous && getStoredReport(previous);
  const needsConfirmation = previous && omitsPreviousWarning(label, previous);
  return addStoredAssessment({
    ...label,
    incompleteCause: label.incompleteCause ?? (needsConfirmation ? 'warning_missing' : null),
    barcode: previous?.barcode ?? null,
    productName: previous?.productName ?? null,
    productRecord: sharedReport ? summarizeProductRecord(sharedReport, label) : null,
    hasConfirmedClaim: false,
  });
}

/** True if `previous` was unknown, or if `scan` extends its photos without losing a warning. */
export function isSupersededBy(previous: ProductScanFields, scan: ProductScanFields): boolean {
  const previousOutcome = assessScan(previous, DEFAULT_DIET_SETTINGS).outcome;
  if (previousOutcome === 'unreadable') return true;
  const { outcome } = assessScan(scan, DEFAULT_DIET_SETTINGS);
  const sharesPhotos = previous.labelPhotoKeys.some((key) => scan.labelPhotoKeys.includes(key));
  return sharesPhotos && getSeverityRank(outcome) >= getSeverityRank(previousOutcome);
}

/** Keeps the uncertain ranges that precede or follow all differences between the two texts. */
export function replaceLabelText(
  { ingredientsText: oldText, uncertainRanges }: MarkedText,
  newText: string,
): MarkedText {
  const lengthChange = newText.length - oldText.length;
  return {
    ingredientsText: newText,
    uncertainRanges: uncertainRanges.flatMap(({ kind, start, end }) => {
      // Each comparison includes the adjacent character, so an extended word counts as edited.
      if (newText.slice(0, end + 1) === oldText.slice(0, end + 1)) return { kind, start, end };
      if (start === 0 || !newText.endsWith(oldText.slice(start - 1))) return [];
      return { kind, start: start + lengthChange, end: end + lengthChange };
    }),
  };
}
