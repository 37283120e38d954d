import { toExcludedIngredient, type Trigger } from '@platesift/domain/patterns';
import { hasExcludedIngredient } from '@platesift/domain/profile';
import { MAX_EXCLUDED_INGREDIENT_COUNT } from '@platesift/domain/records';
import type { Action } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import { excludeIngredient } from '@/stores/patterns/patternActions';

/** Returns the action that excludes `trigger` or, once it is excluded, opens the list. */
export function useExclusionAction(trigger: Trigger): Action {
  const session = useSession();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const { excludedIngredients } = useProfile();
  const ingredient = toExcludedIngredient(trigger);

  function openList(): void {
    navigation.navigate('ProfileEditor', { section: 'excluded_ingredients' });
  }

  const [excludeTrigger] = useAsyncAction(async () => {
    if (excludedIngredients.length >= MAX_EXCLUDED_INGREDIENT_COUNT) {
      const action = { label: 'Edit', onPress: openList };
      showSnackbar({
        status: 'error',
        message: 'Your avoid list is full. Remove a food first.',
        action,
      });
      return;
    }
    await excludeIngredient(session, ingredient);
    showSnackbar({ message: `Scans, meals and recipes will now point out ${trigger.name}` });
  });

  return hasExcludedIngredient(excludedIngredients, ingredient)
    ? { label: 'On your avoid list', icon: 'check', onPress: openList }
    : { label: 'Add to foods I avoid', icon: 'plus', onPress: excludeTrigger };
}
