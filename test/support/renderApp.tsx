import { act, render } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, type AppStateStatus } from 'react-native';
import { FakeTimePicker } from '../../dev/fakes/FakeTimePicker';
import { App } from '../../src/App';
import { createAppStore } from '../../src/application/createAppStore';
import { flushEffects } from './screenActions';
import { createTestServices, type TestServices, type TestSetup } from './testServices';

export const mockRegion = { languageTag: 'en-GB', uses24hourClock: true, firstWeekday: 2 };
const DEFAULT_REGION = { ...mockRegion };

jest.mock('expo-localization', () => ({
  useLocales: () => [mockRegion],
  useCalendars: () => [mockRegion],
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.json').expo }));

/** Replaces `addEventListener` of `emitter`, and returns the current listeners of `eventName`. */
const captureListeners = <Listener,>(
  emitter: typeof AppState | typeof BackHandler,
  eventName: string,
) => {
  const listeners = new Set<Listener>();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((name, listener) => {
    if (name === eventName) listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
};

// The test renderer has no native views, so the bottom sheet never finds its scroll view.
const MISSING_NODE_WARNING = "Couldn't find the scrollable node handle id!";
const { warn } = console;
console.warn = (...parts) => (parts[0] === MISSING_NODE_WARNING ? undefined : warn(...parts));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(mockRegion, DEFAULT_REGION);
});

afterEach(() => jest.clearAllTimers());

/** Launches the whole app over `fakes`. */
export const launchApp = async (fakes: TestServices, TimePicker = FakeTimePicker) => {
  const appStateListeners = captureListeners<(status: AppStateStatus) => void>(AppState, 'change');
  const backListeners = captureListeners<() => boolean>(BackHandler, 'hardwareBackPress');
  const store = createAppStore(fakes);
  const haptics = { play: jest.fn() };
  const view = render(<App store={store} services={{ clock: fakes.clock, haptics, TimePicker }} />);
  await flushEffects();

  const setAppState = async (status: AppStateStatus) => {
    await act(async () => appStateListeners.forEach((listener) => listener(status)));
    await flushEffects();
  };

  return {
    fakes,
    store,
    haptics,
    getRecord: (vowId = 'vow-1') => store.getState().records.get(vowId),
    getAnnouncements: () =>
      jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat(),
    enterBackground: () => setAppState('background'),
    enterForeground: () => setAppState('active'),
    /** Leaves the app, and returns to it at the given local time. */
    resumeAt: async (date: string, time: string) => {
      await setAppState('background');
      fakes.clock.setLocalTime(date, time);
      await setAppState('active');
    },
    /** Advances the clock and the timers together. */
    passTime: async (durationMs: number) => {
      fakes.clock.advance(durationMs);
      await flushEffects(durationMs);
    },
    pressHardwareBack: async () => {
      await act(async () => void [...backListeners].reverse().some((listener) => listener()));
      await flushEffects();
    },
    restart: () => {
      view.unmount();
      return launchApp(fakes);
    },
  };
};

export const renderApp = (setup?: TestSetup) => launchApp(createTestServices(setup));
