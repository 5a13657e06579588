import { requireNativeSharedStore } from '../../../modules/shared-store';
import type { SharedStore } from '../types/sharedStore';
import { captureFailure } from './captureFailure';

/** The App Group store of the iOS widget and the Apple Watch. Calling it on Android throws. */
export const createAppleSharedStore = (): SharedStore => {
  const nativeStore = requireNativeSharedStore();

  return {
    writeSnapshot: (snapshot) =>
      captureFailure('sharedStoreFailed', () =>
        nativeStore.writeSnapshot(JSON.stringify(snapshot)),
      ),
    readEvents: () => captureFailure('sharedStoreFailed', () => nativeStore.readEvents()),
    deleteEvents: (names) =>
      captureFailure('sharedStoreFailed', () => nativeStore.deleteEvents(names)),
    clear: () => captureFailure('sharedStoreFailed', () => nativeStore.clear()),
    onEvent: (listener) => {
      nativeStore.addListener('onEventAdded', listener);
    },
  };
};
