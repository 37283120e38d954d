import { getScanRisk, type GlutenFlag, type LabelAssessment } from '@platesift/domain/gluten';
import type { IncompleteCause } from '@platesift/domain/records';
import { formatList } from '@platesift/domain/text';
import { uniq } from 'es-toolkit';

/** A longer ingredient, usually one with a sub-list, is left to the list of findings. */
const MAX_NAMED_INGREDIENT_LENGTH = 40;
const MAX_NAMED_INGREDIENT_COUNT = 2;

export const INCOMPLETE_CAUSE_MESSAGES: Record<IncompleteCause, string> = {
  no_ingredient_list: 'We couldn’t find an ingredient list.',
  unsupported_language: 'We can’t read this label’s language.',
  misspelled_term: 'A word looks like a misspelt gluten ingredient.',
  no_text: 'We couldn’t find any text in the photo.',
  illegible: 'The text is too blurred or too small to read.',
  start_missing: 'We couldn’t see where the list starts.',
  end_missing: 'We couldn’t see where the list ends.',
  cropped: 'Some lines run off the edge of the photo.',
  low_confidence: 'Some words were hard to read.',
  gap: 'Glare or a fold may be hiding some words.',
  device_ocr: 'Your phone read this by itself, and it can miss words.',
  not_read: 'We haven’t been able to check this yet.',
  warning_missing: 'Your last scan had a warning that this photo doesn’t show.',
  unknown_product: 'Nobody has added this product yet.',
  unconfirmed_record: 'This list hasn’t been confirmed by a second shopper.',
  outdated_record: 'This list is over a year old, and recipes change.',
};

function summarizeFlags(flags: GlutenFlag[]): string | undefined {
  const names = uniq(
    flags
      .filter(({ ingredientIndex, kind }) => ingredientIndex !== null && kind !== 'misreading')
      .map(({ ingredient }) => ingredient.toLowerCase()),
  );
  const shownNames = names
    .filter((name) => name.length <= MAX_NAMED_INGREDIENT_LENGTH)
    .slice(0, MAX_NAMED_INGREDIENT_COUNT);
  if (shownNames.length === 0) {
    return (flags.find(({ kind }) => kind === 'advisory') ?? flags[0])?.reason;
  }

  const hiddenCount = names.length - shownNames.length;
  const nameList = formatList(
    hiddenCount > 0 ? [...shownNames, `${hiddenCount} more`] : shownNames,
  );
  return `The label lists ${nameList}.`;
}

/** Returns the sentence under the headline, which gives the main reason for the outcome. */
export function getVerdictSummary(assessment: LabelAssessment): string {
  const { outcome, flagged, incompleteCause } = assessment;
  switch (outcome) {
    case 'unreadable':
      return INCOMPLETE_CAUSE_MESSAGES[incompleteCause ?? 'no_ingredient_list'];
    case 'likely_free':
      return 'Labelled gluten-free, with nothing flagged.';
    case 'no_gluten_ingredients':
      return 'It is not labelled gluten-free, so cross-contamination is unknown.';
    default:
      return (
        summarizeFlags(flagged.filter(({ severity }) => severity === outcome)) ??
        getScanRisk({ ...assessment, flagged: [] }).riskReasons.join(' ')
      );
  }
}
