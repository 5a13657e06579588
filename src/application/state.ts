import type { LocalDate } from '../domain/localDate';
import type { Moment } from '../domain/moment';
import type { UserData } from '../domain/schemas';
import { DEFAULT_SETTINGS } from '../domain/settings';
import type { ReminderPermission } from '../services/types/reminders';

/** A question that a notification asked the app to show. */
export interface RequestedQuestion {
  date: LocalDate;
  vowIds: string[];
}

/** The outcome of a notification action, as a key under `reminderNotices` in the locale. */
export type ReminderNotice =
  | 'savedHeld'
  | 'savedSlipped'
  | 'alreadyAnswered'
  | 'outsideAnswerWindow'
  | 'vowNotFound'
  | 'storageFailed';

export interface StoreState extends UserData {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** The clock reading of the latest write or refresh. */
  now: Moment;
  isForeground: boolean;
  /** Counts completed launches and returns to the foreground. */
  activationCount: number;
  /** Undefined until the system has been asked. */
  reminderPermission: ReminderPermission | undefined;
  requestedQuestion: RequestedQuestion | undefined;
  reminderNotice: ReminderNotice | undefined;
  /** The confirmation of an action that was saved outside the foreground. */
  deferredNotice: { notice: ReminderNotice; epochMs: number } | undefined;
}

export const EMPTY_USER_DATA: UserData = {
  records: new Map(),
  settings: DEFAULT_SETTINGS,
  awards: [],
  unreadableRecords: [],
};

export const createInitialState = (now: Moment): StoreState => ({
  ...EMPTY_USER_DATA,
  loadStatus: 'loading',
  now,
  isForeground: false,
  activationCount: 0,
  reminderPermission: undefined,
  requestedQuestion: undefined,
  reminderNotice: undefined,
  deferredNotice: undefined,
});
