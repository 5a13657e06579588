import { readFileSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { buildSnapshot } from '../../../src/application/sync/buildSnapshot';
import { buildReminderPlan } from '../../../src/application/sync/reminderPlan';
import { getBreathPosition } from '../../../src/domain/craving';
import { mergeSharedEvent, parseSharedEvent } from '../../../src/domain/sharedEvents';
import { sharedSnapshotSchema } from '../../../src/domain/sharedSnapshot';
import { findDayEntry } from '../../../src/domain/vowRecord';
import {
  createNow,
  createRecord,
  createSettings,
  indexRecords,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../support/builders';

// The Swift tests in test/swift read the same fixtures.

const getFixturePath = (name) => path.resolve('test/fixtures/shared', name);
const readFixtureText = (name) => readFileSync(getFixturePath(name), 'utf8');
const readFixture = (name) => JSON.parse(readFixtureText(name));

const createSnapshot = (records, settings = {}) => {
  const data = { records: indexRecords(records), settings: createSettings(settings) };
  const now = createNow();
  return buildSnapshot(data, buildReminderPlan(data, now).entries, now);
};

const SWEETS = createRecord({ id: 'vow-sweets', startDate: '2027-01-07', days: 'HHHS' });
const SCROLLING = createRecord({
  id: 'vow-scrolling',
  topic: 'scrolling',
  startDate: YESTERDAY,
  complicationPinned: true,
  clearedAnswers: [{ vowId: 'vow-scrolling', date: TODAY, clearedAt: `${TODAY}T10:00:00.000Z` }],
});
const CUSTOM = createRecord({
  id: 'vow-custom',
  topic: 'custom',
  customTitle: 'No "crème brûlée" 🍮',
  startDate: TOMORROW,
});
const RECORDS = [SWEETS, SCROLLING, CUSTOM];

describe('snapshot fixtures', () => {
  // After a change of the format or the text, `npx vitest run test/unit/native -u` rewrites them.
  it.each([
    ['snapshot-active.json', RECORDS, { character: 'sassy', plus: true, look: 'blue' }],
    ['snapshot-scheduled.json', [CUSTOM], { hideVowNames: true }],
    ['snapshot-empty.json', [], {}],
  ])('%s is what the app writes', async (name, records, settings) => {
    const text = `${JSON.stringify(createSnapshot(records, settings), null, 2)}\n`;

    await expect(text).toMatchFileSnapshot(getFixturePath(name));
  });

  it.each(['snapshot-active.json', 'snapshot-scheduled.json', 'snapshot-empty.json'])(
    '%s satisfies the schema',
    (name) => {
      expect(v.parse(sharedSnapshotSchema, readFixture(name))).toEqual(readFixture(name));
    },
  );
});

describe('event fixtures', () => {
  it.each(['answer-event.json', 'craving-event.json'])('%s parses with every field', (name) => {
    expect(parseSharedEvent(readFixtureText(name))).toEqual(readFixture(name));
  });

  it.each(readFixture('merge-cases.json'))('$name', ({ vowId, date, answers, expected }) => {
    const events = answers.map((answer) => ({
      ...readFixture('answer-event.json'),
      ...answer,
      vowId,
      date,
      answeredOn: date,
    }));

    const merged = events.reduce(mergeSharedEvent, indexRecords(RECORDS).get(vowId));

    expect(findDayEntry(merged, date)?.result ?? null).toBe(expected);
  });
});

describe('breathing fixture', () => {
  it('lists the phase of each second', () => {
    const expectedPhases = readFixture('breath-phases.json');

    const phases = expectedPhases.map((_, elapsedSec) => getBreathPosition(elapsedSec).phase);

    expect(phases).toEqual(expectedPhases);
  });
});

describe('watch context size', () => {
  it('is under half of 64 KB for ten 90-day vows with the longest text', () => {
    const createText = (length, seed) =>
      String.fromCodePoint(
        ...Array.from({ length }, (_, index) => 0x20000 + (((seed + index) ** 2 * 31) % 40_000)),
      );
    const records = Array.from({ length: 10 }, (_, index) =>
      createRecord({
        id: crypto.randomUUID(),
        topic: 'custom',
        customTitle: createText(60, index * 1000),
        reason: createText(200, index * 1000 + 500),
        termDays: 90,
      }),
    );
    const snapshotText = JSON.stringify(createSnapshot(records, { plus: true }));

    // Apple's zlib algorithm is raw DEFLATE at level 5.
    const payload = deflateRawSync(JSON.stringify({ snapshotText }), { level: 5 });

    expect(payload.length).toBeLessThan(32 * 1024);
  });
});
