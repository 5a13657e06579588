import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/layout/Sheet';
import { useFormats } from '../../context/FormatsContext';
import { useSheet } from '../../context/SheetContext';
import { createLocalTime, getTimeParts, type LocalTime } from '../../domain/localDate';
import { useThemeName } from '../../theme/ThemeContext';
import type { TimePicker, TimePickerProps } from '../types/timePicker';

// The pickers run in UTC, because `Date` in Hermes can hold an outdated local zone.
const PICKER_ZONE = 'UTC';

const convertToDate = (time: LocalTime): Date =>
  new Date(Date.UTC(2023, 0, 1, ...getTimeParts(time)));

const convertToTime = (date: Date): LocalTime =>
  createLocalTime(date.getUTCHours(), date.getUTCMinutes());

const IosTimePicker = ({ title, initialTime, onConfirm }: TimePickerProps): ReactNode => {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [time, setTime] = useState(initialTime);
  const confirm = (): void => {
    close();
    onConfirm(time);
  };
  return (
    <Sheet title={title} isDraggable={false}>
      <DateTimePicker
        mode="time"
        display="spinner"
        timeZoneName={PICKER_ZONE}
        themeVariant={useThemeName()}
        value={convertToDate(time)}
        onValueChange={(_event, date) => setTime(convertToTime(date))}
        style={styles.wheels}
      />
      <Button label={t('common.done')} onPress={confirm} />
    </Sheet>
  );
};

const AndroidTimePicker = ({ initialTime, onConfirm }: TimePickerProps): ReactNode => {
  const { close } = useSheet();
  const { uses24HourClock } = useFormats();
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: uses24HourClock,
      timeZoneName: PICKER_ZONE,
      value: convertToDate(initialTime),
      onValueChange: (_event, date) => {
        close();
        onConfirm(convertToTime(date));
      },
      onDismiss: close,
      onError: close,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
};

export const DeviceTimePicker: TimePicker =
  Platform.OS === 'ios' ? IosTimePicker : AndroidTimePicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
