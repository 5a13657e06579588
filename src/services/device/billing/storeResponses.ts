import { Platform } from 'react-native';
import type { PurchasesResponse, StoreCode, StorePurchase } from '../../../../modules/billing';
import type { BillingError, Entitlement, Purchase } from '../../types/billing';

export type StoreOutcome = 'ok' | 'pending' | 'alreadyOwned' | BillingError;

const OUTCOMES_BY_CODE: Partial<Record<StoreCode, StoreOutcome>> = {
  // Google Play's `BillingResponseCode`.
  0: 'ok', // OK
  1: 'cancelled', // USER_CANCELED
  2: 'offline', // SERVICE_UNAVAILABLE
  7: 'alreadyOwned', // ITEM_ALREADY_OWNED
  12: 'offline', // NETWORK_ERROR
  [-1]: 'offline', // SERVICE_DISCONNECTED
  [-3]: 'offline', // SERVICE_TIMEOUT
  // StoreKit's `Product.PurchaseResult` and `StoreKitError` cases.
  success: 'ok',
  pending: 'pending',
  userCancelled: 'cancelled',
  networkError: 'offline',
};

export const getOutcome = (code: StoreCode): StoreOutcome => OUTCOMES_BY_CODE[code] ?? 'refused';

/** Returns the error for a call that did not produce its value. */
export const getBillingError = (code: StoreCode): BillingError => {
  const outcome = getOutcome(code);
  return outcome === 'cancelled' || outcome === 'offline' ? outcome : 'refused';
};

export const findPaidPurchase = ({ purchases = [] }: PurchasesResponse): Purchase | undefined => {
  const purchase = purchases.find(({ state }) => state === 'purchased');
  return purchase && { purchaseId: purchase.id };
};

/**
 * Google Play reports a refund only by omitting the purchase. StoreKit keeps it as revoked, and
 * returns an empty history instead of an error when it is signed out or has not synchronized.
 */
const isAbsenceConfirmed = (purchases: StorePurchase[]): boolean =>
  Platform.OS === 'android'
    ? purchases.every(({ state }) => state === 'pending')
    : purchases.length > 0 && purchases.every(({ state }) => state === 'revoked');

export const convertToEntitlement = (response: PurchasesResponse): Entitlement => {
  if (getOutcome(response.code) !== 'ok' || !response.purchases) return { status: 'unknown' };
  const purchase = findPaidPurchase(response);
  if (purchase) return { status: 'owned', ...purchase };
  return { status: isAbsenceConfirmed(response.purchases) ? 'notOwned' : 'unknown' };
};
