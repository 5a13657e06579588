import type { OperationResult } from '../../domain/result';
import type { SharedSnapshot } from '../../domain/sharedSnapshot';

export type SharedStoreResult<Value = void> = OperationResult<Value, 'sharedStoreFailed'>;

/** An unparsed event file. */
export interface SharedEventFile {
  name: string;
  text: string;
}

/** The channel to the widget and the watch: snapshots go out and events come in. */
export interface SharedStore {
  /** Stores `snapshot` and refreshes the widget and the watch. */
  writeSnapshot(snapshot: SharedSnapshot): Promise<SharedStoreResult>;
  readEvents(): Promise<SharedStoreResult<SharedEventFile[]>>;
  deleteEvents(names: string[]): Promise<SharedStoreResult>;
  /** Deletes the snapshot and every event. */
  clear(): Promise<SharedStoreResult>;
  /** Sets the listener for events that arrive while the app runs. */
  onEvent(listener: () => void): void;
}
