import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/common/Section';
import { JournalLine } from '../../../components/journal/JournalLine';
import { useFormats } from '../../../context/FormatsContext';
import type { VowRecord } from '../../../domain/schemas';
import { getDayNumber } from '../../../domain/term';
import type { VowStatus } from '../../../domain/vowStatus';
import { JournalComposer } from './JournalComposer';

interface Props {
  record: VowRecord;
  status: VowStatus;
}

/** A vow has at most one line for each day of its term, so the list is not virtualized. */
export const VowJournal = ({ record, status }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatDayMonth } = useFormats();
  const { vow, journalEntries } = record;
  return (
    <Section
      title={t('journal.title')}
      footnote={journalEntries.length === 0 ? t(`journal.empty.${status}`) : undefined}
    >
      <JournalComposer record={record} />
      {[...journalEntries].reverse().map((entry) => (
        <JournalLine
          key={entry.date}
          entry={entry}
          caption={`${formatDayMonth(entry.date)} · ${t('common.dayNumber', { day: getDayNumber(vow, entry.date) })}`}
        />
      ))}
    </Section>
  );
};
