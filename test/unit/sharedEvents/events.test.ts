import { describe, expect, it, vi } from 'vitest';
import type { SharedEvent } from '../../../src/domain/sharedEvents';
import { createRecord, TODAY, TOMORROW, YESTERDAY } from '../../support/builders';
import {
  createFailure,
  flushPromises,
  launchApp,
  restartApp,
  startHeadlessApp,
  type App,
} from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import {
  createAnswerEvent,
  createCravingEvent,
  createRecordOnDay,
} from '../../support/unitBuilders';

const readEvents = async (app: App, ...events: SharedEvent[]) => {
  for (const event of events) app.sharedStore.addEvent(event);
  await app.actions.activate();
};

const launchOnDayThree = () => launchApp({ records: [createRecordOnDay(3)] });
const listPendingIds = (app: App) => app.reminders.pending.map(({ id }) => id);

describe('Held on the iOS widget', () => {
  it('shows today as held and cancels the evening question', async () => {
    const app = await launchOnDayThree();
    expect(listPendingIds(app)).toContain(`${TODAY}T21:00`);
    app.sharedStore.addEvent(createAnswerEvent());
    app.sharedStore.notifyApp();
    await flushPromises();

    expect(app.getEntry(TODAY)).toMatchObject({ result: 'held', source: 'widget' });
    expect(listPendingIds(app)).not.toContain(`${TODAY}T21:00`);
  });

  it('stays pending until a snapshot contains it', async () => {
    const app = await launchOnDayThree();
    vi.spyOn(app.sharedStore, 'writeSnapshot').mockResolvedValue(
      createFailure('sharedStoreFailed'),
    );
    await readEvents(app, createAnswerEvent());
    expect(app.sharedStore.eventFiles.size).toBe(1);
  });

  it('counts when the app is first opened four days later', async () => {
    const services = createTestServices({ records: [createRecord()], date: '2027-01-15' });
    services.sharedStore.addEvent(createAnswerEvent());
    expect((await restartApp(services)).getEntry(TODAY)?.result).toBe('held');
  });
});

describe('Held on the Android widget', () => {
  it('is stored and cancels the evening question before the task returns', async () => {
    const app = startHeadlessApp(await launchOnDayThree());
    await app.actions.answerFromWidget('vow-1', TODAY, 'held');

    expect(app.getEntry(TODAY)).toMatchObject({ result: 'held', source: 'widget' });
    expect(listPendingIds(app)).not.toContain(`${TODAY}T21:00`);
  });

  it('writes nothing for a rendered date that has left the window', async () => {
    const app = await launchOnDayThree();
    await app.actions.answerFromWidget('vow-1', '2027-01-09', 'held');
    expect(app.getRecord().dayEntries).toEqual([]);
  });
});

describe('an answer event', () => {
  it('may answer the day before it was made', async () => {
    const app = await launchOnDayThree();
    await readEvents(app, createAnswerEvent({ date: YESTERDAY }));
    expect(app.getEntry(YESTERDAY)?.result).toBe('held');
  });

  it.each([
    ['two days before it was made', { date: '2027-01-09' }],
    ['the day after it was made', { date: TOMORROW }],
    ['a date outside the term', { date: '2027-01-08', answeredOn: '2027-01-08' }],
    ['a deleted vow', { vowId: 'deleted' }],
  ])('for %s is dropped', async (_, overrides) => {
    const app = await launchOnDayThree();
    await readEvents(app, createAnswerEvent(overrides));
    expect([app.getRecord().dayEntries, app.sharedStore.eventFiles.size]).toEqual([[], 0]);
  });

  it.each([
    { stored: 'slipped', event: 'held', time: '10:59:59.999', expected: 'slipped' },
    { stored: 'slipped', event: 'held', time: '11:00:00.001', expected: 'held' },
    { stored: 'slipped', event: 'held', time: '11:00:00.000', expected: 'slipped' },
    { stored: 'held', event: 'slipped', time: '11:00:00.000', expected: 'slipped' },
    { stored: 'cleared', event: 'held', time: '11:00:00.000', expected: 'held' },
    { stored: 'cleared', event: 'slipped', time: '10:59:59.999', expected: undefined },
  ] as const)(
    '$event at $time against $stored at 11:00:00.000 gives $expected',
    async ({ stored, event, time, expected }) => {
      const app = await launchOnDayThree();
      if (stored === 'cleared') await app.actions.clearAnswer('vow-1', TODAY);
      else await app.answerDay(TODAY, stored);
      await readEvents(app, createAnswerEvent({ result: event, answeredAt: `${TODAY}T${time}Z` }));
      expect(app.getEntry(TODAY)?.result).toBe(expected);
    },
  );

  it('does not remove a trigger that the app added when it arrives again', async () => {
    const app = await launchOnDayThree();
    const event = createAnswerEvent({ result: 'slipped', source: 'watch' });
    await readEvents(app, event);
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'slipped', trigger: 'stress' });
    await readEvents(app, event);
    expect(app.getEntry(TODAY)?.trigger).toBe('stress');
  });
});

describe('an event file', () => {
  it('is deleted only after its write succeeded', async () => {
    const app = await launchOnDayThree();
    app.storage.failures.write = true;
    await readEvents(app, createAnswerEvent());
    expect(app.sharedStore.eventFiles.size).toBe(1);

    app.storage.failures.write = false;
    await readEvents(app);
    expect([app.getEntry(TODAY)?.result, app.sharedStore.eventFiles.size]).toEqual(['held', 0]);
  });

  it('is kept when the storage cannot be read', async () => {
    const services = createTestServices({ records: [createRecord()] });
    services.storage.failures.read = true;
    services.sharedStore.addEvent(createAnswerEvent());
    expect((await restartApp(services)).sharedStore.eventFiles.size).toBe(1);
  });

  it.each([
    ['is truncated', '{"type":"ans'],
    ['is from a newer version', JSON.stringify({ ...createAnswerEvent(), schemaVersion: 2 })],
    ['has an impossible duration', JSON.stringify(createCravingEvent({ durationSec: 1e15 }))],
  ])('that %s stays on disk and blocks no other', async (_, text) => {
    const app = await launchOnDayThree();
    app.sharedStore.eventFiles.set('malformed.json', text);
    await readEvents(app, createAnswerEvent());

    expect(app.getEntry(TODAY)?.result).toBe('held');
    expect([...app.sharedStore.eventFiles.keys()]).toEqual(['malformed.json']);
  });
});

describe('a craving event', () => {
  it('is stored once as a watch session, however often it arrives', async () => {
    const app = await launchOnDayThree();
    await readEvents(app, createCravingEvent());
    await readEvents(app, createCravingEvent());
    expect(app.getRecord().cravingSessions).toMatchObject([
      { outcome: 'riddenOut', device: 'watch' },
    ]);
  });

  it('cannot be ridden out in under 180 s', async () => {
    const app = await launchOnDayThree();
    await readEvents(app, createCravingEvent({ durationSec: 179 }));
    expect(app.getRecord().cravingSessions).toEqual([]);
  });
});
