import { useEffect } from 'react';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useAppNavigation } from '@/navigation/routes';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';
import { DAILY_REMINDER } from './dailyReminder';

/** The text can appear on the lock screen, so it says nothing about the user's health. */
const NOTIFICATION = {
  id: 'daily-reminder',
  title: 'Anything to log?',
  body: 'Add today’s meals while you remember them.',
};

/** Keeps the scheduled notification equal to the stored setting, and opens Log on a press. */
export function useDailyReminder(): void {
  const { notifications, reportError } = useServices();
  const navigation = useAppNavigation();
  const { isEnabled, hour, minute } = useStoredValue(DAILY_REMINDER);
  const { status } = usePermission('notifications');

  useEffect(() => {
    if (!isEnabled) {
      notifications.cancelNotification(NOTIFICATION.id).catch(reportError);
    } else if (status === 'granted') {
      notifications
        .scheduleNotification({ ...NOTIFICATION, trigger: { type: 'daily', hour, minute } })
        .catch(reportError);
    }
  }, [isEnabled, hour, minute, status, notifications, reportError]);

  useEffect(
    () =>
      notifications.subscribeToPress(NOTIFICATION.id, () =>
        navigation.popTo('Tabs', { screen: 'Log' }),
      ),
    [notifications, navigation],
  );
}
