import { fail, succeed } from '../../src/domain/result';
import type { Billing, BillingError, Entitlement } from '../../src/services/types/billing';

type FakePurchaseOutcome = 'success' | 'pending' | BillingError;

export interface FakeBilling extends Billing {
  /** The result of the next purchase. `offline` also fails the price and the restore. */
  outcome: FakePurchaseOutcome;
  delayMs: number;
  entitlement: Entitlement;
  finishedPurchaseIds: string[];
  /** Changes the entitlement as the store would after an approval or a refund, and notifies. */
  publishEntitlement(entitlement: Entitlement): void;
}

export const FAKE_PRICE = '€4.99';
export const OWNED_ENTITLEMENT = { status: 'owned', purchaseId: 'test-purchase' } as const;

export const createFakeBilling = (): FakeBilling => {
  let changeListener: (() => void) | undefined;

  const waitForStore = async (): Promise<void> => {
    if (fake.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, fake.delayMs));
  };

  const fake: FakeBilling = {
    outcome: 'success',
    delayMs: 0,
    entitlement: { status: 'unknown' },
    finishedPurchaseIds: [],

    getPrice: async () => {
      await waitForStore();
      return fake.outcome === 'offline' ? fail('offline') : succeed(FAKE_PRICE);
    },
    buy: async () => {
      await waitForStore();
      if (fake.outcome !== 'success') return fail(fake.outcome);
      fake.entitlement = OWNED_ENTITLEMENT;
      return succeed({ purchaseId: OWNED_ENTITLEMENT.purchaseId });
    },
    restore: async () => {
      await waitForStore();
      if (fake.outcome === 'offline') return fail('offline');
      const { entitlement } = fake;
      return entitlement.status === 'owned'
        ? succeed({ purchaseId: entitlement.purchaseId })
        : fail('notFound');
    },
    getEntitlement: async () => fake.entitlement,
    finishPurchase: async (purchaseId) => {
      fake.finishedPurchaseIds.push(purchaseId);
    },
    onEntitlementChange: (listener) => {
      changeListener = listener;
    },

    publishEntitlement: (entitlement) => {
      fake.entitlement = entitlement;
      changeListener?.();
    },
  };
  return fake;
};
