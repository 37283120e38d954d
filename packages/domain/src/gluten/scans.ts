import { lowerFirst, uniq, upperFirst } from 'es-toolkit';
import type { LabelOutcome } from '../contracts/labels';
import type { DietSettings, ProductScanFields, RiskAssessment } from '../records';
import { assessLabelText } from './assessLabelText';
import { getGlutenRisk, getSeverityRank, isReassuring, isWarning } from './outcomes';
import type { GlutenFlag, LabelAssessment } from './types';

export type ScanInput = Pick<
  ProductScanFields,
  'ingredientsText' | 'source' | 'incompleteCause' | 'hasConfirmedClaim' | 'productRecord'
>;

const MAX_QUOTED_INGREDIENT_LENGTH = 120;

/** The reason for each outcome when no ingredient is flagged. */
const OUTCOME_REASONS: Record<LabelOutcome, string> = {
  contains: 'Another scan of this product found gluten.',
  may_contain: 'Another scan of this product found that it may contain gluten.',
  unreadable: 'The whole ingredient list could not be checked.',
  likely_free: 'Labelled gluten-free, with no gluten ingredients.',
  no_gluten_ingredients:
    'No gluten ingredients found. It is not labelled gluten-free, so cross-contamination is unknown.',
};

/** Assesses a stored scan with the current rules and `settings`. */
export function assessScan(scan: ScanInput, settings: DietSettings): LabelAssessment {
  const { ingredientsText, productRecord, source, incompleteCause, hasConfirmedClaim } = scan;
  const options = { settings, source, incompleteCause, hasConfirmedClaim };
  const assessment = assessLabelText(ingredientsText, options);

  if (!productRecord) return assessment;
  const { verdict: sharedVerdict, hasConflict } = productRecord;
  if (!isWarning(sharedVerdict)) return assessment;
  const sharedRank = getSeverityRank(sharedVerdict);
  if (getSeverityRank(assessment.outcome) >= sharedRank) return assessment;

  // The user's settings or claim may lift a shared warning that the text explains. Any other comes
  // from a different report, or from the server's rules, which can be newer than the phone's.
  const defaultOutcome = assessLabelText(ingredientsText, { source }).outcome;
  const isContradicted = hasConflict && isReassuring(assessment.outcome);
  if (!isContradicted && getSeverityRank(defaultOutcome) >= sharedRank) return assessment;
  return { ...assessment, outcome: sharedVerdict, verdict: sharedVerdict };
}

export function getStoredAssessment({
  ingredients,
  flagged,
  verdict,
}: LabelAssessment): Pick<ProductScanFields, 'ingredients' | 'flagged' | 'verdict'> {
  return {
    ingredients,
    flagged: flagged.map(({ ingredient, reason }) => ({ ingredient, reason })),
    verdict,
  };
}

function formatRiskReason({ ingredient, ingredientIndex, reason }: GlutenFlag): string {
  const isQuotable = ingredientIndex !== null && ingredient.length <= MAX_QUOTED_INGREDIENT_LENGTH;
  return isQuotable ? `${upperFirst(ingredient)}: ${lowerFirst(reason)}` : reason;
}

/** Returns the gluten risk of a diary entry that is created from a scan. */
export function getScanRisk({ outcome, flagged }: LabelAssessment): RiskAssessment {
  return {
    glutenRisk: getGlutenRisk(outcome),
    riskReasons:
      flagged.length > 0 ? uniq(flagged.map(formatRiskReason)) : [OUTCOME_REASONS[outcome]],
  };
}
