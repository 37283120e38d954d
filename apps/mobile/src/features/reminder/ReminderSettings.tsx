import { createEntryTime, getWallClock, resolveWallClock } from '@platesift/domain/diary';
import type { ReactNode } from 'react';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useToday } from '@/features/time/useCurrentTime';
import { formatTime } from '@/format/dates';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';
import { DAILY_REMINDER } from './dailyReminder';

export function ReminderSettings(): ReactNode {
  const { values, clock } = useSession();
  const { DateTimeField } = useServices();
  const reminder = useStoredValue(DAILY_REMINDER);
  const { status, requestPermission, openSettings } = usePermission('notifications');
  const today = useToday();
  const wallClockMs = new Date(today).setUTCHours(reminder.hour, reminder.minute);

  const [setIsEnabled] = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled) await requestPermission();
    await values.setValue(DAILY_REMINDER, { ...reminder, isEnabled });
  });

  const [setTime] = useAsyncAction((timeMs: number) => {
    const wallClock = getWallClock(createEntryTime(timeMs, clock));
    const time = { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
    return values.setValue(DAILY_REMINDER, { ...reminder, ...time });
  });

  return (
    <ListGroup>
      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        subtitle="A nudge to fill in your diary"
        isOn={reminder.isEnabled}
        onChange={setIsEnabled}
      />
      {reminder.isEnabled && (
        <DateTimeField
          label="Reminder time"
          mode="time"
          valueMs={resolveWallClock(new Date(wallClockMs), clock)}
          onChange={setTime}
          renderTrigger={(openPicker) => (
            <ListRow
              icon="clock-outline"
              title="Reminder time"
              value={formatTime(wallClockMs, 0)}
              onPress={openPicker}
            />
          )}
        />
      )}
      {reminder.isEnabled && (status === 'denied' || status === 'undetermined') && (
        <ListRow
          icon="bell-off-outline"
          tone="warning"
          title="Notifications are off"
          subtitle="Allow them in Settings to get your reminder."
          onPress={openSettings}
        />
      )}
    </ListGroup>
  );
}
