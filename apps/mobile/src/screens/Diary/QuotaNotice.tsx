import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { getErrorCodeMessage } from '@/features/errors/getErrorMessage';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import { useRecords } from '@/features/session/useRecords';
import { useEntitlement } from '@/features/subscription/useEntitlement';
import { getUnfinishedJob } from '@/stores/analysisState';
import type { LocalEntry } from '@/stores/diary/selectors';
import { spacing } from '@/theme/tokens';

/** Links to the paywall when the server refused to analyze one of `entries`. */
export function QuotaNotice({ entries }: { entries: LocalEntry[] }): ReactNode {
  const analyses = useRecords('analyses');
  const { remainingCallCount } = useEntitlement();
  const requestPremium = useRequestPremium();
  const hasRefusedEntry = entries.some(
    (entry) => getUnfinishedJob(entry, analyses.get(entry.id))?.state === 'quota_exceeded',
  );
  if (!hasRefusedEntry || remainingCallCount !== 0) return null;

  return (
    <View style={styles.container}>
      <Notice
        message={getErrorCodeMessage('ai_quota_exceeded')}
        action={{ label: 'Analyse with Premium', onPress: () => requestPremium('ai_calls') }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
});
