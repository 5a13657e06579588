import { requireNativeSharedStore } from '../../../modules/shared-store';
import { fail, succeed } from '../../domain/result';
import type { SharedStore, SharedStoreResult } from '../types/sharedStore';

const convertToResult = <Value>(call: Promise<Value>): Promise<SharedStoreResult<Value>> =>
  call.then(
    (value) => succeed(value),
    () => fail('sharedStoreFailed'),
  );

/** The App Group store of the iOS widget and the Apple Watch. Calling it on Android throws. */
export const createAppleSharedStore = (): SharedStore => {
  const nativeStore = requireNativeSharedStore();
  let subscription: { remove(): void } | undefined;

  return {
    writeSnapshot: (snapshot) =>
      convertToResult(nativeStore.writeSnapshot(JSON.stringify(snapshot))),
    readEvents: () => convertToResult(nativeStore.readEvents()),
    deleteEvents: (names) => convertToResult(nativeStore.deleteEvents(names)),
    clear: () => convertToResult(nativeStore.clear()),
    onEvent: (listener) => {
      subscription?.remove();
      subscription = nativeStore.addListener('onEventAdded', listener);
    },
  };
};
