import { getIngredientKey, type ResolvedEntry } from '@platesift/domain/diary';
import { canMarkGlutenFree } from '@platesift/domain/meals';
import type { FoodReference } from '@platesift/domain/records';
import { isEqual, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { FoodAutocomplete } from '@/features/foods/FoodAutocomplete';
import { useSession } from '@/features/session/sessionContext';
import { updateIngredients } from '@/stores/diary/entryActions';
import { IngredientChip } from './IngredientChip';

interface IngredientEditorProps extends Pick<
  ResolvedEntry,
  'ingredients' | 'suggestedIngredients'
> {
  entryId: string;
  onChangeTypedFood: (text: string) => void;
}

/** Saves each change at once. */
export function IngredientEditor({
  entryId,
  ingredients,
  suggestedIngredients,
  onChangeTypedFood,
}: IngredientEditorProps): ReactNode {
  const session = useSession();
  const markableIngredients = ingredients.filter(canMarkGlutenFree);

  function addIngredient(ingredient: FoodReference): Promise<void> {
    return updateIngredients(session, entryId, (current) => [...current, ingredient]);
  }

  const [addSuggestion] = useAsyncAction(addIngredient);

  const [removeIngredient] = useAsyncAction((ingredient: FoodReference) =>
    updateIngredients(session, entryId, (current) =>
      current.filter((other) => !isEqual(other, ingredient)),
    ),
  );

  const [setIsGlutenFree] = useAsyncAction((ingredient: FoodReference, isGlutenFree: boolean) =>
    updateIngredients(session, entryId, (current) =>
      current.map((other) => (isEqual(other, ingredient) ? { ...other, isGlutenFree } : other)),
    ),
  );

  return (
    <>
      {suggestedIngredients.length > 0 && (
        <>
          <SectionHeading title="Is this in your photo? Tap to add it" />
          <ChipGroup>
            {suggestedIngredients.map((ingredient) => (
              <Chip
                key={getIngredientKey(ingredient)}
                icon="plus"
                label={upperFirst(ingredient.name)}
                accessibilityLabel={`Add ${ingredient.name}`}
                onPress={() => addSuggestion(ingredient)}
              />
            ))}
          </ChipGroup>
        </>
      )}
      <SectionHeading title="Ingredients" />
      {ingredients.length > 0 && (
        <ChipGroup>
          {ingredients.map((ingredient, index) => (
            <IngredientChip
              key={index}
              ingredient={ingredient}
              onRemove={() => removeIngredient(ingredient)}
            />
          ))}
        </ChipGroup>
      )}
      <FoodAutocomplete
        label="Add an ingredient"
        isLabelHidden
        placeholder="Add an ingredient"
        addedFoods={ingredients}
        onChangeText={onChangeTypedFood}
        onAdd={addIngredient}
      />
      {markableIngredients.length > 0 && (
        <ListGroup>
          {markableIngredients.map((ingredient, index) => (
            <SwitchRow
              key={index}
              title={upperFirst(ingredient.name)}
              subtitle="Mine was gluten-free"
              isOn={ingredient.isGlutenFree ?? false}
              onChange={(isOn) => setIsGlutenFree(ingredient, isOn)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
