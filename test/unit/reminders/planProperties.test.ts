import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildReminderPlan } from '../../../src/application/sync/reminderPlan';
import { convertToEpochMs, createMoment } from '../../../src/domain/moment';
import type { Settings } from '../../../src/domain/schemas';
import {
  boundaryDateArbitrary,
  createRecordFromShape,
  PROPERTY_OPTIONS,
  settingsChangeArbitrary,
  timeArbitrary,
  vowShapeArbitrary,
} from '../../support/arbitraries';
import { createSettings } from '../../support/builders';
import { createUserData, TIME_ZONES } from '../../support/unitBuilders';

const nowArbitrary = fc
  .tuple(boundaryDateArbitrary, timeArbitrary, fc.constantFrom(...TIME_ZONES), fc.nat(1))
  // The added hour reaches the second occurrence of a time that a clock change repeats.
  .map(([date, time, timeZone, hourCount]) =>
    createMoment(convertToEpochMs(date, time, timeZone) + hourCount * 3_600_000, timeZone),
  );

const createCaseArbitrary = (changeArbitrary: fc.Arbitrary<Partial<Settings>>) =>
  fc
    .tuple(nowArbitrary, fc.array(vowShapeArbitrary, { maxLength: 10 }), changeArbitrary)
    .map(([now, shapes, change]) => {
      const records = shapes.map((shape, index) =>
        createRecordFromShape(shape, now.date, `vow-${index}`),
      );
      const data = createUserData(records, { settings: createSettings(change) });
      return { now, data, entries: buildReminderPlan(data, now).entries };
    });

type PlanCase = ReturnType<typeof createCaseArbitrary> extends fc.Arbitrary<infer T> ? T : never;

const checkPlans = (check: (planCase: PlanCase) => void, change = settingsChangeArbitrary) =>
  fc.assert(
    fc.property(createCaseArbitrary(change), (planCase) => void check(planCase)),
    PROPERTY_OPTIONS,
  );

describe('for any vows, settings and time, the plan', () => {
  it('has at most 60 entries', () => {
    checkPlans(({ entries }) => expect(entries.length).toBeLessThanOrEqual(60));
  });

  it('has nothing in the past', () => {
    checkPlans(({ entries, now }) => {
      const pastEntries = entries.filter(
        ({ date, time }) => convertToEpochMs(date, time, now.timeZone) <= Date.parse(now.timestamp),
      );
      expect(pastEntries).toEqual([]);
    });
  });

  it('has unique identifiers in time order', () => {
    checkPlans(({ entries }) => {
      const ids = entries.map(({ id }) => id);
      expect(ids).toEqual([...new Set(ids)].sort());
    });
  });

  it('never asks about an answered day', () => {
    checkPlans(({ entries, data }) => {
      const answeredQuestions = entries.filter(
        ({ payload }) =>
          ['evening', 'yesterday'].includes(payload.kind) &&
          payload.vowIds.some((vowId) =>
            data.records.get(vowId)?.dayEntries.some(({ date }) => date === payload.date),
          ),
      );
      expect(answeredQuestions).toEqual([]);
    });
  });

  it('has nothing after the request to open the app', () => {
    checkPlans(({ entries }) => {
      expect(entries.slice(0, -1).map(({ payload }) => payload.kind)).not.toContain('renewal');
    });
  });

  it('does not depend on the order in which the vows were loaded', () => {
    checkPlans(({ entries, data, now }) => {
      const records = new Map([...data.records].reverse());
      expect(buildReminderPlan({ ...data, records }, now).entries).toEqual(entries);
    });
  });

  it('has at most two entries a day on default settings', () => {
    checkPlans(({ entries }) => {
      const thirdEntries = entries.filter(({ date }, index) => date === entries[index - 2]?.date);
      expect(thirdEntries).toEqual([]);
    }, fc.constant({}));
  });
});
