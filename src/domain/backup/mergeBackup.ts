import { mergeRevision } from '../answers';
import { listPinnedRecords } from '../complication';
import { mergeCravingSessions } from '../craving';
import { findJournalEntry } from '../journal';
import { fail, succeed, type OperationResult } from '../result';
import {
  AWARD_KEYS,
  type EarnedAward,
  type JournalEntry,
  type Settings,
  type UserData,
  type VowRecord,
} from '../schemas';
import { termContainsEntries, upsertByDate } from '../vowRecord';
import type { Backup } from './parseBackup';

export type MergeError = 'scheduleConflict';

const mergeJournalEntry = (record: VowRecord, entry: JournalEntry): VowRecord => {
  const stored = findJournalEntry(record, entry.date);
  if (stored && stored.updatedAt >= entry.updatedAt) return record;
  return { ...record, journalEntries: upsertByDate(record.journalEntries, entry) };
};

/** Returns `stored` itself if `imported` adds nothing. */
const mergeRecord = (
  stored: VowRecord,
  imported: VowRecord,
): OperationResult<VowRecord, MergeError> => {
  let merged = [...imported.dayEntries, ...imported.clearedAnswers].reduce(mergeRevision, stored);
  merged = imported.journalEntries.reduce(mergeJournalEntry, merged);
  merged = mergeCravingSessions(merged, imported.cravingSessions);

  const [newerVow, olderVow] =
    imported.vow.updatedAt > stored.vow.updatedAt
      ? [imported.vow, stored.vow]
      : [stored.vow, imported.vow];
  // The older schedule stays if the newer one would exclude an answer or a journal line.
  const vow = [
    newerVow,
    { ...newerVow, startDate: olderVow.startDate, termDays: olderVow.termDays },
  ].find((candidate) => termContainsEntries(candidate, merged));
  if (!vow) return fail('scheduleConflict');
  return succeed(vow === merged.vow ? merged : { ...merged, vow });
};

const mergeAwards = (
  stored: readonly EarnedAward[],
  imported: readonly EarnedAward[],
): EarnedAward[] =>
  AWARD_KEYS.flatMap((awardKey) => {
    const copies = [...stored, ...imported].filter((award) => award.awardKey === awardKey);
    if (copies.length === 0) return [];
    const earliest = copies.reduce((left, right) =>
      right.earnedAt < left.earnedAt ? right : left,
    );
    return [{ ...earliest, shown: copies.some((award) => award.shown) }];
  });

/** Only a fresh install takes the imported settings. It still finishes onboarding. */
const mergeSettings = (stored: Settings, imported: Settings): Settings =>
  stored.onboarded
    ? stored
    : { ...imported, plus: stored.plus, purchaseId: stored.purchaseId, onboarded: false };

/** Merges idempotently, and removes no vow. A record that does not change keeps its identity. */
export const mergeBackup = (
  data: UserData,
  backup: Backup,
): OperationResult<UserData, MergeError> => {
  const records = new Map(data.records);
  for (const [vowId, imported] of backup.records) {
    const stored = records.get(vowId);
    const merged = stored ? mergeRecord(stored, imported) : succeed(imported);
    if (!merged.ok) return merged;
    records.set(vowId, merged.value);
  }
  for (const record of listPinnedRecords(Array.from(records.values())).slice(1)) {
    records.set(record.vow.id, { ...record, vow: { ...record.vow, complicationPinned: false } });
  }
  return succeed({
    records,
    settings: mergeSettings(data.settings, backup.settings),
    awards: mergeAwards(data.awards, backup.awards),
    unreadableRecords: data.unreadableRecords,
  });
};
