import { createEntryTime, getDayIndex, moveToDay, toLocalDay } from '@platesift/domain/diary';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { Touchable } from '@/components/buttons/Touchable';
import { Row } from '@/components/layout/Row';
import { Icon } from '@/components/media/Icon';
import { Text } from '@/components/text/Text';
import { useSession } from '@/features/session/sessionContext';
import { useCurrentMinuteMs } from '@/features/time/useCurrentTime';
import { formatDay } from '@/format/dates';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { GUTTER, MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import type { DaySelection } from './useSelectedDay';

export interface WeekProps extends DaySelection {
  weekStartIndex: number;
}

export function WeekToolbar({
  dayIndex,
  todayIndex,
  lastDayIndex,
  weekStartIndex,
  selectDay,
}: WeekProps): ReactNode {
  const { clock } = useSession();
  const { DateTimeField } = useServices();
  const navigation = useAppNavigation();
  const nowMs = useCurrentMinuteMs();
  const weekEndIndex = weekStartIndex + daysInWeek - 1;
  const weekLabel = [weekStartIndex, weekEndIndex]
    .map((index) => formatDay(toLocalDay(index), 'dayMonth'))
    .join(' – ');

  return (
    <Row gap="none" style={styles.toolbar}>
      <Row gap="none" isFlexible>
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel="Previous week"
          onPress={() => selectDay(dayIndex - daysInWeek)}
        />
        <DateTimeField
          label="Go to a date"
          mode="date"
          valueMs={moveToDay(nowMs, dayIndex, clock)}
          maximumMs={moveToDay(nowMs, lastDayIndex, clock)}
          onChange={(timeMs) => selectDay(getDayIndex(createEntryTime(timeMs, clock)))}
          renderTrigger={(openPicker) => (
            <Touchable
              aria-label={`Go to a date. ${weekLabel}`}
              onPress={openPicker}
              style={styles.textButton}
            >
              <Text variant="labelStrong" color="mutedText" align="center">
                {weekLabel}
              </Text>
              <Icon name="menu-down" size={18} color="mutedText" />
            </Touchable>
          )}
        />
        {weekEndIndex < lastDayIndex && (
          <IconButton
            icon="chevron-right"
            variant="plain"
            accessibilityLabel="Next week"
            onPress={() => selectDay(dayIndex + daysInWeek)}
          />
        )}
      </Row>
      {dayIndex !== todayIndex && (
        <Touchable
          aria-label="Go to today"
          onPress={() => selectDay(todayIndex)}
          style={styles.textButton}
        >
          <Text variant="labelStrong" color="primary">
            Today
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="magnify"
        variant="plain"
        accessibilityLabel="Search diary"
        onPress={() => navigation.navigate('DiarySearch')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: GUTTER, marginTop: -spacing.xs },
  textButton: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
