import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Longer than a sheet's animation and the double-tap cooldown, shorter than a toast. */
const SETTLE_MS = 700;

/** Runs pending promises, and then the timers of the next `durationMs`. */
export const flushEffects = async (durationMs = SETTLE_MS) => {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};

export const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

export const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

export const pressElement = async (element: ReturnType<typeof getButton>) => {
  fireEvent.press(element);
  await flushEffects();
};

export const pressButton = (name: string | RegExp) => pressElement(getButton(name));

export const selectOption = (name: string | RegExp) =>
  pressElement(screen.getByRole('radio', { name }));

export const openTab = (name: string) =>
  pressElement(screen.getByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name }));

export const openVow = (title = 'No sweets') => pressButton(new RegExp(`^${title}, `));

export const getField = (label: string) => screen.getByLabelText(label);

export const enterText = async (label: string, text: string) => {
  fireEvent.changeText(getField(label), text);
  await flushEffects(0);
};

/** Runs something that happens outside the screen, such as a notification action. */
export const runExternally = async (action: () => unknown) => {
  await act(async () => void (await action()));
  await flushEffects();
};
