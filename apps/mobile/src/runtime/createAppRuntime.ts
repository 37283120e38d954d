import { createStore, type StoreApi } from 'zustand/vanilla';
import { type AppearanceStore, createAppearanceStore } from '../stores/appearanceStore';
import { type Authentication, createAuthentication } from './authentication';
import type { RuntimeServices } from './services';

/** One running instance of the app, without its user interface. */
export interface AppRuntime {
  auth: Authentication;
  appearance: AppearanceStore;
  /** A hint for the user interface. Requests are attempted whatever its value. */
  network: StoreApi<{ isConnected: boolean }>;
  /** Never rejects: a failure sets the status `load_failed`, and a further call retries. */
  loadStoredData(): Promise<void>;
  /** Syncs and fetches the account, when signed in. Never rejects. */
  refreshSession(): Promise<void>;
  dispose(): void;
}

export function createAppRuntime(
  services: RuntimeServices,
  { initialRetryDelayMs = 2000 }: { initialRetryDelayMs?: number } = {},
): AppRuntime {
  const auth = createAuthentication(services, initialRetryDelayMs);
  const appearance = createAppearanceStore(services.storage);
  const network = createStore(() => ({ isConnected: true }));

  const unsubscribeFromNetwork = services.network.subscribe((isConnected) => {
    network.setState({ isConnected });
    if (isConnected) void refreshSession();
  });

  async function loadStoredData(): Promise<void> {
    auth.state.setState({ status: 'loading' }, true);
    try {
      await appearance.loadAppearance();
      await auth.restoreSession();
    } catch (error) {
      services.reportError(error);
      auth.state.setState({ status: 'load_failed' }, true);
    }
  }

  async function refreshSession(): Promise<void> {
    const authState = auth.state.getState();
    if (authState.status !== 'signed_in') return;
    await Promise.all([authState.session.sync.requestRun(), authState.session.refreshAccount()]);
  }

  return {
    auth,
    appearance,
    network,
    loadStoredData,
    refreshSession,
    dispose() {
      unsubscribeFromNetwork();
      auth.stopSession();
    },
  };
}
