import { useEffect, type ReactNode } from 'react';
import { AwardCelebration } from '../components/awards/AwardCelebration';
import { useStoreState } from '../context/AppContext';
import { useHasOpenSheet } from '../context/SheetContext';
import { useHideToast } from '../context/ToastContext';
import { useReminderResponses } from './useReminderResponses';
import { useSummaryPrompt } from './useSummaryPrompt';

/** The routes that hold no typed input, running session or payment. */
const IDLE_ROUTES = ['Home', 'Insights', 'Awards', 'Settings', 'DayHistory', 'Journal'];

interface Props {
  routeName: string;
}

/** Everything that appears without a tap, and when each may. Nothing interrupts a craving session. */
export const Interruptions = ({ routeName }: Props): ReactNode => {
  const isVisible = useStoreState((state) => state.isForeground && state.settings.onboarded);
  const hasOpenSheet = useHasOpenSheet();
  const canInterrupt = isVisible && !hasOpenSheet && routeName !== 'Craving';

  const hideToast = useHideToast();

  // Undo belongs to the screen on which the answer was given.
  useEffect(() => hideToast({ onlyWithAction: true }), [hideToast, routeName]);
  useReminderResponses(canInterrupt);
  useSummaryPrompt(canInterrupt && IDLE_ROUTES.includes(routeName));
  // The banner would cover the question on top of a summary, so it waits for the summary to close.
  return <AwardCelebration isAllowed={canInterrupt && routeName !== 'VowSummary'} />;
};
