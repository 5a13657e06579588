import { fail, succeed, type OperationResult } from '../../domain/result';
import type { Billing, BillingError, Purchase } from '../../services/types/billing';
import type { HandlerContext } from '../handlerContext';
import { commitSettingsChange } from '../persistence/commits';

export type PurchaseError = BillingError | 'pending' | 'notFound' | 'purchaseNotSaved';
export type PurchaseResult = OperationResult<void, PurchaseError>;

export interface PurchaseHandlers {
  getPlusPrice: Billing['getPrice'];
  buyPlus(): Promise<PurchaseResult>;
  restorePlus(): Promise<PurchaseResult>;
}

/**
 * The purchase is finished only after it is stored. If the write fails, the app store still
 * reports it as owned, and the next `refreshEntitlement` grants it.
 */
const grantPlus = async (
  context: HandlerContext,
  { purchaseId }: Purchase,
): Promise<PurchaseResult> => {
  const written = await context.enqueue(async (now) => {
    const { settings } = context.getState();
    if (settings.plus && settings.purchaseId === purchaseId) return succeed();
    return commitSettingsChange(context, { ...settings, plus: true, purchaseId }, now);
  });
  if (!written.ok) return fail('purchaseNotSaved');
  await context.services.billing.finishPurchase(purchaseId);
  return succeed();
};

/** Unlocks an owned purchase and locks after a confirmed refund. A failed query changes nothing. */
export const refreshEntitlement = async (context: HandlerContext): Promise<void> => {
  // The store can report a change before the first load, so the id is read through the queue.
  const queried = await context.enqueue(async () =>
    succeed(context.getState().settings.purchaseId),
  );
  if (!queried.ok) return;
  const entitlement = await context.services.billing.getEntitlement();

  if (entitlement.status === 'owned') await grantPlus(context, entitlement);
  if (entitlement.status === 'notOwned') {
    await context.enqueue(async (now) => {
      const { settings } = context.getState();
      // A purchase that was stored while the query ran is newer than its answer.
      if (!settings.plus || settings.purchaseId !== queried.value) return succeed();
      return commitSettingsChange(
        context,
        { ...settings, plus: false, purchaseId: undefined },
        now,
      );
    });
  }
};

export const createPurchaseHandlers = (context: HandlerContext): PurchaseHandlers => {
  const { billing } = context.services;
  return {
    getPlusPrice: () => billing.getPrice(),
    buyPlus: async () => {
      const purchase = await billing.buy();
      return purchase.ok ? grantPlus(context, purchase.value) : purchase;
    },
    restorePlus: async () => {
      const purchase = await billing.restore();
      return purchase.ok ? grantPlus(context, purchase.value) : purchase;
    },
  };
};
