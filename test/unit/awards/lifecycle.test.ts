import { describe, expect, it } from 'vitest';
import type { AwardKey } from '../../../src/domain/schemas';
import { createRecord, TODAY } from '../../support/builders';
import { launchApp, restartApp, type App } from '../../support/storeHarness';
import {
  createEndedRecord,
  createJournalEntries,
  createRecordOnDay,
  createRiddenOutSessions,
} from '../../support/unitBuilders';

const findAward = (app: App, awardKey: AwardKey) =>
  app.getState().awards.find((award) => award.awardKey === awardKey);

describe('earning an award', () => {
  it('happens with the answer that qualifies', async () => {
    const app = await launchApp({ records: [createRecord()] });
    await app.answerDay(TODAY, 'held');
    expect(app.getState().awards).toEqual([
      {
        awardKey: 'firstHeldDay',
        vowId: 'vow-1',
        earnedAt: app.getState().now.timestamp,
        shown: false,
      },
    ]);
  });

  it('happens when the check-in time ends a vow', async () => {
    const app = await launchApp({ records: [createRecordOnDay(7, { days: 'HHHHHHH' })] });
    app.clock.setLocalTime(TODAY, '21:00');
    await app.actions.refresh();
    expect(findAward(app, 'firstVow')?.earnedAt).toBe(`${TODAY}T20:00:00.000Z`);
  });

  it('happens once, whatever qualifies later', async () => {
    const records = [createEndedRecord({ id: 'vow-2', days: 'H' }), createRecord()];
    const app = await launchApp({ records });
    const { awards } = app.getState();
    await app.answerDay(TODAY, 'held');
    expect(app.getState().awards).toEqual(awards);
  });

  it('is remembered as shown after a restart', async () => {
    const app = await launchApp({ records: [createEndedRecord({ days: 'HHH' })] });
    await app.actions.markAwardsShown(['streak3']);
    expect((await restartApp(app)).getState().awards).toMatchObject([
      { awardKey: 'firstHeldDay', shown: false },
      { awardKey: 'streak3', shown: true },
    ]);
  });

  it('is repaired at launch after a lost write', async () => {
    const app = await launchApp({ records: [createRecord({ days: 'H' })] });
    app.storedValues.delete('awards');
    expect(findAward(await restartApp(app), 'firstHeldDay')).toBeDefined();
  });
});

describe('an award of one vow', () => {
  const launchWithStreak = () => launchApp({ records: [createRecordOnDay(3, { days: 'HHH' })] });

  it('is removed by Undo', async () => {
    const app = await launchWithStreak();
    await app.actions.clearAnswer('vow-1', TODAY);
    expect(app.getState().awards).toMatchObject([{ awardKey: 'firstHeldDay' }]);
  });

  it('is removed when its answer changes to Slipped', async () => {
    const app = await launchWithStreak();
    await app.answerDay(TODAY, 'slipped');
    expect(app.getState().awards).toMatchObject([{ awardKey: 'firstHeldDay' }]);
  });

  it('is removed with the vow', async () => {
    const app = await launchWithStreak();
    await app.actions.deleteVow('vow-1');
    expect((await restartApp(app)).getState().awards).toEqual([]);
  });

  it('survives a later slip', async () => {
    const app = await launchApp({ records: [createRecordOnDay(4, { days: 'HHH' })] });
    await app.answerDay(TODAY, 'slipped');
    expect(findAward(app, 'streak3')).toBeDefined();
  });

  it('passes to another vow that qualifies, without a second celebration', async () => {
    const records = [createEndedRecord({ days: 'H' }), createRecord({ id: 'vow-2', days: 'H' })];
    const app = await launchApp({ records });
    await app.actions.markAwardsShown(['firstHeldDay']);
    await app.actions.deleteVow('vow-1');
    expect(findAward(app, 'firstHeldDay')).toMatchObject({ vowId: 'vow-2', shown: true });
  });
});

describe('the counts across vows', () => {
  it('stay earned after every vow is deleted', async () => {
    const records = ['vow-1', 'vow-2', 'vow-3'].map((id) =>
      createEndedRecord({
        id,
        days: 'HHHH',
        cravingSessions: createRiddenOutSessions(4, id),
        journalEntries: createJournalEntries(3, id),
      }),
    );
    const app = await launchApp({ records });
    for (const { vow } of records) await app.actions.deleteVow(vow.id);

    expect((await restartApp(app)).getState().awards.map(({ awardKey }) => awardKey)).toEqual([
      'tenCravings',
      'sevenJournalLines',
      'threeVows',
    ]);
  });
});
