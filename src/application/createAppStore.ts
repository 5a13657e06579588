import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoreServices } from '../services/types/appServices';
import { createHandlerContext, readClock } from './handlerContext';
import { createCravingHandlers, type CravingHandlers } from './handlers/cravingHandlers';
import { createDataHandlers, type DataHandlers } from './handlers/dataHandlers';
import { createDayHandlers, type DayHandlers } from './handlers/dayHandlers';
import { createLifecycleHandlers, type LifecycleHandlers } from './handlers/lifecycleHandlers';
import {
  createPurchaseHandlers,
  refreshEntitlement,
  type PurchaseHandlers,
} from './handlers/purchaseHandlers';
import { handleReminderAction } from './handlers/reminderActionHandler';
import { createSettingsHandlers, type SettingsHandlers } from './handlers/settingsHandlers';
import {
  createSharedEventHandlers,
  mergePendingEvents,
  type SharedEventHandlers,
} from './handlers/sharedEventHandlers';
import { createVowHandlers, type VowHandlers } from './handlers/vowHandlers';
import { createInitialState, type StoreState } from './state';

export type StoreActions = LifecycleHandlers &
  VowHandlers &
  DayHandlers &
  CravingHandlers &
  SettingsHandlers &
  PurchaseHandlers &
  DataHandlers &
  SharedEventHandlers;

export interface AppStore extends Omit<StoreApi<StoreState>, 'setState'> {
  actions: StoreActions;
}

/** Creates the store without React, so that background tasks share it. The first action loads it. */
export const createAppStore = (services: StoreServices): AppStore => {
  const store = createStore(() => createInitialState(readClock(services.clock)));
  const context = createHandlerContext(store, services);

  services.reminders.onAction((action) => handleReminderAction(context, action));
  services.sharedStore.onEvent(() => void mergePendingEvents(context));
  services.billing.onEntitlementChange(() => void refreshEntitlement(context));

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    actions: {
      ...createLifecycleHandlers(context),
      ...createVowHandlers(context),
      ...createDayHandlers(context),
      ...createCravingHandlers(context),
      ...createSettingsHandlers(context),
      ...createPurchaseHandlers(context),
      ...createDataHandlers(context),
      ...createSharedEventHandlers(context),
    },
  };
};
