import type { GlutenFlag } from '@platesift/domain/gluten';
import type { OcrEngine } from '../../services/ocr/ocrPool';
import type { RecognizeLines } from '../../services/ocr/types';
import { assessCompleteness, type Completeness } from './completeness/assessCompleteness';
import { hasOverlookedListWord } from './completeness/overlookedWords';
import { createPageText } from './layout/pageText';
import { arrangeRows, getText } from './layout/rows';
import type { LineReading } from './recognition/lineReadings';
import { findUprightPage, type SampledPage } from './recognition/orientation';
import {
  readAllLines,
  readOverlookedPrint,
  readWholePage,
  rereadUncertainLines,
} from './recognition/passes';
import { correctSpelling } from './recognition/spelling';
import { appendMissedFindings, findTermFlags, isHalfReadClaim } from './transcript/missedFindings';
import { transcribePage } from './transcript/transcribePage';
import { createTranscript, type Transcript } from './transcript/transcripts';

export interface PhotoReading extends Transcript, Completeness {}

function isExactTerm({ kind }: GlutenFlag): boolean {
  return kind !== 'misreading';
}

function isCertainTerm(flag: GlutenFlag): boolean {
  return isExactTerm(flag) && !isHalfReadClaim(flag);
}

/** True if the reading would reassure, or if only unread print may be what prevents that. */
function needsOverlookedPrint(
  { incompleteCause, isStatementPanel }: Completeness,
  flags: GlutenFlag[],
): boolean {
  // A user's settings can lift a warning about oats.
  if (flags.some((flag) => isCertainTerm(flag) && flag.grain !== 'oats')) return false;
  return incompleteCause === null || incompleteCause === 'low_confidence' || isStatementPanel;
}

function findLineFlags(readings: LineReading[]): GlutenFlag[] {
  return findTermFlags(getText(arrangeRows(readings)));
}

/** Returns the best reading of each line, and the gluten terms of all its readings. */
async function readPageLines(
  recognizeLines: RecognizeLines,
  sampledPage: SampledPage,
): Promise<{ readings: LineReading[]; flags: GlutenFlag[] }> {
  const readings = await readAllLines(recognizeLines, sampledPage);
  const flags = findLineFlags(readings);
  if (flags.some(({ severity, grain }) => severity === 'contains' && grain !== null)) {
    return { readings, flags };
  }
  const { preferred, rejected } = await rereadUncertainLines(
    recognizeLines,
    sampledPage.page,
    readings,
  );
  return {
    readings: preferred,
    flags: [...flags, ...[preferred, rejected].flatMap(findLineFlags)],
  };
}

/** Reads one photo in up to four passes. A later pass runs only if it could change the verdict. */
export async function readLabelPhoto(engine: OcrEngine, photo: Buffer): Promise<PhotoReading> {
  const { recognizeLines } = engine;
  const sampledPage = await findUprightPage(engine, photo);
  const { page } = sampledPage;
  const { readings, flags } = await readPageLines(recognizeLines, sampledPage);
  const pageText = createPageText(arrangeRows(readings.map(correctSpelling)));
  const completeness = assessCompleteness(page, readings, pageText);

  const hasExactTerm = flags.some(isExactTerm);
  if (completeness.incompleteCause !== null && !hasExactTerm) {
    flags.push(...findTermFlags(await readWholePage(recognizeLines, page, readings)));
  }
  if (needsOverlookedPrint(completeness, flags)) {
    const { alignedGroups, rotatedGroups } = await readOverlookedPrint(
      engine,
      photo,
      page,
      readings,
    );
    const overlookedFlags = [...alignedGroups, ...rotatedGroups].flatMap(findLineFlags);
    flags.push(...overlookedFlags.filter(isCertainTerm));
    if (hasOverlookedListWord(pageText, alignedGroups.flat()))
      completeness.incompleteCause ??= 'low_confidence';
  }

  // Noise that is read as text sometimes resembles a food, so only exact gluten terms are kept.
  const isNoise =
    completeness.incompleteCause === 'illegible' && pageText.headings.length === 0 && !hasExactTerm;
  const transcript = isNoise
    ? appendMissedFindings(createTranscript(''), flags.filter(isExactTerm))
    : appendMissedFindings(transcribePage(page, pageText), flags);
  return { ...transcript, ...completeness };
}
