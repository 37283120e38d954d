import { FREE_SAVED_RECIPE_LIMIT } from '@platesift/domain/tiers';
import type { ReactNode } from 'react';
import { Column } from '@/components/layout/Column';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { Text } from '@/components/text/Text';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { useAppNavigation } from '@/navigation/routes';

interface RecipeListFooterProps {
  savedCount: number;
  unsavedCount: number;
}

export function RecipeListFooter({ savedCount, unsavedCount }: RecipeListFooterProps): ReactNode {
  const navigation = useAppNavigation();
  const { tier } = useEntitlement();

  return (
    <Column>
      {unsavedCount > 0 && (
        <ListGroup>
          <ListRow
            icon="heart-off-outline"
            tone="neutral"
            title="Unsaved recipes"
            value={String(unsavedCount)}
            onPress={() => navigation.navigate('UnsavedRecipes')}
          />
        </ListGroup>
      )}
      {tier === 'free' && savedCount > 0 && (
        <Text variant="caption" color="mutedText" align="center">
          {savedCount} saved · the free plan includes {FREE_SAVED_RECIPE_LIMIT}
        </Text>
      )}
    </Column>
  );
}
