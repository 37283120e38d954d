import { assessLabelText, type LabelAssessment } from '@platesift/domain/gluten';
import type { TextRange } from '@platesift/domain/text';
import { findGaps } from '../completeness/gaps';
import { findListPassages } from '../completeness/passages';
import type { Page } from '../../../services/ocr/imaging/page';
import {
  type IndexedRow,
  isEnumeration,
  overlapsAnyRange,
  resemblesTableRow,
  type PageText,
} from '../layout/pageText';
import { joinWords } from '../recognition/words';
import { transcribeRows, type Transcript } from './transcripts';

/** Matches claims as well as warnings, in all six languages. */
const GLUTEN_MENTION_PATTERN = /glut[ei]n/i;

/** Returns the paragraphs that have a list, a statement or a flag, without text above a heading. */
function selectRows(pageText: PageText, flaggedRanges: TextRange[]): IndexedRow[] {
  const { paragraphs, headedLists, lists, declarations, advisories } = pageText;
  const isRelevant = (row: IndexedRow): boolean =>
    overlapsAnyRange(row, [...headedLists, ...flaggedRanges]) ||
    GLUTEN_MENTION_PATTERN.test(joinWords(row.words)) ||
    (overlapsAnyRange(row, [...declarations, ...advisories]) && !resemblesTableRow(row)) ||
    (overlapsAnyRange(row, lists) && isEnumeration(row));

  return paragraphs.flatMap((rows) => {
    const relevantRow = rows.find(isRelevant);
    if (!relevantRow) return [];
    return overlapsAnyRange(relevantRow, headedLists)
      ? rows.slice(rows.indexOf(relevantRow))
      : rows;
  });
}

function summarizeFindings({ flagged, hasGlutenFreeClaim }: LabelAssessment): string {
  return JSON.stringify([hasGlutenFreeClaim, flagged.map(({ kind, grain }) => [kind, grain])]);
}

/** Leaves out nutrition tables and other packet text, unless that would change a finding. */
export function transcribePage({ image }: Page, pageText: PageText): Transcript {
  const assessment = assessLabelText(pageText.text, { source: 'ocr' });
  const gaps = findListPassages(pageText).flatMap(({ rows }) => findGaps(image, rows));
  const excerpt = transcribeRows(selectRows(pageText, assessment.flagged), gaps);

  const excerptAssessment = assessLabelText(excerpt.text, { source: 'ocr' });
  const hasSameFindings = summarizeFindings(excerptAssessment) === summarizeFindings(assessment);
  return hasSameFindings ? excerpt : transcribeRows(pageText.rows, []);
}
