import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';
import { ErrorBoundary } from '@/components/feedback/ErrorBoundary';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Screen } from '@/components/layout/Screen';
import { UiProvider } from '@/components/layout/UiProvider';
import { IconSet } from '@/components/media/IconSet';
import { RuntimeContext, useRuntime } from '@/features/session/runtimeContext';
import { SessionProvider } from '@/features/session/SessionProvider';
import { SignedInNavigator, SignedOutNavigator } from '@/navigation/RootNavigator';
import type { AppRuntime } from '@/runtime/createAppRuntime';
import { type AppServices, ServicesContext, useServices } from '@/services/servicesContext';

interface AppProps {
  runtime: AppRuntime;
  services: AppServices;
}

/** Shows the splash screen until the caller's `runtime.loadStoredData()` has finished. */
export function App({ runtime, services }: AppProps): ReactNode {
  const appearance = useStore(runtime.appearance.state);
  const isDataLoading = useStore(runtime.auth.state, ({ status }) => status === 'loading');
  const [isFontLoaded, fontError] = useFonts(IconSet.font);
  const isReady = !isDataLoading && (isFontLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <RuntimeContext value={runtime}>
      <ServicesContext value={services}>
        <UiProvider appearance={appearance}>
          <ErrorBoundary onError={services.reportError}>{isReady && <AppContent />}</ErrorBoundary>
        </UiProvider>
      </ServicesContext>
    </RuntimeContext>
  );
}

function AppContent(): ReactNode {
  const runtime = useRuntime();
  const authState = useStore(runtime.auth.state);
  useNotificationCleanup();

  switch (authState.status) {
    case 'loading':
      return null;
    case 'load_failed':
      return (
        <Screen>
          <ErrorState
            title="Your diary couldn’t be opened"
            message="Nothing has been deleted. If trying again doesn’t help, restart your phone."
            onRetry={runtime.loadStoredData}
          />
        </Screen>
      );
    case 'signed_out':
      return <SignedOutNavigator />;
    case 'signed_in':
      return (
        <SessionProvider session={authState.session}>
          <SignedInNavigator />
        </SessionProvider>
      );
  }
}

/** Cancels the user's reminders and timers at sign-out. */
function useNotificationCleanup(): void {
  const { auth } = useRuntime();
  const { notifications, reportError } = useServices();

  useEffect(
    () =>
      auth.state.subscribe(({ status }) => {
        if (status === 'signed_out') notifications.cancelAllNotifications().catch(reportError);
      }),
    [auth, notifications, reportError],
  );
}
