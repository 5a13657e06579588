import { listPinnedRecords } from '../../domain/complication';
import { fail, succeed } from '../../domain/result';
import { applyDraft, buildNewRecord, type VowDraft, type VowError } from '../../domain/vowDraft';
import { reviseVow } from '../../domain/vowRecord';
import { listRecords } from '../../domain/vowStatus';
import type { HandlerContext, WriteResult } from '../handlerContext';
import {
  commitDerivedData,
  commitRecord,
  commitRecords,
  updateRecord,
} from '../persistence/commits';
import { getVowKey, resolveKey } from '../persistence/storageKeys';

export interface VowHandlers {
  /** Returns the id of the new vow. */
  createVow(draft: VowDraft): Promise<WriteResult<string, VowError>>;
  editVow(vowId: string, draft: VowDraft): Promise<WriteResult<void, VowError | 'vowNotFound'>>;
  deleteVow(vowId: string): Promise<WriteResult>;
  markSummarySeen(vowId: string): Promise<WriteResult<void, 'vowNotFound'>>;
  setComplicationPinned(
    vowId: string,
    isPinned: boolean,
  ): Promise<WriteResult<void, 'vowNotFound'>>;
}

export const createVowHandlers = (context: HandlerContext): VowHandlers => ({
  createVow: (draft) =>
    context.enqueue<string, VowError>(async (now) => {
      const vowId = context.services.createId();
      const record = buildNewRecord(context.getState(), draft, vowId, now);
      if (!record.ok) return record;
      const written = await commitRecord(context, record.value, now);
      return written.ok ? succeed(vowId) : written;
    }),

  editVow: (vowId, draft) =>
    updateRecord(context, vowId, (record, now) =>
      applyDraft(record, draft, context.getState().settings, now),
    ),

  deleteVow: (vowId) =>
    context.enqueue(async (now) => {
      const key = resolveKey(getVowKey(vowId), context.getState().unreadableRecords);
      const removed = await context.services.storage.remove([key]);
      if (!removed.ok) return removed;

      const records = new Map(context.getState().records);
      records.delete(vowId);
      context.setState({ records });
      await commitDerivedData(context, now);
      return removed;
    }),

  markSummarySeen: (vowId) =>
    updateRecord(context, vowId, (record, now) =>
      succeed(record.vow.summarySeen ? record : reviseVow(record, { summarySeen: true }, now)),
    ),

  setComplicationPinned: (vowId, isPinned) =>
    context.enqueue<void, 'vowNotFound'>(async (now) => {
      const { records } = context.getState();
      const record = records.get(vowId);
      if (!record) return fail('vowNotFound');

      // Unpinning comes first, so that a failed write never leaves two pinned vows.
      const unpinnedRecords = listPinnedRecords(listRecords(records))
        .filter((other) => isPinned && other !== record)
        .map((other) => reviseVow(other, { complicationPinned: false }, now));
      const changedRecord = reviseVow(record, { complicationPinned: isPinned }, now);
      return commitRecords(context, [...unpinnedRecords, changedRecord], now);
    }),
});
