import * as v from 'valibot';
import { mergeCravingSessions } from '../craving';
import type { Timestamp } from '../moment';
import { fail, succeed, type OperationResult } from '../result';
import { SCHEMA_VERSION, type UserData, type VowRecord } from '../schemas';
import {
  compareByDate,
  createEmptyRecord,
  findRecordDefect,
  type RecordDefect,
} from '../vowRecord';
import { backupFileSchema, type BackupFile } from './backupFormat';

/** The validated contents of an export file. */
export interface Backup extends UserData {
  exportedAt: Timestamp;
}

export type BackupError =
  | { cause: 'notAnExport' | 'incomplete' | 'newerVersion' | 'duplicateVow' | 'tooManySessions' }
  | { cause: RecordDefect }
  | { cause: 'invalidField'; path: string };

/** Keeps a vow's storage value below the 2 MB above which Android cannot read it back. */
const MAX_SESSIONS_PER_VOW = 5000;

const jsonTextSchema = v.pipe(v.string(), v.parseJson());
/** The keys that identify an export of any version. */
const envelopeSchema = v.object({ schemaVersion: v.number(), vows: v.unknown() });

const groupByVow = (file: BackupFile): OperationResult<Map<string, VowRecord>, BackupError> => {
  const records = new Map(file.vows.map((vow) => [vow.id, createEmptyRecord(vow)]));
  if (records.size < file.vows.length) return fail({ cause: 'duplicateVow' });

  const childLists = [
    file.dayEntries,
    file.clearedAnswers,
    file.journalEntries,
    file.cravingSessions,
  ];
  if (childLists.some((items) => items.some(({ vowId }) => !records.has(vowId)))) {
    return fail({ cause: 'unknownVow' });
  }
  for (const item of file.dayEntries) records.get(item.vowId)?.dayEntries.push(item);
  for (const item of file.clearedAnswers) records.get(item.vowId)?.clearedAnswers.push(item);
  for (const item of file.journalEntries) records.get(item.vowId)?.journalEntries.push(item);
  for (const item of file.cravingSessions) records.get(item.vowId)?.cravingSessions.push(item);

  for (const record of records.values()) {
    record.dayEntries.sort(compareByDate);
    record.clearedAnswers.sort(compareByDate);
    record.journalEntries.sort(compareByDate);
    // Merging into no sessions sorts them and joins the copies of one id.
    const { cravingSessions } = mergeCravingSessions(
      createEmptyRecord(record.vow),
      record.cravingSessions,
    );
    record.cravingSessions = cravingSessions;
    const defect = findRecordDefect(record);
    if (defect) return fail({ cause: defect });
    if (record.cravingSessions.length > MAX_SESSIONS_PER_VOW) {
      return fail({ cause: 'tooManySessions' });
    }
  }
  return succeed(records);
};

/** Validates the whole of an export file. */
export const parseBackup = (text: string): OperationResult<Backup, BackupError> => {
  // `trim` also removes a byte-order mark.
  const json = v.safeParse(jsonTextSchema, text.trim());
  if (!json.success) {
    return fail({ cause: text.includes('"exportedAt"') ? 'incomplete' : 'notAnExport' });
  }
  if (!v.is(envelopeSchema, json.output)) return fail({ cause: 'notAnExport' });
  if (json.output.schemaVersion > SCHEMA_VERSION) return fail({ cause: 'newerVersion' });

  const file = v.safeParse(backupFileSchema, json.output, { abortEarly: true });
  if (!file.success)
    return fail({ cause: 'invalidField', path: v.getDotPath(file.issues[0]) ?? '' });

  const records = groupByVow(file.output);
  if (!records.ok) return records;
  const { exportedAt, settings, awards, unreadableRecords } = file.output;
  return succeed({ exportedAt, settings, awards, unreadableRecords, records: records.value });
};
