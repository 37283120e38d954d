import { summarizeNames } from '@platesift/domain/profile';
import type { ProfileFields } from '@platesift/domain/records';
import { compact } from 'es-toolkit';
import { DIET_TYPE_LABELS, IBS_PATTERN_LABELS } from '@/features/profile/answerLabels';
import type { ProfileSection } from '@/features/profile/profileSections';
import { formatCount } from '@/format/numbers';

function summarizeGluten({ dietType, celiacStatus }: ProfileFields): string {
  return compact([DIET_TYPE_LABELS[dietType], celiacStatus === 'diagnosed' && 'Coeliac']).join(
    ' · ',
  );
}

function summarizeIbs({ hasIbs, ibsPattern, fodmapGroups }: ProfileFields): string {
  if (!hasIbs) return 'No';
  const pattern = ibsPattern && ibsPattern !== 'unknown' ? IBS_PATTERN_LABELS[ibsPattern] : 'Yes';
  const groups = fodmapGroups.length > 0 && formatCount(fodmapGroups.length, 'FODMAP group');
  return compact([pattern, groups]).join(' · ');
}

export function getAnswerSummaries(profile: ProfileFields): Record<ProfileSection, string> {
  return {
    gluten: summarizeGluten(profile),
    ibs: summarizeIbs(profile),
    excluded_ingredients:
      summarizeNames(profile.excludedIngredients.map(({ name }) => name)) || 'None',
    symptoms: summarizeNames(profile.trackedSymptoms) || 'None',
  };
}
