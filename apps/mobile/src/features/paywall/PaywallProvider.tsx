import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use, useState } from 'react';

export type PaywallReason =
  'ai_calls' | 'label_photo' | 'saved_recipes' | 'pattern_window' | 'pattern_summary' | 'upgrade';

interface PaywallOptions {
  /** Offers typing the label, which is free, in place of a purchase. */
  onTypeLabel?: () => void;
}

interface PaywallRequest extends PaywallOptions {
  reason: PaywallReason;
  closePaywall: (mayContinue: boolean) => void;
}

type RequestPremium = (reason: PaywallReason, options?: PaywallOptions) => Promise<boolean>;

const RequestPremiumContext = createContext<RequestPremium | null>(null);
export const PaywallRequestContext = createContext<PaywallRequest | null>(null);

/** Holds the paywall's state. `PaywallSheet` is mounted separately, inside the sheet provider. */
export function PaywallProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<PaywallRequest | null>(null);

  function requestPremium(reason: PaywallReason, options?: PaywallOptions): Promise<boolean> {
    return new Promise<boolean>((closePaywall) => {
      setRequest({ ...options, reason, closePaywall });
    }).finally(() => setRequest(null));
  }

  return (
    <RequestPremiumContext value={requestPremium}>
      <PaywallRequestContext value={request}>{children}</PaywallRequestContext>
    </RequestPremiumContext>
  );
}

/** Returns a function that opens the paywall and resolves to whether the caller may continue. */
export function useRequestPremium(): RequestPremium {
  const requestPremium = use(RequestPremiumContext);
  invariant(requestPremium, 'useRequestPremium requires a PaywallProvider');
  return requestPremium;
}
