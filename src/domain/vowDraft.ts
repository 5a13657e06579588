import { shiftDate, type LocalDate, type LocalTime } from './localDate';
import type { Moment } from './moment';
import { fail, succeed, type OperationResult } from './result';
import type { Settings, TermLength, Topic, UserData, Vow, VowRecord } from './schemas';
import { isWithinLength, MAX_REASON_LENGTH, MAX_TITLE_LENGTH } from './text';
import { createEmptyRecord, reviseVow, termContainsEntries } from './vowRecord';
import { getVowStatus, isAtVowLimit } from './vowStatus';

/** The contents of the vow form. */
export interface VowDraft {
  topic: Topic;
  customTitle: string;
  reason: string;
  termDays: TermLength;
  startDate: LocalDate;
  checkinTime: LocalTime | undefined;
}

type DraftError =
  | 'titleRequired'
  | 'titleTooLong'
  | 'reasonTooLong'
  | 'startDateUnavailable'
  | 'startDateLocked'
  | 'termLocked'
  | 'plusRequired';
export type DraftErrors = Partial<Record<keyof VowDraft, DraftError>>;
export type VowError = DraftError | 'vowLimitReached' | 'vowEnded';

/** Why a schedule cannot change. `dayOneUsed` locks only the start date. */
export type ScheduleLock = 'dayOnePassed' | 'dayOneUsed';

export const createDraftFromVow = (vow: Vow): VowDraft => ({
  topic: vow.topic,
  customTitle: vow.customTitle ?? '',
  reason: vow.reason,
  termDays: vow.termDays,
  startDate: vow.startDate,
  checkinTime: vow.checkinTime,
});

export const listStartDates = (today: LocalDate): [LocalDate, LocalDate] => [
  today,
  shiftDate(today, 1),
];

export const findScheduleLock = (record: VowRecord, today: LocalDate): ScheduleLock | undefined => {
  if (today > record.vow.startDate) return 'dayOnePassed';
  if (record.dayEntries.length > 0 || record.journalEntries.length > 0) return 'dayOneUsed';
  return undefined;
};

const findScheduleErrors = (draft: VowDraft, today: LocalDate, record?: VowRecord): DraftErrors => {
  const errors: DraftErrors = {};
  const lock = record && findScheduleLock(record, today);

  if (draft.startDate !== record?.vow.startDate) {
    if (lock) errors.startDate = 'startDateLocked';
    else if (!listStartDates(today).includes(draft.startDate)) {
      errors.startDate = 'startDateUnavailable';
    }
  }
  if (record && draft.termDays !== record.vow.termDays) {
    // After the clock is set back, entries can lie beyond a shorter term even on day 1.
    const keepsEntries = termContainsEntries({ ...record.vow, termDays: draft.termDays }, record);
    if (lock === 'dayOnePassed' || !keepsEntries) errors.termDays = 'termLocked';
  }
  return errors;
};

/** Returns the error of each invalid field. `record` is the vow being edited, if any. */
export const validateDraft = (
  draft: VowDraft,
  settings: Settings,
  today: LocalDate,
  record?: VowRecord,
): DraftErrors => {
  const errors = findScheduleErrors(draft, today, record);
  if (draft.topic === 'custom') {
    if (draft.customTitle.trim() === '') errors.customTitle = 'titleRequired';
    if (!isWithinLength(draft.customTitle, MAX_TITLE_LENGTH)) errors.customTitle = 'titleTooLong';
  }
  if (!isWithinLength(draft.reason, MAX_REASON_LENGTH)) errors.reason = 'reasonTooLong';

  const setsCheckinTime =
    draft.checkinTime !== undefined && draft.checkinTime !== record?.vow.checkinTime;
  if (setsCheckinTime && !settings.plus) errors.checkinTime = 'plusRequired';
  return errors;
};

const getVowFields = (draft: VowDraft): Pick<Vow, keyof VowDraft> => ({
  ...draft,
  customTitle: draft.topic === 'custom' ? draft.customTitle.trim() : undefined,
  reason: draft.reason.trim(),
});

export const buildNewRecord = (
  { records, settings }: UserData,
  draft: VowDraft,
  vowId: string,
  now: Moment,
): OperationResult<VowRecord, VowError> => {
  if (isAtVowLimit(records, settings, now)) return fail('vowLimitReached');
  const [error] = Object.values(validateDraft(draft, settings, now.date));
  if (error) return fail(error);

  return succeed(
    createEmptyRecord({
      id: vowId,
      ...getVowFields(draft),
      summarySeen: false,
      complicationPinned: false,
      createdAt: now.timestamp,
      updatedAt: now.timestamp,
    }),
  );
};

export const applyDraft = (
  record: VowRecord,
  draft: VowDraft,
  settings: Settings,
  now: Moment,
): OperationResult<VowRecord, VowError> => {
  if (getVowStatus(record, settings, now) === 'ended') return fail('vowEnded');
  const [error] = Object.values(validateDraft(draft, settings, now.date, record));
  return error ? fail(error) : succeed(reviseVow(record, getVowFields(draft), now));
};
