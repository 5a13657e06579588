import { describe, expect, it } from 'vitest';
import { selectJournalMatches } from '../../../src/application/selectors';
import type { VowRecord } from '../../../src/domain/schemas';
import { createDraftFromVow, findScheduleLock, type VowDraft } from '../../../src/domain/vowDraft';
import { createJournalEntry, createRecord, TODAY, TOMORROW } from '../../support/builders';
import { createFailure, launchApp, OK, restartApp, unwrapResult } from '../../support/storeHarness';
import { createEndedRecord, createRecordOnDay } from '../../support/unitBuilders';

const editRecord = async (record: VowRecord, change: Partial<VowDraft>) => {
  const app = await launchApp({ records: [record] });
  const draft = { ...createDraftFromVow(record.vow), ...change };
  return { app, result: await app.actions.editVow('vow-1', draft) };
};

describe('editing a vow', () => {
  it('changes the term and the start date on an unused day 1', async () => {
    const { app } = await editRecord(createRecord(), { termDays: 30, startDate: TOMORROW });
    expect(app.getRecord().vow).toMatchObject({ termDays: 30, startDate: TOMORROW });
  });

  it('changes the reason after day 1 and renews updatedAt', async () => {
    const { app } = await editRecord(createRecordOnDay(3), { reason: 'For my teeth.' });
    expect(app.getRecord().vow).toMatchObject({
      reason: 'For my teeth.',
      updatedAt: app.getState().now.timestamp,
    });
  });

  it('refuses a new term after day 1', async () => {
    const { result } = await editRecord(createRecordOnDay(2), { termDays: 14 });
    expect(result).toEqual(createFailure('termLocked'));
  });

  it('refuses a new start date after day 1', async () => {
    const { result } = await editRecord(createRecordOnDay(2), { startDate: TODAY });
    expect(result).toEqual(createFailure('startDateLocked'));
  });

  it.each([
    ['an answer', createRecord({ days: 'H' })],
    ['a journal line', createRecord({ journalEntries: [createJournalEntry()] })],
  ])('refuses a new start date while day 1 has %s, and names the cause', async (_, record) => {
    const { result } = await editRecord(record, { startDate: TOMORROW });
    expect(result).toEqual(createFailure('startDateLocked'));
    expect(findScheduleLock(record, TODAY)).toBe('dayOneUsed');
  });

  it('still changes the term on an answered day 1', async () => {
    const { result } = await editRecord(createRecord({ days: 'H' }), { termDays: 14 });
    expect(result).toEqual(OK);
  });

  it('refuses a term that would exclude an entry dated in the future', async () => {
    const record = createRecord({ termDays: 14, days: '.........H' });
    const { result } = await editRecord(record, { termDays: 7 });
    expect(result).toEqual(createFailure('termLocked'));
  });

  it('keeps the vow readable when it moves away from a cleared answer', async () => {
    const clearedAnswers = [{ vowId: 'vow-1', date: TODAY, clearedAt: `${TODAY}T09:00:00.000Z` }];
    const { app } = await editRecord(createRecord({ clearedAnswers }), { startDate: TOMORROW });
    expect((await restartApp(app)).getRecord().vow.startDate).toBe(TOMORROW);
  });

  it('refuses any change to an ended vow', async () => {
    const { result } = await editRecord(createEndedRecord(), { reason: 'New.' });
    expect(result).toEqual(createFailure('vowEnded'));
  });
});

describe('deleting a vow', () => {
  it('removes an ended vow for good and leaves the others', async () => {
    const app = await launchApp({ records: [createEndedRecord(), createRecord({ id: 'vow-2' })] });
    await app.actions.deleteVow('vow-1');
    expect([...(await restartApp(app)).getState().records.keys()]).toEqual(['vow-2']);
  });

  it('removes its lines from the journal across vows', async () => {
    const records = [createRecord({ journalEntries: [createJournalEntry()] })];
    const app = await launchApp({ records, settings: { plus: true } });
    expect(unwrapResult(selectJournalMatches(app.getState(), ''))).toHaveLength(1);
    await app.actions.deleteVow('vow-1');
    expect(unwrapResult(selectJournalMatches(app.getState(), ''))).toEqual([]);
  });

  it('is not undone by an answer that was queued behind it', async () => {
    const app = await launchApp({ records: [createRecord()] });
    const results = await Promise.all([
      app.actions.deleteVow('vow-1'),
      app.answerDay(TODAY, 'held'),
    ]);
    expect(results).toEqual([OK, createFailure('vowNotFound')]);
  });
});
