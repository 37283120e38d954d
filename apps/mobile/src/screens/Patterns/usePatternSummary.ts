import type { PatternSummary, WindowDays } from '@platesift/domain/contracts/patterns';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useSession } from '@/features/session/sessionContext';
import { requestSummary } from '@/stores/patterns/patternActions';
import { usePatternQuery } from './usePatternAnalysis';

/** Requests one summary per mount. */
export function usePatternSummary(windowDays: WindowDays): UseQueryResult<PatternSummary> {
  const session = useSession();
  const requestPremium = useRequestPremium();
  // The server binds an idempotency key to one body, so retries repeat the first query.
  const [query] = useState(usePatternQuery(windowDays));
  const [idempotencyKey] = useState(() => session.createId());

  async function loadSummary(): Promise<PatternSummary> {
    try {
      return await requestSummary(session, query, idempotencyKey);
    } catch (error) {
      if (!hasErrorCode(error, 'premium_required')) throw error;
      if (!(await requestPremium('pattern_summary'))) throw error;
      return requestSummary(session, query, idempotencyKey);
    }
  }

  return useQuery({
    queryKey: ['pattern-summary', idempotencyKey],
    queryFn: loadSummary,
    staleTime: Infinity,
    gcTime: 0,
  });
}
