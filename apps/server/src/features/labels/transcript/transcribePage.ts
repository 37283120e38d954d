import { assessLabelText, type LabelAssessment } from '@platesift/domain/gluten';
import type { TextRange } from '@platesift/domain/text';
import { findGaps } from '../completeness/gaps';
import { findPassages } from '../completeness/passages';
import type { Page } from '../imaging/page';
import {
  type IndexedRow,
  overlapsAnyRange,
  overlapsRange,
  type PageText,
} from '../layout/pageText';
import { getWords } from '../recognition/lineReadings';
import { countKnownWords, joinWords } from '../recognition/words';
import { transcribeRows, type Transcript } from './transcripts';

/** Matches claims as well as warnings, in all six languages. */
const GLUTEN_MENTION_PATTERN = /glut[ei]n/i;
const ENUMERATION_PATTERN = /[\p{L})][,;]\s|\s-\s/u;

function findUnheadedLists({ text, rows, lists }: PageText): TextRange[] {
  return lists.filter((list) => {
    const words = getWords(rows.filter((row) => overlapsRange(row, list)));
    return ENUMERATION_PATTERN.test(text.slice(list.start, list.end)) && countKnownWords(words) > 1;
  });
}

function selectParagraphs(pageText: PageText, flaggedRanges: TextRange[]): IndexedRow[][] {
  const { paragraphs, headings, headedLists, declarations, advisories } = pageText;
  const relevantRanges = [
    ...headings,
    ...headedLists,
    ...findUnheadedLists(pageText),
    ...declarations,
    ...advisories,
    ...flaggedRanges,
  ];
  const isRelevant = (row: IndexedRow): boolean =>
    overlapsAnyRange(row, relevantRanges) || GLUTEN_MENTION_PATTERN.test(joinWords(row.words));
  return paragraphs.filter((rows) => rows.some(isRelevant));
}

function summarizeFindings({ flagged, hasGlutenFreeClaim }: LabelAssessment): string {
  return JSON.stringify([hasGlutenFreeClaim, flagged.map(({ kind, grain }) => [kind, grain])]);
}

/** Leaves out nutrition tables and other packet text, unless that would change a finding. */
export function transcribePage({ image }: Page, pageText: PageText): Transcript {
  const assessment = assessLabelText(pageText.text, { source: 'ocr' });
  const gaps = findPassages(pageText).flatMap(({ rows }) => findGaps(image, rows));
  const excerpt = transcribeRows(selectParagraphs(pageText, assessment.flagged).flat(), gaps);

  const excerptAssessment = assessLabelText(excerpt.text, { source: 'ocr' });
  const hasSameFindings = summarizeFindings(excerptAssessment) === summarizeFindings(assessment);
  return hasSameFindings ? excerpt : transcribeRows(pageText.rows, []);
}
