import { describe, expect, it } from 'vitest';
import * as schemas from '../../../src/domain/schemas';
import { launchApp, OK, restartApp, unwrapResult } from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { readFixture } from '../../support/versionOneFixtures';

const EXPORT_FILE = JSON.parse(readFixture('export.json'));
const STORED_VALUES: Record<string, string> = JSON.parse(readFixture('storage.json'));

const launchFromDump = () => {
  const services = createTestServices({ isFreshInstall: true });
  for (const [key, text] of Object.entries(STORED_VALUES)) services.storedValues.set(key, text);
  return restartApp(services);
};

describe('the version-1 storage dump', () => {
  it('opens whole, so that it exports as the version-1 export', async () => {
    const app = await launchFromDump();
    expect(JSON.parse(await app.exportText())).toEqual(EXPORT_FILE);
  });

  it('keeps the purchase, which the export omits', async () => {
    const app = await launchFromDump();
    expect(app.getState().settings.purchaseId).toBe('2000000123456789');
  });

  it('is not rewritten by a launch', async () => {
    const app = await launchFromDump();
    expect(Object.fromEntries(app.storedValues)).toEqual(STORED_VALUES);
  });
});

describe('the version-1 export', () => {
  it('imports whole, except for the tier and the unreadable record', async () => {
    const app = await launchApp({ isFreshInstall: true });
    expect(await app.importText(readFixture('export.json'))).toEqual(OK);

    expect(JSON.parse(await (await restartApp(app)).exportText())).toEqual({
      ...EXPORT_FILE,
      settings: { ...EXPORT_FILE.settings, plus: false, onboarded: false },
      unreadableRecords: [],
    });
  });

  it('reports its unreadable record', async () => {
    const app = await launchApp();
    app.backupFiles.pickedText = readFixture('export.json');
    expect(unwrapResult(await app.actions.pickBackup()).unreadableRecords).toHaveLength(1);
  });

  it.each([
    ['vows', schemas.vowSchema],
    ['dayEntries', schemas.dayEntrySchema],
    ['clearedAnswers', schemas.clearedAnswerSchema],
    ['journalEntries', schemas.journalEntrySchema],
    ['cravingSessions', schemas.cravingSessionSchema],
    ['awards', schemas.earnedAwardSchema],
  ])('uses every field of %s', (listName, schema) => {
    expect(EXPORT_FILE[listName].flatMap(Object.keys)).toEqual(
      expect.arrayContaining(Object.keys(schema.entries)),
    );
  });
});
