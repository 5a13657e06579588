import { useTranslation } from 'react-i18next';
import { useToday } from '../../context/AppContext';
import { useFormats } from '../../context/FormatsContext';
import { shiftDate, type LocalDate } from '../../domain/localDate';

/** Returns the question about `date`, which follows the clock when midnight passes. */
export const useQuestionText = (date: LocalDate): string => {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const today = useToday();
  if (date === today) return t('answer.todayQuestion');
  if (date === shiftDate(today, -1)) return t('answer.yesterdayQuestion');
  return t('answer.dateQuestion', { date: formatDayMonth(date) });
};
