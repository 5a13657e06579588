import { describe, expect, it } from 'vitest';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import { createFailure, launchApp, unwrapResult } from '../../support/storeHarness';
import { readFixture } from '../../support/versionOneFixtures';

const EXPORT_TEXT = readFixture('export.json');

const editExport = (edit: (file: ReturnType<typeof JSON.parse>) => unknown) => {
  const file = JSON.parse(EXPORT_TEXT);
  edit(file);
  return JSON.stringify(file);
};

const reverseKeys = (_key: string, value: unknown) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

describe('an export that was saved again', () => {
  it.each([
    ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
    ['CRLF', EXPORT_TEXT.replaceAll('\n', '\r\n')],
    ['no indentation', JSON.stringify(JSON.parse(EXPORT_TEXT))],
    ['tabs', JSON.stringify(JSON.parse(EXPORT_TEXT), null, '\t')],
    ['another key order', JSON.stringify(JSON.parse(EXPORT_TEXT, reverseKeys))],
    ['another order of answers', editExport((file) => file.dayEntries.reverse())],
    ['an unknown field', editExport((file) => (file.vows[0].note = 'Mine'))],
    [
      'a craving session listed twice',
      editExport((file) => file.cravingSessions.push(file.cravingSessions[0])),
    ],
  ])('with %s reads the same', (_, text) => {
    expect(unwrapResult(parseBackup(text))).toEqual(unwrapResult(parseBackup(EXPORT_TEXT)));
  });
});

describe('a file is refused with its cause, and nothing changes', () => {
  const expectRefusal = async (text: string, error: object) => {
    const app = await launchApp();
    const previous = new Map(app.storedValues);
    expect(await app.importText(text)).toEqual(createFailure(error));
    expect(app.storedValues).toEqual(previous);
  };

  it.each([
    ['is empty', 'notAnExport', ''],
    ['is a spreadsheet', 'notAnExport', 'date,result\n2027-01-11,held\n'],
    ['is other JSON', 'notAnExport', '[1, 2]'],
    ['is null', 'notAnExport', 'null'],
    [
      "is another app's export",
      'notAnExport',
      '{"schemaVersion": 3, "exportedAt": "2027-01-11", "habits": []}',
    ],
    ['is truncated', 'incomplete', EXPORT_TEXT.slice(0, EXPORT_TEXT.length / 2)],
    ['is newer', 'newerVersion', editExport((file) => (file.schemaVersion = 2))],
    ['repeats a vow', 'duplicateVow', editExport((file) => file.vows.push(file.vows[0]))],
    ['lacks the vow of an answer', 'unknownVow', editExport((file) => file.vows.shift())],
    [
      'answers a day twice',
      'duplicateDate',
      editExport((file) => file.dayEntries.push(file.dayEntries[0])),
    ],
    [
      'answers a date outside the term',
      'dateOutsideTerm',
      editExport((file) => (file.dayEntries[0].date = '2020-01-01')),
    ],
    ['lacks a custom title', 'missingTitle', editExport((file) => (file.vows[0].topic = 'custom'))],
  ])('if it %s', (_, cause, text) => expectRefusal(text, { cause }));

  it('if it is over 50 MB', () =>
    expectRefusal(EXPORT_TEXT.padEnd(50 * 1024 * 1024 + 1), { cause: 'tooLarge' }));

  it('if one vow has more sessions than a storage value can hold', () => {
    const text = editExport((file) => {
      const [session] = file.cravingSessions;
      file.cravingSessions = Array.from({ length: 5001 }, (_, index) => ({
        ...session,
        id: `session-${index}`,
      }));
    });
    return expectRefusal(text, { cause: 'tooManySessions' });
  });

  it.each([
    ['vows', 'termDays', 21],
    ['vows', 'startDate', '2027-02-30'],
    ['vows', 'reason', `Padded.${' '.repeat(3_000_000)}`],
    ['dayEntries', 'result', 'skipped'],
    ['journalEntries', 'text', 'a'.repeat(281)],
    ['cravingSessions', 'durationSec', 1e15],
  ])('if an item of %s has an invalid %s', (listName, fieldName, value) =>
    expectRefusal(
      editExport((file) => (file[listName][0][fieldName] = value)),
      { cause: 'invalidField', path: `${listName}.0.${fieldName}` },
    ),
  );
});

describe('picking a file', () => {
  it('reports a cancellation as its own cause', async () => {
    const app = await launchApp();
    expect(await app.actions.pickBackup()).toEqual(createFailure({ cause: 'cancelled' }));
  });
});
