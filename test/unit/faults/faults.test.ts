import fc from 'fast-check';
import { expect, it } from 'vitest';
import { startHeadlessApp } from '../../support/storeHarness';
import { createTestServices } from '../../support/testServices';
import { choicesArbitrary, type CommandName, type Device } from './commands';
import { faultArbitrary } from './faultyStorage';
import type { Cells } from './model';
import { runStep, type Step } from './runStep';

// For a long run: FAULT_RUN_COUNT=10000 FAULT_SEED=2 npx vitest run test/unit/faults
const RUN_COUNT = Number(process.env.FAULT_RUN_COUNT ?? 80);
const SEED = Number(process.env.FAULT_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 1000;

const COMMAND_WEIGHTS: Record<CommandName, number> = {
  createVow: 5,
  deleteVow: 2,
  answerDay: 6,
  answerDayWithLine: 2,
  clearAnswer: 3,
  saveJournalLine: 2,
  saveCraving: 1,
  markSummarySeen: 2,
  tapNotification: 3,
  tapGroupedNotification: 3,
  tapAndroidWidget: 2,
  sendEvent: 6,
  resendEvent: 2,
  notifyOfEvents: 2,
  moveClock: 8,
  changeTimeZone: 2,
  enterForeground: 3,
  killProcess: 3,
  exportData: 4,
  importData: 4,
  deleteAllData: 2,
};

const nameArbitrary = fc.oneof(
  ...Object.entries(COMMAND_WEIGHTS).map(([name, weight]) => ({
    arbitrary: fc.constant(name as CommandName),
    weight,
  })),
);

const stepsArbitrary = fc.array(
  fc.record({
    name: nameArbitrary,
    choices: choicesArbitrary,
    fault: fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, faultArbitrary),
  }),
  { maxLength: 80, size: 'max' },
);

/** Each date is a few days before a clock change in one of the zones. */
const startDateArbitrary = fc.constantFrom('2027-03-11', '2027-03-26', '2027-09-24', '2027-10-29');

const createStep = (name: CommandName): Step => ({
  name,
  choices: { index: 1, dateOffset: 0, result: 'held', text: '', minuteCount: 1 },
  fault: undefined,
});

const runSequence = async (date: string, steps: Step[]) => {
  let stepId = '';
  let idCount = 0;
  const createId = () => (idCount++ === 0 ? stepId : `${stepId}-${idCount}`);
  const app = startHeadlessApp({ ...createTestServices({ date }), createId });
  const device: Device = { app, sentEvents: [], backup: undefined };
  let cells: Cells = new Map();

  const finalSteps = [createStep('killProcess'), createStep('enterForeground')];
  for (const [index, step] of [createStep('createVow'), ...steps, ...finalSteps].entries()) {
    stepId = `step-${index}`;
    idCount = 0;
    cells = await runStep(device, cells, step, stepId);
  }

  expect(device.app.sharedStore.eventFiles.size, 'events left after a clean launch').toBe(0);
  expect(
    device.app.getState().awards.some(({ awardKey }) => awardKey === 'firstHeldDay'),
    'the first held day award after a clean launch',
  ).toBe([...cells.values()].some(({ value }) => value === 'held'));
};

it(
  'agrees with the model through any actions, events, clock changes, crashes and storage failures',
  () =>
    fc.assert(fc.asyncProperty(startDateArbitrary, stepsArbitrary, runSequence), {
      seed: SEED,
      numRuns: RUN_COUNT,
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
