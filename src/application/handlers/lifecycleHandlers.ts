import { succeed } from '../../domain/result';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { commitDerivedData } from '../persistence/commits';
import { refreshEntitlement } from './purchaseHandlers';
import { publishDeferredNotice } from './reminderActionHandler';
import { mergePendingEvents } from './sharedEventHandlers';

export interface LifecycleHandlers {
  /** Loads the data if needed, reads the clock, and waits for the reminders and the snapshot. */
  refresh(): Promise<WriteResult>;
  /** Runs at launch, on each return to the foreground, and on Retry after a failed load. */
  activate(): Promise<void>;
  deactivate(): void;
  /** Shows the system prompt for notifications. */
  requestReminderPermission(): Promise<void>;
  /** Prompts if the system has never asked, and otherwise opens the system settings. */
  enableReminders(): Promise<void>;
  clearRequestedQuestion(): void;
  clearReminderNotice(): void;
}

export const createLifecycleHandlers = (context: HandlerContext): LifecycleHandlers => {
  const { reminders, backupFiles, logWarning } = context.services;

  const updateDerivedData = (): Promise<WriteResult> =>
    context.enqueue(async (now) => succeed(await commitDerivedData(context, now)));

  const requestReminderPermission = async (): Promise<void> => {
    const reminderPermission = await reminders.requestPermission();
    // A grant rebuilds the plan, and the prompt can stay open past a reminder's time.
    await updateDerivedData();
    context.setState({ reminderPermission });
  };

  /** A recipient can read a shared file after the sheet closes, so it is deleted a launch later. */
  const deleteCachedExports = async (): Promise<void> => {
    const deleted = await backupFiles.deleteCachedFiles();
    if (!deleted.ok) logWarning(`Deleting the cached exports failed: ${deleted.error}`);
  };

  return {
    refresh: async () => {
      const result = await updateDerivedData();
      context.synchronizer.retryIfFailed();
      await context.synchronizer.waitUntilIdle();
      return result;
    },

    activate: async () => {
      const isLaunch = context.getState().activationCount === 0;
      context.setState({ isForeground: true });
      publishDeferredNotice(context);
      await mergePendingEvents(context);
      if (!(await updateDerivedData()).ok) return;

      context.setState(({ activationCount }) => ({ activationCount: activationCount + 1 }));
      context.setState({ reminderPermission: await reminders.getPermission() });
      if (isLaunch) await deleteCachedExports();
      await refreshEntitlement(context);
      await context.synchronizer.waitUntilIdle();
    },

    deactivate: () => context.setState({ isForeground: false }),
    requestReminderPermission,
    enableReminders: () =>
      context.getState().reminderPermission === 'undetermined'
        ? requestReminderPermission()
        : reminders.openSystemSettings(),
    clearRequestedQuestion: () => context.setState({ requestedQuestion: undefined }),
    clearReminderNotice: () => context.setState({ reminderNotice: undefined }),
  };
};
