import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '@/runtime/createAppRuntime';

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  invariant(runtime, 'useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useIsConnected(): boolean {
  return useStore(useRuntime().network, (network) => network.isConnected);
}
