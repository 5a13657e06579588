import { succeed } from '../../src/domain/result';
import type { SharedEvent } from '../../src/domain/sharedEvents';
import type { SharedSnapshot } from '../../src/domain/sharedSnapshot';
import type { SharedStore } from '../../src/services/types/sharedStore';

export interface FakeSharedStore extends SharedStore {
  snapshot: SharedSnapshot | undefined;
  /** The text of each pending event by file name. */
  eventFiles: Map<string, string>;
  /** Writes an event file as the iOS widget or the watch would, without notifying the app. */
  addEvent(event: SharedEvent): void;
  notifyApp(): void;
}

export const createFakeSharedStore = (): FakeSharedStore => {
  let eventListener: (() => void) | undefined;

  const fake: FakeSharedStore = {
    snapshot: undefined,
    eventFiles: new Map(),

    writeSnapshot: async (snapshot) => {
      fake.snapshot = snapshot;
      return succeed();
    },
    readEvents: async () =>
      succeed(Array.from(fake.eventFiles, ([name, text]) => ({ name, text }))),
    deleteEvents: async (names) => {
      for (const name of names) fake.eventFiles.delete(name);
      return succeed();
    },
    clear: async () => {
      fake.snapshot = undefined;
      fake.eventFiles.clear();
      return succeed();
    },
    onEvent: (listener) => {
      eventListener = listener;
    },

    addEvent: (event) => {
      fake.eventFiles.set(`${event.id}.json`, JSON.stringify(event));
    },
    notifyApp: () => eventListener?.(),
  };
  return fake;
};
