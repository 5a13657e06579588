import type { OperationResult } from '../../domain/result';

export type BillingError = 'cancelled' | 'offline' | 'refused';

export interface Purchase {
  purchaseId: string;
}

/** `notOwned` is the store's confirmation, as after a refund. A failed query is `unknown`. */
export type Entitlement = ({ status: 'owned' } & Purchase) | { status: 'notOwned' | 'unknown' };

export interface Billing {
  /** Returns the store's own localized price text. */
  getPrice(): Promise<OperationResult<string, BillingError>>;
  buy(): Promise<OperationResult<Purchase, BillingError | 'pending'>>;
  restore(): Promise<OperationResult<Purchase, BillingError | 'notFound'>>;
  /** Queries the store without any prompt. */
  getEntitlement(): Promise<Entitlement>;
  /** Confirms delivery to the store. It is idempotent, and called only after Plus is stored. */
  finishPurchase(purchaseId: string): Promise<void>;
  /** Sets the listener for transactions outside `buy`, such as an approval or a refund. */
  onEntitlementChange(listener: () => void): void;
}
