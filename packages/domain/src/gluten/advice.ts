import type { DietSettings } from '../records';
import type { FindingKind, LabelAssessment } from './types';

type Audience = 'celiac' | DietSettings['dietType'];
type AdviceCategory = LabelAssessment['outcome'] | 'traces' | 'oats' | 'derivative';

const UNRESTRICTED_DIET_ADVICE = 'You are not avoiding gluten, so this is for information only.';
const INCOMPLETE_LIST_ADVICE = 'Read the whole list on the packet before you eat this.';
const DERIVATIVE_ADVICE =
  'These ingredients are generally considered suitable for a gluten-free diet.';
const OATS_SETTING_ADVICE =
  'Oats are flagged unless they are labelled gluten-free and you accept them in your profile.';
const CLAIM_ADVICE = 'Recipes change, so check for the claim each time you buy it.';

const ADVICE: Record<AdviceCategory, Partial<Record<Audience, string>>> = {
  contains: {
    celiac: 'Not suitable with coeliac disease.',
    strict: 'Not suitable for a strict gluten-free diet.',
    reducing: 'You are cutting down on gluten, so you may prefer a gluten-free alternative.',
    none: UNRESTRICTED_DIET_ADVICE,
  },
  may_contain: {
    celiac: 'With coeliac disease, leave this unless the packet or the maker rules gluten out.',
    strict: 'On a strict diet, check the packet or ask the maker first.',
    reducing: 'Check the highlighted words if you want to keep gluten low.',
    none: UNRESTRICTED_DIET_ADVICE,
  },
  traces: {
    celiac: 'With coeliac disease, traces matter. It is safest to choose another product.',
    strict: 'On a strict diet, it is safest to avoid products that warn of traces.',
    reducing:
      'Gluten is not listed as an ingredient. Traces may matter less when you are cutting down.',
    none: UNRESTRICTED_DIET_ADVICE,
  },
  oats: {
    celiac: `Ask your dietitian whether oats suit you. ${OATS_SETTING_ADVICE}`,
    strict: OATS_SETTING_ADVICE,
    reducing: 'Only the oats are flagged. They may matter less when you are cutting down.',
    none: UNRESTRICTED_DIET_ADVICE,
  },
  derivative: {
    celiac: `${DERIVATIVE_ADVICE} Ask your dietitian if you are unsure.`,
    strict: DERIVATIVE_ADVICE,
    reducing: DERIVATIVE_ADVICE,
    none: UNRESTRICTED_DIET_ADVICE,
  },
  unreadable: {
    celiac: INCOMPLETE_LIST_ADVICE,
    strict: INCOMPLETE_LIST_ADVICE,
    reducing: INCOMPLETE_LIST_ADVICE,
  },
  no_gluten_ingredients: {
    celiac: 'With coeliac disease, look for a gluten-free claim and any “may contain” line.',
    strict: 'On a strict diet, check the packet for a “may contain” line.',
    reducing: 'This fits with cutting down on gluten.',
  },
  likely_free: { celiac: CLAIM_ADVICE, strict: CLAIM_ADVICE },
};

const UNTESTED_ADVICE: Partial<Record<Audience, string>> = {
  strict: 'Coeliac tests need gluten in the diet. Ask a doctor before eating it again.',
  reducing:
    'Coeliac tests need gluten in the diet. Ask a doctor about a test before cutting it out.',
};

/** The categories of a "may contain" outcome whose flags are all of one kind. */
const CATEGORY_BY_FINDING_KIND: Partial<Record<FindingKind, AdviceCategory>> = {
  advisory: 'traces',
  oats: 'oats',
  processed_derivative: 'derivative',
};

function getAdviceCategory({ outcome, flagged }: LabelAssessment): AdviceCategory {
  const kind = flagged[0]?.kind;
  const hasSingleKind = kind !== undefined && flagged.every((flag) => flag.kind === kind);
  if (outcome !== 'may_contain' || !hasSingleKind) return outcome;
  return CATEGORY_BY_FINDING_KIND[kind] ?? outcome;
}

/** True if the advice understates no risk, and therefore also holds for a partial list. */
function isConservativeAdvice(category: AdviceCategory, audience: Audience): boolean {
  return ['may_contain', 'traces'].includes(category) && ['celiac', 'strict'].includes(audience);
}

/** Returns the sentences shown under a verdict. The settings never change the verdict itself. */
export function getVerdictAdvice(
  assessment: LabelAssessment,
  { dietType, celiacStatus }: DietSettings,
): string[] {
  const audience = celiacStatus === 'diagnosed' ? 'celiac' : dietType;
  const category = getAdviceCategory(assessment);
  // A partial list may hide more than its flags show, so it gets no advice that understates them.
  const isPartial = assessment.outcome === 'may_contain' && assessment.incompleteCause !== null;
  const needsTest = celiacStatus === 'not_tested' && assessment.outcome === 'contains';
  return [
    ADVICE[isPartial && !isConservativeAdvice(category, audience) ? 'unreadable' : category][
      audience
    ],
    needsTest ? UNTESTED_ADVICE[audience] : undefined,
  ].filter((sentence) => sentence !== undefined);
}
