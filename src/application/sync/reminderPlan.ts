import type { LocalDate } from '../../domain/localDate';
import { selectMessage } from '../../domain/messages';
import type { Moment } from '../../domain/moment';
import { isReminderObsolete, type ReminderPayload } from '../../domain/reminders/reminderPayload';
import { planReminderSlots } from '../../domain/reminders/reminderSlots';
import type { UserData } from '../../domain/schemas';
import { i18n } from '../../i18n';
import type { ReminderContent, ReminderPlan } from '../../services/types/reminders';
import { getVowMessage, getVowTitle } from '../vowText';

type PlanData = Pick<UserData, 'records' | 'settings'>;

const APP_NAME = i18n.t('common.appName');

const renderContent = (
  payload: ReminderPayload,
  deliveryDate: LocalDate,
  { records, settings }: PlanData,
): ReminderContent => {
  const { date, vowIds } = payload;
  // A check-in before noon asks about the previous date, and must not say "today".
  const kind = payload.kind === 'evening' && date < deliveryDate ? 'yesterday' : payload.kind;
  const { character, hideVowNames } = settings;
  const vows = (hideVowNames ? [] : vowIds)
    .map((vowId) => records.get(vowId)?.vow)
    .filter((vow) => vow !== undefined);
  const title = vows.map(getVowTitle).join(' · ') || APP_NAME;
  const onlyVow = vows.length === 1 ? vows[0] : undefined;

  if (kind === 'extra' || kind === 'summaryReady' || kind === 'renewal') {
    return { title, payload, body: selectMessage({ character, key: kind, date }) };
  }
  const body = onlyVow
    ? getVowMessage(character, kind, onlyVow, date)
    : selectMessage({ character, key: `${kind}.untitled`, date });
  return { title, payload, body };
};

/** Adds the companion's text to the planned slots. It is a pure function of its arguments. */
export const buildReminderPlan = (data: PlanData, now: Moment): ReminderPlan => {
  const entries = planReminderSlots(data.records, data.settings, now).map(
    ({ id, date, time, payload, answeredPayload }) => {
      const { title, body } = renderContent(payload, date, data);
      const answeredContent = answeredPayload && renderContent(answeredPayload, date, data);
      return { id, date, time, title, body, payload, answeredContent };
    },
  );
  return {
    entries,
    createdAt: now,
    // Any title other than the app's name contains a vow's name.
    isObsolete: (payload, title) =>
      isReminderObsolete(payload, data.records) ||
      (data.settings.hideVowNames && title !== APP_NAME),
  };
};
