import {
  addPantryItems,
  getDefaultStaples,
  getPantryItemKey,
  getStapleOptions,
} from '@platesift/domain/recipes';
import { upperFirst, xorBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { FoodAutocomplete } from '@/features/foods/FoodAutocomplete';
import { usePreference } from '@/features/session/usePreference';
import { formatCount } from '@/format/numbers';
import { PANTRY_STAPLES } from '@/stores/pantry/pantryDraft';
import { splitTypedFood } from './splitTypedFood';

export function StaplesRow(): ReactNode {
  const [storedStaples, setStaples] = usePreference(PANTRY_STAPLES);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const staples = storedStaples ?? getDefaultStaples();
  const stapleKeys = new Set(staples.map(getPantryItemKey));

  return (
    <>
      <ListGroup>
        <ListRow
          icon="cupboard-outline"
          title="Staples"
          subtitle={`${formatCount(staples.length, 'thing')} you always have`}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <Sheet title="Staples" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <Text variant="detail" color="mutedText">
          These are remembered, and every suggestion can use them.
        </Text>
        <FoodAutocomplete
          label="Add a staple"
          isLabelHidden
          placeholder="Add a staple"
          ingredientsOnly
          addedFoods={staples}
          onAdd={(food) => setStaples(addPantryItems(staples, splitTypedFood(food)))}
        />
        <ChipGroup>
          {addPantryItems(getStapleOptions(), staples).map((option) => (
            <Chip
              key={getPantryItemKey(option)}
              label={upperFirst(option.name)}
              isSelected={stapleKeys.has(getPantryItemKey(option))}
              onPress={() => setStaples(xorBy(staples, [option], getPantryItemKey))}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}
