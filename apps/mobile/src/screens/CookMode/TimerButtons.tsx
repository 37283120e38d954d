import { formatTimerDuration } from '@platesift/domain/recipes';
import type { ReactNode } from 'react';
import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Column';
import { Disclaimer } from '@/components/text/Disclaimer';
import { useTimerActions } from '@/features/recipes/timers/useTimerActions';
import { useStoredValue } from '@/features/session/useStoredValue';
import { useServices } from '@/services/servicesContext';
import { usePermission } from '@/services/usePermission';
import { COOKING_TIMERS, findTimer, getTimerId, type TimerSource } from '@/stores/recipes/timers';

export function TimerButtons({ sources }: { sources: TimerSource[] }): ReactNode {
  const { reportError } = useServices();
  const timers = useStoredValue(COOKING_TIMERS);
  const { startTimer } = useTimerActions();
  const { status, requestPermission, openSettings } = usePermission('notifications');

  function handleStart(source: TimerSource): void {
    startTimer(source, source.durationSeconds);
    requestPermission().catch(reportError);
  }

  return (
    <Column>
      {sources.map((source) => {
        const duration = formatTimerDuration(source.durationSeconds);
        const isRunning = findTimer(timers, source) !== undefined;
        return (
          <Button
            key={getTimerId(source)}
            label={isRunning ? `${duration} timer running` : `Start ${duration} timer`}
            icon="timer-outline"
            variant="secondary"
            isDisabled={isRunning}
            onPress={() => handleStart(source)}
          />
        );
      })}
      {status === 'undetermined' && (
        <Disclaimer>
          We’ll ask to send notifications, so that a timer can reach you outside the app.
        </Disclaimer>
      )}
      {status === 'denied' && timers.length > 0 && (
        <Notice
          icon="bell-off-outline"
          message="Notifications are off, so timers are silent and only vibrate while Platesift is open."
          action={{ label: 'Open settings', onPress: openSettings }}
        />
      )}
    </Column>
  );
}
