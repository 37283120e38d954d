import type { ResolvedEntry } from '@platesift/domain/diary';
import type { Analysis } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/Notice';
import { QUOTA_EXCEEDED_NOTE } from '@/features/entries/entryPresentation';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useIsConnected } from '@/features/session/runtimeContext';
import { useSession } from '@/features/session/sessionContext';
import { useProfile } from '@/features/session/useRecords';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { getAnalysisState } from '@/stores/analysisState';
import { requestEntryAnalysis } from '@/stores/diary/entryActions';
import type { LocalEntry } from '@/stores/diary/selectors';

interface AnalysisNoticeProps {
  entry: LocalEntry;
  analysis: Analysis | undefined;
  resolvedEntry: ResolvedEntry;
}

/** Explains a missing analysis and offers to request it. */
export function AnalysisNotice({ entry, analysis, resolvedEntry }: AnalysisNoticeProps): ReactNode {
  const session = useSession();
  const { hideCalories } = useProfile();
  const isConnected = useIsConnected();
  const requestPremium = useRequestPremium();
  const isQuotaExhausted = useEntitlement().remainingCallCount === 0;
  const state = getAnalysisState(entry, analysis);

  const [analyzeEntry] = useAsyncAction(async () => {
    if (isQuotaExhausted && !(await requestPremium('ai_calls'))) return;
    await requestEntryAnalysis(session, entry.id);
  });

  if (state === 'pending') {
    const message = isConnected ? 'Analysing…' : 'This will be analysed when you’re back online.';
    return <Notice icon="timer-sand" message={message} />;
  }
  if (state === 'failed') {
    return (
      <Notice
        tone="warning"
        message="The analysis didn’t work. Your entry is saved."
        action={{ label: 'Re-analyse', onPress: analyzeEntry }}
      />
    );
  }

  const isComplete = resolvedEntry.isAssessed && (resolvedEntry.macros !== null || hideCalories);
  if (state === 'done' || isComplete) return null;

  if (isQuotaExhausted && entry.analysisJob?.state === 'quota_exceeded') {
    return (
      <Notice
        title="Saved without analysis"
        message={QUOTA_EXCEEDED_NOTE}
        action={{ label: 'Analyse with Premium', onPress: analyzeEntry }}
      />
    );
  }
  return (
    <Notice
      message={`This ${entry.type} hasn’t been analysed.`}
      action={{ label: 'Analyse', onPress: analyzeEntry }}
    />
  );
}
