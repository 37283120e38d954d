import { millisecondsInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useProfile, useRecords } from '@/features/session/useRecords';
import { useAppNavigation } from '@/navigation/routes';
import type { Confirmation } from '@/services/dialogs';
import { useServices } from '@/services/servicesContext';
import { logCookedMeal } from '@/stores/recipes/recipeActions';
import { selectCookedTimes } from '@/stores/recipes/selectors';
import type { StoredRecipe } from './useRecipe';

const DUPLICATE_CONFIRMATION: Confirmation = {
  title: 'Log another serving?',
  message: 'You added this meal to your diary in the last hour.',
  confirmLabel: 'Log again',
};

interface CookedButtonProps {
  recipe: StoredRecipe;
  variant: 'primary' | 'secondary';
  onLogged?: () => void;
}

export function CookedButton({ recipe, variant, onLogged }: CookedButtonProps): ReactNode {
  const session = useSession();
  const profile = useProfile();
  const navigation = useAppNavigation();
  const { dialogs } = useServices();
  const showSnackbar = useSnackbar();
  const [lastCookedAt = 0] = selectCookedTimes(useRecords('entries')).get(recipe.id) ?? [];

  const [logMeal, isLogging] = useAsyncAction(async () => {
    const isRecentlyLogged = session.clock.getNowMs() - lastCookedAt < millisecondsInHour;
    if (isRecentlyLogged && !(await dialogs.requestConfirmation(DUPLICATE_CONFIRMATION))) return;
    const entryId = await logCookedMeal(session, recipe, profile);
    showSnackbar({
      message: 'One serving added to your diary',
      action: { label: 'View', onPress: () => navigation.navigate('EntryDetail', { entryId }) },
    });
    onLogged?.();
  });

  return (
    <Button
      label="I cooked this"
      icon="notebook-plus-outline"
      variant={variant}
      isLoading={isLogging}
      onPress={logMeal}
    />
  );
}
