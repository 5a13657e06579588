import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../support/arbitraries';
import { TODAY, YESTERDAY } from '../../support/builders';
import { flushPromises, launchApp, type App } from '../../support/storeHarness';
import { createAnswerEvent, createRecordOnDay } from '../../support/unitBuilders';

interface Answer {
  id: string;
  date: string;
  source: 'app' | 'widget' | 'watch';
  /** Undefined is a clearing, which only the app can make. */
  result: 'held' | 'slipped' | undefined;
  minute: number;
}

const dateArbitrary = fc.constantFrom(YESTERDAY, TODAY);

/** Events have even minutes and can tie; the app has odd ones, because it never loses a tie. */
const eventsArbitrary = fc.array(
  fc.record({
    date: dateArbitrary,
    source: fc.constantFrom('widget', 'watch'),
    result: fc.constantFrom('held', 'slipped'),
    minute: fc.constantFrom(10, 12, 14),
  }),
  { maxLength: 6 },
);
const appAnswersArbitrary = fc.uniqueArray(
  fc.record({
    date: dateArbitrary,
    source: fc.constant('app'),
    result: fc.constantFrom('held', 'slipped', undefined),
    minute: fc.constantFrom(11, 13, 15),
  }),
  { selector: ({ minute }) => minute },
);

/** An event is read one to three times, each after any delay. The app writes at once. */
const deliveriesArbitrary = fc.tuple(eventsArbitrary, appAnswersArbitrary).chain((lists) => {
  const answers = lists
    .flat()
    .map((answer, index): Answer => ({ ...answer, id: `event-${index}` }));
  const delaysArbitrary = fc.array(fc.nat(8), { minLength: 1, maxLength: 3 });
  const scheduleArbitrary = fc
    .tuple(...answers.map(({ source }) => (source === 'app' ? fc.constant([0]) : delaysArbitrary)))
    .map((delayLists) =>
      answers
        .flatMap((answer, index) =>
          (delayLists[index] ?? []).map((delay) => ({ answer, minute: answer.minute + delay })),
        )
        .sort((left, right) => left.minute - right.minute),
    );
  return fc.record({
    answers: fc.constant(answers),
    first: scheduleArbitrary,
    second: scheduleArbitrary,
  });
});

const deliverAnswer = async (app: App, { id, date, source, result, minute }: Answer) => {
  if (result === undefined) await app.actions.clearAnswer('vow-1', date);
  else if (source === 'app') await app.answerDay(date, result);
  else {
    const answeredAt = `${TODAY}T12:${minute}:00.000Z`;
    app.sharedStore.addEvent(createAnswerEvent({ id, date, source, result, answeredAt }));
    app.sharedStore.notifyApp();
    await flushPromises();
  }
};

const runSchedule = async (schedule: { answer: Answer; minute: number }[]) => {
  const app = await launchApp({ records: [createRecordOnDay(2)], timeZone: 'UTC' });
  for (const { answer, minute } of schedule) {
    app.clock.setLocalTime(TODAY, `12:${minute}`);
    await deliverAnswer(app, answer);
  }
  return app;
};

/** An entry's id and editedAt record which answers the app had seen, and affect no rule. */
const describeDays = (app: App) => ({
  entries: app.getRecord().dayEntries.map(({ id: _id, editedAt: _editedAt, ...entry }) => entry),
  clearedAnswers: app.getRecord().clearedAnswers,
});

describe('any order and duplication of app, widget and watch answers', () => {
  it('ends in the same state', async () => {
    const property = fc.asyncProperty(deliveriesArbitrary, async ({ first, second }) => {
      expect(describeDays(await runSchedule(first))).toEqual(
        describeDays(await runSchedule(second)),
      );
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });

  it('ends with the latest answer of each day, and slipped on a tie', async () => {
    const getRank = ({ minute, result }: Answer) => minute * 2 + Number(result === 'slipped');
    const property = fc.asyncProperty(deliveriesArbitrary, async ({ answers, first }) => {
      const app = await runSchedule(first);
      const rankedAnswers = [...answers].sort((left, right) => getRank(right) - getRank(left));
      for (const date of [YESTERDAY, TODAY]) {
        const expected = rankedAnswers.find((answer) => answer.date === date)?.result;
        expect(app.getEntry(date)?.result).toBe(expected);
      }
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});
