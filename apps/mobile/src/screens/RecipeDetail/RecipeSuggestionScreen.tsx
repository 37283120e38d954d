import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { DeletedRecordScreen } from '@/features/errors/DeletedRecordScreen';
import { SuggestionsSheet } from '@/features/recipes/SuggestionsSheet';
import { useRecipe } from '@/features/recipes/useRecipe';
import { useSuggestions } from '@/features/recipes/useSuggestions';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StackScreenProps } from '@/navigation/routes';
import { RecipeDetail } from './RecipeDetail';
import { useToggleSaved } from './useToggleSaved';

/** Recipe Detail with paging through the latest suggestions. */
export function RecipeSuggestionScreen({
  route,
  navigation,
}: StackScreenProps<'RecipeSuggestion'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  const { suggestions, omittedNote } = useSuggestions();
  const toggleSaved = useToggleSaved();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useAnnouncement(recipe?.title);
  if (!recipe) return <DeletedRecordScreen kind="recipe" />;

  const index = suggestions.findIndex(({ recipeId }) => recipeId === recipe.id);
  const previousId = suggestions[index - 1]?.recipeId;
  const nextId = (suggestions[index + 1] ?? suggestions[0])?.recipeId ?? recipe.id;

  return (
    <>
      <RecipeDetail
        key={recipe.id}
        recipe={recipe}
        overlineAction={{
          label: `Idea ${index + 1} of ${suggestions.length}`,
          onPress: () => setIsSheetOpen(true),
        }}
        description={compact([suggestions[index]?.summary, omittedNote]).join('\n')}
        headerAction={
          previousId !== undefined && (
            <Chip
              icon="undo"
              label="Previous"
              accessibilityLabel="Previous idea"
              onPress={() => navigation.setParams({ recipeId: previousId })}
            />
          )
        }
        footerAction={
          <Button
            label="Regenerate"
            variant="secondary"
            isDisabled={nextId === recipe.id}
            onPress={() => navigation.setParams({ recipeId: nextId })}
          />
        }
        onToggleSaved={toggleSaved}
      />
      {isSheetOpen && <SuggestionsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
