import { Appearance, TextInput } from 'react-native';
import { simulateFontScale } from './simulateFontScale';

/** Native text inputs grow with their text and have no focus ring of the browser's. */
const NATIVE_LIKE_CSS = `
  textarea { field-sizing: content; }
  textarea, input { outline: none; }
  * { scrollbar-width: none; }
`;

/** A browser scrolls a clipping view to reveal a focused control, which a native view never does. */
const resetClippedScroll = ({ target }: Event): void => {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden')
    target.scrollTop = 0;
};

/** Adds what the app uses on a phone and react-native-web lacks. */
export const prepareBrowser = (): void => {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Appearance, { setColorScheme: () => undefined });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  const fontScale = new URLSearchParams(window.location.search).get('fontScale');
  if (fontScale) simulateFontScale(Number(fontScale));
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: NATIVE_LIKE_CSS }),
  );
};
