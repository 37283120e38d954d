import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { CardList } from '@/components/lists/CardList';
import { SwipeRow } from '@/components/lists/SwipeRow';
import { RecipeMenuSheet } from '@/features/recipes/RecipeMenuSheet';
import { useDeleteRecipe } from '@/features/recipes/useDeleteRecipe';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useAppNavigation } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import { RecipeCard } from './RecipeCard';

/** Below this window width, divided by the font scale, a title needs the full width. */
const MIN_GRID_WIDTH = 300;

interface RecipeListProps {
  recipes: StoredRecipe[];
  header: ReactElement;
  emptyState: ReactElement;
  footer: ReactElement;
}

export function RecipeList({ recipes, header, emptyState, footer }: RecipeListProps): ReactNode {
  const navigation = useAppNavigation();
  const deleteRecipe = useDeleteRecipe();
  const { width, fontScale } = useWindowDimensions();
  const [menuRecipeId, setMenuRecipeId] = useState<string | null>(null);
  const menuRecipe = recipes.find(({ id }) => id === menuRecipeId);
  const isGrid = width / fontScale >= MIN_GRID_WIDTH;

  return (
    <>
      <CardList
        data={recipes}
        // FlashList does not call `renderItem` again when only an item's index changes.
        extraData={recipes}
        numColumns={isGrid ? 2 : 1}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        ItemSeparatorComponent={null}
        renderItem={({ item, index }) => (
          <View
            style={[styles.cell, isGrid && (index % 2 === 0 ? styles.leftCell : styles.rightCell)]}
          >
            <SwipeRow itemId={item.id} onDelete={() => deleteRecipe(item)}>
              <RecipeCard
                recipe={item}
                onPress={() => navigation.navigate('RecipeDetail', { recipeId: item.id })}
              />
              <View style={styles.menuButton}>
                <IconButton
                  icon="dots-horizontal"
                  variant={item.photoKey === null ? 'plain' : 'filled'}
                  accessibilityLabel={`Options for ${item.title}`}
                  onPress={() => setMenuRecipeId(item.id)}
                />
              </View>
            </SwipeRow>
          </View>
        )}
      />
      {menuRecipe && (
        <RecipeMenuSheet
          recipe={menuRecipe}
          servings={menuRecipe.servings}
          onDelete={() => deleteRecipe(menuRecipe)}
          onClose={() => setMenuRecipeId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: spacing.md },
  leftCell: { paddingRight: spacing.md / 2 },
  rightCell: { paddingLeft: spacing.md / 2 },
  menuButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
