import { formatInlineSymptom } from '@platesift/domain/diary';
import {
  type PatternResult,
  type PatternWindow,
  type SymptomAnalysis,
} from '@platesift/domain/patterns';
import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Column } from '@/components/layout/Column';
import { SectionHeading } from '@/components/text/SectionHeading';
import { formatCount } from '@/format/numbers';
import { ResultCard } from './ResultCard';
import { SeverityCard } from './SeverityCard';
import { TestingAdviceNotice } from './TestingAdviceNotice';

interface SymptomSectionProps {
  history: SymptomAnalysis;
  window: PatternWindow;
  onOpenResult: (result: PatternResult) => void;
}

export function SymptomSection({ history, window, onOpenResult }: SymptomSectionProps): ReactNode {
  const { symptomKey, symptom, results } = history;
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [symptomKey]);
  const visibleResults = isExpanded ? results : results.slice(0, 1);

  return (
    <Column>
      <SeverityCard history={history} window={window} />
      {results.length > 0 && (
        <SectionHeading title={`Possible links with ${formatInlineSymptom(symptom)}`} />
      )}
      {visibleResults.map((result) => (
        <ResultCard key={result.trigger.id} result={result} onPress={() => onOpenResult(result)} />
      ))}
      <TestingAdviceNotice results={visibleResults} />
      {results.length > 1 && (
        <Button
          variant="text"
          isCompact
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={`${isExpanded ? 'Hide' : 'Show'} ${formatCount(results.length - 1, 'weaker link')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}
