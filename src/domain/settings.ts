import type { LocalTime } from './localDate';
import { fail, succeed, type OperationResult } from './result';
import { MAX_EXTRA_REMINDERS, type Look, type Settings, type Vow } from './schemas';

export const FREE_VOW_LIMIT = 4;
export const PLUS_VOW_LIMIT = 10;

export const DEFAULT_SETTINGS: Settings = {
  character: 'gentle',
  look: 'classic',
  theme: 'system',
  morningTime: '08:00',
  eveningTime: '21:00',
  extraReminders: [],
  hideVowNames: false,
  plus: false,
  onboarded: false,
};

/** The settings that a user can change. Only a purchase changes the tier. */
export type SettingsChange = Partial<Omit<Settings, 'plus' | 'purchaseId'>>;
export type SettingsError = 'plusRequired' | 'extraReminderLimit' | 'duplicateReminder';

export const getVowLimit = (settings: Settings): number =>
  settings.plus ? PLUS_VOW_LIMIT : FREE_VOW_LIMIT;

/** Without Plus, the stored look is kept but not applied. */
export const getEffectiveLook = (settings: Settings): Look =>
  settings.plus ? settings.look : DEFAULT_SETTINGS.look;

/** Without Plus, a vow's own time is kept but not applied. */
export const getCheckinTime = (vow: Pick<Vow, 'checkinTime'>, settings: Settings): LocalTime =>
  (settings.plus ? vow.checkinTime : undefined) ?? settings.eveningTime;

/** A check-in before noon asks about the previous date. */
export const isNextDayCheckin = (checkinTime: LocalTime): boolean => checkinTime < '12:00';

export const applySettingsChange = (
  settings: Settings,
  change: SettingsChange,
): OperationResult<Settings, SettingsError> => {
  const { look = DEFAULT_SETTINGS.look, extraReminders = settings.extraReminders } = change;
  if (!settings.plus && look !== DEFAULT_SETTINGS.look) return fail('plusRequired');
  if (extraReminders.length > MAX_EXTRA_REMINDERS) return fail('extraReminderLimit');
  if (change.extraReminders && new Set(extraReminders).size < extraReminders.length) {
    return fail('duplicateReminder');
  }
  // A whole `Settings` object is assignable to `SettingsChange`, so the tier is set last.
  const { plus, purchaseId } = settings;
  const sortedReminders = [...extraReminders].sort();
  return succeed({ ...settings, ...change, extraReminders: sortedReminders, plus, purchaseId });
};
