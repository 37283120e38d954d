import { useState } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useAppNavigation } from '@/navigation/routes';
import { recognizeDraftPhoto, setDraftPhoto } from '@/stores/pantry/pantryDraft';

interface PhotoRecognition {
  /** Makes `photoKey` the draft's photo, and adds its ingredients to the draft's items. */
  recognizePhoto: (photoKey: string) => Promise<void>;
  isPending: boolean;
  /** The failure of the latest attempt, or null. */
  error: unknown;
}

export function usePhotoRecognition(): PhotoRecognition {
  const session = useSession();
  const navigation = useAppNavigation();
  const requestPremium = useRequestPremium();
  const [error, setError] = useState<unknown>(null);

  async function retryAfterPurchase(photoKey: string, cause: unknown): Promise<void> {
    const needsPremium = hasErrorCode(cause, 'ai_quota_exceeded') && navigation.isFocused();
    if (!needsPremium || !(await requestPremium('ai_calls'))) throw cause;
    await recognizeDraftPhoto(session, photoKey);
  }

  const [recognizePhoto, isPending] = useAsyncAction(
    async (photoKey: string) => {
      setError(null);
      await setDraftPhoto(session, photoKey);
      await recognizeDraftPhoto(session, photoKey).catch((cause) =>
        retryAfterPurchase(photoKey, cause),
      );
      playHaptic('success');
    },
    { onError: setError },
  );

  return { recognizePhoto, isPending, error };
}
