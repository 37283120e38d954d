import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import type { IconName } from '@/components/media/Icon';
import type { Tone } from '@/theme/colors';

interface OutcomeDisplay {
  headline: string;
  /** For badges and filters. */
  shortLabel: string;
  tone: Tone;
  icon: IconName;
  outlineIcon: IconName;
}

export const OUTCOME_DISPLAYS: Record<LabelOutcome, OutcomeDisplay> = {
  contains: {
    headline: 'Contains gluten',
    shortLabel: 'Contains gluten',
    tone: 'danger',
    icon: 'alert-octagon',
    outlineIcon: 'alert-octagon-outline',
  },
  may_contain: {
    headline: 'May contain gluten',
    shortLabel: 'May contain gluten',
    tone: 'warning',
    icon: 'alert',
    outlineIcon: 'alert-outline',
  },
  unreadable: {
    headline: 'Unknown',
    shortLabel: 'Unknown',
    tone: 'neutral',
    icon: 'help-circle',
    outlineIcon: 'help-circle-outline',
  },
  likely_free: {
    headline: 'Likely gluten-free',
    shortLabel: 'Likely gluten-free',
    tone: 'primary',
    icon: 'check-circle',
    outlineIcon: 'check-circle-outline',
  },
  no_gluten_ingredients: {
    headline: 'No gluten ingredients found',
    shortLabel: 'No gluten ingredients',
    tone: 'neutral',
    icon: 'text-box-check',
    outlineIcon: 'text-box-check-outline',
  },
};
