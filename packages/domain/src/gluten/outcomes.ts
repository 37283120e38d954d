import type { LabelOutcome } from '../contracts/labels';
import type { GlutenRisk, Verdict } from '../records';
import type { Severity } from './types';

const OUTCOMES: Record<LabelOutcome, { verdict: Verdict; risk: GlutenRisk; severityRank: number }> =
  {
    contains: { verdict: 'contains', risk: 'high', severityRank: 4 },
    may_contain: { verdict: 'may_contain', risk: 'possible', severityRank: 3 },
    unreadable: { verdict: 'unknown', risk: 'unknown', severityRank: 2 },
    no_gluten_ingredients: { verdict: 'unknown', risk: 'low', severityRank: 1 },
    likely_free: { verdict: 'likely_free', risk: 'low', severityRank: 0 },
  };

export function getVerdict(outcome: LabelOutcome): Verdict {
  return OUTCOMES[outcome].verdict;
}

export function getGlutenRisk(outcome: Severity): 'high' | 'possible';
export function getGlutenRisk(outcome: LabelOutcome): GlutenRisk;
export function getGlutenRisk(outcome: LabelOutcome): GlutenRisk {
  return OUTCOMES[outcome].risk;
}

/** Returns a higher number for a less reassuring outcome. */
export function getSeverityRank(outcome: LabelOutcome): number {
  return OUTCOMES[outcome].severityRank;
}

export function isWarning(outcome: LabelOutcome | Verdict): outcome is Severity {
  return outcome === 'contains' || outcome === 'may_contain';
}

export function isReassuring(outcome: LabelOutcome): boolean {
  return outcome === 'likely_free' || outcome === 'no_gluten_ingredients';
}
