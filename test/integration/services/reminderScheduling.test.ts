import { deliverNotification, system } from './nativeNotifications';
import { Platform } from 'react-native';
import { createRecord, TODAY } from '../../support/builders';
import {
  createPhone,
  EVENING_ID,
  getPendingPayload,
  NEXT_MORNING_ID,
  TWO_VOWS,
} from './reminderHarness';

const isAndroid = Platform.OS === 'android';
const LONG_VOW = createRecord({ termDays: 90 });

const getActions = (identifier) =>
  system.categories
    .get(system.pending.get(identifier).content.categoryIdentifier)
    .map(({ buttonTitle, options }) => [buttonTitle, options.opensAppToForeground]);

afterEach(() => jest.restoreAllMocks());

describe('requests', () => {
  it('use the reminder id as the identifier and exactly the payload as the data', async () => {
    await createPhone().launchApp();

    expect(getPendingPayload(EVENING_ID)).toStrictEqual({
      kind: 'evening',
      date: TODAY,
      vowIds: ['vow-1'],
    });
  });

  it('trigger at the local check-in time', async () => {
    await createPhone().launchApp();

    expect(system.pending.get(EVENING_ID).trigger).toMatchObject(
      isAndroid
        ? { type: 'date', value: Date.parse('2027-01-11T20:00:00Z'), channelId: 'reminders' }
        : {
            repeats: false,
            dateComponents: { year: 2027, month: 1, day: 11, hour: 21, minute: 0 },
          },
    );
  });

  it('offer Held and Slipped for one vow, which open the app only on iOS', async () => {
    await createPhone().launchApp();

    expect(getActions(EVENING_ID)).toEqual([
      ['Held', !isAndroid],
      ['Slipped', !isAndroid],
    ]);
  });

  it('offer "Held all" for several vows, and a Slipped that opens the app', async () => {
    await createPhone({ records: TWO_VOWS }).launchApp();

    expect(getActions(EVENING_ID)).toEqual([
      ['Held all', !isAndroid],
      ['Slipped', true],
    ]);
  });

  it('have no category for a statement', async () => {
    await createPhone({ time: '07:00' }).launchApp();

    expect(system.pending.get('2027-01-11T08:00').content.categoryIdentifier).toBeFalsy();
  });

  it('are shown while the app is in the foreground', async () => {
    await createPhone().launchApp();

    const notification = deliverNotification(EVENING_ID);
    await system.listeners.get('onHandleNotification')({ id: EVENING_ID, notification });

    expect(system.foregroundBehaviors).toMatchObject([{ shouldShowBanner: true }]);
  });
});

describe('pending reminders', () => {
  it('lose the evening question once the day is answered', async () => {
    const store = await createPhone().launchApp();

    await store.actions.answerFromWidget('vow-1', TODAY, 'slipped');

    expect(system.pending.has(EVENING_ID)).toBe(false);
  });

  it('are scheduled again only if their content changed', async () => {
    const store = await createPhone().launchApp();
    system.scheduledIds = [];

    await store.actions.answerFromWidget('vow-1', TODAY, 'held');

    expect(system.scheduledIds).toEqual([NEXT_MORNING_ID]);
  });

  it('are not scheduled again by a return to the foreground', async () => {
    const store = await createPhone({ records: [LONG_VOW] }).launchApp();
    system.scheduledIds = [];

    await store.actions.activate();

    expect(system.scheduledIds).toEqual([]);
  });

  it('are all scheduled again by a new process, which restores force-stopped alarms', async () => {
    const phone = createPhone();
    await phone.launchApp();
    phone.killProcess();
    system.scheduledIds = [];

    await phone.launchApp();

    expect(system.scheduledIds).toEqual([...system.pending.keys()]);
  });

  it('move to the local time after a flight to New York', async () => {
    const phone = createPhone();
    const store = await phone.launchApp();
    system.scheduledIds = [];

    phone.services.clock.setTimeZone('America/New_York');
    await store.actions.activate();

    expect(system.scheduledIds).toContain(EVENING_ID);
    expect(system.pending.get(EVENING_ID).trigger).toMatchObject(
      isAndroid ? { value: Date.parse('2027-01-12T02:00:00Z') } : { dateComponents: { hour: 21 } },
    );
  });

  it('keep an overdue question whose day is still open', async () => {
    const phone = createPhone();
    const store = await phone.launchApp();

    phone.services.clock.setLocalTime(TODAY, '21:05');
    await store.actions.activate();

    expect(system.pending.has(EVENING_ID)).toBe(true);
  });

  it('lose an overdue question once its day is answered', async () => {
    const phone = createPhone();
    const store = await phone.launchApp();

    phone.services.clock.setLocalTime(TODAY, '21:05');
    await store.actions.answerFromWidget('vow-1', TODAY, 'held');

    expect(system.pending.has(EVENING_ID)).toBe(false);
  });

  it('do not include an entry that became due after the plan was built', async () => {
    const phone = createPhone({ time: '20:59' });
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-11T20:00:01Z'));

    await phone.launchApp();

    expect(system.scheduledIds[0]).toBe(NEXT_MORNING_ID);
  });

  it('stay within the iOS limit while a full plan is replaced', async () => {
    const store = await createPhone({ records: [LONG_VOW] }).launchApp();

    await store.actions.updateSettings({ morningTime: '07:30', eveningTime: '22:00' });
    await store.actions.refresh();

    expect(system.droppedIds).toEqual([]);
    expect(system.pending.size).toBe(60);
  });

  it('stay within the iOS limit when many are overdue', async () => {
    const phone = createPhone({ records: [LONG_VOW] });
    const store = await phone.launchApp();

    phone.services.clock.setLocalTime('2027-01-21', '12:00');
    await store.actions.activate();

    expect(system.droppedIds).toEqual([]);
    expect(system.pending.size).toBe(64);
  });

  it('are scheduled by the next refresh after a scheduling error', async () => {
    const phone = createPhone();
    system.failingCalls.add('scheduleNotificationAsync');
    const store = await phone.launchApp();

    system.failingCalls.clear();
    await store.actions.refresh();

    expect(phone.services.warnings).toContain('Scheduling the reminders failed: schedulingFailed');
    expect(system.pending.has(EVENING_ID)).toBe(true);
  });

  if (isAndroid) {
    it('lose a question that eastward travel would move into the night', async () => {
      const phone = createPhone({ time: '16:00' });
      const store = await phone.launchApp();

      phone.services.clock.setTimeZone('Asia/Singapore');
      await store.actions.activate();

      expect(system.pending.has(EVENING_ID)).toBe(false);
    });
  }
});

describe('delivered reminders', () => {
  it('lose the answered day’s question and no other', async () => {
    const phone = createPhone();
    const store = await phone.launchApp();
    phone.services.clock.setLocalTime('2027-01-12', '21:05');
    deliverNotification(EVENING_ID);
    deliverNotification('2027-01-12T21:00');

    await store.actions.answerFromWidget('vow-1', TODAY, 'held');

    expect([...system.delivered.keys()]).toEqual(['2027-01-12T21:00']);
  });

  it('keep a grouped question while one of its vows is unanswered', async () => {
    const phone = createPhone({ records: TWO_VOWS });
    const store = await phone.launchApp();
    phone.services.clock.setLocalTime(TODAY, '21:05');
    deliverNotification(EVENING_ID);

    await store.actions.answerFromWidget('vow-1', TODAY, 'held');

    expect(system.delivered.has(EVENING_ID)).toBe(true);
  });

  it('are removed with the pending ones by deleting all data', async () => {
    const store = await createPhone().launchApp();
    deliverNotification(EVENING_ID);

    await store.actions.deleteAllData();

    expect([...system.pending.keys(), ...system.delivered.keys()]).toEqual([]);
  });
});
