import { type Entitlement, resolveEntitlement } from '@platesift/domain/tiers';
import { startOfMinute } from 'date-fns/startOfMinute';
import type { Session } from '../../runtime/session';

/** Returns the tier and quota of the current minute, which `useEntitlement` also renders. */
export function getEntitlement({ account, clock }: Session): Entitlement {
  return resolveEntitlement(account.state.getState(), startOfMinute(clock.getNowMs()).getTime());
}
