import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Reminders } from './reminders';
import type { SharedStore } from './sharedStore';
import type { TimePicker } from './timePicker';

/** What the store needs. No method rejects: an expected failure is an error result. */
export interface StoreServices {
  storage: KeyValueStorage;
  clock: Clock;
  reminders: Reminders;
  billing: Billing;
  sharedStore: SharedStore;
  backupFiles: BackupFiles;
  createId(): string;
  /** Logs a failure that the app recovers from. `message` never contains user text. */
  logWarning(message: string): void;
}

/** What the screens need in addition to the store. */
export interface ScreenServices {
  clock: Clock;
  haptics: Haptics;
  TimePicker: TimePicker;
}
