import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { ItemCard } from '@/components/lists/ItemCard';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { getCategoryIcon } from '@/features/recipes/categoryIcons';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useAppNavigation } from '@/navigation/routes';
import { SUGGESTION_BATCH } from '@/stores/recipes/suggestions';

const NEAREST_RECIPE_COUNT = 3;

/** Open for as long as it is mounted. */
export function NearestRecipesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { suggestions, omittedNote } = useStoredValue(SUGGESTION_BATCH);

  function openSuggestion(recipeId: string): void {
    onClose();
    navigation.navigate('RecipeSuggestion', { recipeId });
  }

  return (
    <Sheet isOpen title="Nearest recipes" onClose={onClose}>
      <Text variant="detail" color="mutedText">
        That isn’t quite a meal yet. Add more ingredients, or pick one of these.
      </Text>
      {omittedNote ? <Notice message={omittedNote} /> : null}
      {suggestions
        .slice(0, NEAREST_RECIPE_COUNT)
        .map(
          ({ recipeId, draft, summary }) =>
            draft && (
              <ItemCard
                key={recipeId}
                {...getCategoryIcon(draft)}
                title={draft.title}
                subtitle={summary.replace('. ', '.\n')}
                hasChevron
                onPress={() => openSuggestion(recipeId)}
              />
            ),
        )}
    </Sheet>
  );
}
