import { findRevision, getRevisionTime } from '../../domain/answers';
import { BREATH_PHASE_SEC, CRAVING_DURATION_SEC } from '../../domain/craving';
import { shiftDate, type LocalDate } from '../../domain/localDate';
import { memoizeByReference } from '../../domain/memoize';
import type { Moment } from '../../domain/moment';
import { isQuestion } from '../../domain/reminders/reminderPayload';
import type { Settings, UserData, Vow, VowRecord } from '../../domain/schemas';
import { getEffectiveLook } from '../../domain/settings';
import { SHARED_FORMAT_VERSION } from '../../domain/sharedEvents';
import type { SharedSnapshot, SnapshotDay, SnapshotVow } from '../../domain/sharedSnapshot';
import { getStage } from '../../domain/stage';
import { listTermDates } from '../../domain/term';
import { findDayEntry } from '../../domain/vowRecord';
import { listEndedRecords, listRecordsEndingFrom } from '../../domain/vowStatus';
import { buildWidgetTimeline } from '../../domain/widgetTimeline';
import { i18n } from '../../i18n';
import type { PlannedReminder } from '../../services/types/reminders';
import { getVowMessage, getVowTitle } from '../vowText';

type SnapshotData = Pick<UserData, 'records' | 'settings'>;

// Translating is the slowest part of a snapshot, and the language is fixed while the app runs.
const WIDGET_TEXT = i18n.t('widget', { returnObjects: true });
const STAGE_NAMES = i18n.t('stages', { returnObjects: true });

const listLabelledDays = memoizeByReference((vow: Vow): SnapshotDay[] =>
  listTermDates(vow).map((date, index) => ({
    date,
    number: index + 1,
    label: i18n.t('common.dayOfTerm', { day: index + 1, term: vow.termDays }),
  })),
);

const buildDays = (record: VowRecord, firstDate: LocalDate): SnapshotDay[] =>
  listLabelledDays(record.vow)
    .filter(({ date }) => date >= firstDate)
    .map((day) => {
      const revision = findRevision(record, day.date);
      if (!revision) return day;
      const result = findDayEntry(record, day.date)?.result;
      return { ...day, result, revisedAt: getRevisionTime(revision) };
    });

const buildVow = (record: VowRecord, settings: Settings, today: LocalDate): SnapshotVow => {
  const { vow } = record;
  const stage = getStage(record);
  return {
    id: vow.id,
    title: getVowTitle(vow),
    publicTitle: settings.hideVowNames ? WIDGET_TEXT.hiddenTitle : getVowTitle(vow),
    reason: vow.reason || getVowMessage(settings.character, 'craving', vow, today),
    termDays: vow.termDays,
    stage,
    stageName: STAGE_NAMES[stage],
    days: buildDays(record, shiftDate(today, -1)),
  };
};

/** Returns the vows with an answerable day, or else the oldest one with an unseen summary. */
const listSnapshotRecords = ({ records, settings }: SnapshotData, now: Moment): VowRecord[] => {
  const recentRecords = listRecordsEndingFrom(records, shiftDate(now.date, -1));
  if (recentRecords.length > 0) return recentRecords;
  return listEndedRecords(records, settings, now)
    .filter(({ vow }) => !vow.summarySeen)
    .slice(0, 1);
};

export const buildSnapshot = (
  data: SnapshotData,
  plannedReminders: PlannedReminder[],
  now: Moment,
): SharedSnapshot => {
  const records = listSnapshotRecords(data, now);
  return {
    schemaVersion: SHARED_FORMAT_VERSION,
    generatedAt: now.timestamp,
    character: data.settings.character,
    look: getEffectiveLook(data.settings),
    breathing: {
      durationSec: CRAVING_DURATION_SEC,
      inhaleSec: BREATH_PHASE_SEC.inhale,
      holdSec: BREATH_PHASE_SEC.hold,
      exhaleSec: BREATH_PHASE_SEC.exhale,
    },
    text: WIDGET_TEXT,
    vows: records.map((record) => buildVow(record, data.settings, now.date)),
    timeline: buildWidgetTimeline(records, now.date),
    reminders: plannedReminders
      .filter(({ payload }) => isQuestion(payload))
      .map(({ id, payload: { date, vowIds }, answeredContent }) => ({
        id,
        date,
        vowIds,
        answeredContent,
      })),
  };
};
