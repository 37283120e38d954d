import { capitalize, minBy, uniq } from 'es-toolkit';
import { formatList } from '../text';
import { type Classification, type FindingKind, type GlutenFinding, SEVERITIES } from './types';

const KINDS_BY_CERTAINTY = Object.keys(SEVERITIES);

const CLAIM_CONFLICT = 'This conflicts with the gluten-free claim, so check with the maker.';

/** `grains` is a phrase such as "wheat and barley", or null if the text names no grain. */
const REASONS: Record<FindingKind, (grains: string | null) => string> = {
  source: (grains) => (grains ? `A source of gluten: ${grains}.` : 'Gluten is named on the label.'),
  declaration: (grains) => `The label says that this contains ${grains ?? 'gluten'}.`,
  implied_source: (grains) => `Usually made from ${grains}, which contains gluten.`,
  gluten_warning: () => 'The label says that this may not be gluten-free.',
  advisory: (grains) => `The maker warns that this may contain ${grains ?? 'gluten'}.`,
  unreadable_advisory: () =>
    'The allergens in this warning could not all be read. Check them on the packet.',
  misreading: (grains) =>
    `${capitalize(grains ?? 'gluten')} may have been misread here. Check the word on the packet.`,
  oats: () =>
    'Oats are often contaminated with wheat or barley, and some people react even to gluten-free oats.',
  unspecified_source: () => 'Often made with wheat or barley, and its source is not given.',
  processed_derivative: (grains) =>
    `Made from ${grains}, but so highly processed that it is generally considered suitable for a gluten-free diet.`,
};

function formatGrains(classifications: Classification[]): string | null {
  const grains = uniq(classifications.flatMap(({ grain }) => grain ?? []));
  return formatList(grains) || null;
}

/** Merges the classifications of one ingredient or statement into its most severe finding. */
export function createFinding(
  classifications: Classification[],
  hasProductClaim: boolean,
): GlutenFinding | null {
  const primary = minBy(classifications, ({ kind }) => KINDS_BY_CERTAINTY.indexOf(kind));
  if (!primary) return null;
  const severity = SEVERITIES[primary.kind];
  const grains = formatGrains(classifications.filter(({ kind }) => kind === primary.kind));
  const reason = REASONS[primary.kind](grains);
  const hasConflict = hasProductClaim && severity === 'contains';
  return {
    kind: primary.kind,
    grain: primary.grain,
    severity,
    reason: hasConflict ? `${reason} ${CLAIM_CONFLICT}` : reason,
  };
}
