import type { PatternSummary } from '@platesift/domain/contracts/patterns';
import type { ReactNode } from 'react';
import { hasErrorCode } from '@/api/ApiError';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { SkeletonList } from '@/components/feedback/SkeletonList';
import { Screen } from '@/components/layout/Screen';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { PATTERN_DISCLAIMER } from '@/features/patterns/patternText';
import type { StackScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { QUESTIONS_TITLE, SummaryContent } from './SummaryContent';
import { usePatternSummary } from './usePatternSummary';

export function PatternSummaryScreen({
  navigation,
  route,
}: StackScreenProps<'PatternSummary'>): ReactNode {
  const { data: summary, error, isPending, refetch } = usePatternSummary(route.params.windowDays);

  return (
    <Screen
      title="AI summary"
      onBack={navigation.goBack}
      rightAction={summary && <ShareButton summary={summary} />}
    >
      {isPending && <SkeletonList rowCount={5} />}
      {error && <SummaryError error={error} onRetry={() => void refetch()} />}
      {summary && <SummaryContent summary={summary} />}
    </Screen>
  );
}

function SummaryError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  if (hasErrorCode(error, 'premium_required')) {
    return (
      <EmptyState
        icon="creation"
        title="The summary is part of Premium"
        action={{ label: 'See Premium', onPress: onRetry }}
      />
    );
  }
  return (
    <ErrorState
      message={getErrorMessage(error)}
      isOffline={hasErrorCode(error, 'offline')}
      onRetry={onRetry}
    />
  );
}

function ShareButton({ summary }: { summary: PatternSummary }): ReactNode {
  const { exporter } = useServices();
  const [shareSummary] = useAsyncAction(() => exporter.shareText(formatSummaryText(summary)));

  return (
    <IconButton icon="export-variant" accessibilityLabel="Share summary" onPress={shareSummary} />
  );
}

function formatSummaryText({ sections, questions }: PatternSummary): string {
  return [
    ...sections.map(({ title, text }) => `${title}\n${text}`),
    [QUESTIONS_TITLE, ...questions].join('\n• '),
    PATTERN_DISCLAIMER,
  ].join('\n\n');
}
