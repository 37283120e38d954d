import { type Entitlement, FREE_MONTHLY_AI_CALL_LIMIT } from '@platesift/domain/tiers';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/feedback/ProgressBar';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Text } from '@/components/text/Text';
import { useSession } from '@/features/session/sessionContext';
import { formatDate } from '@/format/dates';

/** Shows the remaining AI calls and the local date on which they reset. */
export function AllowanceMeter({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { clock } = useSession();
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
      <ProgressBar ratio={remainingCallCount / FREE_MONTHLY_AI_CALL_LIMIT} isThin />
    </Column>
  );
}
