import {
  addTypedSymptoms,
  getSuggestedSymptoms,
  getTrackedSymptoms,
} from '@platesift/domain/profile';
import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import type { Action } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { SectionHeading } from '@/components/text/SectionHeading';
import { Text } from '@/components/text/Text';
import { useAnswerField, useAnswers } from '../answersForm';
import { NameInputField } from './NameInputField';
import { SymptomOrderList } from './SymptomOrderList';

export function SymptomFields(): ReactNode {
  const { setValue } = useAnswerField('trackedSymptoms');
  const symptoms = getTrackedSymptoms(useAnswers());
  const suggestions = getSuggestedSymptoms(symptoms);

  function addSymptoms(text: string): void {
    setValue(addTypedSymptoms(symptoms, text));
  }

  return (
    <Column gap="lg">
      <TrackedSymptoms symptoms={symptoms} onChange={setValue} />
      {suggestions.length > 0 && (
        <Column>
          <SectionHeading title="Others you can add" />
          <ChipGroup>
            {suggestions.map((symptom) => (
              <Chip
                key={symptom}
                label={symptom}
                icon="plus"
                accessibilityLabel={`Add ${symptom}`}
                onPress={() => addSymptoms(symptom)}
              />
            ))}
          </ChipGroup>
        </Column>
      )}
      <NameInputField
        name="symptomInput"
        label="Your own symptom"
        placeholder="Such as joint pain"
        onAdd={addSymptoms}
      />
      <Notice
        icon="stethoscope"
        title="When to see a doctor"
        message="Blood in your stool, weight loss you can’t explain, a lump, severe pain or a lasting change in bowel habit."
      />
    </Column>
  );
}

interface TrackedSymptomsProps {
  symptoms: string[];
  onChange: (symptoms: string[]) => void;
}

function TrackedSymptoms({ symptoms, onChange }: TrackedSymptomsProps): ReactNode {
  const [isReordering, setIsReordering] = useState(false);
  const reorderAction: Action = isReordering
    ? { label: 'Done', icon: 'check', onPress: () => setIsReordering(false) }
    : { label: 'Reorder', icon: 'swap-vertical', onPress: () => setIsReordering(true) };

  return (
    <Column>
      <SectionHeading
        title="You’re tracking"
        action={symptoms.length > 1 ? reorderAction : undefined}
      />
      {isReordering ? (
        <SymptomOrderList symptoms={symptoms} onChange={onChange} />
      ) : (
        <ChipGroup>
          {symptoms.length === 0 && (
            <Text color="mutedText">Nothing yet. Add a symptom below.</Text>
          )}
          {symptoms.map((symptom) => (
            <Chip
              key={symptom}
              label={symptom}
              tone="accent"
              onRemove={() => onChange(without(symptoms, symptom))}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
