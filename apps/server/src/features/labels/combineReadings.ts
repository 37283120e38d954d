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
import { getLabelLayout } from '@platesift/domain/labels';

/** Leaves room for the findings of the text that is cut off. */
const MAX_TRANSCRIPT_LENGTH = MAX_LABEL_TEXT_LENGTH * 0.8;

function truncateTranscript({ text, uncertainRanges }: Transcript, maxLength: number): Transcript {
  return {
    text: text.slice(0, maxLength),
    uncertainRanges: uncertainRanges
      .filter(({ end }) => end <= maxLength)
      .slice(0, MAX_UNCERTAIN_RANGE_COUNT),
  };
}

/** Combines the photos of one label, the one with the list's heading first. */
export function combineReadings(readings: PhotoReading[]): PhotoReading {
  const ordered = sortBy(readings, [
    ({ text }) => (getLabelLayout(text).headings.length > 0 ? 0 : 1),
  ]);
  const joined = joinIndependentTranscripts(uniqBy(ordered, ({ text }) => normalizeText(text)));
  const transcript = appendMissedFindings(
    truncateTranscript(joined, MAX_TRANSCRIPT_LENGTH),
    readings.flatMap(({ text }) => findFlags(text)),
  );
  return {
    ...truncateTranscript(transcript, MAX_LABEL_TEXT_LENGTH),
    incompleteCause:
      joined.text.length > MAX_TRANSCRIPT_LENGTH ? 'end_missing' : combineCauses(ordered),
  };
}

/**
 * A photo without a complete list may show an allergen statement that was only partly read, so it
 * makes the whole label incomplete.
 */
function combineCauses(readings: PhotoReading[]): IncompleteCause | null {
  const [first, ...others] = readings.map(({ incompleteCause }) => incompleteCause);
  return first ?? (others.every((cause) => cause === null) ? null : 'low_confidence');
}
