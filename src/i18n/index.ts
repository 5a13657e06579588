import { createInstance } from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * The translator of the screens and of the background tasks. Text that a user typed is never passed
 * to `t`, because i18next would substitute a `{{name}}` inside it.
 */
export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
