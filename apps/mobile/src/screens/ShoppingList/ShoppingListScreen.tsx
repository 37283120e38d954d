import type { ShoppingItem } from '@platesift/domain/records';
import { formatShoppingListText } from '@platesift/domain/shopping';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import { CheckRow } from '@/components/lists/CheckRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { SwipeRow } from '@/components/lists/SwipeRow';
import { SectionHeading } from '@/components/text/SectionHeading';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';
import { formatCount } from '@/format/numbers';
import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { selectShoppingLists } from '@/stores/recipes/selectors';
import { toggleShoppingItem } from '@/stores/recipes/shoppingActions';
import { AddItemField } from './AddItemField';

export function ShoppingListScreen({ navigation }: StackScreenProps<'ShoppingList'>): ReactNode {
  const session = useSession();
  const { dialogs, exporter } = useServices();
  const showError = useErrorSnackbar();
  const { checkedItems, uncheckedItems } = selectShoppingLists(useRecords('shoppingItems'));

  const [shareList] = useAsyncAction(() =>
    exporter.shareText(formatShoppingListText(uncheckedItems)),
  );

  const [deleteItems] = useAsyncAction(async (items: ShoppingItem[], description: string) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${description}?`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    const itemIds = items.map(({ id }) => id);
    if (isConfirmed) await session.records.deleteRecords('shoppingItems', itemIds);
  });

  function deleteCheckedItems(): void {
    void deleteItems(checkedItems, formatCount(checkedItems.length, 'ticked item'));
  }

  return (
    <Screen
      title="Shopping list"
      layout="bleed"
      onBack={navigation.goBack}
      rightAction={
        uncheckedItems.length > 0 && (
          <IconButton icon="export-variant" accessibilityLabel="Share list" onPress={shareList} />
        )
      }
      footer={<AddItemField />}
    >
      <CardList
        data={[...uncheckedItems, ...checkedItems]}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState
            icon="cart-outline"
            title="Nothing to buy"
            message="Add missing ingredients from any recipe, or type an item below."
          />
        }
        renderItem={({ item }) => (
          <Column>
            {item === uncheckedItems[0] && (
              <SectionHeading title={`To buy · ${uncheckedItems.length}`} />
            )}
            {item === checkedItems[0] && (
              <SectionHeading
                title={`In the basket · ${checkedItems.length}`}
                action={{
                  label: 'Clear ticked',
                  icon: 'trash-can-outline',
                  onPress: deleteCheckedItems,
                }}
              />
            )}
            <SwipeRow itemId={item.id} onDelete={() => deleteItems([item], item.name)}>
              <ListGroup>
                <CheckRow
                  title={upperFirst(item.name)}
                  subtitle={item.isChecked ? undefined : (item.recipeTitle ?? undefined)}
                  value={item.qty}
                  isChecked={item.isChecked}
                  onPress={() => toggleShoppingItem(session, item).catch(showError)}
                />
              </ListGroup>
            </SwipeRow>
          </Column>
        )}
      />
    </Screen>
  );
}
