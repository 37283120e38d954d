import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { PaywallProvider } from '@/features/paywall/PaywallProvider';
import type { Session } from '@/runtime/session';
import { useForegroundListener } from '@/services/useForegroundListener';
import { useIsConnected, useRuntime } from './runtimeContext';
import { SessionContext } from './sessionContext';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Holds the state of one sign-in, so no cached response outlives it. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const runtime = useRuntime();
  const isConnected = useIsConnected();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => onlineManager.setOnline(isConnected), [isConnected]);

  useForegroundListener((isForeground) => {
    focusManager.setFocused(isForeground);
    if (isForeground) void runtime.refreshSession();
  });

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>
        <PaywallProvider>{children}</PaywallProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

/** The network state is only a hint: it triggers a refetch and never pauses a request. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });
}
