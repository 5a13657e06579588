import { screen } from '@testing-library/react-native';
import { OWNED_ENTITLEMENT } from '../../../dev/fakes/fakeBilling';
import { renderApp } from '../../support/renderApp';
import {
  getButton,
  openTab,
  pressButton,
  queryButton,
  runExternally,
} from '../../support/screenActions';

const openUpgrade = async (billingOverrides = {}) => {
  const app = await renderApp();
  Object.assign(app.fakes.billing, billingOverrides);
  await openTab('Settings');
  await pressButton('Upgrade to Plus');
  return app;
};

describe('Upgrade', () => {
  it('shows that the price is loading', async () => {
    await openUpgrade({ delayMs: 5000 });

    expect(getButton('Getting the price…')).toBeBusy();
  });

  it('loads the price on Retry after being offline', async () => {
    const { fakes } = await openUpgrade({ outcome: 'offline' });
    expect(screen.getByText('The store is out of reach')).toBeOnTheScreen();

    fakes.billing.outcome = 'success';
    await pressButton('Retry');

    expect(getButton('Pay €4.99')).toBeEnabled();
  });

  it('shows progress and then a confirmation', async () => {
    const app = await openUpgrade();
    app.fakes.billing.delayMs = 3000;

    await pressButton('Pay €4.99');
    expect(getButton('Paying…')).toBeBusy();
    await app.passTime(3000);

    expect(screen.getByRole('heading', { name: 'Plus is yours' })).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'You were not charged.'],
    ['offline', 'The store is out of reach'],
    ['refused', 'The store refused'],
    ['pending', 'Waiting for approval'],
  ])('explains a purchase that is %s and keeps the tier', async (outcome, message) => {
    const app = await openUpgrade();
    app.fakes.billing.outcome = outcome;

    await pressButton('Pay €4.99');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.store.getState().settings.plus).toBe(false);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const { fakes } = await openUpgrade({ outcome: 'pending' });
    await pressButton('Pay €4.99');

    await runExternally(() => fakes.billing.publishEntitlement(OWNED_ENTITLEMENT));

    expect(screen.getByRole('heading', { name: 'Plus is yours' })).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openUpgrade();

    await pressButton('Restore purchase');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('does not offer to pay again after a payment whose write failed', async () => {
    const { fakes } = await openUpgrade();
    fakes.storage.failures.write = true;

    await pressButton('Pay €4.99');

    expect(queryButton(/^Pay /)).toBeNull();
  });

  it('recovers a purchase whose write failed', async () => {
    const { fakes } = await openUpgrade();
    fakes.storage.failures.write = true;
    await pressButton('Pay €4.99');
    expect(screen.getByText('Paid, but not saved yet')).toBeOnTheScreen();

    fakes.storage.failures.write = false;
    await pressButton('Restore purchase');

    expect(screen.getByRole('heading', { name: 'Plus is yours' })).toBeOnTheScreen();
  });
});
