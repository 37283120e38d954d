import { useErrorSnackbar } from '@/features/errors/useErrorSnackbar';
import { useSession } from '@/features/session/sessionContext';
import { playHaptic } from '@/hooks/haptics';
import { useServices } from '@/services/servicesContext';
import { deleteTimer, getTimerId, saveTimer, type TimerSource } from '@/stores/recipes/timers';

interface TimerActions {
  /** Restarts the timer of `source` if it exists. `TimerWatcher` schedules the notification. */
  startTimer: (source: TimerSource, remainingSeconds: number) => void;
  stopTimer: (source: TimerSource) => void;
}

export function useTimerActions(): TimerActions {
  const session = useSession();
  const { notifications, reportError } = useServices();
  const showError = useErrorSnackbar();

  return {
    startTimer(source, remainingSeconds) {
      playHaptic('impact');
      saveTimer(session, source, remainingSeconds).catch(showError);
    },
    stopTimer(source) {
      deleteTimer(session, source).catch(showError);
      notifications.cancelNotification(getTimerId(source)).catch(reportError);
    },
  };
}
