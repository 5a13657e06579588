import { evaluateAwards } from '../../domain/awards/evaluateAwards';
import type { Moment } from '../../domain/moment';
import { fail, succeed, type OperationResult } from '../../domain/result';
import type { EarnedAward, Settings, VowRecord } from '../../domain/schemas';
import { listRecordsEndingFrom, resetSummaryIfRunning } from '../../domain/vowStatus';
import type { StorageResult } from '../../services/types/keyValueStorage';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { resolveKey } from './storageKeys';
import {
  serializeAwards,
  serializeRecord,
  serializeSettings,
  type StoredValue,
} from './storedValues';

// Each commit writes to storage first and publishes only what was written.

const writeValue = (context: HandlerContext, value: StoredValue): Promise<StorageResult> =>
  context.services.storage.write(
    resolveKey(value.baseKey, context.getState().unreadableRecords),
    value.text,
  );

export const commitAwards = async (
  context: HandlerContext,
  awards: readonly EarnedAward[],
): Promise<StorageResult> => {
  const written = await writeValue(context, serializeAwards(awards));
  if (written.ok) context.setState({ awards });
  return written;
};

export const commitSettings = async (
  context: HandlerContext,
  settings: Settings,
): Promise<StorageResult> => {
  const written = await writeValue(context, serializeSettings(settings));
  if (written.ok) context.setState({ settings });
  return written;
};

/** Writes the changed records in order, stops at the first failure, and publishes once. */
export const commitRecords = async (
  context: HandlerContext,
  changedRecords: readonly VowRecord[],
  now: Moment,
): Promise<StorageResult> => {
  const { records, settings } = context.getState();
  const writtenRecords: VowRecord[] = [];
  let result: StorageResult = succeed();

  for (const changedRecord of changedRecords) {
    const record = resetSummaryIfRunning(changedRecord, settings, now);
    if (record === records.get(record.vow.id)) continue;
    result = await writeValue(context, serializeRecord(record));
    if (!result.ok) break;
    writtenRecords.push(record);
  }
  if (writtenRecords.length > 0) {
    const nextRecords = new Map(records);
    for (const record of writtenRecords) nextRecords.set(record.vow.id, record);
    context.setState({ records: nextRecords });
  }
  return result;
};

/**
 * Stores what follows from the records and the time: unseen summaries and awards. A failure is
 * only logged, because every later write and refresh repeats this step.
 */
export const commitDerivedData = async (context: HandlerContext, now: Moment): Promise<void> => {
  const runningRecords = listRecordsEndingFrom(context.getState().records, now.date);
  const summaries = await commitRecords(context, runningRecords, now);
  if (!summaries.ok)
    context.services.logWarning(`Resetting summarySeen failed: ${summaries.error}`);

  const awards = evaluateAwards(context.getState(), now);
  if (awards === context.getState().awards) return;
  const written = await commitAwards(context, awards);
  if (!written.ok) context.services.logWarning(`Writing the awards failed: ${written.error}`);
};

/** Commits `record` and what follows from it. */
export const commitRecord = async (
  context: HandlerContext,
  record: VowRecord,
  now: Moment,
): Promise<StorageResult> => {
  const written = await commitRecords(context, [record], now);
  if (written.ok) await commitDerivedData(context, now);
  return written;
};

/** Commits `settings` and what follows: the times and the tier decide when a vow ends. */
export const commitSettingsChange = async (
  context: HandlerContext,
  settings: Settings,
  now: Moment,
): Promise<StorageResult> => {
  const written = await commitSettings(context, settings);
  if (written.ok) await commitDerivedData(context, now);
  return written;
};

/** Queues a change to one vow: applies `transform` to its current record and commits the result. */
export const updateRecord = <Failure = never>(
  context: HandlerContext,
  vowId: string,
  transform: (record: VowRecord, now: Moment) => OperationResult<VowRecord, Failure>,
): Promise<WriteResult<void, Failure | 'vowNotFound'>> =>
  context.enqueue<void, Failure | 'vowNotFound'>(async (now) => {
    const record = context.getState().records.get(vowId);
    if (!record) return fail('vowNotFound');
    const transformed = transform(record, now);
    return transformed.ok ? commitRecord(context, transformed.value, now) : transformed;
  });
