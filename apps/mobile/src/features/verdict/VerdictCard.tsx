import { getVerdictAdvice, isWarning, type LabelAssessment } from '@platesift/domain/gluten';
import type { DietSettings } from '@platesift/domain/records';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useTheme } from '@/theme/ThemeProvider';
import { OUTCOME_DISPLAYS } from './outcomeDisplays';
import { getVerdictSummary } from './verdictSummary';

/** The window width that a headline needs for each character to fit one line at the display size. */
const DISPLAY_WIDTH_PER_CHARACTER = 20;

interface VerdictCardProps {
  assessment: LabelAssessment;
  settings: DietSettings;
  /** What to do next. It replaces the general advice, unless the outcome is a warning. */
  tip?: string;
  /** Puts a smaller headline beside the icon. */
  isCompact?: boolean;
}

export function VerdictCard({
  assessment,
  settings,
  tip,
  isCompact = false,
}: VerdictCardProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { headline, tone, icon } = OUTCOME_DISPLAYS[assessment.outcome];
  const hasGeneralAdvice = tip === undefined || isWarning(assessment.outcome);
  const advice = compact([
    ...(hasGeneralAdvice ? getVerdictAdvice(assessment, settings) : []),
    tip,
  ]);
  const largeVariant =
    headline.length * DISPLAY_WIDTH_PER_CHARACTER > width ? 'headline' : 'display';
  const Heading = isCompact ? Row : Column;

  return (
    <Card tone={tone}>
      <Column gap="xs">
        <Heading gap={isCompact ? 'sm' : 'xs'}>
          <Icon name={icon} size={isCompact ? 28 : 40} color={tone} />
          <Text variant={isCompact ? 'title' : largeVariant} color={tone} role="heading">
            {headline}
          </Text>
        </Heading>
        <Text color={tone}>{getVerdictSummary(assessment)}</Text>
      </Column>
      {advice.length > 0 && <View style={[styles.divider, { backgroundColor: colors[tone] }]} />}
      {advice.map((sentence) => (
        <Text key={sentence} variant="label" color={tone}>
          {sentence}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, opacity: 0.18 },
});
