import type { MembershipPlan } from '@golf/domain/membership';
import { useMutation } from '@tanstack/react-query';

import { ApiError, ConnectionError } from '../../services/api-client.ts';
import type { PurchaseOutcome } from '../../services/membership-client.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import type { Tone } from '../../ui/index.ts';

type PurchaseRequest = MembershipPlan | 'restore';

interface PurchaseNotice {
  tone: Tone;
  message: string;
}

const OUTCOME_NOTICES: Record<PurchaseOutcome, PurchaseNotice> = {
  active: { tone: 'positive', message: 'Your membership is confirmed.' },
  canceled: { tone: 'neutral', message: 'Canceled. You haven’t been charged.' },
  inactive: { tone: 'warning', message: 'This store account has no active membership.' },
  pending: {
    tone: 'warning',
    message: 'Your payment is waiting for approval. The app unlocks once it clears.',
  },
  unconfirmed: {
    tone: 'warning',
    message: 'Your payment went through. The app unlocks once we can confirm it, so don’t pay again.',
  },
};

function getNotice(outcome: PurchaseOutcome | undefined, error: Error | null): PurchaseNotice | undefined {
  if (error === null) return outcome && OUTCOME_NOTICES[outcome];
  const isFromServer = error instanceof ApiError || error instanceof ConnectionError;
  return {
    tone: 'error',
    message: isFromServer
      ? error.message
      : 'The store couldn’t finish that. Check your signal and payment method.',
  };
}

interface Purchase {
  startRequest(request: PurchaseRequest): void;
  activeRequest: PurchaseRequest | null;
  /** Whether the store already holds a payment, so that another purchase could charge twice. */
  hasPayment: boolean;
  /** How the latest request ended. */
  notice: PurchaseNotice | undefined;
}

export function usePurchase(): Purchase {
  const { membershipClient, analytics } = useServices();
  const account = useAccount();
  const { mutate, data, error, isPending, variables } = useMutation({
    async mutationFn(request: PurchaseRequest) {
      const outcome = await (request === 'restore'
        ? membershipClient.restorePurchases(account)
        : membershipClient.purchasePlan(account, request));
      if (outcome === 'active') await account.syncClient.syncNow();
      return outcome;
    },
    onSettled(outcome, _error, request) {
      if (request !== 'restore')
        analytics.captureEvent('purchase_finished', { plan: request, outcome: outcome ?? 'failed' });
    },
  });
  return {
    startRequest: mutate,
    activeRequest: isPending ? variables : null,
    hasPayment: data === 'active' || data === 'pending' || data === 'unconfirmed',
    notice: getNotice(data, error),
  };
}
