import * as v from 'valibot';
import type { Moment } from '../moment';
import {
  clearedAnswerSchema,
  cravingSessionSchema,
  dayEntrySchema,
  earnedAwardSchema,
  journalEntrySchema,
  SCHEMA_VERSION,
  settingsSchema,
  timestampSchema,
  unreadableRecordSchema,
  vowSchema,
  type UserData,
} from '../schemas';
import { getVowStatus, listRecords } from '../vowStatus';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

/** A vow's `status` is derived, so the export writes it and the import ignores it. */
export const backupFileSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  settings: settingsSchema,
  vows: v.array(vowSchema),
  dayEntries: v.array(dayEntrySchema),
  journalEntries: v.array(journalEntrySchema),
  cravingSessions: v.array(cravingSessionSchema),
  awards: v.array(earnedAwardSchema),
  clearedAnswers: v.array(clearedAnswerSchema),
  unreadableRecords: v.array(unreadableRecordSchema),
});

export type BackupFile = v.InferOutput<typeof backupFileSchema>;

export const serializeBackup = (data: UserData, now: Moment): string => {
  const records = listRecords(data.records);
  const file: BackupFile = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt: now.timestamp,
    // The purchase id is a store credential on Android, and an import never uses it.
    settings: { ...data.settings, purchaseId: undefined },
    vows: records.map((record) => ({
      ...record.vow,
      status: getVowStatus(record, data.settings, now),
    })),
    dayEntries: records.flatMap((record) => record.dayEntries),
    journalEntries: records.flatMap((record) => record.journalEntries),
    cravingSessions: records.flatMap((record) => record.cravingSessions),
    awards: [...data.awards],
    clearedAnswers: records.flatMap((record) => record.clearedAnswers),
    unreadableRecords: [...data.unreadableRecords],
  };
  return JSON.stringify(file, null, 2);
};
