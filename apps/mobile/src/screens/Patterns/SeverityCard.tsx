import { toLocalDay } from '@platesift/domain/diary';
import {
  MIN_EPISODE_COUNT,
  type PatternWindow,
  type SymptomAnalysis,
} from '@platesift/domain/patterns';
import { daysInWeek } from 'date-fns/constants';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import {
  describeSeverities,
  formatMeanSeverity,
  formatWindowDay,
} from '@/features/patterns/patternText';
import { formatDay } from '@/format/dates';
import { formatCount } from '@/format/numbers';
import { ChartHeading } from './ChartHeading';
import { SeverityChart } from './SeverityChart';

interface SeverityCardProps {
  history: SymptomAnalysis;
  window: PatternWindow;
}

export function SeverityCard({ history, window }: SeverityCardProps): ReactNode {
  return (
    <Card gap="sm">
      <Column gap="none">
        <ChartHeading
          title={history.symptom}
          detail={formatCount(history.reactions.length, 'reaction')}
        />
        <AxisLabel>{`Severity by day · average ${formatMeanSeverity(history)}`}</AxisLabel>
      </Column>
      <Column gap="xs" accessible role="img" aria-label={describeSeverities(history, window)}>
        <SeverityChart dailySeverities={history.dailySeverities} />
        <DayAxis window={window} />
      </Column>
      {history.results.length === 0 && (
        <Text variant="detail" color="mutedText">
          {history.episodeTimes.length < MIN_EPISODE_COUNT
            ? `A link needs at least ${MIN_EPISODE_COUNT} separate occasions.`
            : 'No food stands out, but none is ruled out.'}
        </Text>
      )}
    </Card>
  );
}

function DayAxis({ window }: { window: PatternWindow }): ReactNode {
  if (window.dayCount > daysInWeek) {
    return (
      <Row justify="space-between">
        <AxisLabel>{formatWindowDay(window, 0)}</AxisLabel>
        <AxisLabel>{formatWindowDay(window, window.dayCount / 2)}</AxisLabel>
        <AxisLabel>Today</AxisLabel>
      </Row>
    );
  }
  return (
    <Row gap="none">
      {range(window.firstDayIndex, window.lastDayIndex + 1).map((dayIndex) => (
        <Column key={dayIndex} align="center" isFlexible>
          <AxisLabel>{formatDay(toLocalDay(dayIndex), 'weekday')}</AxisLabel>
        </Column>
      ))}
    </Row>
  );
}

function AxisLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="mutedText">
      {children}
    </Text>
  );
}
