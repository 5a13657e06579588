import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../src/components/common/Button';
import { IconButton } from '../../src/components/common/IconButton';
import { ThemedText } from '../../src/components/common/ThemedText';
import { Sheet } from '../../src/components/layout/Sheet';
import { useSheet } from '../../src/context/SheetContext';
import { createLocalTime, getTimeParts } from '../../src/domain/localDate';
import type { TimePickerProps } from '../../src/services/types/timePicker';

const DAY_MINUTES = 24 * 60;

/** Stands in for the system time picker, which has no browser build. */
export const FakeTimePicker = ({ title, initialTime, onConfirm }: TimePickerProps): ReactNode => {
  const { close } = useSheet();
  const [time, setTime] = useState(initialTime);

  const shiftTime = (minuteCount: number): void => {
    const [hour, minute] = getTimeParts(time);
    const minuteOfDay = (hour * 60 + minute + minuteCount + DAY_MINUTES) % DAY_MINUTES;
    setTime(createLocalTime(Math.floor(minuteOfDay / 60), minuteOfDay % 60));
  };
  const renderStepper = (unit: string, stepMinutes: number, digits: string): ReactNode => (
    <View style={styles.stepper}>
      <IconButton
        label={`Later ${unit}`}
        icon="chevron-up"
        onPress={() => shiftTime(stepMinutes)}
      />
      <ThemedText variant="display">{digits}</ThemedText>
      <IconButton
        label={`Earlier ${unit}`}
        icon="chevron-down"
        onPress={() => shiftTime(-stepMinutes)}
      />
    </View>
  );
  const confirm = (): void => {
    close();
    onConfirm(time);
  };

  return (
    <Sheet title={title}>
      <View style={styles.steppers}>
        {renderStepper('hour', 60, time.slice(0, 2))}
        <ThemedText variant="display">:</ThemedText>
        {renderStepper('minute', 5, time.slice(3))}
      </View>
      <Button label="Done" onPress={confirm} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  steppers: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16 },
  stepper: { alignItems: 'center', gap: 8 },
});
