import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';
import { App } from './src/App';
import { createAppStore } from './src/application/createAppStore';
import { createAndroidSharedStore } from './src/services/device/androidSharedStore';
import { createAppleSharedStore } from './src/services/device/appleSharedStore';
import { createDeviceBilling } from './src/services/device/billing/deviceBilling';
import { createDeviceBackupFiles } from './src/services/device/deviceBackupFiles';
import { createDeviceClock } from './src/services/device/deviceClock';
import { createDeviceHaptics } from './src/services/device/deviceHaptics';
import { createDeviceStorage } from './src/services/device/deviceStorage';
import { DeviceTimePicker } from './src/services/device/DeviceTimePicker';
import { createDeviceReminders } from './src/services/device/reminders/deviceReminders';
import { createWidgetTaskHandler } from './src/widget/widgetTaskHandler';

// Background tasks run this module without mounting the app, so the store is created here.

void SplashScreen.preventAutoHideAsync();

const clock = createDeviceClock();
const store = createAppStore({
  clock,
  storage: createDeviceStorage(),
  reminders: createDeviceReminders(),
  billing: createDeviceBilling(),
  sharedStore: Platform.OS === 'ios' ? createAppleSharedStore() : createAndroidSharedStore(),
  backupFiles: createDeviceBackupFiles(),
  createId: randomUUID,
  logWarning: console.warn,
});
const services = { clock, haptics: createDeviceHaptics(), TimePicker: DeviceTimePicker };

if (Platform.OS === 'android') registerWidgetTaskHandler(createWidgetTaskHandler(store));

registerRootComponent(() => createElement(App, { store, services }));
