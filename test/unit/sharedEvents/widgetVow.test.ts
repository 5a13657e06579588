import { describe, expect, it } from 'vitest';
import { createRecord, TODAY, TOMORROW } from '../../support/builders';
import { flushPromises, launchApp, type App } from '../../support/storeHarness';
import { createEndedRecord, createRecordOnDay, createRecords } from '../../support/unitBuilders';

const findTimelineEntry = (app: App, date = TODAY) =>
  app.sharedStore.snapshot?.timeline.findLast((entry) => entry.date <= date);

const listPinnedIds = (app: App) =>
  [...app.getState().records.values()]
    .filter(({ vow }) => vow.complicationPinned)
    .map(({ vow }) => vow.id);

describe("the widget's vow", () => {
  it('has the earliest start date', async () => {
    const records = [createRecord(), createRecordOnDay(2, { id: 'vow-2' })];
    expect(findTimelineEntry(await launchApp({ records }))?.widgetVowId).toBe('vow-2');
  });

  it('is the one created first among equal start dates', async () => {
    const older = createRecord({ id: 'vow-2', createdAt: '2025-01-01T09:00:00.000Z' });
    const app = await launchApp({ records: [createRecord(), older] });
    expect(findTimelineEntry(app)?.widgetVowId).toBe('vow-2');
  });

  it('changes to the next vow when the first is over, with the app closed', async () => {
    const records = [createRecordOnDay(7), createRecord({ id: 'vow-2' })];
    expect(findTimelineEntry(await launchApp({ records }), TOMORROW)?.widgetVowId).toBe('vow-2');
  });

  it('shows the next day number, unanswered, on the morning after Held', async () => {
    const app = await launchApp({ records: [createRecord()] });
    await app.answerDay(TODAY, 'held');
    const day = app.sharedStore.snapshot?.vows[0]?.days.find(({ date }) => date === TOMORROW);
    expect([day?.number, day?.result]).toEqual([2, undefined]);
  });

  it('has no public title when names are hidden', async () => {
    const app = await launchApp({ records: [createRecord()], settings: { hideVowNames: true } });
    expect(app.sharedStore.snapshot?.vows[0]?.publicTitle).toEqual(
      expect.not.stringMatching(/sweets/i),
    );
  });

  it.each([
    ['noVow', [createEndedRecord({ summarySeen: true })]],
    ['ended', [createEndedRecord()]],
    ['scheduled', [createRecord({ startDate: TOMORROW })]],
  ])('gives way to the phase %s', async (phase, records) => {
    expect(findTimelineEntry(await launchApp({ records }))?.phase).toBe(phase);
  });
});

describe("the complication's vow", () => {
  it('is the first active vow when none is pinned', async () => {
    const app = await launchApp({ records: createRecords(2) });
    expect(findTimelineEntry(app)?.complicationVowId).toBe('vow-1');
  });

  it('is the pinned vow, which does not change the widget', async () => {
    const app = await launchApp({ records: createRecords(2) });
    await app.actions.setComplicationPinned('vow-2', true);
    await flushPromises();
    expect(findTimelineEntry(app)).toMatchObject({
      widgetVowId: 'vow-1',
      complicationVowId: 'vow-2',
    });
  });

  it('is unpinned by pinning another', async () => {
    const app = await launchApp({ records: createRecords(2) });
    await app.actions.setComplicationPinned('vow-1', true);
    await app.actions.setComplicationPinned('vow-2', true);
    expect(listPinnedIds(app)).toEqual(['vow-2']);
  });

  it('is still the only pinned vow after importing another', async () => {
    const records = [createRecord({ id: 'vow-2', complicationPinned: true })];
    const source = await launchApp({ records });
    const app = await launchApp({ records: [createRecord()] });
    await app.actions.setComplicationPinned('vow-1', true);
    await app.importText(await source.exportText());
    expect(listPinnedIds(app)).toEqual(['vow-1']);
  });
});
