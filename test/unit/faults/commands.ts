import fc from 'fast-check';
import { expect } from 'vitest';
import { addUtcDays } from '../../support/arbitraries';
import { createDraft } from '../../support/builders';
import { flushPromises, startHeadlessApp, type App } from '../../support/storeHarness';
import { createAnswerEvent, TIME_ZONES, type AnswerEvent } from '../../support/unitBuilders';
import type { Cells, Model } from './model';

/** What outlives a process. */
export interface Device {
  app: App;
  sentEvents: AnswerEvent[];
  backup: { text: string; cells: Cells } | undefined;
}

/** The random choices of one step. Each command uses those that it needs. */
export const choicesArbitrary = fc.record({
  index: fc.nat(11),
  dateOffset: fc.constantFrom(0, 0, 0, -1, -1, -2, 1),
  result: fc.constantFrom('held', 'slipped'),
  text: fc.constantFrom('', 'First line', 'Second line'),
  minuteCount: fc.constantFrom(1, 45, 600, 1440, 1440, 4320, 8640, -1, -600, -1440),
});

export type Choices = typeof choicesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface CommandInput extends Choices {
  device: Device;
  model: Model;
  vowId: string;
  date: string;
  /** An id that is new in each step, and the first that `createId` returns in it. */
  newId: string;
}

/** A command updates the model at once, and then starts the same work in the app. */
export interface Execution {
  /** Whether the model accepts the command. Undefined if the app returns no result. */
  isAccepted?: boolean;
  /** Whether the command is one write, so that a reported failure must change nothing. */
  isAtomic?: boolean;
  completion?: Promise<{ ok: boolean } | void>;
}

export const listPendingEvents = (app: App): AnswerEvent[] =>
  [...app.sharedStore.eventFiles.values()].map((text) => JSON.parse(text));

const mergePendingEvents = ({ device, model }: CommandInput) => {
  for (const event of listPendingEvents(device.app)) model.mergeEvent(event);
};

const createEvent = ({ model, vowId, date, result, newId, index }: CommandInput) =>
  createAnswerEvent({
    id: newId,
    vowId,
    date,
    result,
    source: index % 2 === 0 ? 'widget' : 'watch',
    answeredAt: new Date(model.now.epochMs).toISOString(),
    answeredOn: model.now.date,
  });

const tapNotification = (input: CommandInput, vowIds: string[]): Execution => {
  const { device, model, date, result } = input;
  const { reminders, actions, getState } = device.app;
  const writesDirectly = vowIds.length === 1 || result === 'held';
  const targetIds = writesDirectly ? vowIds.filter((id) => model.canAnswer(id, date)) : [];

  // If an event cannot be written, the action finds its day still open.
  for (const vowId of targetIds) {
    if (model.hasAnswer(vowId, date)) continue;
    const branch = model.createBranch();
    branch.answerDay(vowId, date, result);
    model.proposals.push(...branch.proposals);
  }
  mergePendingEvents(input);
  for (const vowId of targetIds) {
    if (!model.hasAnswer(vowId, date)) model.answerDay(vowId, date, result);
  }

  const fireAction = async () => {
    actions.clearReminderNotice();
    reminders.messages = [];
    const payload = { kind: 'evening' as const, date, vowIds };
    await reminders.fireAction(
      { id: 'id', date, time: '21:00', title: '', body: '', payload },
      result,
    );
    const wasUserTold =
      getState().reminderNotice === 'storageFailed' || reminders.messages.length > 0;
    const openIds = wasUserTold ? [] : targetIds.filter((id) => !device.app.getEntry(date, id));
    expect(openIds, 'vows left unanswered without a notice').toEqual([]);
  };
  return { completion: fireAction() };
};

export const COMMANDS = {
  createVow: ({ device, model, newId, index }) => {
    const startDate = addUtcDays(model.now.date, index % 4 === 0 ? 1 : 0);
    const termDays = index % 3 === 0 ? 30 : 7;
    return {
      isAtomic: true,
      isAccepted: model.createVow(newId, startDate, termDays),
      completion: device.app.actions.createVow(createDraft({ startDate, termDays })),
    };
  },
  deleteVow: ({ device, model, vowId }) => ({
    isAtomic: true,
    isAccepted: model.removeCells(`${vowId}/`),
    completion: device.app.actions.deleteVow(vowId),
  }),
  answerDay: ({ device, model, vowId, date, result }) => ({
    isAtomic: true,
    isAccepted: model.answerDay(vowId, date, result),
    completion: device.app.actions.answerDay(vowId, { date, result }),
  }),
  answerDayWithLine: ({ device, model, vowId, date, result, text }) => ({
    isAtomic: true,
    isAccepted: model.answerDay(vowId, date, result) && model.saveLine(vowId, date, text),
    completion: device.app.actions.answerDay(vowId, { date, result, journalText: text }),
  }),
  clearAnswer: ({ device, model, vowId, date }) => ({
    isAtomic: true,
    isAccepted: model.answerDay(vowId, date, 'cleared'),
    completion: device.app.actions.clearAnswer(vowId, date),
  }),
  saveJournalLine: ({ device, model, vowId, date, text }) => ({
    isAtomic: true,
    isAccepted: model.saveLine(vowId, date, text),
    completion: device.app.actions.saveJournalLine(vowId, date, text),
  }),
  saveCraving: ({ device: { app }, model, vowId, newId }) => ({
    isAtomic: true,
    isAccepted: model.saveSession(vowId, newId, 'slipped'),
    completion: app.actions.saveCraving(app.actions.createCravingHandle(vowId), 'slipped'),
  }),
  markSummarySeen: ({ device, vowId }) => ({
    completion: device.app.actions.markSummarySeen(vowId),
  }),

  tapNotification: (input) => tapNotification(input, [input.vowId]),
  tapGroupedNotification: (input) =>
    tapNotification(input, [...input.model.listVowIds(), 'deleted-vow']),
  tapAndroidWidget: (input) => {
    const { device, model, vowId, date, result } = input;
    model.mergeEvent(createEvent(input));
    return { isAtomic: true, completion: device.app.actions.answerFromWidget(vowId, date, result) };
  },
  sendEvent: (input) => {
    input.device.sentEvents.push(createEvent(input));
    input.device.app.sharedStore.addEvent(createEvent(input));
    return {};
  },
  resendEvent: ({ device: { app, sentEvents }, index }) => {
    const event = sentEvents[index % sentEvents.length];
    if (event) app.sharedStore.addEvent(event);
    return {};
  },
  notifyOfEvents: (input) => {
    mergePendingEvents(input);
    input.device.app.sharedStore.notifyApp();
    return { completion: flushPromises().then(() => {}) };
  },

  moveClock: ({ device, minuteCount }) => {
    device.app.clock.advance(minuteCount * 60_000);
    return {};
  },
  changeTimeZone: ({ device, index }) => {
    device.app.clock.setTimeZone(TIME_ZONES[index % TIME_ZONES.length] ?? 'UTC');
    return {};
  },
  enterForeground: (input) => {
    mergePendingEvents(input);
    return { completion: input.device.app.actions.activate() };
  },
  killProcess: ({ device }) => {
    device.app = startHeadlessApp(device.app);
    return {};
  },

  exportData: ({ device, model }) => ({
    isAccepted: true,
    completion: device.app.actions.exportData().then((exported) => {
      const text = device.app.backupFiles.pickedText;
      if (exported.ok && text) device.backup = { text, cells: model.cells };
      return exported;
    }),
  }),
  importData: ({ device: { app, backup }, model }) => {
    if (!backup) return {};
    for (const [key, cell] of backup.cells) model.mergeCell(key, cell);
    return { isAccepted: true, completion: app.importText(backup.text) };
  },
  deleteAllData: ({ device, model }) => ({
    isAccepted: model.removeCells(''),
    completion: device.app.actions.deleteAllData(),
  }),
} satisfies Record<string, (input: CommandInput) => Execution>;

export type CommandName = keyof typeof COMMANDS;
