import {
  type ExclusionMatch,
  FODMAP_GROUP_DESCRIPTIONS,
  type FodmapNote,
} from '@platesift/domain/sensitivities';
import { formatList, normalizeText } from '@platesift/domain/text';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';

interface SensitivityNotesProps {
  fodmapNotes: FodmapNote[];
  excludedIngredients: ExclusionMatch[];
}

/** Renders one notice for each list that is not empty. */
export function SensitivityNotes({
  fodmapNotes,
  excludedIngredients,
}: SensitivityNotesProps): ReactNode {
  return (
    <>
      {excludedIngredients.length > 0 && (
        <Notice
          tone="accent"
          icon="cancel"
          title="On your avoid list"
          message={excludedIngredients.map(describeExclusion).join('\n')}
        />
      )}
      {fodmapNotes.length > 0 && (
        <Notice
          icon="stomach"
          title="For IBS"
          message={[...fodmapNotes.map(describeFodmaps), 'FODMAPs depend on the portion.'].join(
            '\n',
          )}
        />
      )}
    </>
  );
}

function describeExclusion({ excludedIngredient: { name }, names }: ExclusionMatch): string {
  const isOnlyMatch = names.every((match) => normalizeText(match) === normalizeText(name));
  return isOnlyMatch ? upperFirst(name) : `${upperFirst(name)}: ${formatList(names)}`;
}

function describeFodmaps({ group, names }: FodmapNote): string {
  return `${FODMAP_GROUP_DESCRIPTIONS[group].label} in ${formatList(names)}.`;
}
