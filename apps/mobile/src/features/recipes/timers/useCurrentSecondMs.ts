import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/features/session/sessionContext';

/** Returns the clock's time, updated each second unless the app is in the background. */
export function useCurrentSecondMs(): number {
  const { clock } = useSession();
  const [nowMs, setNowMs] = useState(() => clock.getNowMs());

  useEffect(() => {
    const interval = setInterval(() => {
      if (AppState.currentState !== 'background') setNowMs(clock.getNowMs());
    }, millisecondsInSecond);
    return () => clearInterval(interval);
  }, [clock]);

  return nowMs;
}
