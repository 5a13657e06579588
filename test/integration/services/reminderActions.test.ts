import { deliverNotification, emitResponse, runResponseTasks, system } from './nativeNotifications';
import { DEFAULT_ACTION_IDENTIFIER } from 'expo-notifications';
import { Platform } from 'react-native';
import { reminderNotices } from '../../../src/i18n/locales/en/notifications';
import { TODAY, TOMORROW } from '../../support/builders';
import {
  createPhone,
  EVENING_ID,
  flushPromises,
  getEntries,
  listDeliveredBodies,
  NEXT_MORNING_ID,
  TWO_VOWS,
} from './reminderHarness';

/** Returns a phone with the app in the foreground and the evening question delivered. */
const deliverEveningQuestion = async (setup = {}) => {
  const phone = createPhone(setup);
  const store = await phone.launchApp();
  phone.services.clock.setLocalTime(TODAY, '21:01');
  return { ...phone, store, question: deliverNotification(EVENING_ID) };
};

const tapNotification = async (notification, actionIdentifier) => {
  emitResponse(notification, actionIdentifier);
  await flushPromises();
};

afterEach(() => jest.restoreAllMocks());

describe('while the app runs', () => {
  it.each(['held', 'slipped'])('writes %s for a single vow', async (result) => {
    const { store, question } = await deliverEveningQuestion();

    await tapNotification(question, result);

    expect(getEntries(store)).toMatchObject([{ date: TODAY, result }]);
  });

  it('answers the payload’s date when tapped after midnight', async () => {
    const { store, question, services } = await deliverEveningQuestion();
    services.clock.setLocalTime(TOMORROW, '00:10');

    await tapNotification(question, 'held');

    expect(getEntries(store)).toMatchObject([{ date: TODAY }]);
  });

  it('answers yesterday from the morning question', async () => {
    const { store, services } = await deliverEveningQuestion();
    services.clock.setLocalTime(TOMORROW, '08:01');

    await tapNotification(deliverNotification(NEXT_MORNING_ID), 'held');

    expect(getEntries(store)).toMatchObject([{ date: TODAY, source: 'morningPrompt' }]);
  });

  it('writes every vow for "Held all"', async () => {
    const { store, question } = await deliverEveningQuestion({ records: TWO_VOWS });

    await tapNotification(question, 'held');

    expect([...getEntries(store), ...getEntries(store, 'vow-2')]).toMatchObject([
      { vowId: 'vow-1', result: 'held' },
      { vowId: 'vow-2', result: 'held' },
    ]);
  });

  it('asks which vow for Slipped on a grouped question, and writes nothing', async () => {
    const { store, question } = await deliverEveningQuestion({ records: TWO_VOWS });

    await tapNotification(question, 'slipped');

    expect(store.getState().requestedQuestion).toEqual({ date: TODAY, vowIds: ['vow-1', 'vow-2'] });
    expect(getEntries(store)).toEqual([]);
  });

  it('opens the question for a tap on the body', async () => {
    const { store, question } = await deliverEveningQuestion();

    await tapNotification(question, DEFAULT_ACTION_IDENTIFIER);

    expect(store.getState().requestedQuestion).toEqual({ date: TODAY, vowIds: ['vow-1'] });
  });

  it('explains a stale date in the app and removes the question', async () => {
    const { store, question, services } = await deliverEveningQuestion();
    services.clock.setLocalTime('2027-01-14', '09:00');

    await tapNotification(question, 'held');

    expect(store.getState().reminderNotice).toBe('outsideAnswerWindow');
    expect(listDeliveredBodies()).toEqual([]);
  });

  it('ignores a response without a reminder payload', async () => {
    const { store, question } = await deliverEveningQuestion();
    const request = { ...question.request, content: { data: { date: 'yesterday' } } };

    await tapNotification({ ...question, request }, 'held');

    expect(getEntries(store)).toEqual([]);
  });
});

describe('in the background', () => {
  it('replaces a stale question with an explanation and writes nothing', async () => {
    const { store, question, services } = await deliverEveningQuestion();
    store.actions.deactivate();
    services.clock.setLocalTime('2027-01-14', '09:00');

    await tapNotification(question, 'held');

    expect(listDeliveredBodies()).toEqual([reminderNotices.outsideAnswerWindow]);
    expect(getEntries(store)).toEqual([]);
  });

  it('explains that the vow was deleted', async () => {
    const { store, question } = await deliverEveningQuestion();
    await store.actions.deleteVow('vow-1');
    store.actions.deactivate();

    await tapNotification(question, 'held');

    expect(listDeliveredBodies()).toEqual([reminderNotices.vowNotFound]);
  });

  it('explains a failed write', async () => {
    const { store, question, services } = await deliverEveningQuestion();
    store.actions.deactivate();
    services.storage.failures.write = true;

    await tapNotification(question, 'held');

    expect(listDeliveredBodies()).toEqual([reminderNotices.storageFailed]);
  });

  it('changes nothing when a response is delivered a second time', async () => {
    const { store, question } = await deliverEveningQuestion();
    store.actions.deactivate();
    await tapNotification(question, 'held');
    const entries = getEntries(store);

    await tapNotification(question, 'held');

    expect(getEntries(store)).toBe(entries);
    expect(listDeliveredBodies()).toEqual([]);
  });
});

describe('on a cold start', () => {
  const launchFromAction = async () => {
    const { question, killProcess, launchApp } = await deliverEveningQuestion();
    killProcess();
    emitResponse(question, 'held');
    const store = await launchApp();
    await flushPromises();
    return store;
  };

  it('writes the action that launched the app exactly once', async () => {
    expect(getEntries(await launchFromAction())).toMatchObject([{ date: TODAY, result: 'held' }]);
  });

  it('clears the response, so that it is not replayed', async () => {
    await launchFromAction();

    expect(system.lastResponse).toBeNull();
  });
});

if (Platform.OS === 'android') {
  describe('the Android task', () => {
    it('has written the answer and updated the reminders when it finishes', async () => {
      const { question, killProcess, startProcess } = await deliverEveningQuestion();
      killProcess();
      const store = startProcess();

      await runResponseTasks(question, 'held');

      expect(getEntries(store)).toMatchObject([{ date: TODAY, result: 'held' }]);
      expect(system.delivered.size).toBe(0);
      expect(system.pending.get(NEXT_MORNING_ID).content.categoryIdentifier).toBeUndefined();
    });

    it('awaits the write that the last response started in a killed app', async () => {
      const { question, killProcess, startProcess } = await deliverEveningQuestion();
      killProcess();
      emitResponse(question, 'held');
      const store = startProcess();

      await runResponseTasks(question, 'held');

      expect(getEntries(store)).toHaveLength(1);
    });

    it('explains once when the listener receives the same tap', async () => {
      const { store, question, services } = await deliverEveningQuestion();
      store.actions.deactivate();
      services.clock.setLocalTime('2027-01-14', '09:00');

      emitResponse(question, 'held');
      await runResponseTasks(question, 'held');
      await flushPromises();

      expect(system.scheduledIds.filter((id) => id.endsWith('-message'))).toHaveLength(1);
    });

    it('asks again when Slipped is tapped again on a grouped question', async () => {
      const { store, question } = await deliverEveningQuestion({ records: TWO_VOWS });
      await runResponseTasks(question, 'slipped');
      store.actions.clearRequestedQuestion();

      await runResponseTasks(system.delivered.get(EVENING_ID), 'slipped');

      expect(store.getState().requestedQuestion).toMatchObject({ date: TODAY });
    });
  });
} else {
  it('registers no background task on iOS', async () => {
    await createPhone().launchApp();

    expect(system.registeredTasks.size).toBe(0);
  });
}
