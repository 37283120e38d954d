import { findResult, listOccurrences } from '@platesift/domain/patterns';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import type { StackScreenProps } from '@/navigation/routes';
import { ExclusionControl } from './ExclusionControl';
import { OccurrenceCard } from './OccurrenceCard';
import { ResultOverview } from './ResultOverview';
import { usePatternAnalysis } from './usePatternAnalysis';

const TITLE = 'Possible link';

export function PatternDetailScreen({
  navigation,
  route,
}: StackScreenProps<'PatternDetail'>): ReactNode {
  const { windowDays, symptomKey, triggerId } = route.params;
  const result = findResult(usePatternAnalysis(windowDays), symptomKey, triggerId);

  if (!result) {
    return (
      <Screen title={TITLE} onBack={navigation.goBack}>
        <EmptyState
          icon="link-variant-off"
          tone="neutral"
          title="This link no longer shows"
          message="Your diary has changed, and there is now too little evidence for it."
          action={{ label: 'Back to patterns', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      layout="bleed"
      onBack={navigation.goBack}
      footer={
        result.evidence === 'stronger' && (
          <ExclusionControl
            result={result}
            renderButton={(action) => <Button {...action} variant="secondary" />}
          />
        )
      }
    >
      <CardList
        data={listOccurrences(result)}
        keyExtractor={({ reaction }) => reaction.entryId}
        renderItem={({ item }) => <OccurrenceCard occurrence={item} />}
        ListHeaderComponent={<ResultOverview result={result} />}
      />
    </Screen>
  );
}
