import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { useActions } from '../../../context/AppContext';
import { useReportFailure } from '../../../context/ToastContext';
import type { Vow } from '../../../domain/schemas';

interface Props {
  vow: Vow;
}

export const ComplicationRow = ({ vow }: Props): ReactNode => {
  const { t } = useTranslation();
  const { setComplicationPinned } = useActions();
  const reportFailure = useReportFailure();
  if (Platform.OS === 'android') return null;
  return (
    <Section title={t('vowDetail.watch')}>
      <RowGroup>
        <SwitchRow
          icon="watch-outline"
          label={t('vowDetail.pin')}
          description={t('vowDetail.pinNote')}
          isOn={vow.complicationPinned}
          onChange={(isPinned) => void reportFailure(setComplicationPinned(vow.id, isPinned))}
        />
      </RowGroup>
    </Section>
  );
};
