import { isRiskVisible, resolveEntry } from '@platesift/domain/diary';
import { findExcludedIngredients, getFodmapNotes } from '@platesift/domain/sensitivities';
import type { ReactNode } from 'react';
import { Disclaimer } from '@/components/text/Disclaimer';
import { PARTIAL_MACROS_NOTE } from '@/features/entries/entryPresentation';
import { MacroSummary } from '@/features/foods/MacroSummary';
import { SensitivityNotes } from '@/features/sensitivities/SensitivityNotes';
import { useProfile, useRecord } from '@/features/session/useRecords';
import type { LocalEntry } from '@/stores/diary/selectors';
import { AnalysisNotice } from './AnalysisNotice';
import { IngredientEditor } from './IngredientEditor';
import { RiskCard } from './RiskCard';

interface FoodDetailsProps {
  entry: LocalEntry;
  onChangeTypedFood: (text: string) => void;
}

/** Renders nothing for a reaction or note. */
export function FoodDetails({ entry, onChangeTypedFood }: FoodDetailsProps): ReactNode {
  const profile = useProfile();
  const analysis = useRecord('analyses', entry.id);
  const resolvedEntry = resolveEntry(entry, analysis, profile);
  if (!resolvedEntry) return null;
  const { ingredients, suggestedIngredients, macros, hasPartialMacros } = resolvedEntry;

  return (
    <>
      {isRiskVisible(resolvedEntry) && <RiskCard {...resolvedEntry} />}
      <AnalysisNotice entry={entry} analysis={analysis} resolvedEntry={resolvedEntry} />
      <IngredientEditor
        entryId={entry.id}
        ingredients={ingredients}
        suggestedIngredients={suggestedIngredients}
        onChangeTypedFood={onChangeTypedFood}
      />
      <SensitivityNotes
        fodmapNotes={getFodmapNotes(ingredients, profile)}
        excludedIngredients={findExcludedIngredients(ingredients, profile)}
      />
      <MacroSummary macros={macros} note={hasPartialMacros ? PARTIAL_MACROS_NOTE : undefined} />
      <Disclaimer>A guide only. Check the packaging, or ask how it was made.</Disclaimer>
    </>
  );
}
