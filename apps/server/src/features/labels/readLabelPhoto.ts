import type { IncompleteCause } from '@platesift/domain/records';
import type { RecognizeLines } from '../../services/ocr/types';
import { findIncompleteCause } from './completeness/incompleteCause';
import { decodePhoto } from './imaging/grayImage';
import { createPageText } from './layout/pageText';
import { arrangeRows, getText } from './layout/rows';
import { findUprightPage } from './recognition/orientation';
import { readAllLines, readWholePage, rereadDoubtfulLines } from './recognition/passes';
import { appendMissedFindings, findTermFlags } from './transcript/missedFindings';
import { transcribePage } from './transcript/transcribePage';
import type { Transcript } from './transcript/transcripts';

export interface PhotoReading extends Transcript {
  incompleteCause: IncompleteCause | null;
}

/** Reads one photo in up to three passes. A later pass runs only if it could change the verdict. */
export async function readLabelPhoto(
  recognizeLines: RecognizeLines,
  photo: Buffer,
): Promise<PhotoReading> {
  const sampledPage = await findUprightPage(recognizeLines, await decodePhoto(photo));
  const { page } = sampledPage;

  let readings = await readAllLines(recognizeLines, sampledPage);
  const flags = findTermFlags(getText(arrangeRows(readings)));
  if (!flags.some(({ severity, grain }) => severity === 'contains' && grain !== null)) {
    const { preferred, rejected } = await rereadDoubtfulLines(recognizeLines, page, readings);
    readings = preferred;
    flags.push(...findTermFlags(getText(arrangeRows(rejected))));
  }

  const pageText = createPageText(arrangeRows(readings));
  const incompleteCause = findIncompleteCause(page, readings, pageText);
  const hasCertainTerm = findTermFlags(pageText.text).some(({ kind }) => kind !== 'misreading');
  if (incompleteCause !== null && !hasCertainTerm) {
    flags.push(...findTermFlags(await readWholePage(recognizeLines, page, readings)));
  }
  return { ...appendMissedFindings(transcribePage(page, pageText), flags), incompleteCause };
}
