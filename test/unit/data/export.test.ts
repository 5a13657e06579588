import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { generateHistory } from '../../../dev/scenarios/history';
import {
  createRecordFromShape,
  PROPERTY_OPTIONS,
  settingsChangeArbitrary,
  vowShapeArbitrary,
} from '../../support/arbitraries';
import {
  createCravingSession,
  createJournalEntry,
  createRecord,
  TODAY,
  TOMORROW,
} from '../../support/builders';
import { createFailure, launchApp, OK, restartApp } from '../../support/storeHarness';
import { createEndedRecord } from '../../support/unitBuilders';

const createTextArbitrary = (maxLength: number) =>
  fc.string({ unit: 'binary', maxLength: maxLength - 1 }).map((text) => `a${text}`.trim());

const createRecordArbitrary = (vowId: string) =>
  fc
    .record({
      shape: vowShapeArbitrary,
      title: createTextArbitrary(60),
      line: fc.option(createTextArbitrary(280)),
      outcomes: fc.array(fc.constantFrom('riddenOut', 'slipped', 'abandoned'), { maxLength: 3 }),
      updatedAt: fc.constantFrom('2026-03-01T09:00:00.000Z', '2026-04-01T09:00:00.000Z'),
      complicationPinned: fc.constant(vowId === 'vow-1'),
    })
    .map(({ shape, title, line, outcomes, ...fields }) => {
      const record = createRecordFromShape(shape, TODAY, vowId);
      const date = record.vow.startDate;
      const isDayOneOpen = record.dayEntries[0]?.date !== date;
      return {
        ...record,
        vow: { ...record.vow, ...fields, topic: 'custom' as const, customTitle: title },
        clearedAnswers: isDayOneOpen ? [{ vowId, date, clearedAt: fields.updatedAt }] : [],
        journalEntries: line ? [createJournalEntry({ vowId, date, text: line })] : [],
        cravingSessions: outcomes.map((outcome, index) =>
          createCravingSession({ id: `session-${index}`, vowId, outcome }),
        ),
      };
    });

const setupArbitrary = fc.record({
  records: fc
    .subarray(['vow-1', 'vow-2', 'vow-3'])
    .chain((vowIds) => fc.tuple(...vowIds.map(createRecordArbitrary))),
  settings: settingsChangeArbitrary.map((change) => ({ ...change, plus: false })),
});

describe('the export', () => {
  it('is shared as a file named for the date', async () => {
    const app = await launchApp();
    await app.actions.exportData();
    expect([...app.backupFiles.cachedFiles.keys()]).toEqual([`vowfire-${TODAY}.json`]);
  });

  it('states the status of each vow', async () => {
    const records = [
      createEndedRecord(),
      createRecord({ id: 'vow-2' }),
      createRecord({ id: 'vow-3', startDate: TOMORROW }),
    ];
    const { vows } = JSON.parse(await (await launchApp({ records })).exportText());
    expect(vows).toMatchObject([
      { status: 'ended' },
      { status: 'active' },
      { status: 'scheduled' },
    ]);
  });

  it('omits the purchase id', async () => {
    const app = await launchApp({ settings: { plus: true, purchaseId: 'store-token' } });
    expect(await app.exportText()).not.toContain('store-token');
  });

  it('reports a failure of the share sheet', async () => {
    const app = await launchApp();
    app.backupFiles.shouldFail = true;
    expect(await app.actions.exportData()).toEqual(createFailure('exportFailed'));
  });

  it('stays cached for its recipient until the next launch', async () => {
    const app = await launchApp();
    await app.actions.exportData();
    await app.actions.activate();
    expect(app.backupFiles.cachedFiles.size).toBe(1);
    expect((await restartApp(app)).backupFiles.cachedFiles.size).toBe(0);
  });
});

describe('export, delete-all and import', () => {
  it('restore every record, award and setting', async () => {
    const property = fc.asyncProperty(setupArbitrary, async (setup) => {
      const app = await launchApp(setup);
      const { settings, ...data } = app.getUserData();
      const text = await app.exportText();
      await app.actions.deleteAllData();
      await app.importText(text);

      expect((await restartApp(app)).getUserData()).toEqual({
        ...data,
        settings: { ...settings, onboarded: false },
      });
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 50 });
  });

  it('restore a year of history', async () => {
    const records = generateHistory({ yearCount: 1, today: TODAY, seed: 1 });
    const app = await launchApp({ records });
    const text = await app.exportText();
    await app.actions.deleteAllData();

    expect(await app.importText(text)).toEqual(OK);
    expect(records.map(({ vow }) => app.getRecord(vow.id))).toEqual(records);
  });
});

describe('importing a file twice', () => {
  it('equals importing it once, whatever is stored', async () => {
    const property = fc.asyncProperty(setupArbitrary, setupArbitrary, async (stored, exported) => {
      const text = await (await launchApp(exported)).exportText();
      const app = await launchApp(stored);
      const firstResult = await app.importText(text);
      const expected = app.getUserData();
      app.clock.advance(1000);

      expect(await app.importText(text)).toEqual(firstResult);
      expect((await restartApp(app)).getUserData()).toEqual(expected);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
