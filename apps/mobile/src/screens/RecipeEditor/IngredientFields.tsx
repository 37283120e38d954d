import type { RecipeFormValues } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { InlineButton } from '@/components/buttons/InlineButton';
import { FieldError } from '@/components/forms/FieldError';
import { FormTextField } from '@/components/forms/FormTextField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { SectionHeading } from '@/components/text/SectionHeading';

export function IngredientFields(): ReactNode {
  const { control, setFocus } = useFormContext<RecipeFormValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'ingredients' });
  const listError = useFormState({ control, name: 'ingredients' }).errors.ingredients;

  function appendRow(): void {
    append({ qty: '', name: '' });
  }

  function focusRow(index: number): void {
    if (index < fields.length) setFocus(`ingredients.${index}.qty`);
    else appendRow();
  }

  return (
    <Column gap="sm">
      <SectionHeading title="Ingredients" />
      {fields.map(({ id }, index) => (
        <Row key={id} gap="sm" align="flex-start">
          <Column style={styles.amount}>
            <FormTextField
              control={control}
              name={`ingredients.${index}.qty`}
              label={`Amount ${index + 1}`}
              isLabelHidden
              placeholder="Amount"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus(`ingredients.${index}.name`)}
            />
          </Column>
          <Column isFlexible>
            <FormTextField
              control={control}
              name={`ingredients.${index}.name`}
              label={`Ingredient ${index + 1}`}
              isLabelHidden
              placeholder="Ingredient"
              autoCapitalize="none"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => focusRow(index + 1)}
              trailing={
                <IconButton
                  icon="close"
                  variant="plain"
                  accessibilityLabel={`Remove ingredient ${index + 1}`}
                  onPress={() => remove(index)}
                />
              }
            />
          </Column>
        </Row>
      ))}
      <FieldError message={listError?.root?.message ?? listError?.message} />
      <InlineButton label="Add ingredient" icon="plus" onPress={appendRow} />
    </Column>
  );
}

const styles = StyleSheet.create({
  amount: { width: '28%', minWidth: 94 },
});
