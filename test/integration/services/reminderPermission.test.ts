import { DENIED, NEVER_ASKED, system } from './nativeNotifications';
import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { createDeviceReminders } from '../../../src/services/device/reminders/deviceReminders';
import { createPhone, EVENING_ID } from './reminderHarness';

const launchWithPermission = async (permission) => {
  const phone = createPhone();
  system.permission = permission;
  return { ...phone, store: await phone.launchApp() };
};

afterEach(() => jest.restoreAllMocks());

it('schedules nothing and logs nothing when permission is denied', async () => {
  const { store, services } = await launchWithPermission(DENIED);

  expect(store.getState().reminderPermission).toBe('denied');
  expect(system.scheduledIds).toEqual([]);
  expect(services.warnings).toEqual([]);
});

it('reports undetermined before the first prompt', async () => {
  const { store } = await launchWithPermission(NEVER_ASKED);

  expect(store.getState().reminderPermission).toBe('undetermined');
});

it('schedules the plan once the prompt is accepted', async () => {
  const { store } = await launchWithPermission(NEVER_ASKED);

  await store.actions.requestReminderPermission();
  await store.actions.refresh();

  expect(system.pending.has(EVENING_ID)).toBe(true);
});

it('opens the system settings when the prompt is no longer allowed', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { store } = await launchWithPermission(DENIED);

  await store.actions.enableReminders();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('reports denied when the permission query fails', async () => {
  createPhone();
  system.failingCalls.add('getPermissionsAsync');

  expect(await createDeviceReminders().getPermission()).toBe('denied');
});

if (Platform.OS === 'android') {
  it('reports denied when notifications are off despite the runtime permission', async () => {
    const { store } = await launchWithPermission({ ...NEVER_ASKED, granted: true });

    expect(store.getState().reminderPermission).toBe('denied');
  });

  it('reports denied when the user has turned the channel off', async () => {
    const store = await createPhone().launchApp();

    system.channels.set('reminders', { importance: AndroidImportance.NONE });
    await store.actions.activate();

    expect(store.getState().reminderPermission).toBe('denied');
  });
}
