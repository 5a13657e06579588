import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActions } from '../../context/AppContext';
import type { LocalDate } from '../../domain/localDate';

interface JournalDraft {
  text: string;
  error: string | undefined;
  setText: (text: string) => void;
  /** Stores `text` as the line of `date`, and resolves to its success. */
  saveLine: (date: LocalDate, text: string) => Promise<boolean>;
}

/** Holds typed journal text and the error of its last save. A failed save keeps the text. */
export const useJournalDraft = (vowId: string, initialText = ''): JournalDraft => {
  const { t } = useTranslation();
  const { saveJournalLine } = useActions();
  const [text, replaceText] = useState(initialText);
  const [error, setError] = useState<string>();
  return {
    text,
    error,
    setText: (nextText) => {
      replaceText(nextText);
      setError(undefined);
    },
    saveLine: async (date, lineText) => {
      const saved = await saveJournalLine(vowId, date, lineText);
      setError(saved.ok ? undefined : t(`errors.${saved.error}`));
      return saved.ok;
    },
  };
};
