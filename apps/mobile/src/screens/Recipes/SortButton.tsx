import {
  RECIPE_SORT_LABELS,
  type RecipeSortOrder,
  recipeSortOrderSchema,
} from '@platesift/domain/recipes';
import { type ReactNode, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { CheckRow } from '@/components/lists/CheckRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { Sheet } from '@/components/overlays/Sheet';
import { usePreference } from '@/features/session/usePreference';
import { RECIPE_SORT_ORDER } from '@/stores/recipes/preferences';

export function SortButton(): ReactNode {
  const [selectedOrder, setSelectedOrder] = usePreference(RECIPE_SORT_ORDER);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOrder(sortOrder: RecipeSortOrder): void {
    setSelectedOrder(sortOrder);
    setIsSheetOpen(false);
  }

  return (
    <>
      <IconButton
        icon="swap-vertical"
        accessibilityLabel="Sort recipes"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title="Sort by" isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {recipeSortOrderSchema.options.map((sortOrder) => (
            <CheckRow
              key={sortOrder}
              role="radio"
              title={RECIPE_SORT_LABELS[sortOrder]}
              isChecked={sortOrder === selectedOrder}
              onPress={() => selectOrder(sortOrder)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
