import { describe, expect, it, vi } from 'vitest';
import { createDraft, createRecord, TODAY, YESTERDAY } from '../../support/builders';
import { createFailure, launchApp, OK, restartApp, type App } from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { createEndedRecord, createRecordOnDay, createRecords } from '../../support/unitBuilders';

const WRITES: Record<string, (app: App) => Promise<unknown>> = {
  answerDay: (app) => app.answerDay(TODAY, 'held'),
  clearAnswer: ({ actions }) => actions.clearAnswer('vow-1', YESTERDAY),
  saveJournalLine: ({ actions }) => actions.saveJournalLine('vow-1', TODAY, 'Fine.'),
  createVow: ({ actions }) => actions.createVow(createDraft()),
  editVow: ({ actions }) => actions.editVow('vow-1', createDraft({ startDate: YESTERDAY })),
  deleteVow: ({ actions }) => actions.deleteVow('vow-1'),
  markSummarySeen: ({ actions }) => actions.markSummarySeen('vow-2'),
  setComplicationPinned: ({ actions }) => actions.setComplicationPinned('vow-1', true),
  saveCraving: ({ actions }) =>
    actions.saveCraving(actions.createCravingHandle('vow-1'), 'abandoned'),
  updateSettings: ({ actions }) => actions.updateSettings({ character: 'sassy' }),
  markAwardsShown: ({ actions }) => actions.markAwardsShown(['firstHeldDay']),
  answerFromWidget: ({ actions }) => actions.answerFromWidget('vow-1', TODAY, 'held'),
};

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  const records = [createRecordOnDay(2, { days: 'H' }), createEndedRecord({ id: 'vow-2' })];

  it('reports a failed write and keeps the previous state', async () => {
    const app = await launchApp({ records });
    const previous = app.getUserData();
    app.storage.failures.write = true;

    expect(await write(app)).toEqual(createFailure('storageFailed'));
    expect(app.getUserData()).toEqual(previous);
  });

  it('survives a restart', async () => {
    const app = await launchApp({ records });
    const previous = app.getUserData();
    await write(app);

    expect(app.getUserData()).not.toEqual(previous);
    expect((await restartApp(app)).getUserData()).toEqual(app.getUserData());
  });
});

describe('the write queue', () => {
  it('keeps both of two simultaneous writes to one vow', async () => {
    const app = await launchApp({ records: [createRecordOnDay(2)] });
    await Promise.all([app.answerDay(YESTERDAY, 'slipped'), app.answerDay(TODAY, 'held')]);
    expect((await restartApp(app)).getRecord().dayEntries).toHaveLength(2);
  });

  it('continues after a service throws', async () => {
    const app = await launchApp({ records: [createRecord()] });
    vi.spyOn(app.storage, 'write').mockRejectedValueOnce(new Error('Unexpected'));
    await expect(app.answerDay(TODAY, 'held')).rejects.toThrow('Unexpected');
    expect(await app.answerDay(TODAY, 'held')).toEqual(OK);
  });

  it('writes the same bytes for an answer with 1 vow and with 50', async () => {
    const listWrites = async (vowCount: number) => {
      const app = await launchApp({ records: createRecords(vowCount) });
      const write = vi.spyOn(app.storage, 'write');
      await app.answerDay(TODAY, 'held');
      return write.mock.calls;
    };
    expect(await listWrites(50)).toEqual(await listWrites(1));
  });
});

describe('a failed read', () => {
  const launchWithFailedRead = async () => {
    const services = await launchApp({ records: [createRecord()] });
    services.storage.failures.read = true;
    return restartApp(services);
  };

  it('is a failed load, not an empty store', async () => {
    const app = await launchWithFailedRead();
    expect(app.getState().loadStatus).toBe('failed');
  });

  it('blocks every write', async () => {
    const app = await launchWithFailedRead();
    const previous = new Map(app.storedValues);
    const result = await app.actions.updateSettings({ onboarded: true });

    expect(result).toEqual(createFailure('storageFailed'));
    expect(app.storedValues).toEqual(previous);
  });

  it('does not export an empty file', async () => {
    const app = await launchWithFailedRead();
    expect(await app.actions.exportData()).toEqual(createFailure('storageFailed'));
  });

  it('leaves the reminders and the widget as they were', async () => {
    const app = await launchWithFailedRead();
    expect(app.reminders.pending).not.toEqual([]);
    expect(app.sharedStore.snapshot?.vows).toHaveLength(1);
  });

  it('loads the data on Retry', async () => {
    const app = await launchWithFailedRead();
    app.storage.failures.read = false;
    await app.actions.activate();
    expect([app.getState().loadStatus, app.getState().records.size]).toEqual(['ready', 1]);
  });
});

describe('a fresh install', () => {
  it('starts with onboarding, the default times and no vows', async () => {
    const app = await restartApp(createTestServices({ isFreshInstall: true }));
    expect(app.getState()).toMatchObject({
      loadStatus: 'ready',
      records: new Map(),
      settings: { onboarded: false, morningTime: '08:00', eveningTime: '21:00', plus: false },
    });
  });
});
