import { useTranslation } from 'react-i18next';
import { useToday } from '../context/AppContext';
import { useFormats } from '../context/FormatsContext';
import { shiftDate } from '../domain/localDate';
import type { Vow } from '../domain/schemas';

/** Returns when a scheduled vow starts, which is tomorrow unless the clock was set back. */
export const useStartText = ({ startDate }: Vow): string => {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const isTomorrow = startDate === shiftDate(useToday(), 1);
  return isTomorrow
    ? t('common.startsTomorrow')
    : t('common.startsOn', { date: formatDayMonth(startDate) });
};
