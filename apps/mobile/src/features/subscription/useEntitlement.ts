import { type Entitlement, resolveEntitlement } from '@platesift/domain/tiers';
import { useAccount } from '@/features/session/sessionContext';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';

/** Returns the tier and quota in effect now, also offline. */
export function useEntitlement(): Entitlement {
  return resolveEntitlement(useAccount(), useCurrentMinuteMs());
}
