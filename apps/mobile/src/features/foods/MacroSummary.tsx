import type { Macros } from '@platesift/domain/records';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useProfile } from '@/features/session/useRecords';
import { formatNumber } from '@/format/numbers';

const NUTRIENTS = [
  { field: 'proteinG', label: 'Protein', color: 'primary' },
  { field: 'carbsG', label: 'Carbs', color: 'warning' },
  { field: 'fatG', label: 'Fat', color: 'accent' },
] as const;

interface MacroSummaryProps {
  macros: Macros | null;
  /** States what the figures cover, such as one serving. */
  note?: string;
  /** Shown opposite the calories. */
  trailing?: ReactNode;
}

/** Renders nothing when `macros` is null or the profile hides calories. */
export function MacroSummary({ macros, note, trailing }: MacroSummaryProps): ReactNode {
  const { hideCalories } = useProfile();
  if (macros === null || hideCalories) return null;
  const totalGrams = macros.proteinG + macros.carbsG + macros.fatG;

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="xs" align="baseline" accessible aria-label={`${macros.kcal} kcal, estimate`}>
          <Text variant="headline">{formatNumber(macros.kcal)}</Text>
          <Text variant="detail" color="mutedText">
            kcal · estimate
          </Text>
        </Row>
        {trailing}
      </Row>
      <Row align="flex-start">
        {NUTRIENTS.map(({ field, label, color }) => (
          <Column key={field} gap="xs" isFlexible accessible>
            <Column gap="none">
              <Text variant="detail" color="mutedText">
                {label}
              </Text>
              <Text variant="bodyStrong">{formatNumber(macros[field])} g</Text>
            </Column>
            <ProgressBar ratio={macros[field] / totalGrams} color={color} isThin />
          </Column>
        ))}
      </Row>
      {note ? (
        <Text variant="caption" color="mutedText">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}
