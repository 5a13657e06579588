import { describe, expect, it } from 'vitest';
import { FAKE_PRICE, OWNED_ENTITLEMENT } from '../../../dev/fakes/fakeBilling';
import type { Entitlement } from '../../../src/services/types/billing';
import { TODAY } from '../../support/builders';
import {
  createFailure,
  flushPromises,
  launchApp,
  OK,
  restartApp,
  startHeadlessApp,
} from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { createRecordOnDay } from '../../support/unitBuilders';

const PLUS_SETTINGS = { plus: true, purchaseId: OWNED_ENTITLEMENT.purchaseId };

describe('buying Plus', () => {
  it("shows the store's own price text", async () => {
    const app = await launchApp();
    expect(await app.actions.getPlusPrice()).toEqual({ ok: true, value: FAKE_PRICE });
  });

  it('stores the tier and the purchase id', async () => {
    const app = await launchApp();
    await app.actions.buyPlus();
    app.billing.entitlement = { status: 'unknown' };
    expect((await restartApp(app)).getState().settings).toMatchObject(PLUS_SETTINGS);
  });

  it('confirms the delivery to the store', async () => {
    const app = await launchApp();
    await app.actions.buyPlus();
    expect(app.billing.finishedPurchaseIds).toEqual([OWNED_ENTITLEMENT.purchaseId]);
  });

  it.each(['cancelled', 'offline', 'refused', 'pending'] as const)(
    'reports %s and leaves the tier unchanged',
    async (outcome) => {
      const app = await launchApp();
      app.billing.outcome = outcome;
      expect(await app.actions.buyPlus()).toEqual(createFailure(outcome));
      expect(app.getState().settings.plus).toBe(false);
    },
  );
});

describe('a purchase whose write fails', () => {
  const buyWithoutStorage = async () => {
    const app = await launchApp();
    app.storage.failures.write = true;
    const result = await app.actions.buyPlus();
    app.storage.failures.write = false;
    return { app, result };
  };

  it('is reported and not confirmed to the store', async () => {
    const { app, result } = await buyWithoutStorage();
    expect(result).toEqual(createFailure('purchaseNotSaved'));
    expect(app.billing.finishedPurchaseIds).toEqual([]);
  });

  it('is granted on the next return to the foreground', async () => {
    const { app } = await buyWithoutStorage();
    await app.actions.activate();
    expect(app.getState().settings).toMatchObject(PLUS_SETTINGS);
  });
});

describe('restoring Plus', () => {
  it('unlocks an owned purchase', async () => {
    const app = await launchApp();
    app.billing.entitlement = OWNED_ENTITLEMENT;
    expect(await app.actions.restorePlus()).toEqual(OK);
    expect(app.getState().settings).toMatchObject(PLUS_SETTINGS);
  });

  it('leaves the tier unchanged when nothing is found', async () => {
    const app = await launchApp({ settings: PLUS_SETTINGS });
    expect(await app.actions.restorePlus()).toEqual(createFailure('notFound'));
    expect(app.getState().settings.plus).toBe(true);
  });
});

describe('the entitlement', () => {
  it('unlocks a pending purchase that is approved while the app is open', async () => {
    const app = await launchApp();
    app.billing.publishEntitlement(OWNED_ENTITLEMENT);
    await flushPromises();
    expect(app.getState().settings.plus).toBe(true);
  });

  it.each([
    { status: 'notOwned', plus: false },
    { status: 'unknown', plus: true },
  ] as const)('$status on foreground leaves plus $plus', async ({ status, plus }) => {
    const app = await launchApp({ settings: PLUS_SETTINGS });
    app.billing.entitlement = { status };
    await app.actions.activate();
    expect(app.getState().settings.plus).toBe(plus);
  });

  it('locks after a refund that arrives before the data is loaded', async () => {
    const app = startHeadlessApp(createTestServices({ settings: PLUS_SETTINGS }));
    app.billing.publishEntitlement({ status: 'notOwned' });
    await flushPromises();
    expect(app.getState()).toMatchObject({ loadStatus: 'ready', settings: { plus: false } });
  });

  it('does not lock a purchase made while a slow query was running', async () => {
    const app = await launchApp();
    let resolveQuery = (_: Entitlement) => {};
    app.billing.getEntitlement = () => new Promise((resolve) => (resolveQuery = resolve));
    const activation = app.actions.activate();
    await flushPromises();
    await app.actions.buyPlus();
    resolveQuery({ status: 'notOwned' });
    await activation;
    expect(app.getState().settings.plus).toBe(true);
  });

  it('makes a summary unseen when a refund moves the check-in of its last day later', async () => {
    const record = createRecordOnDay(7, {
      days: '......H',
      checkinTime: '18:00',
      summarySeen: true,
    });
    const app = await launchApp({ records: [record], settings: PLUS_SETTINGS, time: '19:00' });
    app.billing.entitlement = { status: 'notOwned' };
    await app.resumeAt(TODAY, '19:05');
    expect([app.getStatus(), app.getRecord().vow.summarySeen]).toEqual(['active', false]);
  });
});
