import { useStoreState } from '../context/AppContext';
import { selectMessage, type MessageKey } from '../domain/messages';

/** Returns today's message for a `key` whose templates have no placeholders. */
export const useCompanionMessage = (key: MessageKey): string =>
  useStoreState(({ settings, now }) =>
    selectMessage({ character: settings.character, key, date: now.date }),
  );
