import type { LocalDate, LocalTime } from '../../domain/localDate';
import type { Moment } from '../../domain/moment';
import type { ReminderPayload } from '../../domain/reminders/reminderPayload';
import type { OperationResult } from '../../domain/result';
import type { DayResult } from '../../domain/schemas';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderContent {
  title: string;
  body: string;
  payload: ReminderPayload;
}

/** A one-shot notification at a wall-clock date and time. `id` is `<date>T<time>`. */
export interface PlannedReminder extends ReminderContent {
  id: string;
  date: LocalDate;
  time: LocalTime;
  /** The statement that replaces a morning question once the iOS widget has answered its vows. */
  answeredContent?: ReminderContent;
}

export interface ReminderPlan {
  /** The future notifications in time order. */
  entries: PlannedReminder[];
  createdAt: Moment;
  /** Returns whether a delivered or overdue notification should be removed. */
  isObsolete(payload: ReminderPayload, title: string | null): boolean;
}

export interface ReminderAction {
  reminderId: string;
  /** `open` is a tap on the body. */
  type: DayResult | 'open';
  payload: ReminderPayload;
}

export interface Reminders {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<ReminderPermission>;
  openSystemSettings(): Promise<void>;
  /** Reconciles the pending and delivered notifications with `plan`. */
  scheduleAll(plan: ReminderPlan): Promise<OperationResult<void, 'denied' | 'schedulingFailed'>>;
  /** Removes every pending and delivered notification. */
  cancelAll(): Promise<OperationResult<void, 'schedulingFailed'>>;
  /** Replaces the delivered notification `reminderId` with a message that has no actions. */
  replaceWithMessage(reminderId: string, body: string): Promise<void>;
  /** Sets the handler of actions, including the one that launched the app. It is awaited. */
  onAction(handler: (action: ReminderAction) => Promise<void>): void;
}
