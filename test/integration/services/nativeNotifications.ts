import { Platform } from 'react-native';

// A stand-in for the Swift and Kotlin halves of expo-notifications, with the shapes that their
// serializers produce. The library's JavaScript runs unchanged. Import this file before it.

const isAndroid = Platform.OS === 'android';
const IOS_PENDING_LIMIT = 64;

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };
/** Android 13 reports `denied` before the first prompt, because notifications are not enabled. */
export const NEVER_ASKED = {
  status: isAndroid ? 'denied' : 'undetermined',
  granted: false,
  canAskAgain: true,
};

const createProcessState = () => ({
  listeners: new Map(),
  definedTasks: new Map(),
  lastResponse: null,
});

const createSystemState = () => ({
  permission: GRANTED,
  promptResponse: GRANTED,
  pending: new Map(),
  delivered: new Map(),
  categories: new Map(),
  channels: new Map(),
  registeredTasks: new Set(),
  scheduledIds: [],
  droppedIds: [],
  foregroundBehaviors: [],
  /** The names of the native functions that reject. */
  failingCalls: new Set(),
});

export const system = { ...createSystemState(), ...createProcessState() };

export const resetSystem = () => Object.assign(system, createSystemState(), createProcessState());
export const killProcess = () => Object.assign(system, createProcessState());

const serializeContent = ({ title, body, data, categoryIdentifier }) =>
  isAndroid
    ? { title, body, categoryIdentifier, dataString: data && JSON.stringify(data) }
    : { title, body, categoryIdentifier: categoryIdentifier ?? null, data: data ?? {} };

const serializeTrigger = (trigger) => {
  if (!trigger) return null;
  const { type, timestamp, channelId, repeats, ...dateComponents } = trigger;
  if (type === 'calendar') return { type, repeats, dateComponents };
  return type === 'date' ? { type, repeats: false, value: timestamp, channelId } : { channelId };
};

const presentRequest = (request) => {
  const notification = { request, date: isAndroid ? Date.now() : Date.now() / 1000 };
  system.delivered.set(request.identifier, notification);
  return notification;
};

const nativeFunctions = {
  getPermissionsAsync: () => system.permission,
  requestPermissionsAsync: () => {
    if (!isAndroid || system.channels.size > 0) system.permission = system.promptResponse;
    return system.permission;
  },
  getNotificationChannelAsync: (id) => system.channels.get(id) ?? null,
  setNotificationChannelAsync: (id, channel) => {
    if (!system.channels.has(id)) system.channels.set(id, channel);
  },
  setNotificationCategoryAsync: (id, actions) => system.categories.set(id, actions),
  registerTaskAsync: (name) => system.registeredTasks.add(name),
  handleNotificationAsync: (_id, behavior) => system.foregroundBehaviors.push(behavior),
  getAllScheduledNotificationsAsync: () => [...system.pending.values()],
  cancelScheduledNotificationAsync: (id) => system.pending.delete(id),
  cancelAllScheduledNotificationsAsync: () => system.pending.clear(),
  getPresentedNotificationsAsync: () => [...system.delivered.values()],
  dismissNotificationAsync: (id) => system.delivered.delete(id),
  dismissAllNotificationsAsync: () => system.delivered.clear(),
  scheduleNotificationAsync: (identifier, content, trigger) => {
    if (isAndroid && trigger?.type === 'calendar') throw new Error('Unsupported trigger type');
    const request = {
      identifier,
      content: serializeContent(content),
      trigger: serializeTrigger(trigger),
    };
    const isFull = !system.pending.has(identifier) && system.pending.size >= IOS_PENDING_LIMIT;
    system.scheduledIds.push(identifier);
    if (!trigger || trigger.type === 'channel') presentRequest(request);
    else if (isFull) system.droppedIds.push(identifier);
    else system.pending.set(identifier, request);
    return identifier;
  },
};

const mockNativeModule = {
  __expo_module_name__: 'ExpoNotifications',
  addListener: (eventName, listener) => {
    system.listeners.set(eventName, listener);
    return { remove: () => system.listeners.delete(eventName) };
  },
  emit: () => undefined,
  getLastNotificationResponse: () => system.lastResponse,
  clearLastNotificationResponse: () => {
    system.lastResponse = null;
  },
  ...Object.fromEntries(
    Object.entries(nativeFunctions).map(([name, run]) => [
      name,
      async (...parameters) => {
        if (system.failingCalls.has(name)) throw new Error(`${name} failed`);
        return run(...parameters);
      },
    ]),
  ),
};
const mockDefineTask = (name, executor) => system.definedTasks.set(name, executor);

jest.mock('expo-notifications/build/BackgroundNotificationTasksModule', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationCategoriesModule', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationPermissionsModule', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationPresenterModule', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationScheduler', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockNativeModule);
jest.mock('expo-notifications/build/NotificationsHandlerModule', () => mockNativeModule);
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: mockDefineTask }));

/** Moves the pending request `identifier` to the delivered notifications, and returns it. */
export const deliverNotification = (identifier) => {
  const request = system.pending.get(identifier);
  if (!request) throw new Error(`No pending request has the identifier "${identifier}"`);
  system.pending.delete(identifier);
  return presentRequest(request);
};

/** Emits a response, which is retained as the last one. iOS also removes the notification. */
export const emitResponse = (notification, actionIdentifier) => {
  if (!isAndroid) system.delivered.delete(notification.request.identifier);
  system.lastResponse = { actionIdentifier, notification };
  system.listeners.get('onDidReceiveNotificationResponse')?.(system.lastResponse);
};

/** Runs the registered Android tasks, which receive the response without the library's mapping. */
export const runResponseTasks = (notification, actionIdentifier) =>
  Promise.all(
    [...system.registeredTasks].map((name) =>
      system.definedTasks.get(name)({ data: { actionIdentifier, notification }, error: null }),
    ),
  );
