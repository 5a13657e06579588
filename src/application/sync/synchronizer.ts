import type { StoreApi } from 'zustand/vanilla';
import type { StoreServices } from '../../services/types/appServices';
import type { StoreState } from '../state';
import { buildSnapshot } from './buildSnapshot';
import { buildReminderPlan } from './reminderPlan';

export interface Synchronizer {
  /** Resolves when the reminders and the snapshot reflect the current state, or have failed to. */
  waitUntilIdle(): Promise<void>;
  retryIfFailed(): void;
  /** Returns whether the latest run wrote the snapshot. */
  isSnapshotCurrent(): boolean;
}

const needsSynchronization = (state: StoreState, previous: StoreState): boolean =>
  state.loadStatus === 'ready' &&
  (state.records !== previous.records ||
    state.settings !== previous.settings ||
    state.now.date !== previous.now.date ||
    state.now.timeZone !== previous.now.timeZone ||
    // A clock that was set back makes passed reminders due again.
    state.now.timestamp < previous.now.timestamp ||
    state.activationCount !== previous.activationCount ||
    (state.reminderPermission === 'granted' && previous.reminderPermission !== 'granted'));

/** Rebuilds the reminder plan and the shared snapshot after each change, outside the write queue. */
export const createSynchronizer = (
  store: StoreApi<StoreState>,
  { reminders, sharedStore, logWarning }: StoreServices,
): Synchronizer => {
  let lastRun = Promise.resolve();
  let isRunPending = false;
  let hasFailed = false;
  let isSnapshotCurrent = false;

  const synchronize = async (): Promise<void> => {
    isRunPending = false;
    isSnapshotCurrent = false;
    const state = store.getState();
    const plan = buildReminderPlan(state, state.now);
    const [scheduled, shared] = await Promise.all([
      reminders.scheduleAll(plan),
      sharedStore.writeSnapshot(buildSnapshot(state, plan.entries, state.now)),
    ]);
    const hasSchedulingFailed = !scheduled.ok && scheduled.error !== 'denied';
    if (hasSchedulingFailed) logWarning(`Scheduling the reminders failed: ${scheduled.error}`);
    if (!shared.ok) logWarning(`Writing the shared snapshot failed: ${shared.error}`);
    hasFailed = hasSchedulingFailed || !shared.ok;
    isSnapshotCurrent = shared.ok;
  };

  /** Changes that arrive during a run share one following run. */
  const requestRun = (): void => {
    if (isRunPending) return;
    isRunPending = true;
    lastRun = lastRun.then(synchronize).catch((error: unknown) => {
      hasFailed = true;
      logWarning(`Synchronization threw: ${String(error)}`);
    });
  };

  store.subscribe((state, previous) => {
    if (needsSynchronization(state, previous)) requestRun();
  });

  return {
    waitUntilIdle: () => lastRun,
    isSnapshotCurrent: () => isSnapshotCurrent,
    retryIfFailed: () => {
      if (hasFailed) requestRun();
    },
  };
};
