import type { UncertainRange } from '@platesift/domain/records';
import type { Gap } from '../completeness/gaps';
import { endsSentence } from '../completeness/typography';
import type { Row } from '../layout/rows';
import { isUncertainWord } from '../recognition/words';

/** The text that the user compares with the photo. */
export interface Transcript {
  text: string;
  uncertainRanges: UncertainRange[];
}

const GAP_MARK = '…';

export function createTranscript(text: string, kind?: UncertainRange['kind']): Transcript {
  return { text, uncertainRanges: kind ? [{ kind, start: 0, end: text.length }] : [] };
}

function joinTranscripts(parts: Transcript[], separator: string): Transcript {
  let offset = 0;
  const uncertainRanges = parts.flatMap((part) => {
    const partOffset = offset;
    offset += part.text.length + separator.length;
    return part.uncertainRanges.map(({ kind, start, end }) => ({
      kind,
      start: start + partOffset,
      end: end + partOffset,
    }));
  });
  return { text: parts.map(({ text }) => text).join(separator), uncertainRanges };
}

/** Adds full stops between the parts, so that a final "free from" cannot negate the next part. */
export function joinIndependentTranscripts(parts: Transcript[]): Transcript {
  const sentences = parts
    .filter(({ text }) => text !== '')
    .map((part, index, { length }) =>
      index === length - 1 || endsSentence(part.text) ? part : { ...part, text: `${part.text}.` },
    );
  return joinTranscripts(sentences, '\n\n');
}

function transcribeRow(row: Row, gaps: Gap[]): Transcript {
  const getGapMarks = (wordIndex: number): Transcript[] =>
    gaps.some((gap) => gap.row === row && gap.wordIndex === wordIndex)
      ? [createTranscript(GAP_MARK, 'gap')]
      : [];
  const parts = row.words.flatMap((word, wordIndex) => [
    ...getGapMarks(wordIndex),
    createTranscript(word.text, isUncertainWord(word) ? 'word' : undefined),
  ]);
  return joinTranscripts([...parts, ...getGapMarks(row.words.length)], ' ');
}

export function transcribeRows(rows: Row[], gaps: Gap[]): Transcript {
  return joinTranscripts(
    rows.map((row) => transcribeRow(row, gaps)),
    '\n',
  );
}
