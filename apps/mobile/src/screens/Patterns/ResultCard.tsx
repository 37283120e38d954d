import { formatInlineSymptom } from '@platesift/domain/diary';
import type { PatternResult } from '@platesift/domain/patterns';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { InlineButton } from '@/components/buttons/InlineButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Badge } from '@/components/chips/Badge';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { ListGroup } from '@/components/lists/ListGroup';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import {
  describeMergedTriggers,
  EVIDENCE_BADGES,
  formatCoCount,
  formatLift,
  formatResultTitle,
} from '@/features/patterns/patternText';
import { spacing } from '@/theme/tokens';
import { ExclusionControl } from './ExclusionControl';
import { LiftChart } from './LiftChart';

interface ResultCardProps {
  result: PatternResult;
  onPress: () => void;
}

export function ResultCard({ result, onPress }: ResultCardProps): ReactNode {
  const title = formatResultTitle(result);
  const badge = EVIDENCE_BADGES[result.evidence];
  const counts = `Before ${formatCoCount(result)} reactions · lift ${formatLift(result.lift)}`;
  const mergedNote = describeMergedTriggers(result);
  const heading = `${title}, a possible link with ${formatInlineSymptom(result.symptom)}`;

  return (
    <ListGroup>
      <Touchable
        aria-label={compact([heading, badge.label, counts, mergedNote]).join('. ')}
        onPress={onPress}
        style={styles.body}
      >
        <Column gap="xs">
          <Row gap="xs">
            <Row gap="xs" justify="space-between" isWrapping isFlexible>
              <Text variant="bodyStrong">{title}</Text>
              <Badge {...badge} />
            </Row>
            <Icon name="chevron-right" size={20} color="mutedText" />
          </Row>
          <Text variant="detail" color="mutedText">
            {counts}
          </Text>
        </Column>
        <LiftChart result={result} />
        {mergedNote && <Text variant="detail">{mergedNote}</Text>}
      </Touchable>
      {result.evidence === 'stronger' && (
        <View style={styles.action}>
          <ExclusionControl
            result={result}
            renderButton={(action) => <InlineButton {...action} />}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, padding: spacing.lg },
  action: { paddingHorizontal: spacing.lg },
});
