import { createAppStore } from '../../src/application/createAppStore';
import type { OperationResult } from '../../src/domain/result';
import type { DayResult } from '../../src/domain/schemas';
import { findDayEntry } from '../../src/domain/vowRecord';
import { getVowStatus } from '../../src/domain/vowStatus';
import { createTestServices, launchStore, type TestServices, type TestSetup } from './testServices';

export const OK = { ok: true, value: undefined };

export const createFailure = (error: unknown) => ({ ok: false, error });

export const unwrapResult = <Value>(result: OperationResult<Value, unknown>): Value => {
  if (!result.ok) throw new Error(`Expected a success, got ${JSON.stringify(result.error)}`);
  return result.value;
};

/** Resolves after the promises that the fakes have started, none of which uses a timer. */
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

const createHarness = (services: TestServices, store: ReturnType<typeof createAppStore>) => {
  const getRecord = (vowId = 'vow-1') => {
    const record = store.getState().records.get(vowId);
    if (!record) throw new Error(`No record has vowId "${vowId}"`);
    return record;
  };
  return {
    ...services,
    actions: store.actions,
    getState: store.getState,
    getRecord,
    getEntry: (date: string, vowId?: string) => findDayEntry(getRecord(vowId), date),
    getStatus: (vowId?: string) =>
      getVowStatus(getRecord(vowId), store.getState().settings, store.getState().now),
    getUserData: () => {
      const { records, settings, awards, unreadableRecords } = store.getState();
      return { records, settings, awards, unreadableRecords };
    },
    /** Answers in the app and waits for the reminders and the snapshot. */
    answerDay: async (date: string, result: DayResult, vowId = 'vow-1') => {
      const answered = await store.actions.answerDay(vowId, { date, result });
      await flushPromises();
      return answered;
    },
    /** Sets the clock and brings the app to the foreground. */
    resumeAt: (date: string, time: string) => {
      services.clock.setLocalTime(date, time);
      return store.actions.activate();
    },
    exportText: async () => {
      unwrapResult(await store.actions.exportData());
      return services.backupFiles.pickedText ?? '';
    },
    importText: async (text: string) => {
      services.backupFiles.pickedText = text;
      const backup = await store.actions.pickBackup();
      return backup.ok ? store.actions.importBackup(backup.value) : backup;
    },
  };
};

export type App = ReturnType<typeof createHarness>;

/** Launches a new process in the foreground on an existing device. */
export const restartApp = async (services: TestServices) =>
  createHarness(services, await launchStore(services));

export const launchApp = (setup?: TestSetup) => restartApp(createTestServices(setup));

/** Starts a process without a screen, as a notification action or the Android widget does. */
export const startHeadlessApp = (services: TestServices) =>
  createHarness(services, createAppStore(services));
