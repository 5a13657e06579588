import { MAX_BACKUP_BYTES, serializeBackup } from '../../domain/backup/backupFormat';
import { mergeBackup, type MergeError } from '../../domain/backup/mergeBackup';
import { parseBackup, type Backup, type BackupError } from '../../domain/backup/parseBackup';
import type { Moment } from '../../domain/moment';
import { fail, succeed, type OperationResult } from '../../domain/result';
import type { UserData } from '../../domain/schemas';
import { listRecords } from '../../domain/vowStatus';
import type { PickFileError } from '../../services/types/backupFiles';
import { loadUserData, type HandlerContext, type WriteResult } from '../handlerContext';
import {
  commitAwards,
  commitDerivedData,
  commitRecords,
  commitSettings,
} from '../persistence/commits';
import { EMPTY_USER_DATA } from '../state';
import { refreshEntitlement } from './purchaseHandlers';

type PickBackupError = BackupError | { cause: PickFileError };

export interface DataHandlers {
  exportData(): Promise<WriteResult<void, 'exportFailed'>>;
  /** Lets the user pick a file and validates it. Nothing is stored. */
  pickBackup(): Promise<OperationResult<Backup, PickBackupError>>;
  /** Merges `backup`. After a failed write, importing it again completes the merge. */
  importBackup(backup: Backup): Promise<WriteResult<void, MergeError>>;
  deleteAllData(): Promise<WriteResult<void, 'deleteFailed'>>;
}

const commitImport = async (
  context: HandlerContext,
  merged: UserData,
  now: Moment,
): Promise<WriteResult> => {
  // The settings come first, because the evening time decides which vows have ended.
  let result: WriteResult = succeed();
  if (merged.settings !== context.getState().settings) {
    result = await commitSettings(context, merged.settings);
  }
  // Unpinned vows come before the pinned one, so that a failed write never leaves two pinned.
  const records = [...listRecords(merged.records)].sort(
    (left, right) => Number(left.vow.complicationPinned) - Number(right.vow.complicationPinned),
  );
  if (result.ok) result = await commitRecords(context, records, now);
  if (result.ok) result = await commitAwards(context, merged.awards);
  await commitDerivedData(context, now);
  return result;
};

/** Removes the copies outside storage first, so that a failure leaves the data and can be retried. */
const eraseEverything = async (
  context: HandlerContext,
): Promise<WriteResult<void, 'deleteFailed'>> => {
  const { storage, sharedStore, reminders, backupFiles } = context.services;
  await context.synchronizer.waitUntilIdle();
  const cleanups = await Promise.all([
    backupFiles.deleteCachedFiles(),
    reminders.cancelAll(),
    sharedStore.clear(),
  ]);
  const stored = cleanups.every((cleanup) => cleanup.ok) ? await storage.readAll() : undefined;
  const removed = stored?.ok ? await storage.remove(Array.from(stored.value.keys())) : undefined;
  if (!removed?.ok) {
    // Reloading shows what a partial removal left, and restores its reminders and snapshot.
    await loadUserData(context);
    return fail('deleteFailed');
  }
  context.setState({ ...EMPTY_USER_DATA, requestedQuestion: undefined, reminderNotice: undefined });
  return succeed();
};

export const createDataHandlers = (context: HandlerContext): DataHandlers => {
  const { backupFiles } = context.services;
  return {
    exportData: async () => {
      const file = await context.enqueue(async (now) =>
        succeed({
          name: `vowfire-${now.date}.json`,
          text: serializeBackup(context.getState(), now),
        }),
      );
      return file.ok ? backupFiles.shareFile(file.value.name, file.value.text) : file;
    },

    pickBackup: async () => {
      const text = await backupFiles.pickFile(MAX_BACKUP_BYTES);
      return text.ok ? parseBackup(text.value) : fail({ cause: text.error });
    },

    importBackup: (backup) =>
      context.enqueue<void, MergeError>(async (now) => {
        const merged = mergeBackup(context.getState(), backup);
        return merged.ok ? commitImport(context, merged.value, now) : merged;
      }),

    deleteAllData: async () => {
      const result = await context.enqueue(() => eraseEverything(context));
      // The store can take seconds to answer, and onboarding does not wait for it.
      if (result.ok) void refreshEntitlement(context);
      return result;
    },
  };
};
