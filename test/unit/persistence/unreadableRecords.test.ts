import { describe, expect, it } from 'vitest';
import { serializeRecord } from '../../../src/application/persistence/storedValues';
import type { VowRecord } from '../../../src/domain/schemas';
import { createDayEntry, createRecord, TODAY } from '../../support/builders';
import { launchApp, OK, restartApp } from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { createAnswerEvent } from '../../support/unitBuilders';

const getText = (record: VowRecord) => serializeRecord(record).text;
const VALID_TEXT = getText(createRecord({ days: 'H' }));

const launchWithValue = (key: string, text: string) => {
  const services = createTestServices({ records: [createRecord({ id: 'vow-2' })] });
  services.storedValues.set(key, text);
  return restartApp(services);
};

describe.each([
  ['is truncated', VALID_TEXT.slice(0, -20)],
  ['is empty', ''],
  ['is from a newer version', VALID_TEXT.replace('"schemaVersion":1', '"schemaVersion":2')],
  ['has an unknown result', VALID_TEXT.replace('"held"', '"maybe"')],
  ['repeats a date', getText(createRecord({ dayEntries: [createDayEntry(), createDayEntry()] }))],
  ['has an entry after its term', getText(createRecord({ days: '.......H' }))],
  ['lacks its custom title', getText(createRecord({ topic: 'custom' }))],
  ['holds another vow', getText(createRecord({ id: 'vow-2' }))],
])('a vow value that %s', (_, text) => {
  it('is reported while the other vows load', async () => {
    const app = await launchWithValue('vow:vow-1', text);
    expect(app.getState().unreadableRecords).toEqual([{ key: 'vow:vow-1', text }]);
    expect([...app.getState().records.keys()]).toEqual(['vow-2']);
  });

  it('is exported as raw text', async () => {
    const app = await launchWithValue('vow:vow-1', text);
    const file = JSON.parse(await app.exportText());
    expect(file.unreadableRecords).toEqual([{ key: 'vow:vow-1', text }]);
  });
});

describe('a damaged vow', () => {
  const restoreFromBackup = async () => {
    const source = await launchApp({ records: [createRecord({ days: 'H' })] });
    const app = await launchWithValue('vow:vow-1', 'damaged');
    await app.importText(await source.exportText());
    return app;
  };

  it('can be restored from a backup without overwriting the damaged text', async () => {
    const app = await restartApp(await restoreFromBackup());
    expect(app.getEntry(TODAY)?.result).toBe('held');
    expect(app.storedValues.get('vow:vow-1')).toBe('damaged');
  });

  it('keeps the damaged text when the restored vow is deleted', async () => {
    const app = await restoreFromBackup();
    await app.actions.deleteVow('vow-1');
    expect((await restartApp(app)).getState().records.has('vow-1')).toBe(false);
    expect(app.storedValues.get('vow:vow-1')).toBe('damaged');
  });

  it('keeps its widget events pending', async () => {
    const app = await launchWithValue('vow:vow-1', 'damaged');
    app.sharedStore.addEvent(createAnswerEvent());
    await app.actions.activate();
    expect(app.sharedStore.eventFiles.size).toBe(1);
  });
});

describe('damaged settings', () => {
  it('do not look like a fresh install', async () => {
    const app = await launchWithValue('settings', 'damaged');
    expect(app.getState().settings.onboarded).toBe(true);
  });

  it('are not overwritten by a change, which survives a restart', async () => {
    const app = await launchWithValue('settings', 'damaged');
    await app.actions.updateSettings({ character: 'sassy' });
    expect((await restartApp(app)).getState().settings.character).toBe('sassy');
    expect(app.storedValues.get('settings')).toBe('damaged');
  });

  it('keep a damaged replacement too', async () => {
    const firstApp = await launchWithValue('settings', 'first');
    firstApp.storedValues.set('settings+', 'second');
    const app = await restartApp(firstApp);
    await app.actions.updateSettings({ character: 'sassy' });

    expect((await restartApp(app)).getState()).toMatchObject({
      settings: { character: 'sassy' },
      unreadableRecords: [{ text: 'first' }, { text: 'second' }],
    });
  });
});

describe('damaged awards', () => {
  it('are not overwritten by a new award', async () => {
    const app = await launchWithValue('awards', 'damaged');
    expect(await app.answerDay(TODAY, 'held', 'vow-2')).toEqual(OK);
    expect((await restartApp(app)).getState().awards).toHaveLength(1);
    expect(app.storedValues.get('awards')).toBe('damaged');
  });
});
