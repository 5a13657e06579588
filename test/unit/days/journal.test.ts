import { describe, expect, it } from 'vitest';
import { createJournalEntry, createRecord, TODAY } from '../../support/builders';
import { createFailure, launchApp, OK, restartApp } from '../../support/storeHarness';
import { createEndedRecord, createJournalEntries } from '../../support/unitBuilders';

const launchWithLine = () =>
  launchApp({ records: [createRecord({ journalEntries: [createJournalEntry()] })] });

describe('a journal line', () => {
  it('is stored trimmed', async () => {
    const app = await launchApp({ records: [createRecord()] });
    await app.actions.saveJournalLine('vow-1', TODAY, '  Easy day.\n');
    expect(app.getRecord().journalEntries).toMatchObject([{ date: TODAY, text: 'Easy day.' }]);
  });

  it('is edited by adding another for the same date', async () => {
    const app = await launchWithLine();
    await app.actions.saveJournalLine('vow-1', TODAY, 'Second thoughts.');
    expect(app.getRecord().journalEntries).toEqual([
      createJournalEntry({ text: 'Second thoughts.', updatedAt: app.getState().now.timestamp }),
    ]);
  });

  it('is deleted by blank text', async () => {
    const app = await launchWithLine();
    await app.actions.saveJournalLine('vow-1', TODAY, ' ');
    expect(app.getRecord().journalEntries).toEqual([]);
  });

  it('holds 280 code points across a restart', async () => {
    const app = await launchWithLine();
    await app.actions.saveJournalLine('vow-1', TODAY, '🔥'.repeat(280));
    expect((await restartApp(app)).getRecord().journalEntries[0]?.text).toBe('🔥'.repeat(280));
  });

  it('is refused, not cut, at 281 code points', async () => {
    const app = await launchWithLine();
    const result = await app.actions.saveJournalLine('vow-1', TODAY, 'a'.repeat(281));
    expect(result).toEqual(createFailure('journalTooLong'));
    expect(app.getRecord().journalEntries).toEqual([createJournalEntry()]);
  });

  it('cannot be added to a day before yesterday', async () => {
    const app = await launchApp({ records: [createEndedRecord()] });
    const result = await app.actions.saveJournalLine('vow-1', '2026-06-01', 'Late.');
    expect(result).toEqual(createFailure('outsideAnswerWindow'));
  });

  it('can be deleted from a day before yesterday', async () => {
    const records = [createEndedRecord({ journalEntries: createJournalEntries(1) })];
    const app = await launchApp({ records });
    expect(await app.actions.saveJournalLine('vow-1', '2026-06-01', '')).toEqual(OK);
  });
});

describe('the line of an answer', () => {
  it('is saved with the answer', async () => {
    const app = await launchApp({ records: [createRecord()] });
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'held', journalText: 'Easy.' });
    expect(app.getRecord()).toMatchObject({
      dayEntries: [{ result: 'held' }],
      journalEntries: [{ text: 'Easy.' }],
    });
  });

  it('keeps the answer from being saved when it is too long', async () => {
    const app = await launchApp({ records: [createRecord()] });
    const journalText = 'a'.repeat(281);
    await app.actions.answerDay('vow-1', { date: TODAY, result: 'held', journalText });
    expect(app.getRecord().dayEntries).toEqual([]);
  });

  it('is left as it is by a one-tap answer', async () => {
    const app = await launchWithLine();
    await app.answerDay(TODAY, 'held');
    expect(app.getRecord().journalEntries).toEqual([createJournalEntry()]);
  });
});
