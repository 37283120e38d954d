import type { RecipeFormValues } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormTextField } from '@/components/forms/FormTextField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';

export function SummaryFields(): ReactNode {
  const { control } = useFormContext<RecipeFormValues>();

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="What is it called?"
      />
      <Row align="flex-start">
        <Column isFlexible>
          <FormTextField control={control} name="servings" label="Servings" inputMode="numeric" />
        </Column>
        <Column isFlexible>
          <FormTextField
            control={control}
            name="minutes"
            label="Minutes"
            placeholder="Optional"
            inputMode="numeric"
          />
        </Column>
      </Row>
    </>
  );
}
