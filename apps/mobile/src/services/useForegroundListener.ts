import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app enters or leaves the foreground. */
export function useForegroundListener(listener: (isForeground: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      notifyListener(appState === 'active');
    });
    return () => subscription.remove();
  }, []);
}
