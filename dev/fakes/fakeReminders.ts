import { fail, succeed } from '../../src/domain/result';
import type {
  PlannedReminder,
  ReminderAction,
  ReminderPermission,
  Reminders,
} from '../../src/services/types/reminders';

export interface FakeReminders extends Reminders {
  permission: ReminderPermission;
  /** The user's answer to the system prompt. */
  promptResponse: ReminderPermission;
  shouldFail: boolean;
  pending: PlannedReminder[];
  delivered: PlannedReminder[];
  /** The bodies passed to `replaceWithMessage`. */
  messages: string[];
  settingsOpenCount: number;
  /** Moves the pending reminder `reminderId` to `delivered` and returns it. */
  deliver(reminderId: string): PlannedReminder;
  fireAction(reminder: PlannedReminder, type: ReminderAction['type']): Promise<void>;
}

export const createFakeReminders = (): FakeReminders => {
  let actionHandler: ((action: ReminderAction) => Promise<void>) | undefined;

  const fake: FakeReminders = {
    permission: 'granted',
    promptResponse: 'granted',
    shouldFail: false,
    pending: [],
    delivered: [],
    messages: [],
    settingsOpenCount: 0,

    getPermission: async () => fake.permission,
    requestPermission: async () => {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResponse;
      return fake.permission;
    },
    openSystemSettings: async () => {
      fake.settingsOpenCount += 1;
    },
    scheduleAll: async (plan) => {
      if (fake.permission !== 'granted') return fail('denied');
      if (fake.shouldFail) return fail('schedulingFailed');
      fake.pending = plan.entries;
      fake.delivered = fake.delivered.filter(
        ({ payload, title }) => !plan.isObsolete(payload, title),
      );
      return succeed();
    },
    cancelAll: async () => {
      if (fake.shouldFail) return fail('schedulingFailed');
      fake.pending = [];
      fake.delivered = [];
      return succeed();
    },
    replaceWithMessage: async (reminderId, body) => {
      fake.delivered = fake.delivered.filter(({ id }) => id !== reminderId);
      fake.messages.push(body);
    },
    onAction: (handler) => {
      actionHandler = handler;
    },

    deliver: (reminderId) => {
      const reminder = fake.pending.find(({ id }) => id === reminderId);
      if (!reminder) throw new Error(`No pending reminder has reminderId "${reminderId}"`);
      fake.pending = fake.pending.filter((pending) => pending !== reminder);
      fake.delivered.push(reminder);
      return reminder;
    },
    fireAction: async ({ id, payload }, type) => actionHandler?.({ reminderId: id, type, payload }),
  };
  return fake;
};
