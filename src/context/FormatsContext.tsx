import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { createFormats, type Formats } from '../i18n/formats';
import { useRequiredContext } from './useRequiredContext';

const FormatsContext = createContext<Formats | undefined>(undefined);

const MONDAY = 1;

/** Provides date and time formats that follow the device's region settings. */
export const FormatsProvider = ({ children }: PropsWithChildren): ReactNode => {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const formats = useMemo(
    () =>
      createFormats({
        languageTag,
        uses24HourClock: uses24hourClock ?? undefined,
        // expo-localization counts from 1 for Sunday.
        firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      }),
    [languageTag, uses24hourClock, firstWeekday],
  );
  return <FormatsContext value={formats}>{children}</FormatsContext>;
};

export const useFormats = (): Formats => useRequiredContext(FormatsContext, 'FormatsContext');
