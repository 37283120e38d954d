import { createEntryTime, getLocalDay } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useSession } from '@/features/session/sessionContext';
import { useRecords } from '@/features/session/useRecords';
import { useToday } from '@/features/time/useCurrentTime';
import { formatDayLabel } from '@/format/dates';
import { selectCookedTimes } from '@/stores/recipes/selectors';

export function CookedHistory({ recipeId }: { recipeId: string }): ReactNode {
  const { clock } = useSession();
  const today = useToday();
  const cookedTimes = selectCookedTimes(useRecords('entries')).get(recipeId) ?? [];
  const [lastCookedAt] = cookedTimes;
  if (lastCookedAt === undefined) return null;

  const dayLabel = formatDayLabel(getLocalDay(createEntryTime(lastCookedAt, clock)), today);
  return (
    <Row gap="sm">
      <Icon name="history" size={18} color="mutedText" />
      <Text variant="detail" color="mutedText">
        Last cooked: {dayLabel}
        {cookedTimes.length > 1 && ` · ${cookedTimes.length} times in all`}
      </Text>
    </Row>
  );
}
