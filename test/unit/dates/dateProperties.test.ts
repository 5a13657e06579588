import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  addUtcDays,
  boundaryDateArbitrary,
  createRecordFromShape,
  PROPERTY_OPTIONS,
  timeArbitrary,
  vowShapeArbitrary,
} from '../../support/arbitraries';
import { createNow, createRecord } from '../../support/builders';
import { TIME_ZONES } from '../../support/unitBuilders';

/** Loads the rules again, because they cache date arithmetic from the previous process zone. */
const importRules = async () => {
  vi.resetModules();
  return {
    ...(await import('../../../src/domain/answers')),
    ...(await import('../../../src/domain/localDate')),
    ...(await import('../../../src/domain/term')),
    ...(await import('../../../src/domain/vowStats')),
  };
};

describe.each(TIME_ZONES)('with the process in %s', (processZone) => {
  let rules: Awaited<ReturnType<typeof importRules>>;

  beforeAll(async () => {
    vi.stubEnv('TZ', processZone);
    rules = await importRules();
  });
  afterAll(() => void vi.unstubAllEnvs());

  it('runs Date in that zone', () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(processZone);
  });

  it('shifts and counts dates like the UTC calendar', () => {
    const offsetArbitrary = fc.integer({ min: -400, max: 400 });
    const property = fc.property(boundaryDateArbitrary, offsetArbitrary, (date, offset) => {
      expect(rules.shiftDate(date, offset)).toBe(addUtcDays(date, offset));
      expect(rules.countDaysBetween(date, addUtcDays(date, offset))).toBe(offset);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives a term one cell for each consecutive date', () => {
    const property = fc.property(boundaryDateArbitrary, vowShapeArbitrary, (today, shape) => {
      const { vow } = createRecordFromShape(shape, today);
      const expected = Array.from({ length: vow.termDays }, (_, index) =>
        addUtcDays(vow.startDate, index),
      );
      expect(rules.listTermDates(vow)).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  describe.each(TIME_ZONES)('and the clock in %s', (clockZone) => {
    const nowArbitrary = fc
      .tuple(boundaryDateArbitrary, timeArbitrary)
      .map(([date, time]) => ({ today: date, now: createNow(date, time, clockZone) }));

    it('accepts an answer only for today or yesterday within the term', () => {
      const offsetArbitrary = fc.integer({ min: -3, max: 2 });
      const property = fc.property(
        nowArbitrary,
        vowShapeArbitrary,
        offsetArbitrary,
        ({ today, now }, shape, offset) => {
          const date = addUtcDays(today, offset);
          const dayNumber = shape.dayNumber + offset;
          const record = createRecordFromShape(shape, today);
          const input = { date, result: 'held', source: 'app' } as const;

          expect(rules.applyAnswer(record, input, 'entry', now).ok).toBe(
            [0, -1].includes(offset) && dayNumber >= 1 && dayNumber <= shape.termDays,
          );
        },
      );
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('divides the term into held, slipped, unanswered and future days', () => {
      const property = fc.property(nowArbitrary, vowShapeArbitrary, ({ today, now }, shape) => {
        const expected = Array.from({ length: shape.termDays }, (_, index) => {
          if (shape.days[index] === 'H') return 'held';
          if (shape.days[index] === 'S') return 'slipped';
          return index < shape.dayNumber ? 'unanswered' : 'future';
        });
        const days = rules.listTermDays(createRecordFromShape(shape, today), now.date);
        expect(days.map(({ state }) => state)).toEqual(expected);
      });
      fc.assert(property, PROPERTY_OPTIONS);
    });

    it('counts the streaks of daily answers as the runs of held days between slips', () => {
      const property = fc.property(
        boundaryDateArbitrary,
        timeArbitrary,
        vowShapeArbitrary,
        (boundaryDate, time, { termDays, days }) => {
          const startDate = addUtcDays(boundaryDate, -Math.floor(days.length / 2));
          let record = createRecord({ termDays, startDate });
          for (const [index, symbol] of [...days].entries()) {
            if (symbol === '.') continue;
            const now = createNow(addUtcDays(startDate, index), time, clockZone);
            const result = symbol === 'H' ? 'held' : 'slipped';
            const input = { date: now.date, result, source: 'app' } as const;
            const answered = rules.applyAnswer(record, input, `entry-${index}`, now);
            if (answered.ok) record = answered.value;
          }
          const runLengths = days
            .replaceAll('.', '')
            .split('S')
            .map((run) => run.length);

          expect(rules.getVowStats(record)).toMatchObject({
            currentStreak: runLengths.at(-1),
            longestStreak: Math.max(...runLengths),
          });
        },
      );
      fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 25 });
    });
  });
});
