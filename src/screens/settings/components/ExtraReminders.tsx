import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/common/Section';
import { useStoreState } from '../../../context/AppContext';
import { useFormats } from '../../../context/FormatsContext';
import type { LocalTime } from '../../../domain/localDate';
import { MAX_EXTRA_REMINDERS } from '../../../domain/schemas';
import { usePickTime } from '../../../hooks/usePickTime';
import { useUpdateSettings } from '../../../hooks/useUpdateSettings';
import { spacing } from '../../../theme/metrics';

const SUGGESTED_TIME = '15:00';

export const ExtraReminders = (): ReactNode => {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const pickTime = usePickTime();
  const updateSettings = useUpdateSettings();
  const times = useStoreState((state) => state.settings.extraReminders);
  const isFull = times.length >= MAX_EXTRA_REMINDERS;

  const listOtherTimes = (excludedTime: LocalTime | undefined): LocalTime[] =>
    times.filter((time) => time !== excludedTime);
  /** Picks a time that replaces `replacedTime`, or is added if there is none. */
  const pickReminder = (replacedTime?: LocalTime): void =>
    pickTime({
      title: t('reminders.extraOne'),
      initialTime: replacedTime ?? SUGGESTED_TIME,
      onConfirm: (time) =>
        updateSettings({ extraReminders: [...listOtherTimes(replacedTime), time] }),
    });

  return (
    <Section
      title={t('reminders.extra')}
      footnote={t(isFull ? 'errors.extraReminderLimit' : 'reminders.extraNote')}
    >
      <RowGroup>
        {times.map((time) => (
          <View key={time} style={styles.row}>
            <View style={styles.time}>
              <ListRow
                icon="alarm-outline"
                label={formatTime(time)}
                accessory={false}
                onPress={() => pickReminder(time)}
              />
            </View>
            <IconButton
              label={t('reminders.removeExtra', { time: formatTime(time) })}
              icon="remove-circle-outline"
              color="textMuted"
              isPlain
              onPress={() => updateSettings({ extraReminders: listOtherTimes(time) })}
            />
          </View>
        ))}
        {!isFull && (
          <ListRow
            icon="add-circle-outline"
            label={t('reminders.addExtra')}
            onPress={() => pickReminder()}
          />
        )}
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  time: { flex: 1 },
});
