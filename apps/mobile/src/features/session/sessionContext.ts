import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session } from '@/runtime/session';
import type { Account } from '@/stores/accountStore';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  invariant(session, 'useSession requires a SessionContext provider with a session');
  return session;
}

export function useAccount(): Account {
  return useStore(useSession().account.state);
}
