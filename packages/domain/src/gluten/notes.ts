import { getDisplayText, hasRole, type Role, type Token } from '../labels';
import type { LabelNote } from './types';

const EXPLANATIONS: [Role, string][] = [
  ['buckwheat', 'Despite its name, buckwheat is not related to wheat and has no gluten.'],
  ['maltodextrin', 'Maltodextrin is not malt. It is a highly processed starch.'],
  ['maltSweetener', 'This is a sweetener, not barley malt.'],
  ['glutinousRice', 'Glutinous means sticky. Glutinous rice has no gluten.'],
  ['cornGluten', 'Corn gluten is a maize protein, not the gluten of wheat, barley or rye.'],
  [
    'yeastExtract',
    'Yeast extract is usually gluten-free, but some is made from brewer’s yeast. Ask the maker if you are unsure.',
  ],
];

/** Explains the first occurrence of each similar term, in text order. */
export function createNotes(text: string, tokens: Token[]): LabelNote[] {
  return EXPLANATIONS.flatMap(([role, explanation]) => {
    const token = tokens.find((candidate) => hasRole(candidate, role));
    if (!token) return [];
    return { term: getDisplayText(text, token), explanation, start: token.start, end: token.end };
  }).sort((first, second) => first.start - second.start);
}
