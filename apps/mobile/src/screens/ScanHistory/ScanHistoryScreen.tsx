import type { LabelOutcome } from '@platesift/domain/contracts/labels';
import { type ReactNode, useState } from 'react';
import { Chip } from '@/components/chips/Chip';
import { ChipGroup } from '@/components/chips/ChipGroup';
import { EmptyState } from '@/components/feedback/EmptyState';
import { SearchField } from '@/components/forms/SearchField';
import { Column } from '@/components/layout/Column';
import { Screen } from '@/components/layout/Screen';
import { CardList } from '@/components/lists/CardList';
import { useScanHistory } from '@/features/scans/useScanHistory';
import { useProfile } from '@/features/session/useRecords';
import { OUTCOME_DISPLAYS } from '@/features/verdict/outcomeDisplays';
import type { StackScreenProps } from '@/navigation/routes';
import { filterScans } from '@/stores/scans/scanHistory';
import { ScanRow } from './ScanRow';

const FILTER_OUTCOMES: (LabelOutcome | null)[] = [
  null,
  'contains',
  'may_contain',
  'likely_free',
  'no_gluten_ingredients',
  'unreadable',
];

export function ScanHistoryScreen({ navigation }: StackScreenProps<'ScanHistory'>): ReactNode {
  const scans = useScanHistory();
  const profile = useProfile();
  const [query, setQuery] = useState('');
  const [outcome, setOutcome] = useState<LabelOutcome | null>(null);

  if (scans.length === 0) {
    return (
      <Screen title="Scan history" onBack={navigation.goBack}>
        <EmptyState
          icon="barcode-scan"
          title="No scans yet"
          message="Products you check are kept here, even without a connection."
          action={{
            label: 'Scan a product',
            onPress: () => navigation.popTo('Tabs', { screen: 'Scan' }),
          }}
        />
      </Screen>
    );
  }

  function clearFilters(): void {
    setQuery('');
    setOutcome(null);
  }

  return (
    <Screen title="Scan history" onBack={navigation.goBack} layout="bleed">
      <CardList
        data={filterScans(scans, { query, outcome }, profile)}
        keyExtractor={(scan) => scan.id}
        renderItem={({ item }) => <ScanRow scan={item} />}
        ListHeaderComponent={
          <Column gap="sm">
            <SearchField placeholder="Search scans" value={query} onChangeText={setQuery} />
            <ChipGroup isScrollable>
              {FILTER_OUTCOMES.map((option) => (
                <Chip
                  key={option ?? 'all'}
                  role="radio"
                  label={option ? OUTCOME_DISPLAYS[option].shortLabel : 'All'}
                  isSelected={option === outcome}
                  onPress={() => setOutcome(option)}
                />
              ))}
            </ChipGroup>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No scans match"
            message="Search by name, ingredient or barcode."
            secondaryAction={{ label: 'Show all scans', onPress: clearFilters }}
          />
        }
      />
    </Screen>
  );
}
