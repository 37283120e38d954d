import type { RecipeFormValues } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { IconButton } from '@/components/buttons/IconButton';
import { InlineButton } from '@/components/buttons/InlineButton';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Column } from '@/components/layout/Column';

export function StepFields(): ReactNode {
  const { control } = useFormContext<RecipeFormValues>();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'steps' });
  const listError = useFormState({ control, name: 'steps' }).errors.steps;

  return (
    <Column>
      {fields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`steps.${index}.text`}
          label={`Step ${index + 1}`}
          placeholder="Times like “8 minutes” become timers."
          multiline
          trailing={
            <Column gap="sm">
              <IconButton
                icon="close"
                variant="plain"
                accessibilityLabel={`Remove step ${index + 1}`}
                onPress={() => remove(index)}
              />
              <IconButton
                icon="arrow-up"
                variant="plain"
                accessibilityLabel={`Move step ${index + 1} up`}
                isDisabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
            </Column>
          }
        />
      ))}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      <InlineButton label="Add step" icon="plus" onPress={() => append({ text: '' })} />
    </Column>
  );
}
