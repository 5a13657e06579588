import { isDeepStrictEqual } from 'node:util';
import { expect } from 'vitest';
import { parseStoredValues } from '../../../src/application/persistence/storedValues';
import type { VowRecords } from '../../../src/domain/schemas';
import { addUtcDays } from '../../support/arbitraries';
import { flushPromises, startHeadlessApp, type App } from '../../support/storeHarness';
import { TIME_ZONES } from '../../support/unitBuilders';
import {
  COMMANDS,
  listPendingEvents,
  type Choices,
  type CommandName,
  type Device,
  type Execution,
} from './commands';
import { createFaultyStorage, type Fault } from './faultyStorage';
import { createTermCell, Model, type Cell, type Cells, type ModelTime } from './model';

export interface Step {
  name: CommandName;
  choices: Choices;
  fault: Fault | undefined;
}

/** The Swedish format is `YYYY-MM-DD HH:mm`. */
const FORMATTERS = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

const readModelTime = ({ clock }: App): ModelTime => {
  const epochMs = clock.getEpochMs();
  const [date = '', time = ''] =
    FORMATTERS.get(clock.getTimeZone())?.format(epochMs).split(' ') ?? [];
  return { epochMs, date, time };
};

const convertToCells = (records: VowRecords): Cells => {
  const cells: Cells = new Map();
  const addCell = (key: string, value: string, timestamp?: string) => {
    if (cells.has(key)) throw new Error(`The key "${key}" has two entries`);
    cells.set(key, { value, writtenAtMs: timestamp ? Date.parse(timestamp) : 0 });
  };
  for (const [id, record] of records) {
    addCell(`${id}/term`, createTermCell(record.vow.startDate, record.vow.termDays).value);
    for (const item of record.dayEntries)
      addCell(`${id}/day/${item.date}`, item.result, item.answeredAt);
    for (const item of record.clearedAnswers)
      addCell(`${id}/day/${item.date}`, 'cleared', item.clearedAt);
    for (const item of record.journalEntries)
      addCell(`${id}/line/${item.date}`, item.text, item.updatedAt);
    for (const item of record.cravingSessions) addCell(`${id}/session/${item.id}`, item.outcome);
  }
  return cells;
};

const readStoredCells = (app: App) => {
  const { records, unreadableRecords } = parseStoredValues(app.storedValues);
  expect(unreadableRecords).toEqual([]);
  return convertToCells(records);
};

/** After an interruption, each key holds its previous value or one that the command proposed. */
const expectPartialResult = (stored: Cells, previous: Cells, { proposals }: Model) => {
  const isAllowed = (key: string, cell: Cell | undefined) =>
    isDeepStrictEqual(cell, previous.get(key)) ||
    proposals.some((proposal) => isDeepStrictEqual(proposal, [key, cell]));
  const keys = [...new Set([...stored.keys(), ...previous.keys()])];
  expect(keys.filter((key) => !isAllowed(key, stored.get(key)))).toEqual([]);
};

const expectNoQuestionAboutAnswers = (app: App, model: Model) => {
  const answeredQuestions = app.reminders.pending.filter(
    ({ payload: { kind, date, vowIds } }) =>
      ['evening', 'yesterday'].includes(kind) && vowIds.some((id) => model.hasAnswer(id, date)),
  );
  expect(answeredQuestions).toEqual([]);
};

/** Runs one step in the app and in the model, compares them, and returns the resulting cells. */
export const runStep = async (
  device: Device,
  previous: Cells,
  { name, choices, fault }: Step,
  newId: string,
): Promise<Cells> => {
  const { storage, status, crash } = createFaultyStorage(device.app.storedValues, fault);
  Object.assign(device.app.storage, storage);
  const model = new Model(previous, readModelTime(device.app));
  const vowIds = model.listVowIds();
  const eventsBefore = listPendingEvents(device.app);

  const { isAccepted, isAtomic, completion }: Execution = COMMANDS[name]({
    ...choices,
    device,
    model,
    newId,
    vowId: vowIds[choices.index % vowIds.length] ?? 'deleted-vow',
    date: addUtcDays(model.now.date, choices.dateOffset),
  });
  const result = await Promise.race([completion, crash]);
  await flushPromises();
  if (status.hasCrashed) device.app = startHeadlessApp(device.app);
  const stored = readStoredCells(device.app);

  const isFaultFree = !status.hasFailed && !status.hasCrashed;
  if (result && isAccepted !== undefined && (isFaultFree || result.ok)) {
    expect(result.ok, 'whether the command was accepted').toBe(isAccepted);
  }
  if (isFaultFree || result?.ok) expect(stored).toEqual(model.cells);
  else if (isAtomic && result) expect(stored).toEqual(previous);
  else expectPartialResult(stored, previous, model);

  const storedModel = new Model(stored, model.now);
  if (name !== 'deleteAllData') {
    const { eventFiles } = device.app.sharedStore;
    const deletedEvents = eventsBefore.filter(({ id }) => !eventFiles.has(`${id}.json`));
    for (const event of deletedEvents) storedModel.mergeEvent(event);
    expect(storedModel.cells, 'the stored data after merging the deleted events').toEqual(stored);
  }
  if (device.app.getState().loadStatus === 'ready') {
    expect(convertToCells(device.app.getState().records), 'the data in memory').toEqual(stored);
    expectNoQuestionAboutAnswers(device.app, storedModel);
  }
  return stored;
};
