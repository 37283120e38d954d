import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Notice } from '@/components/feedback/Notice';
import { useRuntime } from '@/features/session/runtimeContext';
import type { SignOutReason } from '@/runtime/authentication';

const MESSAGE_BY_REASON: Record<SignOutReason, string> = {
  token_expired: 'Please sign in again. Your entries are safe on this phone.',
  account_deleted: 'Your account has been deleted, along with its data on this phone.',
};

export function SignOutNotice(): ReactNode {
  const reason = useStore(useRuntime().auth.state, (state) =>
    state.status === 'signed_out' ? state.reason : null,
  );

  return reason && <Notice message={MESSAGE_BY_REASON[reason]} isAlert />;
}
