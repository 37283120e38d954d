import { isEqual } from 'es-toolkit';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '@/runtime/services';

/** Ignores `isInternetReachable`, which is false on Android for a network that reaches only the API. */
export const network: NetworkMonitor = {
  subscribe(listener) {
    let lastState: NetworkState | null = null;

    // Android repeats an unchanged state for each change of signal strength.
    function publishState(state: NetworkState): void {
      if (isEqual(state, lastState)) return;
      lastState = state;
      listener(state.isConnected !== false);
    }

    const subscription = addNetworkStateListener(publishState);
    void getNetworkStateAsync().then((initialState) => publishState(lastState ?? initialState));
    return () => subscription.remove();
  },
};
