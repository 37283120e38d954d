import type { WindowDays } from '@platesift/domain/contracts/patterns';
import { FREE_PATTERN_WINDOW_DAYS } from '@platesift/domain/tiers';
import { useState } from 'react';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useEntitlement } from '@/features/subscription/useEntitlement';

/** A Premium window asks for a purchase first, and falls back to the free one when Premium lapses. */
export function useWindowSelection(): [
  windowDays: WindowDays,
  selectWindow: (windowDays: WindowDays) => Promise<void>,
] {
  const { tier } = useEntitlement();
  const requestPremium = useRequestPremium();
  const [selectedDays, setSelectedDays] = useState<WindowDays>(FREE_PATTERN_WINDOW_DAYS);

  const [selectWindow] = useAsyncAction(async (windowDays: WindowDays) => {
    if (isFreeWindow(windowDays) || (await requestPremium('pattern_window'))) {
      setSelectedDays(windowDays);
    }
  });

  const isAllowed = tier === 'premium' || isFreeWindow(selectedDays);
  return [isAllowed ? selectedDays : FREE_PATTERN_WINDOW_DAYS, selectWindow];
}

function isFreeWindow(windowDays: WindowDays): boolean {
  return windowDays <= FREE_PATTERN_WINDOW_DAYS;
}
