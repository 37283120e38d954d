import type { RecipeAssessment } from '@platesift/domain/recipes';
import type { IconName } from '@/components/media/Icon';
import type { Tone } from '@/theme/colors';

interface OutcomeStyle {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** No outcome uses `primary`: the check covers ingredient names, and not the products bought. */
export const STYLE_BY_OUTCOME: Record<RecipeAssessment['outcome'], OutcomeStyle> = {
  contains: { label: 'Contains gluten', tone: 'danger', icon: 'alert-octagon-outline' },
  may_contain: { label: 'May contain gluten', tone: 'warning', icon: 'alert-outline' },
  unknown: { label: 'Not fully checked', tone: 'neutral', icon: 'help-circle-outline' },
  no_gluten_ingredients: {
    label: 'No gluten ingredients',
    tone: 'neutral',
    icon: 'check-circle-outline',
  },
};
