import { getNameInputError, type NameInput, type ProfileAnswers } from '@platesift/domain/profile';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { Button } from '@/components/buttons/Button';
import { FormTextField } from '@/components/forms/FormTextField';

interface NameInputFieldProps {
  name: NameInput;
  label: string;
  placeholder: string;
  /** Receives text that has passed validation. */
  onAdd: (text: string) => void;
}

/** A text field that adds the user's own names to a list. */
export function NameInputField({
  name,
  label,
  placeholder,
  onAdd,
}: NameInputFieldProps): ReactNode {
  const { control, getValues, setValue, setError } = useFormContext<ProfileAnswers>();

  function submitName(): void {
    const message = getNameInputError(getValues(), name);
    if (message) return setError(name, { message });
    onAdd(getValues(name));
    setValue(name, '', { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormTextField
      control={control}
      name={name}
      label={label}
      placeholder={placeholder}
      returnKeyType="done"
      onSubmitEditing={submitName}
      trailing={<Button label="Add" icon="plus" variant="text" isCompact onPress={submitName} />}
    />
  );
}
