import { EventEmitter, requireNativeModule } from 'expo';
import { createAppleSharedStore } from '../../../src/services/device/appleSharedStore';
import answerEvent from '../../fixtures/shared/answer-event.json';
import snapshot from '../../fixtures/shared/snapshot-active.json';
import { createRecord, TODAY } from '../../support/builders';
import { createTestServices, launchStore } from '../../support/testServices';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));

const EVENT_FILE = { name: 'event.json', text: JSON.stringify(answerEvent) };

/** Stands in for modules/shared-store/ios/SharedStoreModule.swift. */
const installNativeStore = () => {
  const nativeStore = Object.assign(new EventEmitter(), {
    writeSnapshot: jest.fn().mockResolvedValue(undefined),
    readEvents: jest.fn().mockResolvedValue([]),
    deleteEvents: jest.fn().mockResolvedValue(undefined),
    clear: jest.fn().mockResolvedValue(undefined),
  });
  requireNativeModule.mockReturnValue(nativeStore);
  return nativeStore;
};

const createServices = () => ({
  ...createTestServices({ records: [createRecord({ id: answerEvent.vowId })] }),
  sharedStore: createAppleSharedStore(),
});

describe('createAppleSharedStore', () => {
  it('does not load the native module at import', () => {
    jest.isolateModules(() => {
      const expo = jest.requireMock('expo');
      expo.requireNativeModule.mockClear();

      jest.requireActual('../../../src/services/device/appleSharedStore');

      expect(expo.requireNativeModule).not.toHaveBeenCalledWith('VowfireSharedStore');
    });
  });

  it('writes the snapshot as JSON', async () => {
    const nativeStore = installNativeStore();

    await createAppleSharedStore().writeSnapshot(snapshot);

    expect(JSON.parse(nativeStore.writeSnapshot.mock.calls[0][0])).toEqual(snapshot);
  });

  it('returns the event files unparsed', async () => {
    installNativeStore().readEvents.mockResolvedValue([EVENT_FILE]);

    expect(await createAppleSharedStore().readEvents()).toEqual({ ok: true, value: [EVENT_FILE] });
  });

  it.each(['writeSnapshot', 'readEvents', 'deleteEvents', 'clear'])(
    'returns an error if the native %s rejects',
    async (methodName) => {
      installNativeStore()[methodName].mockRejectedValue(new Error('The file is protected'));

      expect(await createAppleSharedStore()[methodName]()).toEqual({
        ok: false,
        error: 'sharedStoreFailed',
      });
    },
  );

  it('calls the listener when an event is added', () => {
    const nativeStore = installNativeStore();
    const listener = jest.fn();
    createAppleSharedStore().onEvent(listener);

    nativeStore.emit('onEventAdded');

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('the app with the Apple shared store', () => {
  it("shows the widget's answer at launch", async () => {
    installNativeStore().readEvents.mockResolvedValue([EVENT_FILE]);

    const store = await launchStore(createServices());

    expect(store.getState().records.get(answerEvent.vowId).dayEntries).toMatchObject([
      { date: TODAY, result: 'held', source: 'widget' },
    ]);
  });

  it('deletes an event file after merging it', async () => {
    const nativeStore = installNativeStore();
    nativeStore.readEvents.mockResolvedValue([EVENT_FILE]);

    await launchStore(createServices());

    expect(nativeStore.deleteEvents).toHaveBeenCalledWith([EVENT_FILE.name]);
  });

  it('clears the native store when all data is deleted', async () => {
    const nativeStore = installNativeStore();
    const store = await launchStore(createServices());

    await store.actions.deleteAllData();

    expect(nativeStore.clear).toHaveBeenCalledTimes(1);
  });
});
