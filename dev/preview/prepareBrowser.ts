import { Appearance, TextInput } from 'react-native';

/** Native text inputs grow with their text and have no focus ring of the browser's. */
const NATIVE_LIKE_CSS = `
  textarea { field-sizing: content; }
  textarea, input { outline: none; }
  * { scrollbar-width: none; }
`;

/** Adds what the app uses on a phone and react-native-web lacks. */
export const prepareBrowser = (): void => {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
  Object.assign(Appearance, { setColorScheme: () => undefined });
  document.head.append(
    Object.assign(document.createElement('style'), { textContent: NATIVE_LIKE_CSS }),
  );
};
