import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useActions, useStoreState } from '../../context/AppContext';
import { useReportFailure } from '../../context/ToastContext';

/** Marks the summary as seen once the calling screen is visible. */
export const useMarkSummarySeen = (vowId: string): void => {
  const { markSummarySeen } = useActions();
  const reportFailure = useReportFailure();
  const isFocused = useIsFocused();
  const isForeground = useStoreState((state) => state.isForeground);

  useEffect(() => {
    if (isFocused && isForeground) void reportFailure(markSummarySeen(vowId));
  }, [isFocused, isForeground, markSummarySeen, reportFailure, vowId]);
};
