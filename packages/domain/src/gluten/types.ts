import type { LabelOutcome } from '../contracts/labels';
import type { Language } from '../labels';
import type { IncompleteCause, Verdict } from '../records';
import type { TextRange } from '../text';

export type Severity = 'contains' | 'may_contain';

export const GRAINS = ['wheat', 'barley', 'rye', 'oats'] as const;
export type Grain = (typeof GRAINS)[number];

/** The kinds of finding with their severities, from the most to the least certain. */
export const SEVERITIES = {
  source: 'contains',
  declaration: 'contains',
  implied_source: 'contains',
  gluten_warning: 'may_contain',
  advisory: 'may_contain',
  unreadable_advisory: 'may_contain',
  misreading: 'may_contain',
  oats: 'may_contain',
  unspecified_source: 'may_contain',
  processed_derivative: 'may_contain',
} as const satisfies Record<string, Severity>;

export type FindingKind = keyof typeof SEVERITIES;

export interface Classification {
  kind: FindingKind;
  /** Null when the text names gluten itself, or no grain. */
  grain: Grain | null;
}

export interface GlutenFinding extends Classification {
  severity: Severity;
  reason: string;
}

/** The range covers the words to highlight. */
export interface GlutenFlag extends GlutenFinding, TextRange {
  /** The whole ingredient or statement. */
  ingredient: string;
  /** An index into `LabelAssessment.ingredients`, or null outside the list. */
  ingredientIndex: number | null;
}

/** Explains a term that looks like a gluten source but is not flagged. */
export interface LabelNote extends TextRange {
  term: string;
  explanation: string;
}

export interface LabelAssessment {
  outcome: LabelOutcome;
  verdict: Verdict;
  /** Also set beside a warning that was found in a partial list. */
  incompleteCause: IncompleteCause | null;
  ingredients: string[];
  flagged: GlutenFlag[];
  notes: LabelNote[];
  /** True only for a claim on the whole product. */
  hasGlutenFreeClaim: boolean;
  language: Language | null;
}
