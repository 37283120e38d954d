import { getWeekStartIndex, toLocalDay } from '@platesift/domain/diary';
import { getCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { useDailyReminder } from '@/features/reminder/useDailyReminder';
import { formatDayLabel } from '@/format/dates';
import type { TabScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { DayPage } from './DayPage';
import { DayStrip } from './DayStrip';
import { SyncIndicator } from './SyncIndicator';
import { useIsInitialSyncRunning } from './useIsInitialSyncRunning';
import { useSelectedDay } from './useSelectedDay';
import { WeekToolbar } from './WeekToolbar';

export function DiaryScreen({ navigation, route }: TabScreenProps<'Diary'>): ReactNode {
  const { DayPager } = useServices();
  const targetEntryId = route.params?.entryId;
  const selection = useSelectedDay(targetEntryId);
  const isLoading = useIsInitialSyncRunning();
  // Diary stays mounted for as long as the user is signed in.
  useDailyReminder();

  const { dayIndex, todayIndex, lastDayIndex, selectDay } = selection;
  const firstWeekday = getCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  const weekStartIndex = getWeekStartIndex(dayIndex, firstWeekday - Weekday.SUNDAY);

  return (
    <Screen
      layout="bleed"
      title={formatDayLabel(toLocalDay(dayIndex), toLocalDay(todayIndex))}
      leftAction={
        <IconButton
          icon="account-outline"
          accessibilityLabel="Profile"
          onPress={() => navigation.navigate('Profile')}
        />
      }
      rightAction={
        <IconButton
          icon="chart-timeline-variant"
          accessibilityLabel="Patterns"
          onPress={() => navigation.navigate('Patterns')}
        />
      }
    >
      <WeekToolbar {...selection} weekStartIndex={weekStartIndex} />
      <DayStrip {...selection} weekStartIndex={weekStartIndex} />
      <SyncIndicator />
      <DayPager
        dayIndex={dayIndex}
        lastDayIndex={lastDayIndex}
        onDayChange={selectDay}
        renderDay={(index) => (
          <DayPage
            dayIndex={index}
            isToday={index === todayIndex}
            isLoading={isLoading}
            targetEntryId={targetEntryId}
            onAddEntry={() =>
              navigation.navigate('Log', index < todayIndex ? { dayIndex: index } : undefined)
            }
          />
        )}
      />
    </Screen>
  );
}
