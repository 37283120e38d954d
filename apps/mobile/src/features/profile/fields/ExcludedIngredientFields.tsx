import {
  addTypedIngredients,
  getCustomIngredients,
  hasExcludedIngredient,
  toggleExcludedIngredient,
} from '@platesift/domain/profile';
import { COMMON_EXCLUDED_INGREDIENTS } from '@platesift/domain/sensitivities';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { Column } from '@/components/layout/Column';
import { Disclaimer } from '@/components/text/Disclaimer';
import { useAnswerField } from '../answersForm';
import { NameInputField } from './NameInputField';

export function ExcludedIngredientFields(): ReactNode {
  const { value: ingredients, setValue } = useAnswerField('excludedIngredients');

  return (
    <Column gap="lg">
      <ChipGroup>
        {COMMON_EXCLUDED_INGREDIENTS.map((ingredient) => (
          <Chip
            key={ingredient.name}
            label={upperFirst(ingredient.name)}
            isSelected={hasExcludedIngredient(ingredients, ingredient)}
            onPress={() => setValue(toggleExcludedIngredient(ingredients, ingredient))}
          />
        ))}
        {getCustomIngredients(ingredients).map((ingredient) => (
          <Chip
            key={ingredient.name}
            label={upperFirst(ingredient.name)}
            isSelected
            onRemove={() => setValue(toggleExcludedIngredient(ingredients, ingredient))}
          />
        ))}
      </ChipGroup>
      <NameInputField
        name="ingredientInput"
        label="Another food"
        placeholder="Such as mushrooms"
        onAdd={(text) => setValue(addTypedIngredients(ingredients, text))}
      />
      <Disclaimer>
        With an allergy, always read the packet too. Ask a dietitian before cutting foods out.
      </Disclaimer>
    </Column>
  );
}
