import { WINDOW_DAYS_OPTIONS } from '@platesift/domain/contracts/patterns';
import { MIN_REACTION_COUNT, type PatternResult } from '@platesift/domain/patterns';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import { ListGroup } from '@/components/lists/ListGroup';
import { Disclaimer } from '@/components/text/Disclaimer';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { ExportReportRow } from '@/features/export/ExportReportRow';
import { PATTERN_DISCLAIMER } from '@/features/patterns/patternText';
import { useRequestPremium } from '@/features/paywall/PaywallProvider';
import type { StackScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import { FrequencyCard } from './FrequencyCard';
import { FrequentTriggersCard } from './FrequentTriggersCard';
import { ShareSheet } from './ShareSheet';
import { SymptomSection } from './SymptomSection';
import { usePatternAnalysis } from './usePatternAnalysis';
import { useWindowSelection } from './useWindowSelection';

const WINDOW_OPTIONS = WINDOW_DAYS_OPTIONS.map((value) => ({ value, label: `${value} days` }));

export function PatternsScreen({ navigation }: StackScreenProps<'Patterns'>): ReactNode {
  const requestPremium = useRequestPremium();
  const [windowDays, selectWindow] = useWindowSelection();
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const analysis = usePatternAnalysis(windowDays);
  const { hasEnoughData } = analysis;
  const symptoms = hasEnoughData ? analysis.symptoms : [];

  const [openSummary] = useAsyncAction(async () => {
    if (await requestPremium('pattern_summary'))
      navigation.navigate('PatternSummary', { windowDays });
  });

  function openResult({ symptomKey, trigger }: PatternResult): void {
    navigation.navigate('PatternDetail', { windowDays, symptomKey, triggerId: trigger.id });
  }

  return (
    <Screen
      title="Patterns"
      layout="bleed"
      onBack={navigation.goBack}
      rightAction={
        <IconButton
          icon="export-variant"
          accessibilityLabel="Share a report"
          onPress={() => setIsShareSheetOpen(true)}
        />
      }
      footer={
        <Button label="AI summary" icon="creation" variant="secondary" onPress={openSummary} />
      }
    >
      <CardList
        data={symptoms}
        keyExtractor={({ symptomKey }) => symptomKey}
        renderItem={({ item }) => (
          <SymptomSection history={item} window={analysis.window} onOpenResult={openResult} />
        )}
        ListHeaderComponent={
          <SegmentedControl
            accessibilityLabel="Period"
            options={WINDOW_OPTIONS}
            value={windowDays}
            onChange={selectWindow}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon="chart-timeline-variant"
            tone="accent"
            title={`Log at least ${MIN_REACTION_COUNT} reactions to see patterns.`}
            message={`You have ${analysis.reactions.length || 'none'} in the last ${windowDays} days. Log your meals too, even on good days.`}
            action={{
              label: 'Add an entry',
              onPress: () => navigation.popTo('Tabs', { screen: 'Log' }),
            }}
          />
        }
        ListFooterComponent={
          hasEnoughData ? (
            <Column style={styles.listFooter}>
              {symptoms.length > 1 && <FrequencyCard analysis={analysis} />}
              <FrequentTriggersCard triggers={analysis.frequentTriggers} />
              <ListGroup>
                <ExportReportRow analysis={analysis} />
              </ListGroup>
              <Disclaimer>{`${PATTERN_DISCLAIMER} A food that isn’t listed may still affect you.`}</Disclaimer>
            </Column>
          ) : null
        }
      />
      <ShareSheet
        analysis={analysis}
        isOpen={isShareSheetOpen}
        onClose={() => setIsShareSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listFooter: { paddingTop: spacing.md },
});
