import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { LocalNotification, NotificationService } from '../notifications';

const CHANNEL_ID = 'reminders';

export async function ensureNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Timers and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function handleForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldSetBadge: false,
      shouldPlaySound: request.content.data?.isAudibleInForeground === true,
    }),
  });
}

export const notifications: NotificationService = {
  async scheduleNotification({ id, title, body, trigger, isAudibleInForeground = false }) {
    // iOS rejects a date that is not in the future.
    if (trigger.type === 'once' && trigger.timeMs <= Date.now()) {
      return Notifications.cancelScheduledNotificationAsync(id);
    }
    await ensureNotificationChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { isAudibleInForeground } },
      trigger: toNativeTrigger(trigger),
    });
  },

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async cancelAllNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToPress(id, listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      if (response?.notification.request.identifier !== id) return;
      Notifications.clearLastNotificationResponse();
      listener();
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};

function toNativeTrigger(
  trigger: LocalNotification['trigger'],
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  // iOS truncates a date to whole seconds, which could move it into the past.
  return trigger.type === 'once'
    ? { type: DATE, date: Math.ceil(trigger.timeMs / 1000) * 1000, channelId: CHANNEL_ID }
    : { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID };
}
