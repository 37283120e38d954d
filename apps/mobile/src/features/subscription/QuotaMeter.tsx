import { type Entitlement, FREE_MONTHLY_AI_CALL_LIMIT } from '@platesift/domain/tiers';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useSession } from '@/features/session/sessionContext';
import { formatDate } from '@/format/dates';
import { useTheme } from '@/theme/ThemeProvider';
import { radii } from '@/theme/tokens';

/** Shows the remaining AI calls and the local date on which they reset. */
export function QuotaMeter({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { clock } = useSession();
  const { colors } = useTheme();
  const { remainingCallCount, quotaResetsAt } = entitlement;
  if (remainingCallCount === null) return null;

  return (
    <Column gap="sm" accessible>
      <Row justify="space-between" gap="xs" isWrapping>
        <Text variant="label">
          {remainingCallCount} of {FREE_MONTHLY_AI_CALL_LIMIT} analyses left
        </Text>
        <Text variant="detail" color="mutedText">
          Resets {formatDate(quotaResetsAt, clock.getUtcOffsetMinutes(quotaResetsAt), 'dayMonth')}
        </Text>
      </Row>
      <Row gap="xs">
        {range(FREE_MONTHLY_AI_CALL_LIMIT).map((index) => {
          const backgroundColor = index < remainingCallCount ? colors.primary : colors.border;
          return <View key={index} style={[styles.segment, { backgroundColor }]} />;
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 8, borderRadius: radii.full },
});
