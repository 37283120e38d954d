import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use, useState } from 'react';
import { useSession } from '@/features/session/sessionContext';
import { getEntitlement } from '@/stores/subscription/entitlement';

export type PaywallReason =
  | 'ai_calls'
  | 'label_photo'
  | 'entry_analysis'
  | 'saved_recipes'
  | 'pattern_window'
  | 'pattern_summary'
  | 'upgrade';

interface PaywallOptions {
  /** Offers typing the label, which is free, in place of a purchase. */
  onTypeLabel?: () => void;
}

export interface PaywallRequest extends PaywallOptions {
  reason: PaywallReason;
  closePaywall: (mayContinue: boolean) => void;
}

type RequestPremium = (reason: PaywallReason, options?: PaywallOptions) => Promise<boolean>;

const RequestPremiumContext = createContext<RequestPremium | null>(null);
export const PaywallRequestContext = createContext<PaywallRequest | null>(null);

/** Holds the paywall's state. `PaywallSheet` is mounted separately, inside the sheet provider. */
export function PaywallProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const [request, setRequest] = useState<PaywallRequest | null>(null);

  async function requestPremium(reason: PaywallReason, options?: PaywallOptions): Promise<boolean> {
    // A 402 sets the tier to "free" before its caller gets here, so a stale tier causes no retry.
    if (getEntitlement(session).tier === 'premium') return true;

    // Premium may have been bought on another device.
    void session.refreshAccount();
    return new Promise<boolean>((closePaywall) => {
      setRequest((current) => mergeRequests(current, { ...options, reason, closePaywall }));
    }).finally(() => setRequest(null));
  }

  return (
    <RequestPremiumContext value={requestPremium}>
      <PaywallRequestContext value={request}>{children}</PaywallRequestContext>
    </RequestPremiumContext>
  );
}

/** A request made while the paywall is open leaves its content unchanged and shares its result. */
function mergeRequests(current: PaywallRequest | null, next: PaywallRequest): PaywallRequest {
  if (!current) return next;
  return {
    ...current,
    closePaywall(mayContinue) {
      current.closePaywall(mayContinue);
      next.closePaywall(mayContinue);
    },
  };
}

/** Returns a function that resolves to whether the user has Premium, after a paywall if needed. */
export function useRequestPremium(): RequestPremium {
  const requestPremium = use(RequestPremiumContext);
  invariant(requestPremium, 'useRequestPremium requires a PaywallProvider');
  return requestPremium;
}
