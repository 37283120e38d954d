import { useState } from 'react';
import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/features/errors/getErrorMessage';
import { useAsyncAction } from '@/features/errors/useAsyncAction';
import { useSession } from '@/features/session/sessionContext';
import { useServices } from '@/services/servicesContext';
import {
  buyPremium,
  type PurchaseResult,
  restorePremium,
} from '@/stores/subscription/purchaseActions';
import type { Tone } from '@/theme/colors';

interface PurchaseNotice {
  title: string;
  message: string;
  tone?: Tone;
}

const OPERATIONS = {
  buy: { execute: buyPremium, failureTitle: 'The purchase didn’t go through' },
  restore: { execute: restorePremium, failureTitle: 'Premium couldn’t be restored' },
};

type OperationName = keyof typeof OPERATIONS;

const STORE_FAILURE_MESSAGE = 'Check your connection and your store account, then try again.';

const NOTICE_BY_RESULT: Record<PurchaseResult, PurchaseNotice | null> = {
  active: null,
  inactive: {
    title: 'No active subscription found',
    message: 'If you have Premium, sign in with the email address you used when you bought it.',
  },
  canceled: { title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  pending: {
    title: 'Waiting for approval',
    message: 'Premium starts by itself once the payment is approved.',
  },
  unverified: {
    title: 'Purchase not confirmed yet',
    message: 'You won’t pay twice. We’ll try again when you next open Platesift, or tap Restore.',
  },
};

export interface PurchaseFlow {
  /** Ignored while another operation is pending. */
  runOperation: (name: OperationName) => Promise<void>;
  pendingOperation: OperationName | null;
  /** Explains why the latest operation did not activate Premium. */
  notice: PurchaseNotice | null;
  /** True while a purchase awaits approval or verification. */
  hasUnfinishedPurchase: boolean;
}

export function usePurchaseFlow(): PurchaseFlow {
  const session = useSession();
  const { purchases } = useServices();
  const [operationName, setOperationName] = useState<OperationName>('buy');
  const [outcome, setOutcome] = useState<PurchaseResult | { error: unknown } | null>(null);

  const [runOperation, isPending] = useAsyncAction(
    async (name: OperationName) => {
      setOperationName(name);
      setOutcome(null);
      setOutcome(await OPERATIONS[name].execute(session, purchases));
    },
    { onError: (error) => setOutcome({ error }) },
  );

  const notice =
    typeof outcome === 'string'
      ? NOTICE_BY_RESULT[outcome]
      : outcome && createFailureNotice(operationName, outcome.error);
  return {
    runOperation,
    pendingOperation: isPending ? operationName : null,
    notice,
    hasUnfinishedPurchase: outcome === 'pending' || outcome === 'unverified',
  };
}

function createFailureNotice(operationName: OperationName, error: unknown): PurchaseNotice {
  return {
    tone: 'danger',
    title: OPERATIONS[operationName].failureTitle,
    message: error instanceof ApiError ? getErrorMessage(error) : STORE_FAILURE_MESSAGE,
  };
}
