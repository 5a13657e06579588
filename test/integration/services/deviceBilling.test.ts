import { Platform } from 'react-native';
import { billingModule } from '../../../modules/billing';
import { createAppStore } from '../../../src/application/createAppStore';
import { createDeviceBilling } from '../../../src/services/device/billing/deviceBilling';
import { createTestServices } from '../../support/testServices';

jest.mock('../../../modules/billing', () => ({ billingModule: {} }));

const isAndroid = Platform.OS === 'android';
const OK = isAndroid ? 0 : 'success';
const CANCELLED = isAndroid ? 1 : 'userCancelled';
const OFFLINE = isAndroid ? 12 : 'networkError';
const OFFLINE_CODES = isAndroid ? [12, 2, -1, -3] : ['networkError'];
const REFUSED_CODES = isAndroid ? [-2, 3, 4, 5, 6] : ['productUnavailable', 'purchaseNotAllowed'];

const createResponse = (...states) => ({
  code: OK,
  purchases: states.map((state) => ({ id: `${state}-id`, state })),
});
const PAID = createResponse('purchased');
const PENDING = isAndroid ? createResponse('pending') : { code: 'pending' };
const REFUNDED = isAndroid ? createResponse() : createResponse('revoked');
const DOUBTFUL = createResponse(isAndroid ? 'unspecified' : 'unverified');
const PURCHASE = { ok: true, value: { purchaseId: 'purchased-id' } };

const billing = createDeviceBilling();

const launchStore = async (settings = {}) => {
  const services = createTestServices({ settings });
  const store = createAppStore({ ...services, billing });
  await store.actions.activate();
  return { store, services };
};

beforeEach(() => {
  Object.assign(billingModule, {
    queryPrice: jest.fn().mockResolvedValue({ code: OK, price: '4,99 €' }),
    purchase: jest.fn().mockResolvedValue(PAID),
    queryPurchases: jest.fn().mockResolvedValue(createResponse()),
    finishPurchase: jest.fn().mockResolvedValue({ code: OK }),
    syncPurchases: isAndroid ? undefined : jest.fn().mockResolvedValue({ code: OK }),
    addListener: jest.fn(),
  });
});

describe('getPrice', () => {
  it('returns the store’s text for the Plus product', async () => {
    expect(await billing.getPrice()).toEqual({ ok: true, value: '4,99 €' });
    expect(billingModule.queryPrice).toHaveBeenCalledWith('app.vowfire.plus');
  });

  it.each([
    [{ code: OFFLINE }, 'offline'],
    [{ code: OK, price: null }, 'refused'],
  ])('maps %j to %s', async (response, error) => {
    billingModule.queryPrice.mockResolvedValue(response);

    expect(await billing.getPrice()).toEqual({ ok: false, error });
  });
});

describe('buy', () => {
  it('returns a paid purchase', async () => {
    expect(await billing.buy()).toEqual(PURCHASE);
  });

  it.each([
    [{ code: CANCELLED }, 'cancelled'],
    [PENDING, 'pending'],
    [DOUBTFUL, 'refused'],
    ...OFFLINE_CODES.map((code) => [{ code }, 'offline']),
    ...REFUSED_CODES.map((code) => [{ code }, 'refused']),
  ])('maps %j to %s', async (response, error) => {
    billingModule.purchase.mockResolvedValue(response);

    expect(await billing.buy()).toEqual({ ok: false, error });
  });

  it('is refused when the module rejects', async () => {
    billingModule.purchase.mockRejectedValue(new Error('The current activity is missing'));

    expect(await billing.buy()).toEqual({ ok: false, error: 'refused' });
  });

  if (isAndroid) {
    it.each([
      ['paid', PAID, PURCHASE],
      ['pending', PENDING, { ok: false, error: 'pending' }],
    ])('returns the %s purchase behind ITEM_ALREADY_OWNED', async (_, owned, expected) => {
      billingModule.purchase.mockResolvedValue({ code: 7, purchases: [] });
      billingModule.queryPurchases.mockResolvedValue(owned);

      expect(await billing.buy()).toEqual(expected);
    });
  }
});

describe('restore', () => {
  it.each([
    ['a paid purchase', PAID, PURCHASE],
    ['no purchase', createResponse(), { ok: false, error: 'notFound' }],
    ['a refund', REFUNDED, { ok: false, error: 'notFound' }],
    ['a failed query', { code: OFFLINE }, { ok: false, error: 'offline' }],
  ])('reports %s', async (_, response, expected) => {
    billingModule.queryPurchases.mockResolvedValue(response);

    expect(await billing.restore()).toEqual(expected);
  });

  if (!isAndroid) {
    it('reports a cancelled sign-in instead of notFound', async () => {
      billingModule.syncPurchases.mockResolvedValue({ code: CANCELLED });

      expect(await billing.restore()).toEqual({ ok: false, error: 'cancelled' });
    });

    it('finds a cached purchase when synchronizing fails', async () => {
      billingModule.syncPurchases.mockResolvedValue({ code: OFFLINE });
      billingModule.queryPurchases.mockResolvedValue(PAID);

      expect(await billing.restore()).toEqual(PURCHASE);
    });
  }
});

describe('getEntitlement', () => {
  it.each([
    ['a paid purchase', 'owned', PAID],
    ['a refund', 'notOwned', REFUNDED],
    ['a purchase in a doubtful state', 'unknown', DOUBTFUL],
    ['a failed query', 'unknown', { code: OFFLINE, purchases: [] }],
    isAndroid
      ? ['a pending purchase', 'notOwned', PENDING]
      : ['an empty history', 'unknown', createResponse()],
  ])('reports %s as %s', async (_, status, response) => {
    billingModule.queryPurchases.mockResolvedValue(response);

    expect((await billing.getEntitlement()).status).toBe(status);
  });

  it('is unknown when the module rejects', async () => {
    billingModule.queryPurchases.mockRejectedValue(new Error('The React context is lost'));

    expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
  });

  if (!isAndroid) {
    it('is owned after a refund and a second purchase', async () => {
      billingModule.queryPurchases.mockResolvedValue(createResponse('revoked', 'purchased'));

      expect(await billing.getEntitlement()).toEqual({ status: 'owned', ...PURCHASE.value });
    });

    it('finishes a refunded transaction', async () => {
      billingModule.queryPurchases.mockResolvedValue(REFUNDED);

      await billing.getEntitlement();

      expect(billingModule.finishPurchase).toHaveBeenCalledWith('revoked-id');
    });

    it('never shows the sign-in prompt', async () => {
      await billing.getEntitlement();

      expect(billingModule.syncPurchases).not.toHaveBeenCalled();
    });
  }
});

describe('through the store', () => {
  it('finishes a purchase that was stored', async () => {
    const { store } = await launchStore();

    await store.actions.buyPlus();

    expect(billingModule.finishPurchase).toHaveBeenCalledWith('purchased-id');
  });

  it('leaves a purchase unfinished when the write fails', async () => {
    const { store, services } = await launchStore();
    services.storage.failures.write = true;

    await store.actions.buyPlus();

    expect(billingModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('unlocks when the store reports an approval', async () => {
    const { store } = await launchStore();
    const [, notifyChange] = billingModule.addListener.mock.lastCall;
    billingModule.queryPurchases.mockResolvedValue(PAID);

    notifyChange();
    await new Promise((resolve) => setTimeout(resolve, 0));

    expect(store.getState().settings.plus).toBe(true);
  });

  it('locks after a refund', async () => {
    billingModule.queryPurchases.mockResolvedValue(REFUNDED);

    const { store } = await launchStore({ plus: true, purchaseId: 'revoked-id' });

    expect(store.getState().settings.plus).toBe(false);
  });

  if (isAndroid) {
    it.each([
      [false, 1],
      [true, 0],
    ])('with isAcknowledged %s acknowledges %i times at launch', async (isAcknowledged, count) => {
      const purchases = [{ ...PAID.purchases[0], isAcknowledged }];
      billingModule.queryPurchases.mockResolvedValue({ code: OK, purchases });

      await launchStore();

      expect(billingModule.finishPurchase).toHaveBeenCalledTimes(count);
    });
  }
});
