import { applyAnswer } from '../../domain/answers';
import type { Moment } from '../../domain/moment';
import { isQuestion, type ReminderPayload } from '../../domain/reminders/reminderPayload';
import { fail, succeed } from '../../domain/result';
import type { DayResult, VowRecord } from '../../domain/schemas';
import { canAnswerDate } from '../../domain/term';
import { findDayEntry, isDayOpen } from '../../domain/vowRecord';
import { i18n } from '../../i18n';
import type { ReminderAction } from '../../services/types/reminders';
import type { HandlerContext, WriteResult } from '../handlerContext';
import { commitDerivedData, commitRecords } from '../persistence/commits';
import type { ReminderNotice } from '../state';
import { mergePendingEvents } from './sharedEventHandlers';

type Refusal = 'alreadyAnswered' | 'outsideAnswerWindow' | 'vowNotFound';
type ActionResult = WriteResult<ReminderNotice | undefined, Refusal>;

const MAX_NOTICE_AGE_MS = 5000;

/** Answers only the open days, so a duplicate delivery changes nothing. */
const answerOpenDays = async (
  context: HandlerContext,
  records: VowRecord[],
  { kind, date, result }: ReminderPayload & { result: DayResult },
  now: Moment,
): Promise<ActionResult> => {
  const source = kind === 'yesterday' ? 'morningPrompt' : 'app';
  const answeredRecords = records
    .filter((record) => isDayOpen(record, date))
    .map((record) =>
      applyAnswer(record, { date, result, source }, context.services.createId(), now),
    )
    .flatMap((answered) => (answered.ok ? [answered.value] : []));

  if (answeredRecords.length === 0) {
    const isDuplicate = records.every((record) => findDayEntry(record, date)?.result === result);
    return isDuplicate ? succeed(undefined) : fail('alreadyAnswered');
  }
  const written = await commitRecords(context, answeredRecords, now);
  await commitDerivedData(context, now);
  if (!written.ok) return written;
  return succeed(result === 'held' ? 'savedHeld' : 'savedSlipped');
};

const applyAction = async (
  context: HandlerContext,
  { type, payload }: ReminderAction,
  now: Moment,
): Promise<ActionResult> => {
  const storedRecords = payload.vowIds.flatMap((id) => context.getState().records.get(id) ?? []);
  if (storedRecords.length === 0) return fail('vowNotFound');
  const records = storedRecords.filter(({ vow }) => canAnswerDate(vow, payload.date, now.date));
  if (records.length === 0) return fail('outsideAnswerWindow');

  // Slipped on a grouped question does not say which vow slipped.
  if (type === 'open' || (type === 'slipped' && payload.vowIds.length > 1)) {
    const vowIds = records.map(({ vow }) => vow.id);
    context.setState({ requestedQuestion: { date: payload.date, vowIds } });
    return succeed(undefined);
  }
  return answerOpenDays(context, records, { ...payload, result: type }, now);
};

/** Applies a notification action, whether the app is open, in the background or was killed. */
export const handleReminderAction = async (
  context: HandlerContext,
  action: ReminderAction,
): Promise<void> => {
  if (!isQuestion(action.payload)) return;

  // An answer from the widget or the watch may already have closed the day.
  await mergePendingEvents(context);
  const result = await context.enqueue((now) => applyAction(context, action, now));

  if (context.getState().isForeground) {
    const reminderNotice = result.ok ? result.value : result.error;
    if (reminderNotice) context.setState({ reminderNotice });
  } else if (!result.ok) {
    const body = i18n.t(`reminderNotices.${result.error}`);
    await context.services.reminders.replaceWithMessage(action.reminderId, body);
  } else if (result.value) {
    const epochMs = context.services.clock.getEpochMs();
    context.setState({ deferredNotice: { notice: result.value, epochMs } });
  }
  await context.synchronizer.waitUntilIdle();
};

/** An iOS action opens the app and can finish first, so a recent confirmation is still shown. */
export const publishDeferredNotice = ({ getState, setState, services }: HandlerContext): void => {
  const { deferredNotice } = getState();
  if (!deferredNotice) return;
  const isRecent = services.clock.getEpochMs() - deferredNotice.epochMs <= MAX_NOTICE_AGE_MS;
  setState({
    deferredNotice: undefined,
    reminderNotice: isRecent ? deferredNotice.notice : undefined,
  });
};
