import { describe, expect, it } from 'vitest';
import {
  selectActiveRecords,
  selectHistoryDates,
  selectJournalMatches,
  selectSlipsByWeekday,
} from '../../../src/application/selectors';
import { getEffectiveLook } from '../../../src/domain/settings';
import { createDraft, createSettings, TODAY } from '../../support/builders';
import { createFailure, launchApp, OK, type App } from '../../support/storeHarness';
import { createRecords } from '../../support/unitBuilders';

const PAID_FEATURES = [
  { name: 'the journal across vows', run: (app: App) => selectJournalMatches(app.getState(), '') },
  { name: 'slips by weekday', run: (app: App) => selectSlipsByWeekday(app.getState()) },
  { name: 'the day history', run: (app: App) => selectHistoryDates(app.getState(), TODAY) },
  { name: 'a look', run: (app: App) => app.actions.updateSettings({ look: 'blue' }) },
  {
    name: 'a check-in time for a new vow',
    run: (app: App) => app.actions.createVow(createDraft({ checkinTime: '18:00' })),
  },
  {
    name: 'a check-in time for a running vow',
    run: (app: App) => app.actions.editVow('vow-1', createDraft({ checkinTime: '18:00' })),
  },
  {
    name: 'a fifth vow',
    vowCount: 4,
    error: 'vowLimitReached',
    run: (app: App) => app.actions.createVow(createDraft()),
  },
];

describe.each(PAID_FEATURES)('$name', ({ run, vowCount = 1, error = 'plusRequired' }) => {
  it('is refused on the free tier', async () => {
    const app = await launchApp({ records: createRecords(vowCount) });
    expect(await run(app)).toEqual(createFailure(error));
  });

  it('is available after the purchase', async () => {
    const app = await launchApp({ records: createRecords(vowCount) });
    await app.actions.buyPlus();
    expect(await run(app)).toMatchObject({ ok: true });
  });
});

describe('a change of settings', () => {
  it.each([true, false])('leaves plus %s even if it carries the other tier', async (plus) => {
    const app = await launchApp({ settings: { plus } });
    await app.actions.updateSettings(createSettings({ plus: !plus }));
    expect(app.getState().settings.plus).toBe(plus);
  });
});

describe('after a refund', () => {
  const launchAfterRefund = async () => {
    const records = createRecords(6, { checkinTime: '18:00' });
    const app = await launchApp({ records, settings: { plus: true, look: 'green' } });
    app.billing.entitlement = { status: 'notOwned' };
    await app.actions.activate();
    return app;
  };

  it('vows over the free limit go on', async () => {
    const app = await launchAfterRefund();
    expect(selectActiveRecords(app.getState())).toHaveLength(6);
    expect(await app.answerDay(TODAY, 'held', 'vow-6')).toEqual(OK);
  });

  it('the question comes at the global evening time', async () => {
    const app = await launchAfterRefund();
    expect(app.reminders.pending[0]?.time).toBe('21:00');
  });

  it('the look is the default one', async () => {
    const app = await launchAfterRefund();
    expect(getEffectiveLook(app.getState().settings)).toBe('classic');
  });

  it('a vow that has its own time can still be edited', async () => {
    const app = await launchAfterRefund();
    const draft = createDraft({ checkinTime: '18:00', reason: 'New.' });
    expect(await app.actions.editVow('vow-1', draft)).toEqual(OK);
  });

  it('buying again brings back the look and the times', async () => {
    const app = await launchAfterRefund();
    await app.actions.buyPlus();
    await app.actions.refresh();
    expect(getEffectiveLook(app.getState().settings)).toBe('green');
    expect(app.reminders.pending[0]?.time).toBe('18:00');
  });
});
