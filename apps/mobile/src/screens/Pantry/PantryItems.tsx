import { canMarkGlutenFree } from '@platesift/domain/meals';
import { getPantryItemKey } from '@platesift/domain/recipes';
import type { FoodReference } from '@platesift/domain/records';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { toggleDraftItem, updateDraftItem } from '@/stores/pantry/pantryDraft';

export function PantryItems({ items }: { items: FoodReference[] }): ReactNode {
  const session = useSession();
  const showError = useErrorSnackbar();
  const markableItems = items.filter(canMarkGlutenFree);

  return (
    <>
      <ChipGroup>
        {items.map((item) => (
          <Chip
            key={getPantryItemKey(item)}
            label={upperFirst(item.name)}
            tone={markableItems.includes(item) && !item.isGlutenFree ? 'warning' : 'neutral'}
            onRemove={() => toggleDraftItem(session, item).catch(showError)}
          />
        ))}
      </ChipGroup>
      {markableItems.length > 0 && (
        <ListGroup>
          {markableItems.map((item) => (
            <SwitchRow
              key={getPantryItemKey(item)}
              title={upperFirst(item.name)}
              subtitle="Mine is gluten-free"
              isOn={item.isGlutenFree === true}
              onChange={(isGlutenFree) =>
                updateDraftItem(session, { ...item, isGlutenFree }).catch(showError)
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
