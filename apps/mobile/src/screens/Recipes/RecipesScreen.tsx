import { queryRecipes } from '@platesift/domain/recipes';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { RecipeFilterChips } from '@/features/recipes/RecipeFilterChips';
import { RunningTimers } from '@/features/recipes/timers/RunningTimers';
import { usePreference } from '@/features/session/usePreference';
import { useProfile, useRecords } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import { RECIPE_FILTERS, RECIPE_SORT_ORDER } from '@/stores/recipes/preferences';
import { selectCookedTimes, selectRecipeLists } from '@/stores/recipes/selectors';
import { AddRecipeSheet } from './AddRecipeSheet';
import { PantryCard } from './PantryCard';
import { RecipeList } from './RecipeList';
import { RecipeListFooter } from './RecipeListFooter';
import { ShoppingListIconButton } from './ShoppingListIconButton';
import { SortButton } from './SortButton';

export function RecipesScreen(): ReactNode {
  const settings = useProfile();
  const recipeRecords = useRecords('recipes');
  const entries = useRecords('entries');
  const sortOrder = useStoredValue(RECIPE_SORT_ORDER);
  const [filters, setFilters] = usePreference(RECIPE_FILTERS);
  const [searchText, setSearchText] = useState('');
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const query = useDeferredValue(searchText);

  const { savedRecipes, unsavedRecipes } = selectRecipeLists(recipeRecords);
  const cookedTimesByRecipeId = selectCookedTimes(entries);
  const hasRecipes = savedRecipes.length > 0;

  function clearSearchAndFilters(): void {
    setSearchText('');
    setFilters([]);
  }

  return (
    <Screen
      title="Recipes"
      layout="bleed"
      leftAction={<ShoppingListIconButton />}
      rightAction={
        <IconButton
          icon="plus"
          accessibilityLabel="Add a recipe"
          onPress={() => setIsAddSheetOpen(true)}
        />
      }
    >
      <RecipeList
        recipes={queryRecipes(savedRecipes, {
          query,
          filters,
          sortOrder,
          cookedTimesByRecipeId,
          settings,
        })}
        header={
          <Column>
            <RunningTimers />
            <PantryCard />
            {hasRecipes && (
              <Row gap="sm">
                <Column isFlexible>
                  <SearchField
                    placeholder="Search saved recipes"
                    value={searchText}
                    onChangeText={setSearchText}
                  />
                </Column>
                <SortButton />
              </Row>
            )}
            {hasRecipes && <RecipeFilterChips />}
          </Column>
        }
        emptyState={
          hasRecipes ? (
            <EmptyState
              icon="magnify"
              tone="neutral"
              title="No recipes match"
              message="Try another word, or fewer filters."
              secondaryAction={{ label: 'Show all recipes', onPress: clearSearchAndFilters }}
            />
          ) : (
            <EmptyState
              icon="chef-hat"
              title="Saved recipes appear here."
              message="Each is checked for gluten, and ready to cook even when you’re offline."
              secondaryAction={{
                label: 'Add your own recipe',
                onPress: () => setIsAddSheetOpen(true),
              }}
            />
          )
        }
        footer={
          <RecipeListFooter savedCount={savedRecipes.length} unsavedCount={unsavedRecipes.length} />
        }
      />
      <AddRecipeSheet isOpen={isAddSheetOpen} onClose={() => setIsAddSheetOpen(false)} />
    </Screen>
  );
}
