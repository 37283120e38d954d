import { zodResolver } from '@hookform/resolvers/zod';
import { getOtherSymptoms, symptomFormSchema } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { FormTextField } from '@/components/forms/FormTextField';

const resolver = zodResolver(symptomFormSchema);

interface OtherSymptomFormProps {
  listedSymptoms: string[];
  onAdd: (symptom: string) => void;
}

/** Adds a symptom to one reaction without changing the profile's list. */
export function OtherSymptomForm({ listedSymptoms, onAdd }: OtherSymptomFormProps): ReactNode {
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { symptom: '' } });
  const submitForm = handleSubmit(({ symptom }) => onAdd(symptom));

  return (
    <>
      <ChipGroup>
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
