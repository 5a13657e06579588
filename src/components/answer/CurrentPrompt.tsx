import type { ReactNode } from 'react';
import { useToday } from '../../context/AppContext';
import { shiftDate } from '../../domain/localDate';
import type { VowRecord } from '../../domain/schemas';
import { isDateInTerm } from '../../domain/term';
import { isDayOpen } from '../../domain/vowRecord';
import { DayPrompt } from './DayPrompt';

interface Props {
  record: VowRecord;
}

/** Asks about yesterday if it is open and otherwise about today, and always shows today's state. */
export const CurrentPrompt = ({ record }: Props): ReactNode => {
  const today = useToday();
  const questionDate = [shiftDate(today, -1), today].find((date) => isDayOpen(record, date));
  const hasStatus = questionDate !== today && isDateInTerm(record.vow, today);
  return (
    <DayPrompt
      record={record}
      questionDate={questionDate}
      statusDate={hasStatus ? today : undefined}
    />
  );
};
