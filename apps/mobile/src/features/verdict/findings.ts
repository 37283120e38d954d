import type { Grain, LabelAssessment } from '@platesift/domain/gluten';
import type { DietSettings, UncertainRange } from '@platesift/domain/records';
import { findExcludedLabelIngredients } from '@platesift/domain/sensitivities';
import type { TextRange } from '@platesift/domain/text';
import { sortBy, upperFirst } from 'es-toolkit';
import type { IconName } from '@/components/media/Icon';
import type { Tone } from '@/theme/colors';
import { OUTCOME_DISPLAYS } from './outcomeDisplays';

/** A range of a label's text with its explanation. */
export interface Finding extends TextRange {
  tone: Tone;
  icon: IconName;
  /** The category, such as "Contains gluten". */
  heading: string;
  title: string;
  description: string;
  /** Shown only when the user opens the explanation. */
  background?: string;
}

const GRAIN_BACKGROUNDS: Record<Grain, string> = {
  wheat: 'Wheat also appears on labels as spelt, durum, semolina, couscous and rusk.',
  barley: 'Barley also appears on labels as malt, malt extract and brewer’s yeast.',
  rye: 'Rye is common in crispbread, pumpernickel and some cereals.',
  oats: 'If you eat oats that are labelled gluten-free, you can say so in your profile.',
};

/** Returns the flags, the most severe first. */
export function getGlutenFindings({ flagged }: LabelAssessment): Finding[] {
  return sortBy(flagged, [({ severity }) => (severity === 'contains' ? 0 : 1)]).map(
    ({ start, end, severity, ingredient, reason, grain }) => {
      const { tone, outlineIcon: icon, headline: heading } = OUTCOME_DISPLAYS[severity];
      return {
        start,
        end,
        tone,
        icon,
        heading,
        title: upperFirst(ingredient),
        description: reason,
        background: grain ? GRAIN_BACKGROUNDS[grain] : undefined,
      };
    },
  );
}

export function getExclusionFindings(text: string, settings: DietSettings): Finding[] {
  return findExcludedLabelIngredients(text, settings).flatMap(({ excludedIngredient, ranges }) =>
    ranges.map(({ start, end }) => ({
      start,
      end,
      tone: 'accent',
      icon: 'cancel',
      heading: 'On your avoid list',
      title: upperFirst(text.slice(start, end)),
      description: `You avoid ${excludedIngredient.name}. This doesn’t change the gluten result.`,
    })),
  );
}

export function getUncertaintyFindings(text: string, ranges: UncertainRange[]): Finding[] {
  return ranges.map(({ kind, start, end }) => ({
    start,
    end,
    tone: 'neutral',
    icon: 'help-circle-outline',
    heading: 'Check the packet',
    title: kind === 'gap' ? 'A gap in the text' : text.slice(start, end),
    description:
      kind === 'gap' ? 'Glare or a fold may hide a word here.' : 'We may have misread this word.',
  }));
}
