import type { LocalDate } from '../../domain/localDate';
import { succeed } from '../../domain/result';
import type { DayResult } from '../../domain/schemas';
import {
  mergeSharedEvent,
  parseSharedEvent,
  SHARED_FORMAT_VERSION,
} from '../../domain/sharedEvents';
import type { SharedEventFile } from '../../services/types/sharedStore';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { updateRecord } from '../persistence/commits';
import { getVowKey, isKeyUnreadable } from '../persistence/storageKeys';

export interface SharedEventHandlers {
  /** Applies a tap on the Android widget, which runs in the app's own runtime. */
  answerFromWidget(
    vowId: string,
    date: LocalDate,
    result: DayResult,
  ): Promise<WriteResult<void, 'vowNotFound'>>;
}

/** Returns whether the file is settled and can be deleted. */
const mergeEventFile = async (context: HandlerContext, file: SharedEventFile): Promise<boolean> => {
  const event = parseSharedEvent(file.text);
  if (!event) {
    // The file stays, because a later version of the app may be able to read it.
    context.services.logWarning(`Shared event "${file.name}" is malformed and was skipped`);
    return false;
  }
  const merged = await updateRecord(context, event.vowId, (record) =>
    succeed(mergeSharedEvent(record, event)),
  );
  if (merged.ok) return true;
  const isVowUnreadable = isKeyUnreadable(
    getVowKey(event.vowId),
    context.getState().unreadableRecords,
  );
  return merged.error === 'vowNotFound' && !isVowUnreadable;
};

/** Merges the pending widget and watch events, and deletes each only after its write succeeded. */
export const mergePendingEvents = async (context: HandlerContext): Promise<void> => {
  const { sharedStore, logWarning } = context.services;
  const files = await sharedStore.readEvents();
  if (!files.ok) return logWarning(`Reading the shared events failed: ${files.error}`);

  const settledNames: string[] = [];
  for (const file of files.value) {
    if (await mergeEventFile(context, file)) settledNames.push(file.name);
  }
  if (settledNames.length === 0) return;

  // The widget overlays unread events, so the snapshot must contain them before they are deleted.
  await context.synchronizer.waitUntilIdle();
  if (!context.synchronizer.isSnapshotCurrent()) return;
  const deleted = await sharedStore.deleteEvents(settledNames);
  if (!deleted.ok) logWarning(`Deleting the shared events failed: ${deleted.error}`);
};

export const createSharedEventHandlers = (context: HandlerContext): SharedEventHandlers => ({
  answerFromWidget: async (vowId, date, result) => {
    const merged = await updateRecord(context, vowId, (record, now) =>
      succeed(
        mergeSharedEvent(record, {
          schemaVersion: SHARED_FORMAT_VERSION,
          type: 'answer',
          id: context.services.createId(),
          vowId,
          date,
          result,
          source: 'widget',
          answeredAt: now.timestamp,
          answeredOn: now.date,
        }),
      ),
    );
    // The headless task can be stopped once it returns, so the reminders are updated first.
    await context.synchronizer.waitUntilIdle();
    return merged;
  },
});
