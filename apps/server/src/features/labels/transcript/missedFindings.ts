import {
  assessLabelText,
  type FindingKind,
  getSeverityRank,
  type GlutenFlag,
} from '@platesift/domain/gluten';
import { uniq } from 'es-toolkit';
import { createTranscript, joinIndependentTranscripts, type Transcript } from './transcripts';

/** These arise from a missing word, as in "flour" without "rice", so a poor reading has many. */
const KINDS_WITHOUT_GLUTEN_TERM: FindingKind[] = [
  'implied_source',
  'unspecified_source',
  'unreadable_advisory',
];

export function findFlags(text: string): GlutenFlag[] {
  return assessLabelText(text, { source: 'ocr' }).flagged;
}

/** Returns the flags of `text` that name gluten or a grain. */
export function findTermFlags(text: string): GlutenFlag[] {
  return findFlags(text).filter(({ kind }) => !KINDS_WITHOUT_GLUTEN_TERM.includes(kind));
}

function isCoveredBy(flag: GlutenFlag, other: GlutenFlag): boolean {
  return (
    (flag.grain === null || flag.grain === other.grain) &&
    getSeverityRank(other.severity) >= getSeverityRank(flag.severity) &&
    // A user's settings or a confirmed claim can lift these two warnings.
    (other.kind === flag.kind || (other.grain !== 'oats' && other.kind !== 'unspecified_source'))
  );
}

/** True for "gluten" outside a statement, which is what remains of a badly read "gluten free". */
export function isHalfReadClaim({ grain, kind }: GlutenFlag): boolean {
  return grain === null && (kind === 'source' || kind === 'misreading');
}

/** Appends, as uncertain text, the ingredients of `flags` that `transcript` does not warn about. */
export function appendMissedFindings(transcript: Transcript, flags: GlutenFlag[]): Transcript {
  const { flagged: ownFlags, hasGlutenFreeClaim } = assessLabelText(transcript.text, {
    source: 'ocr',
  });
  const missedFlags = flags
    .filter((flag) => !ownFlags.some((ownFlag) => isCoveredBy(flag, ownFlag)))
    .filter((flag) => !(hasGlutenFreeClaim && isHalfReadClaim(flag)));
  const excerpts = uniq(missedFlags.map(({ ingredient }) => ingredient));
  return joinIndependentTranscripts([
    transcript,
    ...excerpts.map((excerpt) => createTranscript(excerpt, 'word')),
  ]);
}
