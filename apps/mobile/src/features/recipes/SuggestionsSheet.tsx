import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Sheet } from '@/components/overlays/Sheet';
import { Text } from '@/components/text/Text';
import { useAppNavigation } from '@/navigation/routes';
import { getCategoryIcon } from './categoryIcons';
import { useSuggestions } from './useSuggestions';

/** Open for as long as it is mounted. */
export function SuggestionsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const { suggestions, omittedNote } = useSuggestions();
  const hasCloseMatch = suggestions[0]?.isCloseMatch;

  function openSuggestion(recipeId: string): void {
    onClose();
    navigation.navigate('RecipeSuggestion', { recipeId });
  }

  return (
    <Sheet isOpen title={hasCloseMatch ? 'Meal ideas' : 'Nearest recipes'} onClose={onClose}>
      {!hasCloseMatch && (
        <Text variant="detail" color="mutedText">
          That isn’t quite a meal yet. Add more ingredients, or pick one of these.
        </Text>
      )}
      {omittedNote ? <Notice message={omittedNote} /> : null}
      <ListGroup>
        {suggestions.map(({ recipeId, recipe, summary }) => (
          <ListRow
            key={recipeId}
            {...getCategoryIcon(recipe)}
            title={recipe.title}
            subtitle={summary.replace('. ', '.\n')}
            hasChevron={false}
            onPress={() => openSuggestion(recipeId)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
