import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../../components/common/FieldError';
import { ListRow } from '../../../components/common/ListRow';
import { PlusRow } from '../../../components/common/PlusRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useStoreState } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import { getCheckinTime, isNextDayCheckin } from '../../../domain/settings';
import { usePickTime } from '../../../hooks/usePickTime';
import type { VowFormState } from '../hooks/useVowForm';

interface Props {
  form: VowFormState;
}

export const CheckinField = ({ form: { draft, updateDraft, getFieldError } }: Props): ReactNode => {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const pickTime = usePickTime();
  const settings = useStoreState((state) => state.settings);
  const time = getCheckinTime(draft, settings);
  const error = getFieldError('checkinTime');
  const hasOwnTime = draft.checkinTime !== undefined && (settings.plus || error !== undefined);

  return (
    <Section
      title={t('reminders.evening')}
      footnote={isNextDayCheckin(time) ? t('reminders.nextDayNote') : undefined}
    >
      <RowGroup>
        <PlusRow
          icon="time-outline"
          label={t('vowForm.checkinTime')}
          description={
            hasOwnTime
              ? undefined
              : t('vowForm.usualTimeNote', { time: formatTime(settings.eveningTime) })
          }
          value={hasOwnTime ? formatTime(time) : undefined}
          onPress={() =>
            pickTime({
              title: t('vowForm.checkinTime'),
              initialTime: time,
              onConfirm: (checkinTime) => updateDraft({ checkinTime }),
            })
          }
        />
        {hasOwnTime && (
          <ListRow
            icon="refresh-outline"
            label={t('vowForm.useUsualTime')}
            accessory={false}
            onPress={() => updateDraft({ checkinTime: undefined })}
          />
        )}
      </RowGroup>
      <FieldError message={error} />
    </Section>
  );
};
