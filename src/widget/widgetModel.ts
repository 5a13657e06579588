import type { CompanionAppearance } from '../components/companion/companionArt';
import { getDateParts, type LocalDate } from '../domain/localDate';
import type { DayResult } from '../domain/schemas';
import type { SharedSnapshot, SnapshotVow } from '../domain/sharedSnapshot';
import { i18n } from '../i18n';

// No model contains a title, topic or reason, because other apps can read the widget's image.

export interface DayWidgetModel {
  kind: 'day';
  companion: CompanionAppearance;
  vowId: string;
  /** The date that Held and Slipped answer. It is displayed, because the image can outlive it. */
  date: LocalDate;
  dateLabel: string;
  dayLabel: string;
  stageName: string;
  /** The day number as a fraction of the term. */
  progress: number;
  /** The answer that is displayed in place of the buttons. */
  result: DayResult | undefined;
  statusText: string;
  hasSaveFailed: boolean;
}

export interface MessageWidgetModel {
  kind: 'noVow' | 'scheduled' | 'ended' | 'loadFailed';
  companion: CompanionAppearance;
  title: string;
  body: string;
}

export type WidgetModel = DayWidgetModel | MessageWidgetModel;

/** A tap on Held or Slipped that the next image responds to. */
export interface TapOutcome {
  date: LocalDate;
  result: DayResult;
  isSaved: boolean;
}

const DEFAULT_COMPANION: CompanionAppearance = { stage: 'spark', face: 'calm', look: 'classic' };

const formatShortDate = (date: LocalDate): string =>
  new Intl.DateTimeFormat(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  }).format(Date.UTC(...getDateParts(date)));

export const buildMessageModel = (
  kind: MessageWidgetModel['kind'],
  companion = DEFAULT_COMPANION,
): MessageWidgetModel => ({
  kind,
  companion,
  title: i18n.t(`widget.${kind}Title`),
  body: i18n.t(`widget.${kind}Body`),
});

const buildDayModel = (
  vow: SnapshotVow,
  date: LocalDate,
  companion: CompanionAppearance,
): WidgetModel => {
  const day = vow.days.find((candidate) => candidate.date === date);
  if (!day) return buildMessageModel('loadFailed', companion);
  return {
    kind: 'day',
    companion: day.result === 'held' ? { ...companion, face: 'happy' } : companion,
    vowId: vow.id,
    date,
    dateLabel: formatShortDate(date),
    dayLabel: day.label,
    stageName: vow.stageName,
    progress: day.number / vow.termDays,
    result: day.result,
    statusText: i18n.t(day.result ? `widget.${day.result}Today` : 'widget.todayQuestion'),
    hasSaveFailed: false,
  };
};

/** Returns what the widget displays on `date`. */
export const buildWidgetModel = (snapshot: SharedSnapshot, date: LocalDate): WidgetModel => {
  const { timeline, vows, character, look } = snapshot;
  const entry = timeline.filter((candidate) => candidate.date <= date).pop() ?? timeline[0];
  const vow = vows.find(({ id }) => id === entry?.widgetVowId);
  const companion: CompanionAppearance = { stage: vow?.stage ?? 'spark', face: character, look };

  if (!entry || !vow) return buildMessageModel('noVow', companion);
  return entry.phase === 'active'
    ? buildDayModel(vow, date, companion)
    : buildMessageModel(entry.phase, companion);
};

/**
 * Reports a failed write, or confirms an answer to an earlier date. The confirmation replaces the
 * buttons until the next refresh, so that a second tap after midnight cannot answer the new day.
 */
export const applyTapOutcome = (model: WidgetModel, tap: TapOutcome): WidgetModel => {
  const notSavedText = i18n.t('widget.answerNotSaved');
  if (model.kind !== 'day') return tap.isSaved ? model : { ...model, body: notSavedText };
  if (!tap.isSaved) {
    return { ...model, result: undefined, statusText: notSavedText, hasSaveFailed: true };
  }
  if (tap.date === model.date) return model;
  const statusText = `${i18n.t(`widget.${tap.result}`)} · ${formatShortDate(tap.date)}`;
  return { ...model, result: tap.result, statusText };
};
