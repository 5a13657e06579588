import { describe, expect, it, vi } from 'vitest';
import { createDraft, createRecord, TODAY, TOMORROW } from '../../support/builders';
import {
  createFailure,
  flushPromises,
  launchApp,
  OK,
  restartApp,
  type App,
} from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { createRecords } from '../../support/unitBuilders';

const getNextId = (app: App) => app.reminders.pending[0]?.id;

const launchWithPermission = (permission: 'denied' | 'undetermined') => {
  const services = createTestServices({ records: [createRecord()] });
  services.reminders.permission = permission;
  return restartApp(services);
};

describe('the scheduled reminders', () => {
  it('follow a new vow', async () => {
    const app = await launchApp();
    await app.actions.createVow(createDraft());
    await flushPromises();
    expect(getNextId(app)).toBe(`${TODAY}T21:00`);
  });

  it('lose the evening question after a slip in the afternoon', async () => {
    const app = await launchApp({ records: [createRecord()], time: '15:00' });
    await app.answerDay(TODAY, 'slipped');
    expect(getNextId(app)).toBe(`${TOMORROW}T08:00`);
  });

  it('regain the evening question after Undo', async () => {
    const app = await launchApp({ records: [createRecord({ days: 'H' })] });
    await app.actions.clearAnswer('vow-1', TODAY);
    await flushPromises();
    expect(getNextId(app)).toBe(`${TODAY}T21:00`);
  });

  it('say "yesterday" for a check-in before noon', async () => {
    const app = await launchApp({ records: [createRecord()], settings: { eveningTime: '02:00' } });
    expect(app.reminders.pending[0]?.body).toMatch(/yesterday/i);
  });

  it('follow the evening time', async () => {
    const app = await launchApp({ records: [createRecord()] });
    await app.actions.updateSettings({ eveningTime: '19:30' });
    await flushPromises();
    expect(getNextId(app)).toBe(`${TODAY}T19:30`);
  });

  it('ask at 21:00 local time after a flight to New York', async () => {
    const app = await launchApp({ records: [createRecord()], time: '22:00' });
    const scheduleAll = vi.spyOn(app.reminders, 'scheduleAll');
    app.clock.setTimeZone('America/New_York');
    await app.actions.activate();

    expect(getNextId(app)).toBe(`${TODAY}T21:00`);
    expect(scheduleAll.mock.lastCall?.[0].createdAt.timeZone).toBe('America/New_York');
  });

  it('regain a passed time when the clock is set back', async () => {
    const app = await launchApp({ records: [createRecord()], time: '22:00' });
    app.clock.setLocalTime(TODAY, '20:00');
    await app.actions.refresh();
    expect(getNextId(app)).toBe(`${TODAY}T21:00`);
  });
});

describe('a delivered question', () => {
  it('is removed by its answer, and the question for the next day stays', async () => {
    const app = await launchApp({ records: [createRecord()] });
    app.reminders.deliver(`${TODAY}T21:00`);
    const laterQuestion = app.reminders.deliver(`${TOMORROW}T21:00`);
    app.clock.setLocalTime(TOMORROW, '21:05');
    await app.answerDay(TODAY, 'held');
    expect(app.reminders.delivered).toEqual([laterQuestion]);
  });

  it('stays until all of its vows are answered', async () => {
    const app = await launchApp({ records: createRecords(2) });
    app.reminders.deliver(`${TODAY}T21:00`);
    app.clock.setLocalTime(TODAY, '21:05');
    await app.answerDay(TODAY, 'held', 'vow-1');
    expect(app.reminders.delivered).toHaveLength(1);
    await app.answerDay(TODAY, 'held', 'vow-2');
    expect(app.reminders.delivered).toHaveLength(0);
  });

  it('is removed with its vow', async () => {
    const app = await launchApp({ records: [createRecord()] });
    app.reminders.deliver(`${TODAY}T21:00`);
    await app.actions.deleteVow('vow-1');
    await flushPromises();
    expect(app.reminders.delivered).toEqual([]);
  });
});

describe('the notification permission', () => {
  it('when refused, is reported and does not block an answer', async () => {
    const app = await launchWithPermission('denied');
    expect(await app.answerDay(TODAY, 'held')).toEqual(OK);
    expect(app.getState().reminderPermission).toBe('denied');
  });

  it('when refused, is enabled through the system settings', async () => {
    const app = await launchWithPermission('denied');
    await app.actions.enableReminders();
    expect(app.reminders.settingsOpenCount).toBe(1);
  });

  it('when granted in the system settings, takes effect on return', async () => {
    const app = await launchWithPermission('denied');
    app.reminders.permission = 'granted';
    await app.actions.activate();
    expect([app.getState().reminderPermission, getNextId(app)]).toEqual([
      'granted',
      `${TODAY}T21:00`,
    ]);
  });

  it('when granted in the prompt, schedules from the time of the grant', async () => {
    const app = await launchWithPermission('undetermined');
    app.clock.setLocalTime(TODAY, '21:01');
    await app.actions.enableReminders();
    await flushPromises();
    expect(getNextId(app)).toBe(`${TOMORROW}T08:00`);
  });
});

describe('a scheduling error', () => {
  const failToSchedule = async () => {
    const app = await launchApp({ records: [createRecord()] });
    app.reminders.shouldFail = true;
    const result = await app.answerDay(TODAY, 'held');
    app.reminders.shouldFail = false;
    return { app, result };
  };

  it('is logged and does not block the save', async () => {
    const { app, result } = await failToSchedule();
    expect(result).toEqual(OK);
    expect(app.warnings).toEqual([expect.stringContaining('schedulingFailed')]);
  });

  it('is retried at the next launch', async () => {
    const { app } = await failToSchedule();
    expect(getNextId(await restartApp(app))).toBe(`${TOMORROW}T08:00`);
  });

  it('is retried at the next refresh', async () => {
    const { app } = await failToSchedule();
    await app.actions.refresh();
    expect(getNextId(app)).toBe(`${TOMORROW}T08:00`);
  });
});

describe('the list of extra reminders', () => {
  const SIX_TIMES = ['15:00', '10:00', '11:00', '12:00', '13:00', '14:00'];

  it('holds six times, in order', async () => {
    const app = await launchApp();
    await app.actions.updateSettings({ extraReminders: SIX_TIMES });
    expect(app.getState().settings.extraReminders).toEqual([...SIX_TIMES].sort());
  });

  it.each([
    ['extraReminderLimit', [...SIX_TIMES, '16:00']],
    ['duplicateReminder', ['10:00', '10:00']],
  ])('is refused with %s for %j', async (error, extraReminders) => {
    const app = await launchApp();
    expect(await app.actions.updateSettings({ extraReminders })).toEqual(createFailure(error));
  });
});

describe('a delivered notification', () => {
  it.each([
    ['is removed if it shows a name when names become hidden', false, 0],
    ['stays if it shows no name while names are hidden', true, 1],
  ])('%s', async (_name, hideVowNames, expectedCount) => {
    const app = await launchApp({ records: [createRecord()], settings: { hideVowNames } });
    app.reminders.deliver(`${TODAY}T21:00`);
    await app.actions.updateSettings({ hideVowNames: true });
    await flushPromises();
    expect(app.reminders.delivered).toHaveLength(expectedCount);
  });
});
