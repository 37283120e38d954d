import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';
import type { Clock, NetworkMonitor, RuntimeServices, TokenStore } from '@/runtime/services';
import { DEV_API_PORT } from '../shared/apiPort';
import { parameters } from './currentParameters';
import { openPhotoFiles } from './fakes/photoFiles';

const SECRET_KEY = 'preview/secret';

const tokenStore: TokenStore = {
  readSecret: () => AsyncStorage.getItem(SECRET_KEY),
  writeSecret: (secret) => AsyncStorage.setItem(SECRET_KEY, secret),
  deleteSecret: () => AsyncStorage.removeItem(SECRET_KEY),
};

export function createRuntimeServices({ isOffline }: { isOffline: boolean }): RuntimeServices {
  return {
    apiUrl: `http://${location.hostname}:${parameters.apiPort ?? DEV_API_PORT}`,
    httpAdapter: isOffline ? rejectRequest : 'xhr',
    storage: AsyncStorage,
    tokenStore,
    openPhotoFiles,
    network: createNetworkMonitor(isOffline),
    clock: createClock(),
    createId: () => window.crypto.randomUUID(),
    reportError: (error) => window.reportError(error),
  };
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

function createNetworkMonitor(isOffline: boolean): NetworkMonitor {
  return {
    subscribe(listener) {
      const subscription = new AbortController();
      const publishState = (): void => listener(!isOffline && navigator.onLine);
      window.addEventListener('online', publishState, { signal: subscription.signal });
      window.addEventListener('offline', publishState, { signal: subscription.signal });
      publishState();
      return () => subscription.abort();
    },
  };
}

function createClock(): Clock {
  const skewMs = parameters.time ? Date.parse(parameters.time) - Date.now() : 0;
  return {
    getNowMs: () => Date.now() + skewMs,
    getUtcOffsetMinutes: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
  };
}
