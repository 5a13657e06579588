import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppStore, StoreActions } from '../application/createAppStore';
import type { StoreState } from '../application/state';
import type { LocalDate } from '../domain/localDate';
import type { Character, VowRecord } from '../domain/schemas';
import type { ScreenServices } from '../services/types/appServices';
import { useRequiredContext } from './useRequiredContext';

export interface AppDependencies {
  store: AppStore;
  services: ScreenServices;
}

export const AppContext = createContext<AppDependencies | undefined>(undefined);

export const useDependencies = (): AppDependencies => useRequiredContext(AppContext, 'AppContext');

export const useServices = (): ScreenServices => useDependencies().services;

export const useActions = (): StoreActions => useDependencies().store.actions;

/** Subscribes to `selector`. A new array or object with the same members causes no render. */
export const useStoreState = <Selection>(selector: (state: StoreState) => Selection): Selection =>
  useStore(useDependencies().store, useShallow(selector));

export const useToday = (): LocalDate => useStoreState((state) => state.now.date);

export const useCharacter = (): Character => useStoreState((state) => state.settings.character);

export const useHasPlus = (): boolean => useStoreState((state) => state.settings.plus);

export const useVowRecord = (vowId: string | undefined): VowRecord | undefined =>
  useStoreState((state) => (vowId === undefined ? undefined : state.records.get(vowId)));
