import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useStoreState, useToday } from '../../../context/AppContext';
import type { VowRecord } from '../../../domain/schemas';
import { validateDraft, type VowDraft } from '../../../domain/vowDraft';

export interface VowFormState {
  draft: VowDraft;
  hasChanges: boolean;
  updateDraft: (change: Partial<VowDraft>) => void;
  getFieldError: (field: keyof VowDraft) => string | undefined;
  /** Reveals every error, and returns the invalid fields. */
  validate: () => string[];
}

export const useVowForm = (
  createInitialDraft: () => VowDraft,
  record: VowRecord | undefined,
): VowFormState => {
  const { t } = useTranslation();
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const settings = useStoreState((state) => state.settings);
  const errors = validateDraft(draft, settings, useToday(), record);

  return {
    draft,
    hasChanges: !shallow(draft, initialDraft),
    updateDraft: (change) => setDraft((current) => ({ ...current, ...change })),
    getFieldError: (field) => {
      const error = errors[field];
      // An empty title is no error while the user has yet to type it.
      if (!error || (error === 'titleRequired' && !wasSubmitted)) return undefined;
      return t(`errors.${error}`);
    },
    validate: () => {
      setWasSubmitted(true);
      return Object.keys(errors);
    },
  };
};
