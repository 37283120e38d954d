import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useSuggestions } from '@/features/recipes/useSuggestions';

export function PreviousSuggestionsRow({ onPress }: { onPress: () => void }): ReactNode {
  const { suggestions } = useSuggestions();
  if (suggestions.length === 0) return null;

  return (
    <ListGroup>
      <ListRow icon="history" title="Ideas from last time" onPress={onPress} />
    </ListGroup>
  );
}
