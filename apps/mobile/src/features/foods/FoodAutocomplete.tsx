import { resolveFoodName, searchFoods, toFoodReference } from '@platesift/domain/foods';
import { type FoodReference, MAX_FOOD_NAME_LENGTH } from '@platesift/domain/records';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { TextField, type TextFieldProps } from '@/components/forms/TextField';
import { Column } from '@/components/layout/Column';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';

interface FoodAutocompleteProps extends Pick<
  TextFieldProps,
  'label' | 'isLabelHidden' | 'placeholder' | 'autoFocus' | 'error' | 'onChangeText'
> {
  /** A rejection is shown beside the field, which keeps its text. */
  onAdd: (food: FoodReference) => unknown;
  /** Foods that are not suggested again. */
  addedFoods?: FoodReference[];
  /** Suggests no dishes, sweets or drinks. */
  ingredientsOnly?: boolean;
}

/** Adds a suggested food on a tap, and the typed name on the return key or the "Add" button. */
export function FoodAutocomplete({
  onAdd,
  addedFoods = [],
  ingredientsOnly,
  error,
  onChangeText,
  ...fieldProps
}: FoodAutocompleteProps): ReactNode {
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string>();
  const name = text.trim();
  const suggestions = (name === '' ? [] : searchFoods(name, { ingredientsOnly })).filter(
    ({ id }) => !addedFoods.some(({ foodId }) => foodId === id),
  );

  function changeText(newText: string): void {
    setText(newText);
    setInputError(undefined);
    onChangeText?.(newText);
  }

  const [addFood] = useAsyncAction(
    async (food: FoodReference) => {
      await onAdd(food);
      changeText('');
    },
    { onError: (cause) => setInputError(getErrorMessage(cause)) },
  );

  function addTypedFood(): void {
    if (name === '') setInputError('Type a food first.');
    else if (name.length > MAX_FOOD_NAME_LENGTH) {
      setInputError(`Use ${MAX_FOOD_NAME_LENGTH} characters or fewer.`);
    } else void addFood(resolveFoodName(name));
  }

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        value={text}
        error={inputError ?? error}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={addTypedFood}
        trailing={
          <IconButton
            icon="plus"
            variant="plain"
            tone="primary"
            accessibilityLabel="Add"
            onPress={addTypedFood}
          />
        }
      />
      {suggestions.length > 0 && (
        <ChipGroup isScrollable>
          {suggestions.map((food) => (
            <Chip
              key={food.id}
              icon="plus"
              label={upperFirst(food.name)}
              accessibilityLabel={`Add ${food.name}`}
              onPress={() => addFood(toFoodReference(food))}
            />
          ))}
        </ChipGroup>
      )}
    </Column>
  );
}
