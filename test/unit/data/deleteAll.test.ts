import { describe, expect, it } from 'vitest';
import { createRecord, TODAY } from '../../support/builders';
import { createFailure, flushPromises, restartApp } from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { createAnswerEvent } from '../../support/unitBuilders';

const launchUsedApp = async () => {
  const services = createTestServices({ records: [createRecord({ days: '.H' })] });
  services.storedValues.set('vow:damaged', 'damaged');
  const app = await restartApp(services);
  await app.actions.exportData();
  app.reminders.deliver(`${TODAY}T21:00`);
  app.sharedStore.addEvent(createAnswerEvent());
  return app;
};

const deleteAllData = async () => {
  const app = await launchUsedApp();
  await app.actions.deleteAllData();
  await flushPromises();
  return app;
};

describe('deleting all data', () => {
  it('empties the storage, damaged values included', async () => {
    expect((await deleteAllData()).storedValues.size).toBe(0);
  });

  it('leads to onboarding with nothing in memory', async () => {
    expect((await deleteAllData()).getUserData()).toEqual({
      records: new Map(),
      settings: expect.objectContaining({ onboarded: false }),
      awards: [],
      unreadableRecords: [],
    });
  });

  it('removes the pending and the delivered notifications', async () => {
    const { reminders } = await deleteAllData();
    expect([reminders.pending, reminders.delivered]).toEqual([[], []]);
  });

  it('leaves no vow and no event for the widget and the watch', async () => {
    const { sharedStore } = await deleteAllData();
    expect([sharedStore.snapshot?.vows ?? [], sharedStore.eventFiles.size]).toEqual([[], 0]);
  });

  it('removes the cached exports', async () => {
    expect((await deleteAllData()).backupFiles.cachedFiles.size).toBe(0);
  });

  it("gets Plus back through the store's entitlement", async () => {
    const app = await launchUsedApp();
    await app.actions.buyPlus();
    await app.actions.deleteAllData();
    await flushPromises();
    expect(app.getState().settings).toMatchObject({ plus: true, onboarded: false });
  });
});

describe('a deletion that fails', () => {
  const failToDelete = async () => {
    const app = await launchUsedApp();
    app.storage.failures.write = true;
    const result = await app.actions.deleteAllData();
    await flushPromises();
    return { app, result };
  };

  it('is reported and keeps the data', async () => {
    const { app, result } = await failToDelete();
    expect(result).toEqual(createFailure('deleteFailed'));
    expect(app.getState().records.size).toBe(1);
  });

  it('restores the reminders and the widget', async () => {
    const { app } = await failToDelete();
    expect(app.reminders.pending).not.toEqual([]);
    expect(app.sharedStore.snapshot?.vows).toHaveLength(1);
  });
});
