import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { VowRow } from '../../../components/vow/VowRow';
import { useFormats } from '../../../context/FormatsContext';
import type { VowRecord } from '../../../domain/schemas';
import { getEndDate } from '../../../domain/term';
import { getVowStats } from '../../../domain/vowStats';
import { useStartText } from '../../../hooks/useStartText';

interface Props {
  record: VowRecord;
  hasEnded: boolean;
}

/** A scheduled or finished vow. */
export const InactiveVowRow = memo(function InactiveVowRow({ record, hasEnded }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatShortDate } = useFormats();
  const navigation = useNavigation();
  const { vow } = record;
  const startText = useStartText(vow);
  const hasNewSummary = hasEnded && !vow.summarySeen;
  const details = hasEnded
    ? [
        t('home.heldOfTerm', { held: getVowStats(record).heldCount, term: vow.termDays }),
        t('summary.ended', { date: formatShortDate(getEndDate(vow)) }),
      ]
    : [startText, t('common.dayCount', { count: vow.termDays })];

  return (
    <VowRow
      record={record}
      subtitle={details.join(' · ')}
      badge={hasNewSummary ? t('home.newSummary') : undefined}
      onPress={() =>
        navigation.navigate(hasNewSummary ? 'VowSummary' : 'VowDetail', { vowId: vow.id })
      }
    />
  );
});
