import { countSlipsByWeekday, listHistoryDates } from '../domain/insights';
import { searchJournal, type JournalSearchItem } from '../domain/journalSearch';
import type { LocalDate } from '../domain/localDate';
import { fail, succeed, type OperationResult } from '../domain/result';
import type { UserData, VowRecord } from '../domain/schemas';
import {
  getVowStatus,
  isAtVowLimit,
  listCurrentRecords,
  listEndedRecords,
  listRecords,
} from '../domain/vowStatus';
import type { StoreState } from './state';

type TierData = Pick<UserData, 'records' | 'settings'>;
export type PlusResult<Value> = OperationResult<Value, 'plusRequired'>;

export const selectCurrentRecords = ({ records, settings, now }: StoreState): VowRecord[] =>
  listCurrentRecords(records, settings, now);

export const selectActiveRecords = (state: StoreState): VowRecord[] =>
  selectCurrentRecords(state).filter(
    (record) => getVowStatus(record, state.settings, state.now) === 'active',
  );

export const selectEndedRecords = ({ records, settings, now }: StoreState): VowRecord[] =>
  listEndedRecords(records, settings, now);

export const selectIsAtVowLimit = ({ records, settings, now }: StoreState): boolean =>
  isAtVowLimit(records, settings, now);

const runPlusQuery = <Value>(
  { records, settings }: TierData,
  query: (records: readonly VowRecord[]) => Value,
): PlusResult<Value> =>
  settings.plus ? succeed(query(listRecords(records))) : fail('plusRequired');

export const selectSlipsByWeekday = (data: TierData): PlusResult<number[]> =>
  runPlusQuery(data, countSlipsByWeekday);

export const selectHistoryDates = (data: TierData, today: LocalDate): PlusResult<LocalDate[]> =>
  runPlusQuery(data, (records) => listHistoryDates(records, today));

export const selectJournalMatches = (
  data: TierData,
  query: string,
): PlusResult<JournalSearchItem[]> =>
  runPlusQuery(data, (records) => searchJournal(records, query));
