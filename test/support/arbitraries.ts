import fc from 'fast-check';
import { shiftDate } from '../../src/domain/localDate';
import { CHARACTERS, TERM_LENGTHS, type Settings } from '../../src/domain/schemas';
import { createRecord } from './builders';

export const PROPERTY_OPTIONS = { seed: 20_270_111, numRuns: 100 };

/** The clock changes of 2027 in the tested zones, a year's end and a leap day. */
const BOUNDARY_DATES = [
  '2027-03-14',
  '2027-03-28',
  '2027-04-04',
  '2027-09-26',
  '2027-10-31',
  '2027-11-07',
  '2027-12-31',
  '2028-02-29',
];

/** Date arithmetic in UTC, as a reference that shares no code with the app. */
export const addUtcDays = (date: string, dayCount: number) =>
  new Date(Date.parse(`${date}T00:00:00Z`) + dayCount * 86_400_000).toISOString().slice(0, 10);

export const boundaryDateArbitrary = fc
  .tuple(fc.constantFrom(...BOUNDARY_DATES), fc.integer({ min: -1, max: 2 }))
  .map(([date, offset]) => addUtcDays(date, offset));

/** Favours the hours around midnight and the clock changes. */
export const timeArbitrary = fc
  .tuple(
    fc.oneof(fc.constantFrom('00', '01', '02', '03', '23'), fc.constantFrom('08', '12', '21')),
    fc.constantFrom('00', '30', '59'),
  )
  .map(([hour, minute]) => `${hour}:${minute}`);

/** `days` is in the notation of `createRecord`, and can run past day `dayNumber`. */
export const vowShapeArbitrary = fc.constantFrom(...TERM_LENGTHS).chain((termDays) =>
  fc.record({
    termDays: fc.constant(termDays),
    dayNumber: fc.integer({ min: 0, max: termDays + 2 }),
    days: fc.string({
      unit: fc.constantFrom('H', 'H', 'H', 'S', '.'),
      maxLength: termDays,
      size: 'max',
    }),
    checkinTime: fc.option(timeArbitrary, { nil: undefined }),
  }),
);

export type VowShape = typeof vowShapeArbitrary extends fc.Arbitrary<infer Shape> ? Shape : never;

export const createRecordFromShape = (
  { dayNumber, ...options }: VowShape,
  today: string,
  id = 'vow-1',
) => createRecord({ ...options, id, startDate: shiftDate(today, 1 - dayNumber) });

export const settingsChangeArbitrary: fc.Arbitrary<Partial<Settings>> = fc.record({
  character: fc.constantFrom(...CHARACTERS),
  morningTime: timeArbitrary,
  eveningTime: timeArbitrary,
  extraReminders: fc.uniqueArray(timeArbitrary, { maxLength: 6 }),
  hideVowNames: fc.boolean(),
  plus: fc.boolean(),
});
