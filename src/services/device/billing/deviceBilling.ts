import { Platform } from 'react-native';
import {
  billingModule,
  type PriceResponse,
  type PurchasesResponse,
  type StoreResponse,
} from '../../../../modules/billing';
import { fail, succeed } from '../../../domain/result';
import type { Billing } from '../../types/billing';
import {
  convertToEntitlement,
  findPaidPurchase,
  getBillingError,
  getOutcome,
} from './storeResponses';

const PLUS_PRODUCT_ID = 'app.vowfire.plus';

/** The module reports store errors as codes, and rejects only without a context or an activity. */
const convertRejection = (): StoreResponse => ({ code: 'moduleError' });

const queryPurchases = (): Promise<PurchasesResponse> =>
  billingModule.queryPurchases(PLUS_PRODUCT_ID).catch(convertRejection);

const finishStorePurchase = async (purchaseId: string): Promise<void> => {
  await billingModule.finishPurchase(purchaseId).catch(convertRejection);
};

const getPrice: Billing['getPrice'] = async () => {
  const { code, price }: PriceResponse = await billingModule
    .queryPrice(PLUS_PRODUCT_ID)
    .catch(convertRejection);
  return price ? succeed(price) : fail(getBillingError(code));
};

const buy: Billing['buy'] = async () => {
  let response: PurchasesResponse = await billingModule
    .purchase(PLUS_PRODUCT_ID)
    .catch(convertRejection);
  if (getOutcome(response.code) === 'alreadyOwned') response = await queryPurchases();

  const purchase = findPaidPurchase(response);
  if (purchase) return succeed(purchase);
  const isPending =
    getOutcome(response.code) === 'pending' ||
    response.purchases?.some(({ state }) => state === 'pending');
  return fail(isPending ? 'pending' : getBillingError(response.code));
};

const restore: Billing['restore'] = async () => {
  // Synchronizing asks the user to sign in, so no other call does it. Google Play needs none.
  const synchronization =
    Platform.OS === 'ios' ? await billingModule.syncPurchases().catch(convertRejection) : undefined;
  const response = await queryPurchases();

  const purchase = findPaidPurchase(response);
  if (purchase) return succeed(purchase);
  const failure = [synchronization, response].find(
    (candidate) => candidate && getOutcome(candidate.code) !== 'ok',
  );
  return fail(failure ? getBillingError(failure.code) : 'notFound');
};

const getEntitlement: Billing['getEntitlement'] = async () => {
  const response = await queryPurchases();
  // StoreKit delivers a refunded transaction again at each launch until it is finished.
  for (const { id, state } of response.purchases ?? []) {
    if (state === 'revoked') await finishStorePurchase(id);
  }
  return convertToEntitlement(response);
};

/** A failure is retried by the next foreground, well within Google Play's three-day limit. */
const finishPurchase: Billing['finishPurchase'] = async (purchaseId) => {
  const { purchases = [] } = await queryPurchases();
  const purchase = purchases.find(({ id }) => id === purchaseId);
  if (!purchase?.isAcknowledged) await finishStorePurchase(purchaseId);
};

export const createDeviceBilling = (): Billing => ({
  getPrice,
  buy,
  restore,
  getEntitlement,
  finishPurchase,
  onEntitlementChange: (listener) => void billingModule.addListener('onPurchasesChanged', listener),
});
