import { formatRecipeSummary } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import { RowContent } from '@/components/lists/RowContent';
import { Text } from '@/components/text/Text';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { getCategoryIcon } from '@/features/recipes/categoryIcons';
import { useDeleteRecipe } from '@/features/recipes/useDeleteRecipe';
import { useSaveWithinLimit } from '@/features/recipes/useSaveWithinLimit';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';
import type { StackScreenProps } from '@/navigation/routes';
import { saveRecipe } from '@/stores/recipes/recipeActions';
import { selectRecipeLists } from '@/stores/recipes/selectors';

export function UnsavedRecipesScreen({
  navigation,
}: StackScreenProps<'UnsavedRecipes'>): ReactNode {
  const session = useSession();
  const saveWithinLimit = useSaveWithinLimit();
  const deleteRecipe = useDeleteRecipe();
  const { unsavedRecipes } = selectRecipeLists(useRecords('recipes'));

  const [restoreRecipe] = useAsyncAction((recipeId: string) =>
    saveWithinLimit(recipeId, () => saveRecipe(session, recipeId)),
  );

  return (
    <Screen title="Unsaved recipes" layout="bleed" onBack={navigation.goBack}>
      <CardList
        data={unsavedRecipes}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Text variant="detail" color="mutedText">
            When you unsave a recipe with your own words or photo, it waits here until you delete
            it.
          </Text>
        }
        ListEmptyComponent={
          <EmptyState
            icon="heart-off-outline"
            tone="neutral"
            title="No unsaved recipes"
            secondaryAction={{ label: 'Back to Recipes', onPress: navigation.goBack }}
          />
        }
        renderItem={({ item }) => (
          <Card>
            <RowContent
              {...getCategoryIcon(item)}
              title={item.title}
              subtitle={formatRecipeSummary(item)}
            />
            <ButtonRow>
              <Button
                label="Delete"
                accessibilityLabel={`Delete ${item.title}`}
                variant="danger"
                isCompact
                onPress={() => deleteRecipe(item)}
              />
              <Button
                label="Save again"
                accessibilityLabel={`Save again: ${item.title}`}
                isCompact
                onPress={() => restoreRecipe(item.id)}
              />
            </ButtonRow>
          </Card>
        )}
      />
    </Screen>
  );
}
