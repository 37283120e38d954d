import { canMarkGlutenFree } from '@platesift/domain/meals';
import { getPantryItemKey } from '@platesift/domain/recipes';
import type { FoodReference } from '@platesift/domain/records';
import { formatList } from '@platesift/domain/text';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import type { IconName } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { toggleDraftItem, updateDraftItem } from '@/stores/pantry/pantryDraft';
import type { Tone } from '@/theme/colors';

function getChipStyle(item: FoodReference): { tone?: Tone; icon?: IconName } {
  if (!item.foodId) return { icon: 'help-circle-outline' };
  if (canMarkGlutenFree(item) && !item.isGlutenFree) return { tone: 'warning', icon: 'barley' };
  return { tone: 'neutral' };
}

export function PantryItems({ items }: { items: FoodReference[] }): ReactNode {
  const session = useSession();
  const showError = useErrorSnackbar();
  const markableItems = items.filter(canMarkGlutenFree);
  const unknownNames = items.filter(({ foodId }) => !foodId).map(({ name }) => `“${name}”`);

  return (
    <>
      <ChipGroup>
        {items.map((item) => (
          <Chip
            key={getPantryItemKey(item)}
            label={upperFirst(item.name)}
            {...getChipStyle(item)}
            onRemove={() => toggleDraftItem(session, item).catch(showError)}
          />
        ))}
      </ChipGroup>
      {unknownNames.length > 0 && (
        <Text variant="detail" color="mutedText">
          We don’t know {formatList(unknownNames)}. Try another name, with commas between foods.
        </Text>
      )}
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
