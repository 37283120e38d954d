import { useSnackbar } from '@/components/feedback/SnackbarProvider';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useIsConnected } from '@/features/session/runtimeContext';
import { useSession } from '@/features/session/sessionContext';
import { exceedsRecipeLimit } from '@/stores/recipes/recipeActions';

type SaveWithinLimit = (recipeId: string | undefined, save: () => Promise<void>) => Promise<void>;

/**
 * Returns a function that calls `save`, after a purchase if the free tier's limit requires one.
 * No purchase is possible offline, so the recipe is then saved on the device.
 */
export function useSaveWithinLimit(): SaveWithinLimit {
  const session = useSession();
  const isConnected = useIsConnected();
  const requestPremium = useRequestPremium();
  const showSnackbar = useSnackbar();

  return async function saveWithinLimit(recipeId, save) {
    const exceedsLimit = exceedsRecipeLimit(session, recipeId);
    if (exceedsLimit && isConnected && !(await requestPremium('saved_recipes'))) return;
    await save();
    showSnackbar(
      exceedsLimit && !isConnected
        ? { status: 'info', message: getErrorCodeMessage('recipe_limit_reached') }
        : { message: 'Recipe saved' },
    );
  };
}
