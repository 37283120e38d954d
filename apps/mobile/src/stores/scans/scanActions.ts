import type { ProductScanFields } from '@platesift/domain/records';
import {
  addStoredAssessment,
  createLabelScan,
  isSupersededBy,
  type LabelReading,
  replaceLabelText,
} from '@platesift/domain/scans';
import type { Session } from '../../runtime/session';
import type { Scan } from './scanRecords';
import { scheduleSubmission } from './submissions';

interface NewLabelScan {
  scanId: string;
  reading: LabelReading;
  /** Empty for a typed label. */
  photoKeys: string[];
  /** The scan of the same product that the user started from. */
  previousScan: Scan | undefined;
}

export async function saveLabelScan(
  session: Session,
  { scanId, reading, photoKeys, previousScan }: NewLabelScan,
): Promise<void> {
  const source = photoKeys.length > 0 ? 'ocr' : 'typed';
  const fields = createLabelScan(
    { ...reading, source, labelPhotoKeys: photoKeys, scannedAt: session.clock.getNowMs() },
    previousScan,
  );
  await session.records.createRecord('scans', fields, scanId);
  await scheduleSubmission(session, scanId);

  if (previousScan && isSupersededBy(previousScan, fields)) {
    await session.records.deleteRecords('scans', [previousScan.id]);
  }
}

/** Applies the changes, assesses the scan again and submits it if it is a complete label. */
export async function updateScan(
  session: Session,
  scanId: string,
  getChanges: (current: Scan) => Partial<ProductScanFields>,
): Promise<void> {
  await session.records.updateRecord('scans', scanId, (current) =>
    addStoredAssessment({ ...current, ...getChanges(current) }),
  );
  await scheduleSubmission(session, scanId);
}

/** `text` is as incomplete as `originalScan`, even if another device has confirmed its own edit. */
export function editScanText(session: Session, originalScan: Scan, text: string): Promise<void> {
  return updateScan(session, originalScan.id, (current) => ({
    ...replaceLabelText(current, text),
    incompleteCause: originalScan.incompleteCause,
  }));
}

/** Confirms only the text of `shownScan`, which another device may have changed since. */
export function confirmWholeList(session: Session, shownScan: Scan): Promise<void> {
  return updateScan(session, shownScan.id, ({ ingredientsText }) =>
    ingredientsText === shownScan.ingredientsText
      ? { incompleteCause: null, uncertainRanges: [] }
      : {},
  );
}
