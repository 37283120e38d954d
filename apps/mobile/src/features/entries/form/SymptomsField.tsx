import { normalizeText } from '@platesift/domain/text';
import { uniqBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { FieldError } from '@/components/forms/FieldError';
import { Sheet } from '@/components/overlays/Sheet';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useProfile } from '@/features/session/useRecords';
import { OtherSymptomForm } from './OtherSymptomForm';
import { SeverityPicker } from './SeverityPicker';
import type { EntryFieldProps } from './useEntryForm';

export function SymptomsField({ control }: EntryFieldProps): ReactNode {
  const { trackedSymptoms } = useProfile();
  const {
    field: { value: reactions, onChange },
    fieldState,
  } = useController({ control, name: 'reactions' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const reactionByKey = new Map(
    reactions.map((reaction) => [normalizeText(reaction.symptom), reaction]),
  );
  const symptoms = uniqBy(
    [...trackedSymptoms, ...reactions.map(({ symptom }) => symptom)],
    normalizeText,
  );

  function toggleSymptom(symptom: string): void {
    const reaction = reactionByKey.get(normalizeText(symptom));
    if (reaction) onChange(reactions.filter((other) => other !== reaction));
    else onChange([...reactions, { symptom, severity: null }]);
  }

  function addOtherSymptom(name: string): void {
    const key = normalizeText(name);
    setIsSheetOpen(false);
    if (reactionByKey.has(key)) return;
    toggleSymptom(symptoms.find((symptom) => normalizeText(symptom) === key) ?? name);
  }

  function setSeverity(symptom: string, severity: number): void {
    onChange(
      reactions.map((reaction) =>
        reaction.symptom === symptom ? { symptom, severity } : reaction,
      ),
    );
  }

  return (
    <>
      <SectionHeading title="How do you feel?" />
      <ChipGroup>
        {symptoms.map((symptom) => {
          const isSelected = reactionByKey.has(normalizeText(symptom));
          return (
            <Chip
              key={symptom}
              label={symptom}
              tone={isSelected ? 'accent' : undefined}
              isSelected={isSelected}
              onPress={() => toggleSymptom(symptom)}
            />
          );
        })}
        <Chip
          icon="plus"
          label="Other"
          accessibilityLabel="Other symptom"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      <FieldError message={fieldState.error?.message} />
      {reactions.map(({ symptom, severity }) => (
        <SeverityPicker
          key={symptom}
          symptom={symptom}
          severity={severity}
          onChange={(level) => setSeverity(symptom, level)}
        />
      ))}
      <Sheet title="Another symptom" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <OtherSymptomForm listedSymptoms={symptoms} onAdd={addOtherSymptom} />
      </Sheet>
    </>
  );
}
