import { describe, expect, it } from 'vitest';
import { i18n } from '../../../src/i18n';
import { createRecord, TODAY, TOMORROW } from '../../support/builders';
import { launchApp, restartApp, startHeadlessApp } from '../../support/storeHarness';
import { createAnswerEvent, createRecords } from '../../support/unitBuilders';

const deliverEveningQuestion = async (records = [createRecord()]) => {
  const app = await launchApp({ records });
  app.clock.setLocalTime(TODAY, '21:00');
  return { app, question: app.reminders.deliver(`${TODAY}T21:00`) };
};

describe('an action on the question about one vow', () => {
  it.each(['held', 'slipped'] as const)('writes %s directly', async (result) => {
    const { app, question } = await deliverEveningQuestion();
    await app.reminders.fireAction(question, result);
    expect(app.getRecord().dayEntries).toMatchObject([{ date: TODAY, result }]);
  });

  it("answers the question's date when tapped after midnight", async () => {
    const { app, question } = await deliverEveningQuestion();
    app.clock.setLocalTime(TOMORROW, '00:10');
    await app.reminders.fireAction(question, 'held');
    expect(app.getRecord().dayEntries).toMatchObject([{ date: TODAY, result: 'held' }]);
  });

  it('writes exactly one entry when it starts a killed app twice over', async () => {
    const { app, question } = await deliverEveningQuestion();
    startHeadlessApp(app);
    await Promise.all([
      app.reminders.fireAction(question, 'held'),
      app.reminders.fireAction(question, 'held'),
    ]);
    expect((await restartApp(app)).getRecord().dayEntries).toHaveLength(1);
  });

  it('changes nothing and says nothing when delivered again', async () => {
    const { app, question } = await deliverEveningQuestion();
    app.actions.deactivate();
    await app.reminders.fireAction(question, 'held');
    const record = app.getRecord();
    app.clock.advance(1000);
    await app.reminders.fireAction(question, 'held');

    expect(app.getRecord()).toBe(record);
    expect(app.reminders.messages).toEqual([]);
  });

  it('has the source morningPrompt on the morning question', async () => {
    const app = await launchApp({ records: [createRecord()] });
    app.clock.setLocalTime(TOMORROW, '08:00');
    await app.reminders.fireAction(app.reminders.deliver(`${TOMORROW}T08:00`), 'held');
    expect(app.getRecord().dayEntries).toMatchObject([{ date: TODAY, source: 'morningPrompt' }]);
  });

  it('opens the question on a tap on the body', async () => {
    const { app, question } = await deliverEveningQuestion();
    await app.reminders.fireAction(question, 'open');
    expect(app.getState().requestedQuestion).toEqual({ date: TODAY, vowIds: ['vow-1'] });
  });
});

describe('an action on a grouped question', () => {
  it('Held answers every vow', async () => {
    const { app, question } = await deliverEveningQuestion(createRecords(2));
    await app.reminders.fireAction(question, 'held');
    expect(['vow-1', 'vow-2'].map((id) => app.getEntry(TODAY, id)?.result)).toEqual([
      'held',
      'held',
    ]);
  });

  it('Held keeps a slip that was answered in the app', async () => {
    const { app, question } = await deliverEveningQuestion(createRecords(2));
    await app.answerDay(TODAY, 'slipped');
    await app.reminders.fireAction(question, 'held');
    const results = ['vow-1', 'vow-2'].map((id) => app.getEntry(TODAY, id)?.result);
    expect(results).toEqual(['slipped', 'held']);
  });

  it('Slipped asks which vow instead of writing', async () => {
    const { app, question } = await deliverEveningQuestion(createRecords(2));
    const { records } = app.getState();
    await app.reminders.fireAction(question, 'slipped');

    expect(app.getState().records).toBe(records);
    expect(app.getState().requestedQuestion).toEqual({ date: TODAY, vowIds: ['vow-1', 'vow-2'] });
  });

  it('Slipped does not mark the only vow that is left', async () => {
    const { app, question } = await deliverEveningQuestion(createRecords(2));
    await app.actions.deleteVow('vow-2');
    await app.reminders.fireAction(question, 'slipped');
    expect(app.getEntry(TODAY)).toBeUndefined();
  });
});

describe('an action that writes nothing explains that', () => {
  it('the date has left the answer window', async () => {
    const { app, question } = await deliverEveningQuestion();
    app.clock.setLocalTime('2027-01-14', '09:00');
    await app.reminders.fireAction(question, 'held');

    expect(app.getRecord().dayEntries).toEqual([]);
    expect(app.getState().reminderNotice).toBe('outsideAnswerWindow');
  });

  it('the day was answered differently', async () => {
    const { app, question } = await deliverEveningQuestion();
    await app.answerDay(TODAY, 'slipped');
    await app.reminders.fireAction(question, 'held');

    expect(app.getEntry(TODAY)?.result).toBe('slipped');
    expect(app.getState().reminderNotice).toBe('alreadyAnswered');
  });

  it('an unread watch event answered the day differently', async () => {
    const { app, question } = await deliverEveningQuestion();
    app.sharedStore.addEvent(createAnswerEvent({ source: 'watch', result: 'slipped' }));
    await app.reminders.fireAction(question, 'held');

    expect(app.getEntry(TODAY)?.result).toBe('slipped');
    expect(app.getState().reminderNotice).toBe('alreadyAnswered');
  });

  it('the vow was deleted', async () => {
    const { app, question } = await deliverEveningQuestion();
    await app.actions.deleteVow('vow-1');
    await app.reminders.fireAction(question, 'held');
    expect(app.getState().reminderNotice).toBe('vowNotFound');
  });

  it.each(['read', 'write'] as const)('a %s failed, in a notification', async (operation) => {
    const { app, question } = await deliverEveningQuestion();
    startHeadlessApp(app);
    app.storage.failures[operation] = true;
    await app.reminders.fireAction(question, 'held');
    expect(app.reminders.messages).toEqual([i18n.t('reminderNotices.storageFailed')]);
  });
});
