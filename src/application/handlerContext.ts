import type { StoreApi } from 'zustand/vanilla';
import { createMoment, type Moment } from '../domain/moment';
import { fail, succeed, type OperationResult } from '../domain/result';
import type { StoreServices } from '../services/types/appServices';
import type { Clock } from '../services/types/clock';
import type { StorageResult } from '../services/types/keyValueStorage';
import { parseStoredValues } from './persistence/storedValues';
import type { StoreState } from './state';
import { createSynchronizer, type Synchronizer } from './sync/synchronizer';

export type WriteResult<Value = void, Failure = never> = OperationResult<
  Value,
  Failure | 'storageFailed'
>;

export interface HandlerContext {
  services: StoreServices;
  getState: StoreApi<StoreState>['getState'];
  setState: StoreApi<StoreState>['setState'];
  synchronizer: Synchronizer;
  /**
   * Runs `task` after all earlier tasks, with the stored data loaded and the clock read.
   * A task must not await another `enqueue`, which would deadlock.
   */
  enqueue<Value, Failure = never>(
    task: (now: Moment) => Promise<WriteResult<Value, Failure>>,
  ): Promise<WriteResult<Value, Failure>>;
}

export const readClock = (clock: Clock): Moment =>
  createMoment(clock.getEpochMs(), clock.getTimeZone());

/** Replaces the data in memory with the stored data. */
export const loadUserData = async (context: HandlerContext): Promise<StorageResult> => {
  const stored = await context.services.storage.readAll();
  if (!stored.ok) {
    context.setState({ loadStatus: 'failed' });
    return stored;
  }
  const now = readClock(context.services.clock);
  context.setState({ ...parseStoredValues(stored.value), now, loadStatus: 'ready' });
  return succeed();
};

export const createHandlerContext = (
  store: StoreApi<StoreState>,
  services: StoreServices,
): HandlerContext => {
  let queueTail: Promise<unknown> = Promise.resolve();

  const context: HandlerContext = {
    services,
    getState: store.getState,
    setState: store.setState,
    synchronizer: createSynchronizer(store, services),
    enqueue: (task) => {
      const result = queueTail.then(async () => {
        const isLoaded =
          store.getState().loadStatus === 'ready' || (await loadUserData(context)).ok;
        if (!isLoaded) return fail('storageFailed');
        const now = readClock(services.clock);
        store.setState({ now });
        return task(now);
      });
      // The caller receives a rejection through `result`; the queue continues.
      queueTail = result.catch(() => undefined);
      return result;
    },
  };
  return context;
};
