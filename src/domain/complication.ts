import type { VowRecord } from './schemas';
import { compareStrings } from './text';

/** Returns the pinned vows, most recently changed first. Only a merge can produce several. */
export const listPinnedRecords = (records: readonly VowRecord[]): VowRecord[] =>
  records
    .filter(({ vow }) => vow.complicationPinned)
    .sort(
      ({ vow: left }, { vow: right }) =>
        compareStrings(right.updatedAt, left.updatedAt) || compareStrings(left.id, right.id),
    );
