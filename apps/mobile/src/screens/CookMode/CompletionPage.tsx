import type { ReactNode } from 'react';
import type { Action } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import type { StoredRecipe } from '@/features/recipes/useRecipe';
import { useSaveWithinLimit } from '@/features/recipes/useSaveWithinLimit';
import { useSession } from '@/features/session/sessionContext';
import { useAppNavigation } from '@/navigation/routes';
import { saveRecipe } from '@/stores/recipes/recipeActions';

export function CompletionPage({ recipe }: { recipe: StoredRecipe }): ReactNode {
  const session = useSession();
  const navigation = useAppNavigation();
  const saveWithinLimit = useSaveWithinLimit();
  const [saveSuggestion] = useAsyncAction(() =>
    saveWithinLimit(recipe.id, () => saveRecipe(session, recipe.id)),
  );

  const action: Action = recipe.saved
    ? { label: 'Close without logging', onPress: navigation.goBack }
    : { label: 'Save this recipe', icon: 'heart-outline', onPress: saveSuggestion };

  return (
    <EmptyState
      icon="check"
      title="Ready to eat"
      message="“I cooked this” adds one serving to your diary, with its exact ingredients."
      secondaryAction={action}
    />
  );
}
