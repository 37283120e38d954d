import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/chips/Chip';
import { RecipeNotFound } from '@/features/recipes/RecipeNotFound';
import { useRecipe } from '@/features/recipes/useRecipe';
import { useRecords } from '@/features/session/useRecords';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { StackScreenProps } from '@/navigation/routes';
import { SUGGESTION_BATCH } from '@/stores/recipes/suggestions';
import { RecipeDetail } from './RecipeDetail';
import { useToggleSaved } from './useToggleSaved';

/** Recipe Detail with paging through the latest suggestions. */
export function RecipeSuggestionScreen({
  route,
  navigation,
}: StackScreenProps<'RecipeSuggestion'>): ReactNode {
  const recipe = useRecipe(route.params.recipeId);
  const records = useRecords('recipes');
  const batch = useStoredValue(SUGGESTION_BATCH);
  const toggleSaved = useToggleSaved();
  useAnnouncement(recipe?.title);
  if (!recipe) return <RecipeNotFound />;

  const suggestions = batch.suggestions.filter(
    ({ recipeId, draft }) => draft || records.has(recipeId),
  );
  const index = suggestions.findIndex(({ recipeId }) => recipeId === recipe.id);
  const previousId = suggestions[index - 1]?.recipeId;
  const nextId = (suggestions[index + 1] ?? suggestions[0])?.recipeId ?? recipe.id;

  return (
    <RecipeDetail
      key={recipe.id}
      recipe={recipe}
      overline={`Idea ${index + 1} of ${suggestions.length}`}
      description={compact([suggestions[index]?.summary, batch.omittedNote]).join('\n')}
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
  );
}
