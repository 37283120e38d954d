import { type ReactNode, useEffect } from 'react';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';
import { COOKING_TIMERS, type CookingTimer, getTimerId } from '@/stores/recipes/timers';
import { TimerAlertSheet } from './TimerAlertSheet';
import { useCurrentSecondMs } from './useCurrentSecondMs';

/** Mounted once, so that an expired timer alerts on every screen. */
export function TimerWatcher(): ReactNode {
  const timers = useStoredValue(COOKING_TIMERS);
  return timers.length > 0 && <ActiveTimerWatcher timers={timers} />;
}

function ActiveTimerWatcher({ timers }: { timers: CookingTimer[] }): ReactNode {
  const nowMs = useCurrentSecondMs();
  const expiredTimer = timers.find(({ endsAt }) => endsAt <= nowMs);
  useTimerNotifications(timers);

  return expiredTimer && <TimerAlertSheet key={getTimerId(expiredTimer)} timer={expiredTimer} />;
}

/** Also schedules the timers that were already running when the permission was granted. */
function useTimerNotifications(timers: CookingTimer[]): void {
  const { notifications, reportError } = useServices();
  const { status } = usePermission('notifications');

  useEffect(() => {
    if (status !== 'granted') return;
    for (const timer of timers) {
      notifications
        .scheduleNotification({
          id: getTimerId(timer),
          title: 'Time’s up',
          body: `${timer.recipeTitle}, step ${timer.stepIndex + 1}`,
          trigger: { type: 'once', timeMs: timer.endsAt },
          isAudibleInForeground: true,
        })
        .catch(reportError);
    }
  }, [notifications, reportError, status, timers]);
}
