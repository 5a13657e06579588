import { describe, expect, it, vi } from 'vitest';
import { selectActiveRecords } from '../../../src/application/selectors';
import { fail } from '../../../src/domain/result';
import {
  createCravingSession,
  createDayEntry,
  createDraft,
  createJournalEntry,
  createRecord,
  TODAY,
  TOMORROW,
} from '../../support/builders';
import { createFailure, launchApp, OK } from '../../support/storeHarness';
import type { TestSetup } from '../../support/testServices';
import { createRecords } from '../../support/unitBuilders';

const EARLIER = `${TODAY}T07:00:00.000Z`;
const LATER = `${TODAY}T08:00:00.000Z`;

const createExport = async (setup: TestSetup) => (await launchApp(setup)).exportText();

const importInto = async (stored: TestSetup, exported: TestSetup) => {
  const app = await launchApp(stored);
  return { ...app, result: await app.importText(await createExport(exported)) };
};

type RecordOptions = Parameters<typeof createRecord>[0];

const mergeRecords = async (stored: RecordOptions, exported: RecordOptions) =>
  (
    await importInto({ records: [createRecord(stored)] }, { records: [createRecord(exported)] })
  ).getRecord();

describe.each([
  { location: 'in the file', merge: mergeRecords },
  {
    location: 'on the device',
    merge: (earlier: RecordOptions, later: RecordOptions) => mergeRecords(later, earlier),
  },
])('with the later version $location, an import keeps', ({ merge }) => {
  it('the later vow', async () => {
    const record = await merge(
      { reason: 'Earlier', updatedAt: EARLIER },
      { reason: 'Later', updatedAt: LATER },
    );
    expect(record.vow.reason).toBe('Later');
  });

  it('the later journal line', async () => {
    const record = await merge(
      {
        journalEntries: [createJournalEntry({ id: 'other', text: 'Earlier', updatedAt: EARLIER })],
      },
      { journalEntries: [createJournalEntry({ text: 'Later', updatedAt: LATER })] },
    );
    expect(record.journalEntries).toMatchObject([{ text: 'Later' }]);
  });

  it('the later answer', async () => {
    const record = await merge(
      { dayEntries: [createDayEntry({ result: 'slipped', answeredAt: EARLIER })] },
      { dayEntries: [createDayEntry({ result: 'held', answeredAt: LATER })] },
    );
    expect(record.dayEntries).toMatchObject([{ result: 'held' }]);
  });

  it('a later clearing over an answer', async () => {
    const record = await merge(
      { dayEntries: [createDayEntry({ answeredAt: EARLIER })] },
      { clearedAnswers: [{ vowId: 'vow-1', date: TODAY, clearedAt: LATER }] },
    );
    expect(record.dayEntries).toEqual([]);
  });

  it('the craving sessions of both, each in its finished state', async () => {
    const record = await merge(
      {
        cravingSessions: [
          createCravingSession({ outcome: 'abandoned', durationSec: 0 }),
          createCravingSession({ id: 'session-2' }),
        ],
      },
      { cravingSessions: [createCravingSession()] },
    );
    expect(record.cravingSessions.map(({ outcome }) => outcome)).toEqual([
      'riddenOut',
      'riddenOut',
    ]);
  });

  it('an answer that the later start date would exclude', async () => {
    const record = await merge(
      { days: 'H', updatedAt: EARLIER },
      { startDate: TOMORROW, updatedAt: LATER },
    );
    expect(record).toMatchObject({ vow: { startDate: TODAY }, dayEntries: [{ date: TODAY }] });
  });
});

describe('an import', () => {
  it('removes no vow', async () => {
    const app = await importInto({ records: [createRecord()] }, {});
    expect(app.getState().records.size).toBe(1);
  });

  it('adds an award whose vows are gone, without celebrating it again', async () => {
    const awards = [{ awardKey: 'threeVows', earnedAt: EARLIER, shown: true } as const];
    expect((await importInto({}, { awards })).getState().awards).toEqual(awards);
  });

  it('takes the settings on a fresh install, which still finishes onboarding', async () => {
    const app = await importInto({ isFreshInstall: true }, { settings: { character: 'sassy' } });
    expect(app.getState().settings).toMatchObject({ character: 'sassy', onboarded: false });
  });

  it('leaves the settings of an install that is in use', async () => {
    const app = await importInto({}, { settings: { character: 'sassy' } });
    expect(app.getState().settings.character).toBe('gentle');
  });

  it('never grants Plus', async () => {
    const app = await importInto({ isFreshInstall: true }, { settings: { plus: true } });
    expect(app.getState().settings.plus).toBe(false);
  });

  it('keeps vows over the limit, which only block Create', async () => {
    const app = await importInto({}, { records: createRecords(6) });
    expect(selectActiveRecords(app.getState())).toHaveLength(6);
    expect(await app.actions.createVow(createDraft())).toEqual(createFailure('vowLimitReached'));
  });

  it('changes nothing when no schedule can hold the answers of both copies', async () => {
    const stored = createRecord({ days: 'H' });
    const exported = createRecord({ startDate: TOMORROW, days: '......H' });
    const app = await importInto(
      { records: [stored] },
      { records: [createRecord({ id: 'vow-0' }), exported] },
    );
    expect(app.result).toEqual(createFailure('scheduleConflict'));
    expect([...app.getState().records.values()]).toEqual([stored]);
  });

  it('stores nothing before it is confirmed', async () => {
    const app = await launchApp();
    app.backupFiles.pickedText = await createExport({ records: [createRecord()] });
    expect(await app.actions.pickBackup()).toMatchObject({ ok: true });
    expect(app.getState().records.size).toBe(0);
  });

  it('reports a failed write, and completes when repeated', async () => {
    const text = await createExport({ records: createRecords(3) });
    const app = await launchApp();
    const { write } = app.storage;
    vi.spyOn(app.storage, 'write')
      .mockImplementationOnce(write)
      .mockResolvedValueOnce(fail('storageFailed'));

    expect(await app.importText(text)).toEqual(createFailure('storageFailed'));
    expect(await app.importText(text)).toEqual(OK);
    expect(app.getState().records.size).toBe(3);
  });
});
