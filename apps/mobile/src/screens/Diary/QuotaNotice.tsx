import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { QUOTA_EXCEEDED_NOTE } from '@/features/entries/entryPresentation';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useRecords } from '@/features/session/useRecords';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { getUnfinishedJob } from '@/stores/analysisState';
import type { LocalEntry } from '@/stores/diary/selectors';

/** Links to the paywall when the server refused to analyze one of `entries`. */
export function QuotaNotice({ entries }: { entries: LocalEntry[] }): ReactNode {
  const analyses = useRecords('analyses');
  const { remainingCallCount } = useEntitlement();
  const requestPremium = useRequestPremium();
  const hasOverQuotaEntry = entries.some(
    (entry) => getUnfinishedJob(entry, analyses.get(entry.id))?.state === 'quota_exceeded',
  );
  if (!hasOverQuotaEntry || remainingCallCount !== 0) return null;

  return (
    <Notice
      message={QUOTA_EXCEEDED_NOTE}
      action={{ label: 'Analyse with Premium', onPress: () => requestPremium('ai_calls') }}
    />
  );
}
