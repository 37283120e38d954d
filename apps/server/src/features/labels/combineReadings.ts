import { getLabelLayout } from '@platesift/domain/labels';
import {
  type IncompleteCause,
  MAX_LABEL_TEXT_LENGTH,
  MAX_UNCERTAIN_RANGE_COUNT,
} from '@platesift/domain/records';
import { normalizeText } from '@platesift/domain/text';
import { sortBy, uniqBy } from 'es-toolkit';
import type { PhotoReading } from './readLabelPhoto';
import { appendMissedFindings, findFlags } from './transcript/missedFindings';
import { joinIndependentTranscripts, type Transcript } from './transcript/transcripts';

interface LabelReading extends Transcript {
  incompleteCause: IncompleteCause | null;
}

/** Leaves room for the findings of any text that is cut off. */
const MAX_TRANSCRIPT_LENGTH = MAX_LABEL_TEXT_LENGTH * 0.8;
/** The causes whose advice also applies when another photo has the whole list. */
const SPECIFIC_CAUSES: IncompleteCause[] = ['cropped', 'end_missing', 'gap'];

function truncateTranscript({ text, uncertainRanges }: Transcript, maxLength: number): Transcript {
  return {
    text: text.slice(0, maxLength),
    uncertainRanges: uncertainRanges
      .filter(({ end }) => end <= maxLength)
      .slice(0, MAX_UNCERTAIN_RANGE_COUNT),
  };
}

function getDisplayRank({ text, incompleteCause }: PhotoReading): number {
  const { headings, lists } = getLabelLayout(text);
  return [incompleteCause === null, headings.length > 0, lists.length > 0, true].indexOf(true);
}

/** Any photo may hold the allergen advice, so one that was not fully read makes the label partial. */
function combineCauses([main, ...others]: PhotoReading[]): IncompleteCause | null {
  if (!main) return 'no_text';
  const partial = others.find((other) => other.incompleteCause !== null && !other.isStatementPanel);
  if (main.incompleteCause !== null || !partial) return main.incompleteCause;
  return SPECIFIC_CAUSES.find((cause) => cause === partial.incompleteCause) ?? 'low_confidence';
}

/** Combines the photos of one label into one text that starts with the ingredient list. */
export function combineReadings(readings: PhotoReading[]): LabelReading {
  const ordered = sortBy(readings, [getDisplayRank]);
  const joined = joinIndependentTranscripts(uniqBy(ordered, ({ text }) => normalizeText(text)));
  const transcript = appendMissedFindings(
    truncateTranscript(joined, MAX_TRANSCRIPT_LENGTH),
    readings.flatMap(({ text }) => findFlags(text)),
  );
  const isTruncated = joined.text.length > MAX_TRANSCRIPT_LENGTH;
  return {
    ...truncateTranscript(transcript, MAX_LABEL_TEXT_LENGTH),
    incompleteCause: isTruncated ? 'end_missing' : combineCauses(ordered),
  };
}
