export interface LocalNotification {
  /** Scheduling replaces any pending notification with the same id. */
  id: string;
  title: string;
  body: string;
  /** Plays the sound while the app is open, when no banner appears. */
  isAudibleInForeground?: boolean;
  trigger: { type: 'once'; timeMs: number } | { type: 'daily'; hour: number; minute: number };
}

/** Notifications require their permission, and appear only while the app is in the background. */
export interface NotificationService {
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /**
   * Calls `listener` for each press on the notification `id`, including one that launched the app.
   * Returns the unsubscriber.
   */
  subscribeToPress(id: string, listener: () => void): () => void;
}
