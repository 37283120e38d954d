import type { DietSettings } from '../records';
import type { FindingKind, LabelAssessment } from './types';

type Audience = 'celiac' | DietSettings['dietType'];
type Situation = LabelAssessment['outcome'] | 'traces' | 'oats' | 'derivative';

const NOT_AVOIDING = 'You are not avoiding gluten, so this is for information only.';
const CHECK_WHOLE_LIST = 'Read the whole list on the packet before you eat this.';
const DERIVATIVE_ADVICE =
  'These ingredients are generally considered suitable for a gluten-free diet.';
const OATS_SETTING =
  'Oats are flagged unless they are labelled gluten-free and you accept them in your profile.';
const CHECK_CLAIM = 'Recipes change, so check for the claim each time you buy it.';

const ADVICE: Record<Situation, Partial<Record<Audience, string>>> = {
  contains: {
    celiac: 'Not suitable with coeliac disease.',
    strict: 'Not suitable for a strict gluten-free diet.',
    reducing: 'You are cutting down on gluten, so you may prefer a gluten-free alternative.',
    none: NOT_AVOIDING,
  },
  may_contain: {
    celiac: 'With coeliac disease, leave this unless the packet or the maker rules gluten out.',
    strict: 'On a strict diet, check the packet or ask the maker first.',
    reducing: 'Check the highlighted words if you want to keep gluten low.',
    none: NOT_AVOIDING,
  },
  traces: {
    celiac: 'With coeliac disease, traces matter. It is safest to choose another product.',
    strict: 'On a strict diet, it is safest to avoid products that warn of traces.',
    reducing:
      'Gluten is not listed as an ingredient. Traces may matter less when you are cutting down.',
    none: NOT_AVOIDING,
  },
  oats: {
    celiac: `Ask your dietitian whether oats suit you. ${OATS_SETTING}`,
    strict: OATS_SETTING,
    reducing: 'Only the oats are flagged. They may matter less when you are cutting down.',
    none: NOT_AVOIDING,
  },
  derivative: {
    celiac: `${DERIVATIVE_ADVICE} Ask your dietitian if you are unsure.`,
    strict: DERIVATIVE_ADVICE,
    reducing: DERIVATIVE_ADVICE,
    none: NOT_AVOIDING,
  },
  unreadable: { celiac: CHECK_WHOLE_LIST, strict: CHECK_WHOLE_LIST, reducing: CHECK_WHOLE_LIST },
  no_gluten_ingredients: {
    celiac: 'With coeliac disease, look for a gluten-free claim and any “may contain” line.',
    strict: 'On a strict diet, check the packet for a “may contain” line.',
    reducing: 'This fits with cutting down on gluten.',
  },
  likely_free: { celiac: CHECK_CLAIM, strict: CHECK_CLAIM },
};

const UNTESTED_ADVICE: Partial<Record<Audience, string>> = {
  strict: 'Coeliac tests need gluten in the diet. Ask a doctor before eating it again.',
  reducing:
    'Coeliac tests need gluten in the diet. Ask a doctor about a test before cutting it out.',
};

/** The situations of a "may contain" outcome whose flags are all of one kind. */
const SINGLE_KIND_SITUATIONS: Partial<Record<FindingKind, Situation>> = {
  advisory: 'traces',
  oats: 'oats',
  processed_derivative: 'derivative',
};

function getSituation({ outcome, flagged }: LabelAssessment): Situation {
  const kind = flagged[0]?.kind;
  const hasSingleKind = kind !== undefined && flagged.every((flag) => flag.kind === kind);
  if (outcome !== 'may_contain' || !hasSingleKind) return outcome;
  return SINGLE_KIND_SITUATIONS[kind] ?? outcome;
}

/** True if the advice plays nothing down, and therefore also holds for a partial list. */
function isCautiousAdvice(situation: Situation, audience: Audience): boolean {
  return ['may_contain', 'traces'].includes(situation) && ['celiac', 'strict'].includes(audience);
}

/** Returns the sentences shown under a verdict. The settings never change the verdict itself. */
export function getVerdictAdvice(
  assessment: LabelAssessment,
  { dietType, celiacStatus }: DietSettings,
): string[] {
  const audience = celiacStatus === 'diagnosed' ? 'celiac' : dietType;
  const situation = getSituation(assessment);
  // A partial list may hide more than its flags show, so it gets no advice that plays them down.
  const isPartial = assessment.outcome === 'may_contain' && assessment.incompleteCause !== null;
  const needsTest = celiacStatus === 'not_tested' && assessment.outcome === 'contains';
  return [
    ADVICE[isPartial && !isCautiousAdvice(situation, audience) ? 'unreadable' : situation][
      audience
    ],
    needsTest ? UNTESTED_ADVICE[audience] : undefined,
  ].filter((sentence) => sentence !== undefined);
}
