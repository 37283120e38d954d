import { act } from '@testing-library/react-native';
import type { LocalNotification, NotificationService } from '@/services/notifications';

export class FakeNotificationService implements NotificationService {
  readonly scheduledById = new Map<string, LocalNotification>();
  private readonly pressListenerById = new Map<string, () => void>();

  async scheduleNotification(notification: LocalNotification) {
    this.scheduledById.set(notification.id, notification);
  }

  async cancelNotification(id: string) {
    this.scheduledById.delete(id);
  }

  async cancelAllNotifications() {
    this.scheduledById.clear();
  }

  subscribeToPress(id: string, listener: () => void) {
    this.pressListenerById.set(id, listener);
    return () => void this.pressListenerById.delete(id);
  }

  pressNotification(id: string) {
    act(() => this.pressListenerById.get(id)?.());
  }
}
