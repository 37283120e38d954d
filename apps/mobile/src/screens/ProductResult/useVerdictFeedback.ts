import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import type { LabelAssessment } from '@platesift/domain/gluten';
import { useEffect } from 'react';
import { OUTCOME_DISPLAYS } from '@/features/verdict/outcomeDisplays';
import { getVerdictSummary } from '@/features/verdict/verdictSummary';
import { playHaptic } from '@/hooks/haptics';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const OUTCOME_HAPTICS: Record<LabelOutcome, Parameters<typeof playHaptic>[0]> = {
  contains: 'error',
  may_contain: 'warning',
  unreadable: 'impact',
  no_gluten_ingredients: 'impact',
  likely_free: 'success',
};

/** Plays a haptic and announces the verdict when it appears or changes. */
export function useVerdictFeedback(assessment: LabelAssessment): void {
  const { outcome } = assessment;
  useAnnouncement(`${OUTCOME_DISPLAYS[outcome].headline}. ${getVerdictSummary(assessment)}`);
  useEffect(() => {
    playHaptic(OUTCOME_HAPTICS[outcome]);
  }, [outcome]);
}
