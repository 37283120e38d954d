import type { TextRange } from '../text';
import { parseSections, type SectionKind } from './sections';

/** One range for each sentence, in text order, with its final full stop. */
export interface LabelLayout {
  headings: TextRange[];
  lists: TextRange[];
  declarations: TextRange[];
  advisories: TextRange[];
}

export function getLabelLayout(text: string): LabelLayout {
  const sections = parseSections(text);
  const getRanges = (kind: SectionKind): TextRange[] =>
    sections.filter((section) => section.kind === kind).map(({ start, end }) => ({ start, end }));
  return {
    headings: getRanges('heading'),
    lists: getRanges('list'),
    declarations: getRanges('declaration'),
    advisories: getRanges('advisory'),
  };
}
