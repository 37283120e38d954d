import { type DaySummary, summarizeDay } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { Badge } from '@/components/chips/Badge';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { PARTIAL_MACROS_NOTE } from '@/features/entries/entryPresentation';
import { MacroSummary } from '@/features/foods/MacroSummary';
import { useProfile, useRecords } from '@/features/session/useRecords';
import { formatCount } from '@/format/numbers';
import type { LocalEntry } from '@/stores/diary/selectors';

const COUNTED_TYPES = ['meal', 'drink', 'note'] as const;

export function DaySummaryCard({ entries }: { entries: LocalEntry[] }): ReactNode {
  const profile = useProfile();
  const summary = summarizeDay(entries, useRecords('analyses'), profile);
  const reactionCount = summary.countByType.reaction ?? 0;
  const reactionBadge = reactionCount > 0 && (
    <Badge tone="accent" label={formatCount(reactionCount, 'reaction')} />
  );

  if (summary.macros && !profile.hideCalories) {
    return (
      <MacroSummary
        macros={summary.macros}
        note={describeCoverage(summary)}
        trailing={reactionBadge}
      />
    );
  }
  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="bodyStrong">{describeCounts(summary)}</Text>
        {reactionBadge}
      </Row>
    </Card>
  );
}

function describeCoverage({
  foodEntryCount,
  estimatedEntryCount,
  hasPartialMacros,
}: DaySummary): string | undefined {
  if (estimatedEntryCount < foodEntryCount) {
    return `Covers ${estimatedEntryCount} of ${foodEntryCount} meals and drinks.`;
  }
  return hasPartialMacros ? PARTIAL_MACROS_NOTE : undefined;
}

function describeCounts({ countByType }: DaySummary): string {
  const counts = COUNTED_TYPES.flatMap((type) =>
    countByType[type] ? formatCount(countByType[type], type) : [],
  );
  return counts.join(' · ') || 'No meals logged';
}
