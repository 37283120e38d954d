import { createEntryTime, getDayIndex, toLocalDay } from '@platesift/domain/diary';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/features/session/sessionContext';
import type { Clock } from '@/runtime/services';

/** Timers pause in the background, so `listener` is also called when the app's state changes. */
function subscribeToMinutes(clock: Clock, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    const delayMs = millisecondsInMinute - (clock.getNowMs() % millisecondsInMinute);
    timer = setTimeout(handleTick, delayMs);
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listener();
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

function useClockValue(readValue: (clock: Clock) => number): number {
  const { clock } = useSession();
  return useSyncExternalStore(
    (listener) => subscribeToMinutes(clock, listener),
    () => readValue(clock),
  );
}

/** Returns the start of the current minute. */
export function useCurrentMinuteMs(): number {
  return useClockValue(
    (clock) => Math.floor(clock.getNowMs() / millisecondsInMinute) * millisecondsInMinute,
  );
}

/** Changes at local midnight and with the device's time zone. */
export function useTodayIndex(): number {
  return useClockValue((clock) => getDayIndex(createEntryTime(clock.getNowMs(), clock)));
}

/** Returns the current local day as "YYYY-MM-DD". */
export function useToday(): string {
  return toLocalDay(useTodayIndex());
}
