import { zodResolver } from '@hookform/resolvers/zod';
import { getOtherSymptoms, symptomFormSchema } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { FormTextField } from '@/components/forms/FormTextField';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';

const resolver = zodResolver(symptomFormSchema);

interface OtherSymptomFormProps {
  listedSymptoms: string[];
  onAdd: (symptom: string) => void;
}

/** Adds a symptom to one reaction without changing the profile's list. */
export function OtherSymptomForm({ listedSymptoms, onAdd }: OtherSymptomFormProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { symptom: '' } });
  const submitForm = handleSubmit(({ symptom }) => onAdd(symptom));
  // On a small phone, several rows of chips would push the field under the keyboard.
  const isKeyboardOpen = useKeyboardHeight() > 0;

  return (
    <>
      <ChipGroup isScrollable={isKeyboardOpen}>
        {getOtherSymptoms(listedSymptoms).map((symptom) => (
          <Chip key={symptom} label={symptom} onPress={() => onAdd(symptom)} />
        ))}
      </ChipGroup>
      <FormTextField
        control={control}
        name="symptom"
        label="Or name your own"
        placeholder="Such as mouth ulcers"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Add symptom" onPress={submitForm} />
    </>
  );
}
